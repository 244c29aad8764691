import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver } from '../../src/adapters/Archiver';
import { getParentPath, type Bytes, type MemoryFileStore } from './memoryFileStore';

function normalizeSeparators(path: string): string {
  return path.replaceAll('\\', '/');
}

function isSelected(entryPath: string, selectedPaths: string[]): boolean {
  return selectedPaths.some(selectedPath =>
    `${normalizeSeparators(entryPath)}/`.startsWith(`${normalizeSeparators(selectedPath)}/`),
  );
}

function isDirectoryPath(entryPath: string): boolean {
  return normalizeSeparators(entryPath).endsWith('/');
}

function getExtractedPath(outputDirectory: string, entryPath: string): string {
  return `${outputDirectory}/${normalizeSeparators(entryPath)}`;
}

/** Reads and writes real zip files in `fileStore`. It ignores checksums and encryption flags. */
export function createMemoryArchiver(fileStore: MemoryFileStore): Archiver {
  return {
    getExtractedPath,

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
          entries.push({
            path: name,
            byteCount: originalSize,
            isDirectory: isDirectoryPath(name),
            isEncrypted: false,
          });
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archivePath, entryPaths, outputDirectory, { onProgress, signal } = {}) {
      const files = unzipSync(fileStore.readBytes(archivePath), {
        filter: ({ name }) => !isDirectoryPath(name) && isSelected(name, entryPaths),
      });
      if (Object.keys(files).length === 0)
        throw new Error(`No entry matches entryPaths ${entryPaths.join(', ')}`);
      for (const [name, bytes] of Object.entries(files)) {
        signal?.throwIfAborted();
        const path = getExtractedPath(outputDirectory, name);
        await fileStore.createDirectory(getParentPath(path));
        fileStore.writeBytes(path, bytes);
      }
      onProgress?.(1);
    },
  };
}
