import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminder } from '../../domain/reminder';
import type { Notifications } from '../Notifications';
import { parseReminder, toNotificationData } from './notificationData';
import { observeReminderPresses } from './observeReminderPresses';

const CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };

/** On Android, the user can block the channel and leave the app's notifications allowed. */
async function canDeliver({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id));
}

/** Notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id: reminder.id,
      title: escapeText(reminder.title),
      body: escapeText(reminder.body),
      data: toNotificationData(reminder),
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.triggerTime,
      // An exact alarm needs SCHEDULE_EXACT_ALARM, and is dropped silently without it.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createNativeNotifications(): Notifications {
  return {
    hasPermission: async () => canDeliver(await notifee.getNotificationSettings()),
    requestPermission: async () => canDeliver(await notifee.requestPermission()),
    async listScheduledReminders() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => parseReminder(notification) ?? []);
    },
    scheduleReminder,
    cancelReminder: reminderId => notifee.cancelTriggerNotification(reminderId),
    onPress: observeReminderPresses(),
  };
}
