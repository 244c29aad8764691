import type { Clock } from '../../src/adapters/Clock';
import type { Notifications } from '../../src/adapters/Notifications';
import type { Reminder, ReminderTarget } from '../../src/domain/reminder';
import { createListenerSet } from './listenerSet';

/** A request turns `undetermined` into `granted`. */
export type NotificationPermission = 'undetermined' | 'granted' | 'blocked';

export interface FakeNotifications extends Notifications {
  setPermission(permission: NotificationPermission): void;
  /** Without a listener, the press is held for the first one, as after a cold start. */
  pressReminder(target: ReminderTarget): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const { addListener, notifyListeners, hasListeners } = createListenerSet<ReminderTarget>();
  const reminders = new Map<string, Reminder>();
  const pendingTargets: ReminderTarget[] = [];
  let permission: NotificationPermission = 'undetermined';
  const isInFuture = ({ triggerTime }: Reminder) => triggerTime > clock.getCurrentTime().getTime();

  return {
    hasPermission: async () => permission === 'granted',
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission === 'granted';
    },
    listScheduledReminders: async () => [...reminders.values()].filter(isInFuture),
    async scheduleReminder(reminder) {
      if (!isInFuture(reminder)) {
        throw new Error(`triggerTime ${reminder.triggerTime} is not in the future`);
      }
      reminders.set(reminder.id, reminder);
    },
    cancelReminder: async reminderId => void reminders.delete(reminderId),
    onPress(listener) {
      pendingTargets.splice(0).forEach(listener);
      return addListener(listener);
    },
    setPermission(value) {
      permission = value;
    },
    pressReminder(target) {
      if (hasListeners()) notifyListeners(target);
      else pendingTargets.push(target);
    },
  };
}
