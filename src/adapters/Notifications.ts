import type { Reminder, ReminderTarget } from '../domain/reminder';

export interface Notifications {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  listScheduledReminders(): Promise<Reminder[]>;
  /** Replaces a scheduled reminder with the same `id`. Rejects a `triggerTime` in the past. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /**
   * Calls `listener` once for each pressed reminder, including one that launched the app before
   * `listener` was added. Returns a function that removes it.
   */
  onPress(listener: (target: ReminderTarget) => void): () => void;
}
