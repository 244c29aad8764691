import clsx from 'clsx';
import { View } from 'react-native';
import { getToneColors, type Tone } from '../theme/colors';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconSource;
}

export function StatusChip({ label, tone, icon }: StatusChipProps) {
  const { foreground, background } = getToneColors(tone);
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-1',
        `bg-${background}`,
      )}
    >
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <Typography variant="chip" color={foreground} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
