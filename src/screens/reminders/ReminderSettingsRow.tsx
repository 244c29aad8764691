export function ReminderSettingsRow() {
  return null;
}
