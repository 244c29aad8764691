import { screen, waitFor } from '@testing-library/react-native';
import { addDaysToToday, addRecord, expirePlan } from '../support/builders';
import {
  listButtonNames,
  openNewRecordEditor,
  openTab,
  pressButton,
  pressRadio,
  saveAndOpenDetail,
  selectOption,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const getTitle = name => name.split(',')[0];
const listCardTitles = () => listButtonNames(/, Warranty: /).map(getTitle);

async function describeProblem(text) {
  await renderApp(device);
  await pressButton('Something broke?');
  await typeText('Describe the problem', text);
}

async function addRepairedDishwasher() {
  const { id } = await addRecord(device, {
    model: 'DW-450',
    serial: 'SN88213',
    warrantyExpires: addDaysToToday(10),
  });
  await addRecord(device, {
    title: 'Dishwasher leaking',
    kind: 'repair',
    parentRecordId: id,
    eventDate: '2026-09-14',
    contractorName: 'Plumb Co',
    contractorPhone: '555-0100',
  });
}

describe('acceptance check 7: Something broke?', () => {
  beforeEach(async () => {
    await addRepairedDishwasher();
    await addRecord(device, {
      title: 'Water heater',
      notes: 'Slow leak at valve',
      contractorName: 'Valley Heating',
    });
    await describeProblem('dishwasher leaking');
    await screen.findByText('Best match');
  });

  it('ranks the dishwasher first', () => {
    expect(listCardTitles()).toEqual(['Dishwasher', 'Water heater']);
  });

  it('shows its identifiers, warranty chip and last contractor', () => {
    for (const text of ['DW-450', 'SN88213', 'Expiring soon', 'Plumb Co', 'Sep 14, 2026'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the dialer with that contractor’s number', async () => {
    const openDialer = jest.spyOn(device.dialer, 'openDialer');

    await pressButton('Call Plumb Co');

    expect(openDialer).toHaveBeenCalledWith('5550100');
  });

  it('hides Call for a contractor without a phone', () => {
    expect(listButtonNames(/^Call/)).toEqual(['Call Plumb Co']);
  });

  it('says where a card matched outside its title', () => {
    expect(screen.getByText('Notes: “Slow leak at valve”')).toBeOnTheScreen();
  });

  it('opens the record from its card', async () => {
    await pressButton(/^Dishwasher,/);

    expect(await screen.findByRole('heading', { name: 'Dishwasher' })).toBeOnTheScreen();
  });

  it('updates the results while typing', async () => {
    await typeText('Describe the problem', 'wat');

    await waitFor(() => expect(listCardTitles()).toEqual(['Water heater']));
  });
});

describe('acceptance check 9: paint', () => {
  it('finds a saved paint record by part of its color code', async () => {
    await addRecord(device);
    await renderApp(device);
    await openNewRecordEditor();
    await typeText('Title', 'Hall walls');
    await selectOption('Kind', 'paint');
    await typeText('Color code', 'SW-7005');
    await selectOption('Sheen', 'eggshell');
    await saveAndOpenDetail('Hall walls');
    await pressButton('Back');
    await openTab('Records');

    await typeText('Search records', '7005');

    await waitFor(() =>
      expect(listButtonNames(/^(Hall walls|Dishwasher),/)).toEqual(['Hall walls, eggshell']),
    );
  });
});

it.each([
  ['evier', 'Évier de cuisine'],
  ['食器', '台所の食器洗い機'],
  ['88213', 'Dishwasher'],
  ['sn882', 'Dishwasher'],
  ['DW-450', 'Dishwasher'],
  ["dishwasher won't drain", 'Dishwasher'],
])('answers "%s" with %s', async (searchText, expectedTitle) => {
  await addRepairedDishwasher();
  await addRecord(device, { title: 'Évier de cuisine' });
  await addRecord(device, { title: '台所の食器洗い機' });

  await describeProblem(searchText);

  await waitFor(() => expect(listCardTitles()).toEqual([expectedTitle]));
});

it('says which word replaced a misspelled one', async () => {
  await addRecord(device);

  await describeProblem('dishwashre');

  expect(await screen.findByText('Searched for “dishwasher”')).toBeOnTheScreen();
});

it('searches for an example that is tapped', async () => {
  await addRecord(device, { title: 'Boiler' });
  await describeProblem(' ');

  await pressButton('No hot water');

  await waitFor(() => expect(listCardTitles()).toEqual(['Boiler']));
});

it('searches again on Retry after a failure', async () => {
  await addRecord(device);
  await describeProblem('');
  const runStatement = jest.spyOn(device.connection, 'runStatement');
  runStatement.mockRejectedValue(new Error('disk I/O error'));
  await typeText('Describe the problem', 'dishwasher');
  await screen.findByText('Couldn’t load your records');
  runStatement.mockRestore();

  await pressButton('Retry');

  await waitFor(() => expect(listCardTitles()).toEqual(['Dishwasher']));
});

describe('without a match', () => {
  it('says so for punctuation alone', async () => {
    await addRecord(device);

    await describeProblem('$');

    expect(await screen.findByText('No matching record')).toBeOnTheScreen();
  });

  it('carries the text into a new record', async () => {
    await describeProblem(' Trampoline  net ');

    await pressButton('Add one');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Trampoline net');
  });
});

describe('in read-only mode', () => {
  beforeEach(async () => {
    await addRepairedDishwasher();
    await expirePlan(device);
  });

  it('still offers Call', async () => {
    await describeProblem('dishwasher');

    expect(await screen.findByRole('button', { name: 'Call Plumb Co' })).toBeOnTheScreen();
  });

  it('hides Add one', async () => {
    await describeProblem('trampoline');
    await screen.findByText('No matching record');

    expect(listButtonNames(/^Add/)).toEqual([]);
  });
});

describe('the Records search box', () => {
  const listTitles = () => listButtonNames(/^(Refrigerator|Fridge seal|Oven),/).map(getTitle);

  beforeEach(async () => {
    const { id } = await addRecord(device, { title: 'Refrigerator', roomName: 'Kitchen' });
    await addRecord(device, { title: 'Fridge seal', kind: 'repair', parentRecordId: id });
    await addRecord(device, { title: 'Oven', roomName: 'Kitchen' });
    await renderApp(device);
    await openTab('Records');
    await typeText('Search records', 'fridge');
  });

  it('lists the best match first, and a repair as its own row', async () => {
    await waitFor(() => expect(listTitles()).toEqual(['Refrigerator', 'Fridge seal']));
  });

  it.each([
    ['Room', 'Kitchen', ['Refrigerator']],
    ['Kind', 'Repair', ['Fridge seal']],
    ['Sort by', 'Title', ['Fridge seal', 'Refrigerator']],
  ])('combines with %s: %s', async (control, option, expectedTitles) => {
    await pressButton(new RegExp(`^${control},`));
    await pressRadio(option);

    await waitFor(() => expect(listTitles()).toEqual(expectedTitles));
  });
});

describe('a Records filter whose category is gone', () => {
  async function filterAndOpenCategory(filterName, categoryName) {
    await addRecord(device, { title: 'Oven', roomName: 'Kitchen', tagNames: ['gas'] });
    await addRecord(device, { title: 'Mower', roomName: 'Shed', tagNames: ['petrol'] });
    await renderApp(device);
    await openTab('Records');
    await pressButton(new RegExp(`^${filterName},`));
    await pressRadio(categoryName);
    await openTab('Settings');
    await pressButton(new RegExp(`^${filterName}s`));
    await pressButton(new RegExp(`^${categoryName},`));
  }

  async function expectUnfilteredRecords() {
    await pressButton('Back');
    await openTab('Records');
    await waitFor(() => expect(listButtonNames(/^(Oven|Mower),/)).toHaveLength(2));
  }

  it('is dropped when its room is deleted', async () => {
    await filterAndOpenCategory('Room', 'Shed');

    await pressButton('Delete');
    await pressButton('Delete room');

    await expectUnfilteredRecords();
  });

  it('is dropped when its tag is merged into another', async () => {
    await filterAndOpenCategory('Tag', 'petrol');

    await pressButton('Rename');
    await typeText('Tag name', 'gas');
    await pressButton('Save');
    await pressButton('Merge tags');

    await expectUnfilteredRecords();
  });
});
