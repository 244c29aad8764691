import clsx from 'clsx';
import { View } from 'react-native';
import { getToneColors, type Tone } from '../theme/colors';
import { Icon, type IconSource } from './Icon';

const SIZES = {
  badge: { className: 'h-6 w-6 rounded-full border-2 border-surface', iconSize: 12 },
  small: { className: 'h-10 w-10 rounded-xl', iconSize: 18 },
  medium: { className: 'h-13 w-13 rounded-control', iconSize: 24 },
  large: { className: 'h-16 w-16 rounded-panel', iconSize: 28 },
};

export interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'small' }: IconTileProps) {
  const { foreground, background } = getToneColors(tone);
  return (
    <View
      className={clsx('items-center justify-center', SIZES[size].className, `bg-${background}`)}
    >
      <Icon icon={icon} color={foreground} size={SIZES[size].iconSize} />
    </View>
  );
}
