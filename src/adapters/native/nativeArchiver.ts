import { Platform } from 'react-native';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, ProgressOptions } from '../Archiver';
import { nativeFileStore } from './nativeFileStore';

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressOptions['onProgress'],
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const nativeArchiver: Archiver = {
  async createArchive(sourceDirectory, archivePath, { onProgress, signal } = {}) {
    // Android appends to an existing archive.
    await nativeFileStore.deletePath(archivePath);
    // An archive is mostly JPEG data, which a higher level does not shrink.
    const options = { compressionLevel: BEST_SPEED, signal };
    await runWithProgress(() => zip(sourceDirectory, archivePath, options), onProgress);
  },

  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
      path,
      byteCount: size,
      isDirectory,
      isEncrypted,
    }));
  },

  async extractEntries(archivePath, entryPaths, outputDirectory, { onProgress, signal } = {}) {
    const options = { entries: entryPaths, signal };
    await runWithProgress(() => unzip(archivePath, outputDirectory, options), onProgress);
  },

  getExtractedPath(outputDirectory, entryPath) {
    // Some Windows tools separate with backslashes. iOS keeps them as part of the file name.
    const relativePath = Platform.OS === 'ios' ? entryPath : entryPath.replaceAll('\\', '/');
    return `${outputDirectory}/${relativePath}`;
  },
};
