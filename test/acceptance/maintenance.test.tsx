import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../src/database/paging';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { completeTask } from '../../src/services/tasks/completeTask';
import { setTaskActive } from '../../src/services/tasks/editTask';
import { addDaysToToday, addRecord, expirePlan } from '../support/builders';
import {
  listButtonNames,
  openTab,
  pressButton,
  runAndSettle,
  selectDate,
  typeText,
} from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { addTask, getStoredTask } from '../support/taskBuilders';
import { createTestDevice } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice({ plan: 'lifetime' });
});

const setTime = time => device.clock.setCurrentTime(new Date(time));
const listRowNames = () => listButtonNames(/Every .*, /);

async function openMaintenance() {
  await renderApp(device);
  await openTab('Maintenance');
}

async function openTask() {
  await openMaintenance();
  await pressButton(/^Replace filter,/);
}

async function logCompletion(doneOn, note = '') {
  await pressButton('Add with date or note');
  await selectDate('Date done', doneOn);
  await typeText('Note', note);
  await pressButton('Add to history');
}

function expectStoredTask(taskId, expected) {
  return waitFor(async () => expect(await getStoredTask(device, taskId)).toMatchObject(expected));
}

describe('Mark done', () => {
  it.each([
    ['acceptance check 8', '3', '2025-01-31', '2025-04-30', 'Apr 30'],
    ['February', '1', '2027-01-30', '2027-02-28', 'Feb 28'],
  ])('clamps to the end of the month: %s', async (_name, intervalValue, today, nextDue, label) => {
    setTime(`${today}T10:00`);
    const taskId = await addTask(device, { intervalValue, nextDue: today });
    await openMaintenance();

    await pressButton('Mark done, Replace filter');

    expect(await screen.findByText(`Done. Next due ${label}.`)).toBeOnTheScreen();
    expect(await screen.findByText(`Due ${label}`)).toBeOnTheScreen();
    await expectStoredTask(taskId, { nextDue, completions: [{ doneOn: today }] });
  });

  it('logs two completions on one day and advances once', async () => {
    setTime('2027-02-10T10:00');
    const taskId = await addTask(device, { intervalValue: '3' });
    await openTask();

    await pressButton('Mark done');
    await screen.findByText('Feb 10, 2027');
    setTime('2027-02-10T10:01');
    await pressButton('Mark done');

    await waitFor(() => expect(screen.getAllByText('Feb 10, 2027')).toHaveLength(2));
    await expectStoredTask(taskId, { nextDue: '2027-05-10' });
  });

  it('counts a double tap once', async () => {
    const taskId = await addTask(device);
    await openMaintenance();
    const button = await screen.findByRole('button', { name: 'Mark done, Replace filter' });
    jest.spyOn(device.clock, 'getCurrentTime').mockReturnValue(new Date('2027-01-08T10:00'));

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Due Feb 8');
    expect((await getStoredTask(device, taskId)).completions).toHaveLength(1);
  });

  it('restores the due date and removes the completion on Undo', async () => {
    const taskId = await addTask(device, { nextDue: '2027-06-01' });
    await openMaintenance();
    await pressButton('Mark done, Replace filter');
    await screen.findByText('Due Feb 8');

    await pressButton('Undo');

    expect(await screen.findByText('Due Jun 1')).toBeOnTheScreen();
    await expectStoredTask(taskId, { nextDue: '2027-06-01', completions: [] });
  });

  it('reports a failed write', async () => {
    await addTask(device);
    await openMaintenance();
    await screen.findByText('Due today');
    jest.spyOn(device.connection, 'runStatement').mockRejectedValue(new Error('SQLITE_IOERR'));

    await pressButton('Mark done, Replace filter');

    expect(await screen.findByText('Couldn’t mark it done. Try again.')).toBeOnTheScreen();
  });
});

describe('history on 2027-04-20', () => {
  let taskId;

  beforeEach(async () => {
    setTime('2027-04-20T10:00');
    taskId = await addTask(device);
    await completeTask(device, { taskId, doneOn: '2027-03-01' });
    await openTask();
  });

  it('advances from an earlier date and shows its note', async () => {
    await logCompletion('2027-04-05', 'Used the last spare');

    expect(await screen.findByText('Used the last spare')).toBeOnTheScreen();
    await expectStoredTask(taskId, { nextDue: '2027-05-05' });
  });

  it('keeps the due date for a completion before the latest one', async () => {
    await logCompletion('2027-02-01');

    await expectStoredTask(taskId, {
      nextDue: '2027-04-01',
      completions: [{ doneOn: '2027-03-01' }, { doneOn: '2027-02-01' }],
    });
  });

  it('undoes a completion after its screen has closed', async () => {
    await logCompletion('2027-04-05');
    await pressButton('Back');

    await pressButton('Undo');

    expect(await screen.findByText('19 days overdue')).toBeOnTheScreen();
  });

  it('keeps a typed note when the sheet is dismissed', async () => {
    await pressButton('Add with date or note');
    await typeText('Note', 'Order more');

    await pressButton('Dismiss');
    await pressButton('Add with date or note');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Order more');
  });

  it('removes an entry and keeps the due date', async () => {
    await pressButton('Remove Mar 1, 2027');
    await pressButton('Remove entry');

    await expectStoredTask(taskId, { nextDue: '2027-04-01', completions: [] });
  });
});

