import { hasRecord } from '../../database/recordDetail';
import { setRecordUpdatedAt } from '../../database/recordWrites';
import type { Photo, PhotoRole } from '../../domain/photo';
import type { RecordDraft } from '../../domain/recordDraft';
import { assertCanEdit } from '../editingRights';
import { runFileTransaction, type StorageDependencies } from '../files/fileTransaction';
import { getDraftDirectory, isStagedPhoto } from '../files/paths';
import { planPhotoCopies, writePhotoRows } from './photoCommit';
import { RecordNotFoundError } from './recordErrors';

type StagedPhotos = Pick<RecordDraft, 'id' | 'photos'>;

/** Changes the photos of a saved record, and none of its fields. */
async function updateRecordPhotos(
  dependencies: StorageDependencies,
  recordId: string,
  updatePhotos: (storedPhotos: Photo[]) => Photo[],
  draft?: StagedPhotos,
): Promise<void> {
  await assertCanEdit(dependencies);
  const timestamp = dependencies.clock.getCurrentTime().toISOString();

  await runFileTransaction(dependencies, {
    newFiles: draft && planPhotoCopies(dependencies.fileStore, draft.photos),
    async writeRows(transaction) {
      if (!(await hasRecord(transaction, recordId))) throw new RecordNotFoundError(recordId);
      await setRecordUpdatedAt(transaction, recordId, timestamp);
      const obsoletePaths = await writePhotoRows(transaction, recordId, updatePhotos);
      return draft ? [...obsoletePaths, getDraftDirectory(draft.id)] : obsoletePaths;
    },
  });
}

/** Appends the staged photos of `draft` to a saved record and deletes the draft's directory. */
export function attachPhotos(
  dependencies: StorageDependencies,
  recordId: string,
  draft: StagedPhotos,
): Promise<void> {
  const stagedPhotos = draft.photos.filter(isStagedPhoto);
  return updateRecordPhotos(dependencies, recordId, photos => [...photos, ...stagedPhotos], draft);
}

export function setPhotoRole(
  dependencies: StorageDependencies,
  recordId: string,
  photoId: string,
  role: PhotoRole,
): Promise<void> {
  return updateRecordPhotos(dependencies, recordId, photos =>
    photos.map(photo => (photo.id === photoId ? { ...photo, role } : photo)),
  );
}

export function removePhoto(
  dependencies: StorageDependencies,
  recordId: string,
  photoId: string,
): Promise<void> {
  return updateRecordPhotos(dependencies, recordId, photos =>
    photos.filter(photo => photo.id !== photoId),
  );
}
