import fc from 'fast-check';
import { addDaysToToday, addRecord } from '../../../test/support/builders';
import { addTask } from '../../../test/support/taskBuilders';
import { createTestDevice } from '../../../test/support/testDevice';
import { computeReminders } from '../../domain/reminder';
import { createEmptyTaskValues } from '../../domain/taskForm';
import { deleteRecord } from '../records/deleteRecord';
import { completeTask } from '../tasks/completeTask';
import { deleteTask, saveTask, setTaskActive } from '../tasks/editTask';
import { createReminderReconciler } from './reminderReconciler';

let device;
let reconcileReminders;

beforeEach(async () => {
  device = await createTestDevice({ plan: 'lifetime' });
  reconcileReminders = createReminderReconciler(device);
});

async function reconcileAndList() {
  await reconcileReminders();
  return device.notifications.listScheduledReminders();
}

describe('with a reminder for a task due 2027-01-09', () => {
  let taskId;
  let reminder;

  beforeEach(async () => {
    taskId = await addTask(device, { nextDue: '2027-01-09' });
    [reminder] = await reconcileAndList();
    jest.spyOn(device.notifications, 'scheduleReminder');
    jest.spyOn(device.notifications, 'cancelReminder');
  });

  function delayDelivery() {
    device.clock.setCurrentTime(new Date('2027-01-09T09:10'));
    jest.spyOn(device.notifications, 'listScheduledReminders').mockResolvedValue([reminder]);
  }

  it('leaves it alone when nothing has changed', async () => {
    await reconcileReminders();

    expect(device.notifications.scheduleReminder).not.toHaveBeenCalled();
    expect(device.notifications.cancelReminder).not.toHaveBeenCalled();
  });

  it('schedules it again at the next launch', async () => {
    await createReminderReconciler(device)();

    expect(device.notifications.scheduleReminder.mock.calls).toEqual([[reminder]]);
  });

  it('replaces it when the task is renamed', async () => {
    const values = { ...createEmptyTaskValues('2027-01-09'), title: 'Wash filter' };
    await saveTask(device, { taskId, values });

    expect(await reconcileAndList()).toEqual([{ ...reminder, title: 'Wash filter' }]);
  });

  it.each([
    ['paused', () => setTaskActive(device, { taskId, isActive: false })],
    ['deleted', () => deleteTask(device, taskId)],
  ])('cancels it when the task is %s', async (_name, changeTask) => {
    await changeTask();

    expect(await reconcileAndList()).toEqual([]);
  });

  it('keeps it while its delivery is delayed', async () => {
    delayDelivery();

    await reconcileReminders();

    expect(device.notifications.cancelReminder).not.toHaveBeenCalled();
  });

  it('cancels a delayed delivery once the task is done', async () => {
    delayDelivery();
    await completeTask(device, { taskId });

    await reconcileReminders();

    expect(device.notifications.cancelReminder).toHaveBeenCalledWith(reminder.id);
  });
});

it('cancels the reminders of a deleted warranty', async () => {
  const record = await addRecord(device, { warrantyExpires: '2027-09-30' });
  await reconcileReminders();

  await deleteRecord(device, record.id);

  expect(await reconcileAndList()).toEqual([]);
});

it('schedules the other reminders when one is rejected', async () => {
  await addRecord(device, { warrantyExpires: '2027-09-30' });
  jest.spyOn(device.notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('Failed'));

  expect(await reconcileAndList()).toHaveLength(1);
});

it('schedules the same reminders as a computation over every deadline, at any time', async () => {
  const deadlines = { tasks: [], warranties: [] };
  for (const dayCount of fc.sample(fc.nat(60), 200)) {
    deadlines.warranties.push(
      await addRecord(device, { warrantyExpires: addDaysToToday(dayCount) }),
    );
  }
  for (const dayCount of fc.sample(fc.nat(60), 100)) {
    const fields = { title: 'Task', nextDue: addDaysToToday(dayCount) };
    deadlines.tasks.push({ ...fields, id: await addTask(device, fields), recordTitle: null });
  }

  await fc.assert(
    fc.asyncProperty(
      fc.nat(61),
      fc.constantFrom('00:00', '08:30', '09:00'),
      async (dayCount, timeOfDay) => {
        const now = new Date(`${addDaysToToday(dayCount)}T${timeOfDay}`);
        device.clock.setCurrentTime(now);

        expect(new Set(await reconcileAndList())).toEqual(
          new Set(computeReminders(deadlines, now)),
        );
      },
    ),
    { numRuns: 25 },
  );
});
