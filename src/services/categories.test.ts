import { addRecord, expirePlan, listStoredRecords } from '../../test/support/builders';
import { createTestDevice } from '../../test/support/testDevice';
import { findCategoryByName, listCategoryUsage } from '../database/categories';
import { FIRST_PAGE } from '../database/paging';
import { listRecords } from '../database/recordList';
import { addCategory, deleteCategory, DuplicateCategoryError, renameCategory } from './categories';
import { ReadOnlyError } from './editingRights';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const getId = async (type, name) => (await findCategoryByName(device.database, type, name)).id;

async function searchTitles(searchText) {
  const records = await listRecords(device.database, { searchText }, FIRST_PAGE);
  return records.map(record => record.title).sort();
}

describe.each(['room', 'tag'])('a %s', type => {
  let id;

  beforeEach(async () => {
    const assignName = name => (type === 'room' ? { roomName: name } : { tagNames: [name] });
    await addRecord(device, { title: 'Oven', ...assignName('Galley') });
    await addRecord(device, { title: 'Freezer', ...assignName('Pantry') });
    id = await getId(type, 'Galley');
  });

  it('is searched by its new name only, after a rename', async () => {
    await renameCategory(device, { type, id, name: 'Scullery' });

    expect(await searchTitles('scullery')).toEqual(['Oven']);
    expect(await searchTitles('galley')).toEqual([]);
  });

  it('is searched by the name of the target only, after a merge', async () => {
    await deleteCategory(device, { type, id, replacementId: await getId(type, 'Pantry') });

    expect(await searchTitles('pantry')).toEqual(['Freezer', 'Oven']);
    expect(await searchTitles('galley')).toEqual([]);
  });

  it('leaves its records searchable without its name, after a deletion', async () => {
    await deleteCategory(device, { type, id });

    expect(await searchTitles('oven')).toEqual(['Oven']);
    expect(await searchTitles('galley')).toEqual([]);
  });

  it('can change the case of its own name', async () => {
    await renameCategory(device, { type, id, name: ' GALLEY ' });

    expect(await findCategoryByName(device.database, type, 'galley')).toEqual({
      id,
      name: 'GALLEY',
    });
  });
});

it.each([
  ['Кухня', 'КУХНЯ'],
  ['Straße', 'STRASSE'],
  ['Κήπος', 'ΚΉΠΟΣ'],
  ['Entrée', 'entre\u0301e'],
  ['Living room', ' living\u00A0 room'],
])('treats %s and %s as one name', async (name, variant) => {
  await addCategory(device, { type: 'room', name });

  await expect(addCategory(device, { type: 'room', name: variant })).rejects.toThrow(
    DuplicateCategoryError,
  );
});

it('merges two tags of the same record into one', async () => {
  await addRecord(device, { tagNames: ['pipes', 'plumbing'] });
  const [id, replacementId] = [await getId('tag', 'pipes'), await getId('tag', 'plumbing')];

  await deleteCategory(device, { type: 'tag', id, replacementId });

  expect(await listStoredRecords(device)).toMatchObject([{ tagNames: ['plumbing'] }]);
});

it.each([addCategory, renameCategory, deleteCategory])('%p needs editing rights', async change => {
  const { roomId } = await addRecord(device, { roomName: 'Kitchen' });
  await expirePlan(device);

  await expect(change(device, { type: 'room', id: roomId, name: 'Den' })).rejects.toThrow(
    ReadOnlyError,
  );

  expect(await listCategoryUsage(device.database, 'room')).toMatchObject([{ name: 'Kitchen' }]);
});
