import {
  addRecord,
  buildDraft,
  expirePlan,
  listStoredRecords,
} from '../../../test/support/builders';
import { createTestDevice } from '../../../test/support/testDevice';
import { openDraft } from '../capture/openDraft';
import { ReadOnlyError } from '../editingRights';
import { deleteRecord } from './deleteRecord';
import { PhotoLimitError } from './recordErrors';
import { attachPhotos, removePhoto, setPhotoRole } from './recordPhotos';
import { saveRecord } from './saveRecord';

let device;
let record;

beforeEach(async () => {
  device = await createTestDevice();
  record = await addRecord(device, { photoRoles: ['label'] });
});

it.each([
  ['saveRecord', async () => saveRecord(device, await buildDraft(device))],
  ['deleteRecord', () => deleteRecord(device, record.id)],
  ['attachPhotos', async () => attachPhotos(device, record.id, await buildDraft(device))],
  ['setPhotoRole', () => setPhotoRole(device, record.id, record.photos[0].id, 'other')],
  ['removePhoto', () => removePhoto(device, record.id, record.photos[0].id)],
])('%s refuses in read-only mode', async (_name, runService) => {
  await expirePlan(device);

  await expect(runService()).rejects.toThrow(ReadOnlyError);
});

it('refuses an attachment that would make 11 photos', async () => {
  const draft = await buildDraft(device, { photoRoles: Array(10).fill('other') });

  await expect(attachPhotos(device, record.id, draft)).rejects.toThrow(PhotoLimitError);
});

it('saves a repair unlinked when its parent was deleted meanwhile', async () => {
  const draft = await buildDraft(device, {
    title: 'Pump',
    kind: 'repair',
    parentRecordId: record.id,
  });
  await deleteRecord(device, record.id);

  await saveRecord(device, draft);

  expect(await listStoredRecords(device)).toMatchObject([{ title: 'Pump', parentRecordId: null }]);
});

it('writes no row for a photo that was removed while the draft was open', async () => {
  const draft = await openDraft(device, { type: 'edit', recordId: record.id });
  await removePhoto(device, record.id, record.photos[0].id);

  await saveRecord(device, draft);

  expect(await listStoredRecords(device)).toMatchObject([{ photos: [] }]);
});

it('stores SQL syntax in a field as text', async () => {
  const text = `O'Neil "x"); DROP TABLE records; --`;

  expect(await addRecord(device, { title: text, roomName: text, tagNames: [text] })).toMatchObject({
    title: text,
    roomName: text,
    tagNames: [text],
  });
});
