import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../../adapters/FileStore';
import { getShareDirectory } from './paths';
import { classifyWriteError } from './storageErrors';

/** Never rejects: start-up deletes what remains in the share directory. */
export function deleteTemporaryPath(fileStore: FileStore, path: string): Promise<void> {
  return fileStore.deletePath(path).catch(() => undefined);
}

/** Runs `writeFiles` on a new temporary directory, and deletes the directory if it rejects. */
export async function fillTemporaryDirectory<Result>(
  fileStore: FileStore,
  writeFiles: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${getShareDirectory(fileStore)}/${createUuid()}`;
  try {
    await fileStore.createDirectory(directory);
    return await writeFiles(directory);
  } catch (error) {
    // The classification reads the free space, so it precedes the deletion.
    const classifiedError = await classifyWriteError(fileStore, error);
    await deleteTemporaryPath(fileStore, directory);
    throw classifiedError;
  }
}
