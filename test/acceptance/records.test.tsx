import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { generateHousehold } from '../../dev/sample/generateHousehold';
import { addRecord, expirePlan, listPhotoFilePaths, listStoredRecords } from '../support/builders';
import {
  listButtonNames,
  openNewRecordEditor,
  openRecord,
  openTab,
  pressButton,
  pressRadio,
  runAndSettle,
  saveAndOpenDetail,
  selectDate,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createTestAdapters,
  createTestDevice,
  listFilePaths,
  TEST_TODAY,
} from '../support/testDevice';

async function deleteOpenRecord() {
  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Delete record');
  await screen.findByText('Record deleted');
}

describe('acceptance check 1: empty start', () => {
  beforeEach(async () => {
    await renderApp(await createTestAdapters({ plan: 'none' }));
    await pressButton('Start 7-day free trial');
  });

  it('shows zero counts on Home', async () => {
    await waitFor(() =>
      expect(listButtonNames(/^\d/)).toEqual([
        '0 Records saved',
        '0 Expiring in 60 days',
        '0 Overdue tasks',
      ]),
    );
  });

  it('shows the empty message in Records', async () => {
    await openTab('Records');

    expect(await screen.findByText('No records yet. Tap + to add your first.')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: manual save', () => {
  it.each([
    ['Records', 'Dishwasher, Norvik DW-450'],
    ['Warranties', 'Dishwasher, 120 days left, Ends May 1, 2026'],
  ])('lists the saved appliance in %s', async (tab, expectedRowName) => {
    await renderApp(await createTestDevice({ now: '2026-01-01T10:00' }));
    await openNewRecordEditor();
    await typeText('Title', 'Dishwasher');
    await typeText('Brand', 'Norvik');
    await typeText('Model', 'DW-450');
    await typeText('Serial', 'SN88213');
    await selectDate('Warranty expires', '2026-05-01');
    await saveAndOpenDetail('Dishwasher');

    await pressButton('Back');
    await openTab(tab);

    expect(await screen.findByRole('button', { name: expectedRowName })).toBeOnTheScreen();
  });
});

describe('acceptance check 12: delete', () => {
  let device;
  let remainingRecord;

  beforeEach(async () => {
    device = await createTestDevice();
    await addRecord(device, { photoRoles: ['label', 'receipt', 'other'] });
    remainingRecord = await addRecord(device, { title: 'Furnace', photoRoles: ['label'] });
    await renderApp(device);
    await openRecord('Dishwasher');
    await deleteOpenRecord();
  });

  it('removes the record from the list', async () => {
    await waitFor(() => expect(listButtonNames(/, Appliance$/)).toEqual(['Furnace, Appliance']));
  });

  it('leaves only the files of other records', () => {
    expect(listFilePaths(device)).toEqual(listPhotoFilePaths(device, remainingRecord.photos));
  });

  it('removes the record from search', async () => {
    await typeText('Search records', 'dishwasher');

    expect(await screen.findByText('No matching record')).toBeOnTheScreen();
  });
});

describe('deleting an appliance with 2 repairs and a task', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
    const { id } = await addRecord(device, { photoRoles: ['label'] });
    await addRecord(device, { title: 'Pump', kind: 'repair', parentRecordId: id });
    await addRecord(device, { title: 'Seal', kind: 'repair', parentRecordId: id });
    await device.database.execute(
      `INSERT INTO maintenance_tasks (id, title, record_id, interval_value, interval_unit, next_due, active)
       VALUES ('task', 'Clean filter', ?, 1, 'month', '2027-02-01', 1)`,
      [id],
    );
    await renderApp(device);
    await openRecord('Dishwasher');
  });

  it('says what happens to the photos, repairs and tasks', async () => {
    await pressButton('More');
    await pressButton('Delete');

    expect(
      screen.getByText(
        'This record and its 1 photo will be deleted for good. Its 2 repairs and 1 task will stay, no longer linked to it.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the repairs, unlinked', async () => {
    await deleteOpenRecord();

    expect(await listStoredRecords(device)).toMatchObject([
      { title: 'Pump', parentRecordId: null },
      { title: 'Seal', parentRecordId: null },
    ]);
  });

  it('keeps the task, unlinked', async () => {
    await deleteOpenRecord();

    expect(await device.database.query('SELECT record_id FROM maintenance_tasks')).toEqual([
      { record_id: null },
    ]);
  });
});

describe('the record list', () => {
  const listTitles = () =>
    listButtonNames(/^(Dishwasher|Évier|Walls),/).map(name => name.split(',')[0]);

  beforeEach(async () => {
    const device = await createTestDevice();
    await addRecord(device, {
      title: 'Walls',
      kind: 'paint',
      roomName: 'Hall',
      eventDate: '2026-06-01',
    });
    await addRecord(device, { title: 'Dishwasher', roomName: 'Kitchen' });
    await addRecord(device, {
      title: 'Évier',
      roomName: 'Kitchen',
      tagNames: ['plumbing'],
      eventDate: '2020-01-01',
    });
    await renderApp(device);
    await openTab('Records');
  });

  it.each([
    ['Sort by', 'Updated', ['Évier', 'Dishwasher', 'Walls']],
    ['Sort by', 'Title', ['Dishwasher', 'Évier', 'Walls']],
    ['Sort by', 'Date', ['Walls', 'Évier', 'Dishwasher']],
    ['Kind', 'Paint', ['Walls']],
    ['Room', 'Kitchen', ['Évier', 'Dishwasher']],
    ['Tag', 'plumbing', ['Évier']],
  ])('applies %s: %s', async (control, option, expectedTitles) => {
    await pressButton(new RegExp(`^${control},`));
    await pressRadio(option);

    await waitFor(() => expect(listTitles()).toEqual(expectedTitles));
  });

  it('clears a search without results', async () => {
    await typeText('Search records', 'trampoline');
    await pressButton('Show all records');

    await waitFor(() => expect(listTitles()).toHaveLength(3));
  });
});

it('reads the second page when the list reaches its end', async () => {
  const device = await createTestDevice();
  await generateHousehold(device.database, 70, TEST_TODAY);
  await renderApp(device);
  await openTab('Records');
  const getLoadedRecords = () => screen.UNSAFE_getByProps({ testID: 'record-list' }).props.data;
  await waitFor(() => expect(getLoadedRecords()).toHaveLength(30));

  await runAndSettle(() => fireEvent(screen.getByTestId('record-list'), 'endReached'));

  await waitFor(() => expect(getLoadedRecords()).toHaveLength(60));
});

describe('in read-only mode', () => {
  beforeEach(async () => {
    const device = await createTestDevice();
    await addRecord(device);
    await expirePlan(device);
    await renderApp(device);
  });

  it('hides the add button', async () => {
    await openTab('Records');

    expect(listButtonNames(/^(Add a record|See plans)$/)).toEqual(['See plans']);
  });

  it('hides the editing controls of a record', async () => {
    await openRecord('Dishwasher');

    expect(listButtonNames(/^(Edit|Add)/)).toEqual([]);
  });

  it('omits Delete from the menu', async () => {
    await openRecord('Dishwasher');
    await pressButton('More');

    expect(listButtonNames(/./)).toEqual(['Dismiss', 'Copy details']);
  });
});
