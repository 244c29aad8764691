import clsx from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-primary-subtle', color: 'primary' },
  danger: { className: 'bg-danger', color: 'on-primary' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  onBrand: { className: 'bg-on-brand', color: 'brand' },
  text: { className: '', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZE_CLASSES = {
  large: 'min-h-13 px-6 py-2',
  small: 'min-h-touch px-4 py-1',
  /** For a text button that aligns with the content around it. */
  inline: 'min-h-touch min-w-touch',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useColors();
  const color = isDisabled ? 'text-secondary' : VARIANTS[variant].color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-sheet active:opacity-70',
        SIZE_CLASSES[size],
        isDisabled && variant !== 'text' ? 'bg-surface-muted' : VARIANTS[variant].className,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Typography variant="strong" color={color} numberOfLines={2} className="shrink text-center">
        {label}
      </Typography>
    </Pressable>
  );
}
