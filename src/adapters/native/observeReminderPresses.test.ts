import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { toNotificationData } from './notificationData';
import { observeReminderPresses } from './observeReminderPresses';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const target = { type: 'warranty', recordId: '7' } as const;
const listener = jest.fn();

function buildNotification(triggerTime = 1000) {
  return {
    data: toNotificationData({ id: 'warranty-7', title: '', body: '', triggerTime, target }),
  };
}

function emitEvent(
  handlerName: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
  notification = buildNotification(),
) {
  return jest.mocked(notifee[handlerName]).mock.lastCall?.[0]({ type, detail: { notification } });
}

function setInitialNotification() {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification: buildNotification(), pressAction: { id: 'default' } });
}

const waitForInitialNotification = () =>
  jest.mocked(notifee.getInitialNotification).mock.results[0]?.value;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async handlerName => {
    observeReminderPresses()(listener);

    await emitEvent(handlerName);

    expect(listener.mock.calls).toEqual([[target]]);
  },
);

it('ignores a delivery event', async () => {
  observeReminderPresses()(listener);

  await emitEvent('onForegroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

it('queues an iOS cold-start press until a listener is added', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const addListener = observeReminderPresses();
  await emitEvent('onForegroundEvent');

  addListener(listener);

  expect(listener.mock.calls).toEqual([[target]]);
});

it('reports an Android cold-start press from the initial notification', async () => {
  setInitialNotification();

  observeReminderPresses()(listener);
  await waitForInitialNotification();

  expect(listener.mock.calls).toEqual([[target]]);
});

it('reports a press once when it is also the initial notification', async () => {
  setInitialNotification();
  const addListener = observeReminderPresses();
  await emitEvent('onBackgroundEvent');

  addListener(listener);
  await waitForInitialNotification();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a press on a later occurrence of the same reminder', async () => {
  observeReminderPresses()(listener);

  await emitEvent('onForegroundEvent', EventType.PRESS, buildNotification(1000));
  await emitEvent('onForegroundEvent', EventType.PRESS, buildNotification(2000));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not call a removed listener', async () => {
  const removeListener = observeReminderPresses()(listener);

  removeListener();
  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});
