import type { FileStore } from '../../adapters/FileStore';
import { formatByteCount } from '../../domain/byteCount';
import { UserFacingError } from '../../domain/errors';

const MIN_FREE_BYTE_COUNT = 20 * 1024 * 1024;

export class StorageFullError extends UserFacingError {
  constructor(freeByteCount: number) {
    super(
      `Write failed with freeByteCount ${freeByteCount}`,
      'Your phone is out of storage. Free up some space, then try again.',
    );
  }
}

/**
 * Returns a `StorageFullError` if the disk is nearly full, else `error`. Free space decides,
 * because Android's file and image errors carry no usable code.
 */
export async function classifyWriteError(fileStore: FileStore, error: unknown): Promise<unknown> {
  if (error instanceof UserFacingError) return error;
  const freeByteCount = await fileStore.getFreeByteCount().catch(() => Infinity);
  return freeByteCount < MIN_FREE_BYTE_COUNT ? new StorageFullError(freeByteCount) : error;
}

/** Throws unless `byteCount` bytes can be written without nearly filling the disk. */
export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  const missingByteCount = byteCount + MIN_FREE_BYTE_COUNT - freeByteCount;
  if (missingByteCount <= 0) return;
  throw new UserFacingError(
    `byteCount ${byteCount} does not fit freeByteCount ${freeByteCount}`,
    `Your phone doesn’t have enough free space. Free up about ${formatByteCount(missingByteCount)}, then try again.`,
  );
}