describe('list', () => {
  it('groups tasks by due date', async () => {
    for (const nextDue of ['2028-01-15', '2027-01-31', '2027-01-07', '2027-02-01', '2027-01-08']) {
      await addTask(device, { title: 'Task', nextDue });
    }

    await openMaintenance();

    for (const heading of ['Overdue · 1', 'This month · 2', 'Later · 2']) {
      expect(await screen.findByText(heading)).toBeOnTheScreen();
    }
    await waitFor(() =>
      expect(listRowNames()).toEqual([
        'Task, Every month, 1 day overdue',
        'Task, Every month, Due today',
        'Task, Every month, Due Jan 31',
        'Task, Every month, Due Feb 1',
        'Task, Every month, Due Jan 15, 2028',
      ]),
    );
  });

  it('loads the next page at the end of the list', async () => {
    for (let index = 0; index <= PAGE_SIZE; index++)
      await addTask(device, { title: `Task ${index}` });
    await openMaintenance();
    await screen.findByText('Task 0');

    await runAndSettle(() =>
      fireEvent.scroll(screen.getByTestId('task-list'), {
        nativeEvent: {
          contentOffset: { x: 0, y: 2500 },
          contentSize: { width: 390, height: 3100 },
          layoutMeasurement: { width: 390, height: 900 },
        },
      }),
    );

    expect(await screen.findByText(`Task ${PAGE_SIZE}`)).toBeOnTheScreen();
  });

  it('regroups when the app returns on a later day', async () => {
    await addTask(device);
    await openMaintenance();
    await screen.findByText('This month · 1');

    setTime('2027-01-10T08:00');
    await runAndSettle(device.lifecycle.emitForeground);

    expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
  });

  it('moves a paused task to a collapsed section', async () => {
    await addTask(device);
    await openTask();

    await pressButton('More');
    await pressButton('Pause');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Paused, 1' })).toBeCollapsed();
    expect(listRowNames()).toEqual([]);
  });

  it('resumes a task with its due date', async () => {
    const taskId = await addTask(device, { nextDue: '2027-01-09' });
    await setTaskActive(device, { taskId, isActive: false });
    await openMaintenance();

    await pressButton('Paused, 1');
    await pressButton('Resume, Replace filter');

    await waitFor(() =>
      expect(listRowNames()).toEqual(['Replace filter, Every month, Due tomorrow']),
    );
  });

  it('deletes a task with its history', async () => {
    await completeTask(device, { taskId: await addTask(device) });
    await openTask();

    await pressButton('More');
    await pressButton('Delete');
    await pressButton('Delete task');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
    expect(await device.database.query('SELECT id FROM task_completions')).toEqual([]);
  });

  it('shows tasks and their history without editing controls in read-only mode', async () => {
    const editingControls = /^(Add|Mark done|Edit|More|Remove)/;
    await completeTask(device, { taskId: await addTask(device) });
    await expirePlan(device);

    await openMaintenance();
    await screen.findByText('Due Feb 8');
    expect(listButtonNames(editingControls)).toEqual([]);

    await pressButton(/^Replace filter,/);
    await screen.findByText('Jan 8, 2027');
    expect(listButtonNames(editingControls)).toEqual([]);
  });
});

describe('reminder queue', () => {
  function expectReminderDates(expected) {
    return waitFor(async () => {
      const reminders = await device.notifications.listScheduledReminders();
      const dates = reminders.map(({ triggerTime }) => toCalendarDate(new Date(triggerTime)));
      expect(dates.sort()).toEqual(expected);
    });
  }

  it('holds exactly two reminders for a warranty after five launches', async () => {
    await addRecord(device, { warrantyExpires: '2027-09-30' });

    await renderApp(device);
    for (let restartCount = 0; restartCount < 4; restartCount++) await restartApp(device);

    await expectReminderDates(['2027-08-31', '2027-09-23']);
  });

  it('holds the earliest 48 of 120 reminders, and refills on foreground', async () => {
    const dates = Array.from({ length: 120 }, (_value, index) => addDaysToToday(index + 1));
    for (const nextDue of dates.toReversed()) await addTask(device, { nextDue });
    await renderApp(device);
    await expectReminderDates(dates.slice(0, 48));

    setTime(`${dates[9]}T12:00`);
    await runAndSettle(device.lifecycle.emitForeground);

    await expectReminderDates(dates.slice(10, 58));
  });

  it('moves the reminder of a task that is marked done', async () => {
    await addTask(device, { nextDue: '2027-01-20' });
    await openMaintenance();
    await expectReminderDates(['2027-01-20']);

    await pressButton('Mark done, Replace filter');

    await expectReminderDates(['2027-02-08']);
  });
});
