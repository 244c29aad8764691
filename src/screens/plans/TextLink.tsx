import { Pressable } from 'react-native';
import { Typography } from '../../components/Typography';

const COLORS = {
  onBackground: { enabled: 'primary', disabled: 'text-secondary' },
  onBrand: { enabled: 'on-brand', disabled: 'on-brand-secondary' },
} as const;

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS;
  isDisabled?: boolean;
}

/** A secondary action in small text, with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  variant = 'onBackground',
  isDisabled = false,
}: TextLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch items-center justify-center py-2 active:opacity-60"
    >
      <Typography variant="label" color={COLORS[variant][isDisabled ? 'disabled' : 'enabled']}>
        {label}
      </Typography>
    </Pressable>
  );
}
