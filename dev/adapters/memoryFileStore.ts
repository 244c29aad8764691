import type { FileStore } from '../../src/adapters/FileStore';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Maps an absolute path to a file's bytes, or to null for a directory. */
export type FileEntries = Map<string, Bytes | null>;

export interface MemoryFileStore extends FileStore {
  readonly entries: FileEntries;
  readBytes(path: string): Bytes;
  writeBytes(path: string, bytes: Bytes): void;
  /** A write of more than `byteCount` bytes then fails, as on a full disk. */
  setFreeByteCount(byteCount: number): void;
}

interface MemoryFileStoreOptions {
  entries?: FileEntries;
  documentsDirectory?: string;
  /** Called after the entry at `path` is written or deleted. */
  onChange?: (path: string) => void;
}

export const DEFAULT_FREE_BYTE_COUNT = 2 ** 36;
const CACHE_DIRECTORY = '/cache';

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Like the phone's file system, it rejects a write into a missing directory. */
export function createMemoryFileStore({
  entries = new Map(),
  documentsDirectory = '/documents',
  onChange,
}: MemoryFileStoreOptions = {}): MemoryFileStore {
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;
  entries.set(documentsDirectory, null).set(CACHE_DIRECTORY, null);

  function setEntry(path: string, bytes: Bytes | null) {
    if (entries.get(getParentPath(path)) !== null)
      throw new Error(`ENOENT: no parent directory for path "${path}"`);
    entries.set(path, bytes);
    onChange?.(path);
  }

  function readBytes(path: string) {
    const bytes = entries.get(path);
    if (!bytes) throw new Error(`ENOENT: no file at path "${path}"`);
    return bytes;
  }

  function writeBytes(path: string, bytes: Bytes) {
    if (bytes.length > freeByteCount) throw new Error(`ENOSPC: no space for path "${path}"`);
    setEntry(path, bytes);
  }

  function createDirectory(path: string) {
    if (entries.has(path)) return;
    createDirectory(getParentPath(path));
    setEntry(path, null);
  }

  function listChildPaths(path: string) {
    return entries.get(path) === null
      ? [...entries.keys()].filter(other => getParentPath(other) === path)
      : [];
  }

  function deletePath(path: string) {
    listChildPaths(path).forEach(deletePath);
    if (entries.delete(path)) onChange?.(path);
  }

  return {
    entries,
    documentsDirectory,
    cacheDirectory: CACHE_DIRECTORY,
    readBytes,
    writeBytes,
    getUri: path => `file://${path}`,
    exists: async path => entries.has(path),
    createDirectory: async path => createDirectory(path),
    listDirectory: async path => listChildPaths(path).map(child => child.slice(path.length + 1)),
    getFileSizes: async directory =>
      new Map(
        listChildPaths(directory)
          .filter(path => entries.get(path))
          .map(path => [path.slice(directory.length + 1), readBytes(path).length]),
      ),
    copyFile: async (sourcePath, destinationPath) =>
      writeBytes(destinationPath, readBytes(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      setEntry(destinationPath, readBytes(sourcePath));
      deletePath(sourcePath);
    },
    deletePath: async path => deletePath(path),
    readText: async path => new TextDecoder().decode(readBytes(path)),
    writeText: async (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    getFreeByteCount: async () => freeByteCount,
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
