import { upsertRecord } from '../../database/recordWrites';
import type { RecordDraft } from '../../domain/recordDraft';
import { recordFormSchema } from '../../domain/recordForm';
import { assertCanEdit } from '../editingRights';
import { runFileTransaction, type StorageDependencies } from '../files/fileTransaction';
import { getDraftDirectory } from '../files/paths';
import { planPhotoCopies, writePhotoRows } from './photoCommit';

/** Saves `draft` with its photos and deletes its directory, atomically. Returns the record's id. */
export async function saveRecord(
  dependencies: StorageDependencies,
  draft: RecordDraft,
): Promise<string> {
  await assertCanEdit(dependencies);
  const input = recordFormSchema.parse(draft.values);
  const recordId = draft.recordId ?? draft.id;
  const timestamp = dependencies.clock.getCurrentTime().toISOString();

  await runFileTransaction(dependencies, {
    newFiles: planPhotoCopies(dependencies.fileStore, draft.photos),
    async writeRows(transaction) {
      await upsertRecord(transaction, recordId, input, timestamp);
      const obsoletePaths = await writePhotoRows(transaction, recordId, () => draft.photos);
      return [...obsoletePaths, getDraftDirectory(draft.id)];
    },
  });
  return recordId;
}
