export type ReminderTarget =
  { type: 'task'; taskId: string } | { type: 'warranty'; recordId: string };

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
  target: ReminderTarget;
}
