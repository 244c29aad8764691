import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminder } from '../../domain/reminder';
import { createNativeNotifications } from './nativeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const reminder: Reminder = {
  id: 'task-1',
  title: 'Replace <MERV 8> filter & seal',
  body: 'Due today',
  triggerTime: 1_900_000_000_000,
  target: { type: 'task', taskId: '1' },
};

async function scheduleReminder() {
  await createNativeNotifications().scheduleReminder(reminder);
  const [notification, trigger] =
    jest.mocked(notifee.createTriggerNotification).mock.lastCall ?? [];
  return { notification, trigger };
}

it('schedules an inexact alarm', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.triggerTime,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('uses the reminder id, so that rescheduling replaces the notification', async () => {
  const { notification } = await scheduleReminder();

  expect(notification?.id).toBe('task-1');
});

it('creates the channel that the notification uses', async () => {
  const { notification } = await scheduleReminder();

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: notification?.android?.channelId }),
  );
});

it('sets the monochrome icon and the press action on Android', async () => {
  const { notification } = await scheduleReminder();

  expect(notification?.android).toMatchObject({
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

it.each([
  ['android', 'Replace &lt;MERV 8> filter &amp; seal'],
  ['ios', 'Replace <MERV 8> filter & seal'],
] as const)('displays markup characters literally on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { notification } = await scheduleReminder();

  expect(notification?.title).toBe(expectedTitle);
});

it('lists a reminder exactly as it was scheduled', async () => {
  const scheduled = await scheduleReminder();
  jest.mocked(notifee.getTriggerNotifications).mockResolvedValue([scheduled as never]);

  expect(await createNativeNotifications().listScheduledReminders()).toEqual([reminder]);
});

it.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
] as const)('maps the status %s to hasPermission %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);

  expect(await createNativeNotifications().hasPermission()).toBe(expected);
});

it('reports no permission when the Android channel is blocked', async () => {
  const settings = { authorizationStatus: AuthorizationStatus.AUTHORIZED } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await createNativeNotifications().hasPermission()).toBe(false);
});
