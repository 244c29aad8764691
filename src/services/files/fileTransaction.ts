import type { Dependencies } from '../../adapters/Adapters';
import type { SqlExecutor } from '../../adapters/Database';
import { dequeuePaths, enqueuePaths, listDeletablePaths } from '../../database/fileDeletionQueue';
import { resolveDocumentPath } from './paths';
import { classifyWriteError } from './storageErrors';

export type StorageDependencies = Pick<Dependencies, 'database' | 'fileStore' | 'clock'>;

/**
 * Deletes the queued files for which `shouldDelete` is true. Never rejects: a path that cannot be
 * deleted stays queued for the next start-up.
 */
async function deleteQueuedFiles(
  { database, fileStore }: StorageDependencies,
  shouldDelete: (path: string) => boolean,
): Promise<void> {
  const queuedPaths = await listDeletablePaths(database).catch(() => []);
  const deletedPaths: string[] = [];
  for (const path of queuedPaths.filter(shouldDelete)) {
    await fileStore.deletePath(resolveDocumentPath(fileStore, path)).then(
      () => deletedPaths.push(path),
      () => undefined,
    );
  }
  await dequeuePaths(database, deletedPaths).catch(() => undefined);
}

/** Call only at start-up: at other times the queue can hold the files of a save in progress. */
export function drainDeletionQueue(dependencies: StorageDependencies): Promise<void> {
  return deleteQueuedFiles(dependencies, () => true);
}

/** All paths are relative to the documents directory. */
interface FileTransaction {
  newFiles?: { paths: string[]; writeFiles: () => Promise<void> };
  /** Returns the paths that its row changes make obsolete. */
  writeRows: (transaction: SqlExecutor) => Promise<string[]>;
}

/**
 * Changes files and rows atomically. New paths are queued for deletion before they are written and
 * dequeued by the commit; obsolete paths are queued by the commit and deleted after it. After an
 * interruption at any step, draining the queue leaves the complete old or new state.
 */
export async function runFileTransaction(
  dependencies: StorageDependencies,
  { newFiles, writeRows }: FileTransaction,
): Promise<void> {
  const { database, fileStore } = dependencies;
  const newPaths = newFiles?.paths ?? [];
  const affectedPaths = new Set(newPaths);
  try {
    await enqueuePaths(database, newPaths);
    await newFiles?.writeFiles();
    await database.runTransaction(async transaction => {
      const obsoletePaths = await writeRows(transaction);
      obsoletePaths.forEach(path => affectedPaths.add(path));
      await dequeuePaths(transaction, newPaths);
      await enqueuePaths(transaction, obsoletePaths);
    });
  } catch (error) {
    throw await classifyWriteError(fileStore, error);
  } finally {
    await deleteQueuedFiles(dependencies, path => affectedPaths.has(path));
  }
}
