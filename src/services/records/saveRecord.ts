import { upsertRecord } from '../../database/recordWrites';
import { upsertSuggestion } from '../../database/suggestions';
import type { RecordDraft } from '../../domain/recordDraft';
import { recordFormSchema } from '../../domain/recordForm';
import { isSuggestionAccepted } from '../../domain/suggestion';
import { assertCanEdit } from '../editingRights';
import { runFileTransaction, type StorageDependencies } from '../files/fileTransaction';
import { getDraftDirectory } from '../files/paths';
import { planPhotoCopies, writePhotoRows } from './photoCommit';

/**
 * Saves `draft` with its photos and suggestions and deletes its directory, atomically. Returns the
 * record's id.
 */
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
      for (const suggestion of draft.suggestions ?? []) {
        const isAccepted = isSuggestionAccepted(suggestion, draft.values);
        await upsertSuggestion(transaction, suggestion, isAccepted);
      }
      return [...obsoletePaths, getDraftDirectory(draft.id)];
    },
  });
  return recordId;
}
