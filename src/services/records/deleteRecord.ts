import { listPhotos } from '../../database/photos';
import { deleteRecordRow } from '../../database/recordWrites';
import { assertCanEdit } from '../editingRights';
import { runFileTransaction, type StorageDependencies } from '../files/fileTransaction';
import { getPhotoPaths } from '../files/paths';

/** Deletes the record with its photos. Its repairs and tasks remain, unlinked. */
export async function deleteRecord(
  dependencies: StorageDependencies,
  recordId: string,
): Promise<void> {
  await assertCanEdit(dependencies);
  await runFileTransaction(dependencies, {
    async writeRows(transaction) {
      const photos = await listPhotos(transaction, recordId);
      await deleteRecordRow(transaction, recordId);
      return photos.flatMap(getPhotoPaths);
    },
  });
}
