import { View } from 'react-native';
import type { ColorName } from '../theme/colors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'surface-muted',
}: ProgressBarProps) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-1.5 self-stretch overflow-hidden rounded-full bg-${trackColor}`}
    >
      {fraction > 0 && (
        <View
          className={`h-full min-w-2 rounded-full bg-${color}`}
          style={{ width: `${percentage}%` }}
        />
      )}
    </View>
  );
}
