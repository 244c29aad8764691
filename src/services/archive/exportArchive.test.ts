import { strFromU8, unzipSync } from 'fflate';
import { exportZip, readJsonEntry, readUserData, restoreZip } from '../../../test/support/archives';
import { addRecord } from '../../../test/support/builders';
import { createTestDevice, listFilePaths } from '../../../test/support/testDevice';
import { deleteRecord } from '../records/deleteRecord';
import { exportArchive } from './exportArchive';

let device;
let record;

beforeEach(async () => {
  device = await createTestDevice();
  record = await addRecord(device, { title: 'Réfrigérateur', photoRoles: ['receipt', 'receipt'] });
});

it('names the files so that a person can find them', async () => {
  expect(Object.keys(unzipSync(await exportZip(device))).sort()).toEqual([
    'data/photos.json',
    'data/records.json',
    'gable-export.json',
    'photos/refrigerateur-receipt-1.jpg',
    'photos/refrigerateur-receipt-2.jpg',
    'thumbnails/refrigerateur-receipt-1.jpg',
    'thumbnails/refrigerateur-receipt-2.jpg',
  ]);
});

it('states the format version and the row counts', async () => {
  expect(readJsonEntry(await exportZip(device), 'gable-export.json')).toMatchObject({
    formatVersion: 1,
    rowCounts: { records: 1, photos: 2, maintenanceTasks: 0 },
  });
});

it('holds no entitlement or consent', async () => {
  const files = unzipSync(await exportZip(device), {
    filter: ({ name }) => name.endsWith('.json'),
  });
  const json = Object.values(files).map(bytes => strFromU8(bytes));

  expect(json.join()).not.toMatch(/entitlement|trial|aiAlwaysAllow/i);
});

it('keeps the photos of a record that is deleted while the export runs', async () => {
  const expectedData = await readUserData(device);
  const { writeText } = device.fileStore;
  let deletion;
  jest.spyOn(device.fileStore, 'writeText').mockImplementationOnce(async (path, text) => {
    deletion = deleteRecord(device, record.id);
    await new Promise(resolve => setTimeout(resolve));
    await writeText(path, text);
  });
  const target = await createTestDevice();

  await restoreZip(target, await exportZip(device));
  await deletion;

  expect(await readUserData(target)).toEqual(expectedData);
});

it('reports progress that rises to 1', async () => {
  const fractions = [];

  await exportArchive(device, { onProgress: fraction => fractions.push(fraction) });

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

it('rejects a zip that lacks a file, and leaves nothing behind', async () => {
  const initialPaths = listFilePaths(device);
  const { createArchive } = device.archiver;
  jest.spyOn(device.archiver, 'createArchive').mockImplementation(async (directory, path) => {
    await device.fileStore.deletePath(`${directory}/photos/refrigerateur-receipt-1.jpg`);
    await createArchive(directory, path);
  });

  await expect(exportArchive(device)).rejects.toThrow('has 6 files, but fileCount is 7');

  expect(listFilePaths(device)).toEqual(initialPaths);
});
