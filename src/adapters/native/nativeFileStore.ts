import RNFS from 'react-native-fs';
import type { FileStore } from '../FileStore';
import { toFileUri } from './fileUri';

async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

/** iOS does not overwrite. A missing `sourcePath` leaves `destinationPath` intact. */
async function clearDestination(sourcePath: string, destinationPath: string): Promise<void> {
  if (await RNFS.exists(sourcePath)) await deletePath(destinationPath);
}

export const nativeFileStore: FileStore = {
  documentsDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getUri: toFileUri,
  exists: path => RNFS.exists(path),
  createDirectory: path => RNFS.mkdir(path),
  listDirectory: async path => ((await RNFS.exists(path)) ? RNFS.readdir(path) : []),
  async getFileSizes(directory) {
    const items = (await RNFS.exists(directory)) ? await RNFS.readDir(directory) : [];
    return new Map(items.filter(item => item.isFile()).map(({ name, size }) => [name, size]));
  },
  async copyFile(sourcePath, destinationPath) {
    await clearDestination(sourcePath, destinationPath);
    await RNFS.copyFile(sourcePath, destinationPath);
  },
  async moveFile(sourcePath, destinationPath) {
    await clearDestination(sourcePath, destinationPath);
    await RNFS.moveFile(sourcePath, destinationPath);
  },
  deletePath,
  readText: path => RNFS.readFile(path, 'utf8'),
  writeText: (path, text) => RNFS.writeFile(path, text, 'utf8'),
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
};
