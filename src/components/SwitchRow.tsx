import { Switch } from 'react-native';
import { useColors } from '../theme/colors';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          // Unlike View, the phone's Switch does not translate `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.paper}
          trackColor={{ false: colors['border-strong'], true: colors.primary }}
          ios_backgroundColor={colors['border-strong']}
          className="self-center"
        />
      }
    />
  );
}
