import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { Typography } from '../../components/Typography';
import { useSetRemindersEnabled } from '../../hooks/useReminders';

/** Gives the reason before the system's prompt. Dismissing it defers it to the next save. */
export function ReminderPromptSheet({ onClose }: { onClose: () => void }) {
  const { mutate: setRemindersEnabled } = useSetRemindersEnabled();

  function submitChoice(areRemindersEnabled: boolean) {
    setRemindersEnabled(areRemindersEnabled);
    onClose();
  }

  return (
    <Sheet title="Want a reminder?" onClose={onClose}>
      <Typography color="text-secondary">
        Allow notifications and Gable will keep an eye on the dates. You can change this in
        Settings.
      </Typography>
      <View className="rounded-panel bg-background py-1">
        <ListRow
          title="When a task is due"
          subtitle="At 9:00 that morning"
          leading={<IconTile icon={CalendarCheck} />}
        />
        <ListRow
          title="Before a warranty ends"
          subtitle="30 days and 7 days ahead"
          leading={<IconTile icon={ShieldCheck} />}
        />
      </View>
      <View>
        <Button label="Turn on reminders" onPress={() => submitChoice(true)} />
        <Button label="No thanks" variant="text" onPress={() => submitChoice(false)} />
      </View>
    </Sheet>
  );
}
