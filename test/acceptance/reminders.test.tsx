import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addRecord, expirePlan } from '../support/builders';
import {
  openNewRecordEditor,
  openTab,
  pressButton,
  pressRadio,
  runAndSettle,
  saveAndOpenDetail,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { addTask } from '../support/taskBuilders';
import { createTestDevice } from '../support/testDevice';

const PROMPT_TITLE = 'Want a reminder?';
const BLOCKED_MESSAGE = 'Your phone is blocking Gable’s notifications.';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const addFutureTask = () => addTask(device, { nextDue: '2027-02-01' });

function expectReminderCount(expected) {
  return waitFor(async () =>
    expect(await device.notifications.listScheduledReminders()).toHaveLength(expected),
  );
}

async function enterWarranty() {
  await renderApp(device);
  await openNewRecordEditor();
  await typeText('Title', 'Kettle');
  await pressRadio('1 year');
}

describe('permission prompt', () => {
  beforeEach(() => device.notifications.setPermission('undetermined'));

  it('does not appear at launch', async () => {
    await addFutureTask();

    await renderApp(device);
    await openTab('Maintenance');
    await screen.findByText('Due Feb 1');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(await device.notifications.hasPermission()).toBe(false);
  });

  it('follows the first warranty, and schedules its reminders when accepted', async () => {
    await enterWarranty();
    await pressButton('Save');

    await pressButton('Turn on reminders');

    await expectReminderCount(2);
  });

  it('follows the first task, and does not return when declined', async () => {
    await renderApp(device);
    await openTab('Maintenance');
    await pressButton(/^Test smoke alarms,/);
    await pressButton('Save');

    await pressButton('No thanks');
    await pressButton('Edit');
    await saveAndOpenDetail('Test smoke alarms');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(await device.notifications.hasPermission()).toBe(false);
  });
});

describe('Settings', () => {
  async function setRemindersSwitch(value) {
    await addFutureTask();
    await renderApp(device);
    await openTab('Settings');
    const toggle = await screen.findByRole('switch', { name: 'Reminders', checked: !value });
    await runAndSettle(() => fireEvent(toggle, 'valueChange', value));
  }

  it('cancels the reminders when the switch is turned off', async () => {
    const cancelReminder = jest.spyOn(device.notifications, 'cancelReminder');

    await setRemindersSwitch(false);

    await expectReminderCount(0);
    expect(cancelReminder).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings when notifications are blocked', async () => {
    const openSettings = jest.spyOn(device.permissions, 'openSettings');
    device.notifications.setPermission('blocked');
    await setRemindersSwitch(true);

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('resumes when the user returns with notifications unblocked', async () => {
    device.notifications.setPermission('blocked');
    await setRemindersSwitch(true);
    await screen.findByText(BLOCKED_MESSAGE);

    device.notifications.setPermission('granted');
    await runAndSettle(device.lifecycle.emitForeground);

    await waitFor(() => expect(screen.queryByText(BLOCKED_MESSAGE)).not.toBeOnTheScreen());
    await expectReminderCount(1);
  });
});

describe('pressing a reminder', () => {
  it('opens its task from a cold start', async () => {
    device.notifications.pressReminder({ type: 'task', taskId: await addFutureTask() });

    await renderApp(device);

    expect(await screen.findByRole('heading', { name: 'Replace filter' })).toBeOnTheScreen();
  });

  it('opens its warranty above an unsaved form', async () => {
    const record = await addRecord(device, { warrantyExpires: '2027-01-15' });
    await enterWarranty();

    await runAndSettle(() =>
      device.notifications.pressReminder({ type: 'warranty', recordId: record.id }),
    );
    await screen.findByText('Covered through Jan 15, 2027');
    await pressButton('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kettle');
  });

  it('explains that its task was deleted', async () => {
    device.notifications.pressReminder({ type: 'task', taskId: 'deleted' });

    await renderApp(device);

    expect(await screen.findByText('This task was deleted')).toBeOnTheScreen();
  });
});

it('schedules reminders in read-only mode', async () => {
  await addFutureTask();
  await expirePlan(device);

  await renderApp(device);

  await expectReminderCount(1);
});

it.each(['scheduleReminder', 'hasPermission'])(
  'saves when %s fails, and schedules on the next foreground',
  async methodName => {
    const method = jest
      .spyOn(device.notifications, methodName)
      .mockRejectedValue(new Error('Failed'));
    await enterWarranty();
    await saveAndOpenDetail('Kettle');
    await expectReminderCount(0);

    method.mockRestore();
    await runAndSettle(device.lifecycle.emitForeground);

    await expectReminderCount(2);
  },
);
