import type { Notification } from '@notifee/react-native';
import type { Reminder } from '../../domain/reminder';

/** A JSON string survives both platforms' notification storage with its value types intact. */
export function toNotificationData(reminder: Reminder): Notification['data'] {
  return { reminder: JSON.stringify(reminder) };
}

/** Returns null when `notification` is not a reminder. */
export function parseReminder(notification: Notification | undefined): Reminder | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? (JSON.parse(json) as Reminder) : null;
}
