import { Mutex } from 'async-mutex';
import type { Dependencies } from '../../adapters/Adapters';
import type { FileStore } from '../../adapters/FileStore';
import type { PhotoRole } from '../../domain/photo';
import { revertPendingSuggestions, type RecordDraft } from '../../domain/recordDraft';
import { DRAFTS_DIRECTORY, getDraftDirectory, resolveDocumentPath } from '../files/paths';
import { classifyWriteError } from '../files/storageErrors';

export interface StoredDraft extends RecordDraft {
  /** An ISO 8601 timestamp. */
  storedAt: string;
  /** While the camera is open, the role that its photo will get; otherwise null. */
  pendingPhotoRole: PhotoRole | null;
}

/** Orders writes and deletions, so a late write cannot recreate a discarded draft. */
const draftMutex = new Mutex();

function resolveDraftDirectory(fileStore: FileStore, draftId: string): string {
  return resolveDocumentPath(fileStore, getDraftDirectory(draftId));
}

/**
 * Stores `draft` without its unconfirmed AI values. Writes through a temporary file, so a failed
 * write keeps the previous version.
 */
export async function writeDraft(
  { fileStore, clock }: Pick<Dependencies, 'fileStore' | 'clock'>,
  draft: RecordDraft,
  pendingPhotoRole: PhotoRole | null = null,
): Promise<void> {
  const storedAt = clock.getCurrentTime().toISOString();
  const storedDraft: StoredDraft = {
    ...revertPendingSuggestions(draft),
    storedAt,
    pendingPhotoRole,
  };
  const directory = resolveDraftDirectory(fileStore, draft.id);
  try {
    await draftMutex.runExclusive(async () => {
      await fileStore.createDirectory(directory);
      await fileStore.writeText(`${directory}/draft.tmp`, JSON.stringify(storedDraft));
      await fileStore.moveFile(`${directory}/draft.tmp`, `${directory}/draft.json`);
    });
  } catch (error) {
    throw await classifyWriteError(fileStore, error);
  }
}

export async function readDraft(
  fileStore: FileStore,
  draftId: string,
): Promise<StoredDraft | null> {
  const path = `${resolveDraftDirectory(fileStore, draftId)}/draft.json`;
  if (!(await fileStore.exists(path))) return null;
  return JSON.parse(await fileStore.readText(path)) as StoredDraft;
}

export function listDraftIds(fileStore: FileStore): Promise<string[]> {
  return fileStore.listDirectory(resolveDocumentPath(fileStore, DRAFTS_DIRECTORY));
}

/** Deletes the draft with its staged photos. */
export function deleteDraft(fileStore: FileStore, draftId: string): Promise<void> {
  return draftMutex.runExclusive(() =>
    fileStore.deletePath(resolveDraftDirectory(fileStore, draftId)),
  );
}
