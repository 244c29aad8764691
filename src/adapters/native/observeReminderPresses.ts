import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ReminderTarget } from '../../domain/reminder';
import type { Notifications } from '../Notifications';
import { parseReminder } from './notificationData';

/** Registers Notifee's event handlers, and queues presses while there is no listener. */
export function observeReminderPresses(): Notifications['onPress'] {
  const listeners = new Set<(target: ReminderTarget) => void>();
  const queuedTargets: ReminderTarget[] = [];
  const handledPressKeys = new Set<string>();

  function handlePress(notification: Notification | undefined) {
    const reminder = parseReminder(notification);
    if (reminder === null) return;

    // Android reports a press both as an event and as the initial notification.
    const pressKey = `${reminder.id}:${reminder.triggerTime}`;
    if (handledPressKeys.has(pressKey)) return;
    handledPressKeys.add(pressKey);

    if (listeners.size === 0) queuedTargets.push(reminder.target);
    listeners.forEach(listener => listener(reminder.target));
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return listener => {
    listeners.add(listener);
    queuedTargets.splice(0).forEach(target => listener(target));
    // iOS reports the press that launched the app as an event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
