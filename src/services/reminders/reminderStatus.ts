import type { Dependencies } from '../../adapters/Adapters';
import { hasDeadlines } from '../../database/deadlines';
import { getSettings, updateSettings } from '../../database/settings';
import { toCalendarDate } from '../../domain/calendarDate';

export type ReminderDependencies = Pick<Dependencies, 'database' | 'clock' | 'notifications'>;

/** `blocked` means that the user has enabled reminders and the system does not allow them. */
type ReminderStatus = 'undetermined' | 'enabled' | 'disabled' | 'blocked';

export async function getReminderStatus({
  database,
  notifications,
}: ReminderDependencies): Promise<ReminderStatus> {
  const { areRemindersEnabled, hasPromptedForReminders } = await getSettings(database);
  if (!areRemindersEnabled) return 'disabled';
  if (await notifications.hasPermission()) return 'enabled';
  return hasPromptedForReminders ? 'blocked' : 'undetermined';
}

export async function shouldPromptForReminders(
  dependencies: ReminderDependencies,
): Promise<boolean> {
  if ((await getReminderStatus(dependencies)) !== 'undetermined') return false;
  return hasDeadlines(dependencies.database, toCalendarDate(dependencies.clock.getCurrentTime()));
}

/** Stores the user's choice, in read-only mode too. Enabling first requests the permission. */
export async function setRemindersEnabled(
  { database, notifications }: ReminderDependencies,
  areRemindersEnabled: boolean,
): Promise<void> {
  if (areRemindersEnabled) await notifications.requestPermission();
  await updateSettings(database, { areRemindersEnabled, hasPromptedForReminders: true });
}

/** Opens the system settings, unless the system can still prompt and the user allows it there. */
export async function unblockReminders({
  notifications,
  permissions,
}: Pick<Dependencies, 'notifications' | 'permissions'>): Promise<void> {
  // iOS lists the setting only after a request, which a restored phone may not have made.
  if (!(await notifications.requestPermission())) await permissions.openSettings();
}
