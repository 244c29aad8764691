import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { InlineAlert } from '../../components/InlineAlert';
import { SwitchRow } from '../../components/SwitchRow';
import {
  useReminderStatus,
  useSetRemindersEnabled,
  useUnblockReminders,
} from '../../hooks/useReminders';

export function ReminderSettingsRow() {
  const status = useReminderStatus();
  const change = useSetRemindersEnabled();
  const { mutate: unblockReminders } = useUnblockReminders();
  const isEnabled = status === 'enabled' || status === 'blocked';
  return (
    <View>
      <SwitchRow
        title="Reminders"
        leading={<IconTile icon={Bell} />}
        value={change.isPending ? change.variables : isEnabled}
        onChange={value => change.mutate(value)}
      />
      {status === 'blocked' && (
        <View className="px-3.5 pb-3.5">
          <InlineAlert
            tone="warning"
            icon={BellOff}
            message="Your phone is blocking Gable’s notifications."
            action={{ label: 'Open Settings', onPress: unblockReminders }}
          />
        </View>
      )}
    </View>
  );
}
