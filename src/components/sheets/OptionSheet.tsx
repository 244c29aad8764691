import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Typography } from '../Typography';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, isSelected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Typography
        variant={isSelected ? 'strong' : 'body'}
        color={isSelected ? 'primary' : 'text'}
        className="flex-1"
      >
        {label}
      </Typography>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
