import { addRecord } from '../../test/support/builders';
import { createTestDevice } from '../../test/support/testDevice';
import { openDraft } from '../services/capture/openDraft';
import { deleteRecord } from '../services/records/deleteRecord';
import { saveRecord } from '../services/records/saveRecord';
import { listRecords } from './recordList';
import { indexRecords, SEARCH_TABLES } from './searchIndex';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const searchRecords = searchText =>
  listRecords(device.database, { searchText }, { offset: 0, limit: 2000 });

it('drops the old text of an edited record', async () => {
  const { id } = await addRecord(device, { title: 'Pergola', serial: 'SN40977' });
  const draft = await openDraft(device, { type: 'edit', recordId: id });

  await saveRecord(device, { ...draft, values: { ...draft.values, title: 'Gazebo', serial: '' } });

  expect(await searchRecords('pergolas 40977')).toEqual([]);
});

it.each(Object.values(SEARCH_TABLES))('removes a deleted record from %s', async table => {
  const { id } = await addRecord(device, { serial: 'SN40977' });

  await deleteRecord(device, id);

  expect(await device.database.query(`SELECT rowid FROM ${table}`)).toEqual([]);
});

it('indexes more records than one batch holds', async () => {
  const recordIds = Array.from({ length: 1001 }, (_value, index) => `record-${index}`);
  await device.database.execute(
    `INSERT INTO records (id, kind, title, title_key, currency, created_at, updated_at)
     SELECT value, 'other', 'Pergola', 'pergola', 'USD', '', '' FROM json_each(?)`,
    [JSON.stringify(recordIds)],
  );

  await device.database.runTransaction(transaction => indexRecords(transaction, recordIds));

  expect(await searchRecords('pergola')).toHaveLength(1001);
});
