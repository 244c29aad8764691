import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver } from '../../src/adapters/Archiver';
import { getParentPath, type Bytes, type MemoryFileStore } from './memoryFileStore';

/** Reads and writes real zip files in `fileStore`. */
export function createMemoryArchiver(fileStore: MemoryFileStore): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, { onProgress, signal } = {}) {
      signal?.throwIfAborted();
      const files: Record<string, Bytes> = {};
      for (const [path, bytes] of fileStore.entries) {
        if (bytes && path.startsWith(`${sourceDirectory}/`))
          files[path.slice(sourceDirectory.length + 1)] = bytes;
      }
      fileStore.writeBytes(archivePath, zipSync(files, { level: 0 }));
      onProgress?.(1);
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileStore.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, byteCount: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archivePath, entryPaths, outputDirectory, { onProgress, signal } = {}) {
      const selectedPaths = new Set(entryPaths);
      const files = unzipSync(fileStore.readBytes(archivePath), {
        filter: ({ name }) => selectedPaths.has(name),
      });
      for (const [name, bytes] of Object.entries(files)) {
        signal?.throwIfAborted();
        const path = `${outputDirectory}/${name}`;
        await fileStore.createDirectory(getParentPath(path));
        fileStore.writeBytes(path, bytes);
      }
      onProgress?.(1);
    },
  };
}
