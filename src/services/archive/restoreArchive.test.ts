import {
  editJsonEntry,
  exportZip,
  readUserData,
  replaceEntries,
  restoreZip,
} from '../../../test/support/archives';
import {
  addRecord,
  buildDraft,
  expirePlan,
  listPhotoFilePaths,
  listStoredRecords,
} from '../../../test/support/builders';
import { addTask, getStoredTask } from '../../../test/support/taskBuilders';
import { createTestDevice, listFilePaths } from '../../../test/support/testDevice';
import { listCategoryUsage } from '../../database/categories';
import { toFormValues } from '../../domain/recordForm';
import { renameCategory } from '../categories';
import { initializeApp } from '../initializeApp';
import { deleteRecord } from '../records/deleteRecord';
import { attachPhotos, removePhoto } from '../records/recordPhotos';
import { saveRecord } from '../records/saveRecord';
import { completeTask } from '../tasks/completeTask';

let source;
let target;
let record;
let taskId;
let zip;

beforeEach(async () => {
  [source, target] = [await createTestDevice(), await createTestDevice()];
  record = await addRecord(source, {
    roomName: 'Küche',
    tagNames: ['Insured'],
    photoRoles: ['label', 'receipt'],
  });
  taskId = await addTask(source, { recordId: record.id });
  zip = await exportZip(source);
});

describe('existing data', () => {
  it('adds nothing the second time', async () => {
    await restoreZip(target, zip);
    const paths = listFilePaths(target);

    await restoreZip(target, zip);

    expect(await readUserData(target)).toEqual(await readUserData(source));
    expect(listFilePaths(target)).toEqual(paths);
  });

  it('keeps the edits that were made after the export', async () => {
    const values = { ...toFormValues(record), title: 'Old dishwasher', tagNames: [] };
    await saveRecord(source, { id: 'draft', recordId: record.id, values, photos: record.photos });
    await completeTask(source, { taskId });
    const expectedData = await readUserData(source);

    await restoreZip(source, zip);

    expect(await readUserData(source)).toEqual(expectedData);
  });

  it.each([
    ['room', 'KÜCHE'],
    ['tag', 'insured'],
  ])('matches a %s by name, regardless of case', async (type, name) => {
    await addRecord(target, { title: 'Oven', roomName: 'KÜCHE', tagNames: ['insured'] });

    await restoreZip(target, zip);

    expect(await listCategoryUsage(target.database, type)).toMatchObject([
      { name, recordCount: 2 },
    ]);
  });

  it('returns a deleted record to its room after the room was renamed', async () => {
    await renameCategory(source, { type: 'room', id: record.roomId, name: 'Galley' });
    await deleteRecord(source, record.id);

    await restoreZip(source, zip);

    expect(await listCategoryUsage(source.database, 'room')).toMatchObject([
      { name: 'Galley', recordCount: 1 },
    ]);
  });

  it('appends a removed photo to its record', async () => {
    await removePhoto(source, record.id, record.photos[0].id);

    await restoreZip(source, zip);

    const [{ photos }] = await listStoredRecords(source);
    expect(photos.map(photo => photo.role)).toEqual(['receipt', 'label']);
  });

  it('reports a photo that would exceed the limit of its record', async () => {
    await removePhoto(source, record.id, record.photos[0].id);
    const draft = await buildDraft(source, { photoRoles: Array(9).fill('other') });
    await attachPhotos(source, record.id, draft);

    expect(await restoreZip(source, zip)).toMatchObject({ excessPhotoCount: 1, hasChanges: false });
  });

  it('adds a later completion to a stored task without moving its due date', async () => {
    await restoreZip(target, zip);
    await completeTask(source, { taskId });

    await restoreZip(target, await exportZip(source));

    expect(await getStoredTask(target, taskId)).toMatchObject({
      nextDue: '2027-01-08',
      completions: [{ doneOn: '2027-01-08' }],
    });
  });

  it('adds no rows to a read-only phone that has a record', async () => {
    await addRecord(target, { title: 'Oven' });
    await expirePlan(target);
    const expectedData = await readUserData(target);

    await restoreZip(target, zip);

    expect(await readUserData(target)).toEqual(expectedData);
  });
});

