import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

/** A short secondary explanation with an icon. */
export function Footnote({ icon, text }: { icon: IconSource; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-2.5 px-1">
      <Icon icon={icon} color="text-secondary" size={16} />
      <Typography variant="caption" color="text-secondary" className="shrink">
        {text}
      </Typography>
    </View>
  );
}
