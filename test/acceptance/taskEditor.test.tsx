import { screen, waitFor } from '@testing-library/react-native';
import { FIRST_PAGE } from '../../src/database/paging';
import { listTasks } from '../../src/database/tasks';
import { addRecord } from '../support/builders';
import {
  listButtonNames,
  openRecord,
  openTab,
  pressButton,
  selectDate,
  selectOption,
  saveAndOpenDetail,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { addTask } from '../support/taskBuilders';
import { createTestDevice } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const listStoredTasks = () => listTasks(device.database, { isActive: true }, FIRST_PAGE);

async function openFromMaintenance(buttonName) {
  await renderApp(device);
  await openTab('Maintenance');
  await pressButton(buttonName);
}

it('saves every field of a new task', async () => {
  const furnace = await addRecord(device, { title: 'Furnace' });
  await addRecord(device, { title: 'Dishwasher' });
  await openFromMaintenance('Add a task');

  await typeText('Title', ' Oil the  blower ');
  await typeText('Repeat every', '6');
  await selectOption('Unit', 'week');
  await selectDate('First due', '2027-03-01');
  await pressButton(/^Linked record,/);
  await typeText('Search records', 'furn');
  await waitFor(() => expect(listButtonNames(/, Appliance$/)).toEqual(['Furnace, Appliance']));
  await pressButton('Furnace, Appliance');
  await typeText('Notes', 'Three drops');
  await saveAndOpenDetail('Oil the blower');

  expect(await listStoredTasks()).toMatchObject([
    {
      title: 'Oil the blower',
      interval: { value: 6, unit: 'week' },
      nextDue: '2027-03-01',
      recordId: furnace.id,
      notes: 'Three drops',
    },
  ]);
});

it('shows field errors and saves nothing', async () => {
  await openFromMaintenance('Add a task');

  await typeText('Repeat every', '1000');
  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeOnTheScreen();
  expect(await listStoredTasks()).toEqual([]);
});

it('prefills the editor from the empty list without creating a task', async () => {
  await openFromMaintenance(/^Replace furnace filter,/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Replace furnace filter');
  expect(screen.getByLabelText('Repeat every')).toHaveDisplayValue('3');
  expect(await listStoredTasks()).toEqual([]);
});

it('applies a template from inside the editor', async () => {
  await openFromMaintenance('Add a task');

  await pressButton(/^Flush water heater,/);
  await saveAndOpenDetail('Flush water heater');

  expect(await listStoredTasks()).toMatchObject([{ interval: { value: 1, unit: 'year' } }]);
});

it('keeps both an edit and the due date that Undo restores during it', async () => {
  await addTask(device, { nextDue: '2027-06-01' });
  await openFromMaintenance(/^Replace filter,/);
  await pressButton('Mark done');
  await pressButton('Edit');
  await typeText('Title', 'Wash filter');

  await pressButton('Undo');
  await screen.findByText('Jun 1, 2027');
  await saveAndOpenDetail('Wash filter');

  expect(await listStoredTasks()).toMatchObject([{ title: 'Wash filter', nextDue: '2027-06-01' }]);
});

it('asks before discarding typed text', async () => {
  await openFromMaintenance('Add a task');
  await typeText('Title', 'Seal the deck');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seal the deck');
});

it('saves once on a retry after a failed save', async () => {
  await openFromMaintenance(/^Clear the gutters,/);
  jest.spyOn(device.connection, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await pressButton('Save');
  await screen.findByText('Couldn’t save');

  await saveAndOpenDetail('Clear the gutters');

  expect(await listStoredTasks()).toHaveLength(1);
});

it('adds a linked task from a record and lists it there', async () => {
  await addRecord(device);
  await renderApp(device);
  await openRecord('Dishwasher');

  await pressButton('Add task');
  await typeText('Title', 'Clean filter');
  await saveAndOpenDetail('Dishwasher');

  expect(await screen.findByLabelText('Clean filter, Every month, Due today')).toBeOnTheScreen();
});
