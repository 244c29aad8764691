import { screen, waitFor } from '@testing-library/react-native';
import { addRecord, expirePlan, listStoredRecords } from '../support/builders';
import { listButtonNames, openTab, pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await addRecord(device, { title: 'Dishwasher', roomName: 'Kitchen', tagNames: ['plumbing'] });
  await addRecord(device, { title: 'Oven', roomName: 'Kitchen' });
  await addRecord(device, { title: 'Freezer', roomName: 'Garage' });
});

const expectRows = names =>
  waitFor(() => expect(listButtonNames(/, \w+ records?$/)).toEqual(names));

async function openList(rowName) {
  await renderApp(device);
  await openTab('Settings');
  await pressButton(rowName);
}

async function saveName(label, name) {
  await typeText(label, name);
  await pressButton('Save');
}

it('adds a room to the list of rooms and their record counts', async () => {
  await openList('Rooms, 2');

  await pressButton('Add a room');
  await saveName('Room name', '  Attic ');

  await expectRows(['Attic, No records', 'Garage, 1 record', 'Kitchen, 2 records']);
});

it('says that a new name is taken, and keeps the typed text', async () => {
  await openList('Rooms, 2');

  await pressButton('Add a room');
  await saveName('Room name', 'KITCHEN');

  expect(await screen.findByText('You already have a room called “Kitchen”.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('KITCHEN');
});

it('finds a record by the new name of its tag', async () => {
  await openList('Tags, 1');
  await pressButton('plumbing, 1 record');
  await pressButton('Rename');
  await saveName('Tag name', 'insured');
  await expectRows(['insured, 1 record']);

  await pressButton('Back');
  await openTab('Records');
  await typeText('Search records', 'insured');

  await waitFor(() =>
    expect(listButtonNames(/^(Dishwasher|Oven|Freezer),/)).toEqual([
      expect.stringMatching(/^Dishwasher/),
    ]),
  );
});

it('offers a merge when a room is renamed onto another', async () => {
  await openList('Rooms, 2');
  await pressButton('Garage, 1 record');
  await pressButton('Rename');

  await saveName('Room name', 'kitchen');
  await pressButton('Merge rooms');

  await expectRows(['Kitchen, 3 records']);
});

it('keeps the records of a deleted room, without a room', async () => {
  await openList('Rooms, 2');
  await pressButton('Kitchen, 2 records');
  await pressButton('Delete');
  await screen.findByText('Its 2 records will stay, without a room.');

  await pressButton('Delete room');

  await expectRows(['Garage, 1 record']);
  const records = await listStoredRecords(device);
  expect(records.map(record => record.roomName)).toEqual([null, null, 'Garage']);
});

it('lists rooms without actions in read-only mode', async () => {
  await expirePlan(device);

  await openList('Rooms, 2');

  expect(await screen.findByText('2 records')).toBeOnTheScreen();
  expect(listButtonNames(/Kitchen|Add a room/)).toEqual([]);
});
