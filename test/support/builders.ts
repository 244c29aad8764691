import { v4 as createUuid } from 'uuid';
import { getRecordDetail } from '../../src/database/recordDetail';
import { addInterval, type CalendarDate } from '../../src/domain/calendarDate';
import type { Photo, PhotoRole } from '../../src/domain/photo';
import type { RecordDetail } from '../../src/domain/record';
import type { RecordDraft } from '../../src/domain/recordDraft';
import { createEmptyFormValues, type RecordFormValues } from '../../src/domain/recordForm';
import { stagePhotos } from '../../src/services/capture/stagePhotos';
import { cacheEntitlement } from '../../src/services/entitlement';
import { getPhotoPaths, resolveDocumentPath } from '../../src/services/files/paths';
import { saveRecord } from '../../src/services/records/saveRecord';
import { createJpeg } from './images';
import { TEST_TODAY, type TestDevice } from './testDevice';

type RecordFields = Partial<RecordFormValues> & { photoRoles?: PhotoRole[] };

export function addDaysToToday(dayCount: number): CalendarDate {
  return addInterval(TEST_TODAY, { value: dayCount, unit: 'day' });
}

export async function stageTestPhotos(
  device: TestDevice,
  draftId: string,
  roles: PhotoRole[],
): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const role of roles) {
    const sourcePaths = [device.photoPicker.writeTemporaryFile(await createJpeg())];
    photos.push(...(await stagePhotos(device, { draftId, sourcePaths, role })).photos);
  }
  return photos;
}

export async function buildDraft(
  device: TestDevice,
  { photoRoles = [], ...fields }: RecordFields = {},
): Promise<RecordDraft> {
  const id = createUuid();
  const values = { ...createEmptyFormValues('USD'), title: 'Dishwasher', ...fields };
  return { id, recordId: null, values, photos: await stageTestPhotos(device, id, photoRoles) };
}

/** Saves a record through the app's services. Its title defaults to "Dishwasher". */
export async function addRecord(device: TestDevice, fields?: RecordFields): Promise<RecordDetail> {
  const recordId = await saveRecord(device, await buildDraft(device, fields));
  return (await getRecordDetail(device.database, recordId)) as RecordDetail;
}

/** Returns every stored record, oldest first. */
export async function listStoredRecords({
  database,
}: Pick<TestDevice, 'database'>): Promise<RecordDetail[]> {
  const rows = await database.query<{ id: string }>('SELECT id FROM records ORDER BY row_id');
  return (await Promise.all(rows.map(({ id }) => getRecordDetail(database, id)))) as RecordDetail[];
}

/** Returns the sorted absolute paths of the files of `photos`. */
export function listPhotoFilePaths({ fileStore }: TestDevice, photos: Photo[]): string[] {
  return photos
    .flatMap(getPhotoPaths)
    .map(path => resolveDocumentPath(fileStore, path))
    .sort();
}

/** Ends the plan in the store and in the cache, before the app is rendered. */
export async function expirePlan(device: TestDevice): Promise<void> {
  device.billing.setStatus('expired');
  await cacheEntitlement(device, await device.billing.getEntitlement());
}
