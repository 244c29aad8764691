import { Pressable, View } from 'react-native';
import type { IconSource } from '../Icon';
import { IconTile } from '../IconTile';
import { Typography } from '../Typography';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconSource;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuItem({ label, icon, isDestructive, onPress }: MenuAction) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <Typography variant="strong" color={isDestructive ? 'danger' : 'text'} className="flex-1">
        {label}
      </Typography>
    </Pressable>
  );
}

interface MenuSheetProps {
  title: string;
  /** A `false` entry is omitted. */
  actions: (MenuAction | false)[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <MenuItem
              key={action.label}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
