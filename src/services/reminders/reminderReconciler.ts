import { Mutex } from 'async-mutex';
import { startOfDay } from 'date-fns/startOfDay';
import { listNextDeadlines } from '../../database/deadlines';
import { computeReminders, getFirstReminderDate, type Reminder } from '../../domain/reminder';
import { getReminderStatus, type ReminderDependencies } from './reminderStatus';

/** Returns the `reminders` that have no identical counterpart in `excludedReminders`. */
function subtractReminders(reminders: Reminder[], excludedReminders: Reminder[]): Reminder[] {
  const excludedKeys = new Set(excludedReminders.map(reminder => JSON.stringify(reminder)));
  return reminders.filter(reminder => !excludedKeys.has(JSON.stringify(reminder)));
}

async function listExpectedReminders(
  dependencies: ReminderDependencies,
  time: Date,
): Promise<Reminder[]> {
  if ((await getReminderStatus(dependencies)) !== 'enabled') return [];
  const deadlines = await listNextDeadlines(dependencies.database, getFirstReminderDate(time));
  return computeReminders(deadlines, time);
}

/**
 * Returns a function that makes the system's pending reminders match the database. Its calls run
 * one at a time. A reminder that the system rejects is retried by the next call.
 */
export function createReminderReconciler(dependencies: ReminderDependencies): () => Promise<void> {
  const { clock, notifications } = dependencies;
  const mutex = new Mutex();
  let isFirstRun = true;

  async function reconcileReminders() {
    const now = clock.getCurrentTime();
    const pending = await notifications.listScheduledReminders();
    const expected = await listExpectedReminders(dependencies, now);

    // Android delivers an inexact alarm late, so one from earlier today can be pending and valid.
    const hasDelayed = pending.some(reminder => reminder.triggerTime <= now.getTime());
    const expectedAtMidnight = hasDelayed
      ? await listExpectedReminders(dependencies, startOfDay(now))
      : [];
    const stale = subtractReminders(pending, [...expected, ...expectedAtMidnight]);
    await Promise.allSettled(stale.map(({ id }) => notifications.cancelReminder(id)));

    // A force stop on Android clears the app's alarms, although they are still listed as pending.
    const missing = isFirstRun ? expected : subtractReminders(expected, pending);
    await Promise.allSettled(missing.map(reminder => notifications.scheduleReminder(reminder)));
    isFirstRun = false;
  }

  return () => mutex.runExclusive(reconcileReminders);
}
