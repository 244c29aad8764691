import clsx from 'clsx';
import { Pressable } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon, type IconSource } from './Icon';

const VARIANTS = {
  muted: { className: 'bg-surface-muted', color: 'text' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  plain: { className: '', color: 'text-secondary' },
  suggestion: { className: '', color: 'suggestion' },
  onBrand: { className: 'bg-brand-control', color: 'on-brand' },
  onPhoto: { className: 'bg-photo-control', color: 'on-photo' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, onPress, variant = 'muted' }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
      )}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} />
    </Pressable>
  );
}
