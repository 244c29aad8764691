import clsx from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';
import { useIsStackedLayout } from '../theme/layout';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Use `radio` for one choice of several. Such chips grow to fill their row. */
  role?: 'button' | 'radio';
  /** Marks the chip as an action, in the primary color. */
  leadingIcon?: IconSource;
  trailingIcon?: IconSource;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  leadingIcon,
  trailingIcon,
  accessibilityLabel = label,
}: FilterChipProps) {
  const isStacked = useIsStackedLayout();
  const defaultColor = leadingIcon ? 'primary' : 'text';
  const color = isSelected ? 'background' : defaultColor;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      className={clsx(
        'min-h-touch max-w-full justify-center py-1 active:opacity-70',
        role === 'radio' && (isStacked ? 'min-w-18 grow' : 'grow'),
      )}
    >
      <View
        className={clsx(
          'min-h-9 min-w-touch flex-row items-center justify-center gap-1 rounded-full border py-1',
          role === 'radio' ? 'px-1.5' : 'px-3',
          isSelected ? 'border-text bg-text' : 'border-border bg-surface',
        )}
      >
        {leadingIcon && <Icon icon={leadingIcon} color={color} size={15} />}
        <Typography variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Typography>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </View>
    </Pressable>
  );
}

/** Lays out chips in wrapping rows. */
export function ChipGroup({ className, ...viewProps }: ViewProps) {
  return <View className={clsx('flex-row flex-wrap gap-x-1.5', className)} {...viewProps} />;
}
