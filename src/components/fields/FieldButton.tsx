import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Typography } from '../Typography';

interface FieldValueProps {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconSource;
}

/** The current value of a field that opens a picker. */
export function FieldValue({ text, isPlaceholder, icon }: FieldValueProps) {
  return (
    <View className={clsx('flex-row items-center gap-2 py-3 pl-3.5', icon && 'pr-3')}>
      <Typography
        color={isPlaceholder ? 'text-secondary' : 'text'}
        numberOfLines={1}
        className="flex-1"
      >
        {text}
      </Typography>
      {icon && <Icon icon={icon} color="text-secondary" size={18} />}
    </View>
  );
}

export function FieldButton({
  label,
  onPress,
  ...valueProps
}: FieldValueProps & { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueProps.text}`}
      onPress={() => onPress()}
      className="flex-1 active:opacity-60"
    >
      <FieldValue {...valueProps} />
    </Pressable>
  );
}
