import {
  editJsonEntry,
  exportZip,
  readJsonEntry,
  readUserData,
  renameEntries,
  replaceEntries,
  restoreZip,
} from '../../../test/support/archives';
import { addRecord, listStoredRecords } from '../../../test/support/builders';
import { createTestDevice } from '../../../test/support/testDevice';

let source;
let target;
let zip;

beforeAll(async () => {
  source = await createTestDevice();
  await addRecord(source, { photoRoles: ['label', 'receipt'] });
  zip = await exportZip(source);
});

beforeEach(async () => {
  target = await createTestDevice();
});

const expectRefusal = (editedZip, message) =>
  expect(restoreZip(target, editedZip)).rejects.toMatchObject({
    userMessage: expect.stringContaining(message),
  });

it.each([
  ['entries that start with ./', () => renameEntries(zip, path => `./${path}`)],
  ['an entry for the root directory', () => replaceEntries(zip, { '/': '' })],
  ['empty text for null', () => editJsonEntry(zip, 'data/records.json', { brand: '' })],
  ['an unknown field', () => editJsonEntry(zip, 'data/records.json', { color: 'red' })],
  [
    'a byte order mark and CRLF line ends',
    () => {
      const json = JSON.stringify(readJsonEntry(zip, 'data/records.json'), null, 2);
      return replaceEntries(zip, { 'data/records.json': `\uFEFF${json.replaceAll('\n', '\r\n')}` });
    },
  ],
])('accepts %s', async (_description, createZip) => {
  await restoreZip(target, createZip());

  expect(await readUserData(target)).toEqual(await readUserData(source));
});

it('converts a timestamp with an offset to UTC', async () => {
  const updatedAt = '2027-01-08T09:41:00+05:30';

  await restoreZip(target, editJsonEntry(zip, 'data/records.json', { updatedAt }));

  expect(await listStoredRecords(target)).toMatchObject([
    { updatedAt: '2027-01-08T04:11:00.000Z' },
  ]);
});

it.each(['../note.txt', 'photos/../../note.txt', '..\\note.txt', '/note.txt', 'C:\\note.txt'])(
  'refuses the entry path %s',
  path => expectRefusal(replaceEntries(zip, { [path]: 'text' }), 'points outside it'),
);

it.each([
  ['title', ''],
  ['id', '../record'],
  ['eventDate', '2027-02-30'],
  ['costCents', '649.00'],
  ['serial', 123456],
  ['parentRecordId', 'of-an-appliance'],
])('names the row and the field when %s is %p', (field, value) =>
  expectRefusal(
    editJsonEntry(zip, 'data/records.json', { [field]: value }),
    `row 1 of data/records.json has no valid “${field}”`,
  ),
);

it('refuses a reference to a row that the export lacks', () =>
  expectRefusal(
    editJsonEntry(zip, 'data/photos.json', { recordId: 'unknown' }),
    'row 1 of photos has an unknown “recordId”',
  ));

it.each(['id', 'filePath'])('refuses two photos with the same %s', field => {
  const [, secondPhoto] = readJsonEntry(zip, 'data/photos.json');

  return expectRefusal(
    editJsonEntry(zip, 'data/photos.json', { [field]: secondPhoto[field] }),
    'row 2 of photos repeats an earlier one',
  );
});

it('refuses a table that is not JSON', () =>
  expectRefusal(
    replaceEntries(zip, { 'data/records.json': '[{"id":' }),
    'data/records.json isn’t valid JSON',
  ));

it('refuses a zip with two exports', () =>
  expectRefusal(replaceEntries(zip, { 'older/gable-export.json': '{}' }), 'more than one export'));

it('refuses a zip with a password', async () => {
  jest
    .spyOn(target.archiver, 'listEntries')
    .mockResolvedValue([{ path: 'gable-export.json', byteCount: 9, isEncrypted: true }]);

  await expectRefusal(zip, 'has a password');
});

it('refuses a zip whose entry fails to extract', async () => {
  jest.spyOn(target.archiver, 'extractEntries').mockRejectedValue(new Error('CRC mismatch'));

  await expectRefusal(zip, 'Part of this zip is damaged');
});