describe('photo files', () => {
  it('recovers a missing file and keeps the thumbnail that exists', async () => {
    const { filePath, thumbnailPath } = record.photos[0];
    await source.fileStore.writeText(`/documents/${thumbnailPath}`, 'newer thumbnail');
    const expectedData = await readUserData(source);
    await source.fileStore.deletePath(`/documents/${filePath}`);

    await restoreZip(source, zip);

    expect(await readUserData(source)).toEqual(expectedData);
  });

  it('gives a recovered photo the dimensions of the exported file', async () => {
    await source.database.execute('UPDATE photos SET width = height, height = width');
    await source.fileStore.deletePath('/documents/photos');

    await restoreZip(source, zip);

    const [{ photos }] = await listStoredRecords(source);
    expect(photos[0]).toMatchObject({ width: 80, height: 60 });
  });

  it('uses the photo as its thumbnail when the zip has none', async () => {
    const entries = {
      'photos/dishwasher-label-1.jpg': new Uint8Array([1, 2]),
      'thumbnails/dishwasher-label-1.jpg': null,
    };

    await restoreZip(target, replaceEntries(zip, entries));

    const [{ photos }] = await listStoredRecords(target);
    const thumbnail = target.fileStore.readBytes(`/documents/${photos[0].thumbnailPath}`);
    expect([...thumbnail]).toEqual([1, 2]);
  });

  it('fills in a photo that an earlier zip lacked', async () => {
    await restoreZip(target, replaceEntries(zip, { 'photos/dishwasher-label-1.jpg': null }));

    await restoreZip(target, zip);

    expect(await readUserData(target)).toEqual(await readUserData(source));
  });

  it('uses no path from the JSON as a destination', async () => {
    await restoreZip(
      target,
      editJsonEntry(zip, 'data/photos.json', { filePath: '../gable.sqlite' }),
    );

    const [{ photos }] = await listStoredRecords(target);
    expect(photos[0].filePath).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
  });

  it('leaves only the restored photos on the phone', async () => {
    await restoreZip(target, zip);

    const [{ photos }] = await listStoredRecords(target);
    expect(listFilePaths(target)).toEqual(listPhotoFilePaths(target, photos));
  });
});

describe('all or nothing', () => {
  function interceptStatement({ connection }, pattern, getResult) {
    const { runStatement } = connection;
    jest
      .spyOn(connection, 'runStatement')
      .mockImplementation((sql, parameters) =>
        pattern.test(sql) ? getResult() : runStatement(sql, parameters),
      );
  }

  it('changes nothing when the last table cannot be written', async () => {
    const expectedData = await readUserData(target);
    interceptStatement(target, /^INSERT INTO maintenance/, () => Promise.reject(new Error('I/O')));

    await expect(restoreZip(target, zip)).rejects.toThrow('I/O');

    expect(await readUserData(target)).toEqual(expectedData);
    expect(listFilePaths(target)).toEqual([]);
  });

  it('keeps the existing files when a recovery fails', async () => {
    await source.fileStore.deletePath(`/documents/${record.photos[0].filePath}`);
    const expectedPaths = listFilePaths(source);
    interceptStatement(source, /^UPDATE photos/, () => Promise.reject(new Error('I/O')));

    await expect(restoreZip(source, zip)).rejects.toThrow('I/O');

    expect(listFilePaths(source)).toEqual(expectedPaths);
  });

  it('leaves no file after the process is killed before the commit', async () => {
    await new Promise(resolve => {
      interceptStatement(target, /^UPDATE photos/, () => new Promise(() => resolve()));
      void restoreZip(target, zip);
    });
    target.wasmDatabase.exec('ROLLBACK');

    await initializeApp(target);

    expect(listFilePaths(target)).toEqual([]);
  });
});
