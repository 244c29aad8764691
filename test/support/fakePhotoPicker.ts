import { v4 as createUuid } from 'uuid';
import type { Bytes, MemoryFileStore } from '../../dev/adapters/memoryFileStore';
import type { PhotoPicker, PickerResult } from '../../src/adapters/PhotoPicker';

const FILE_NAME_PREFIX = 'picker-';

export interface FakePhotoPicker extends PhotoPicker {
  /** The next launch returns `images`. With nothing queued, a launch is cancelled. */
  queueImages(...images: Bytes[]): void;
  /** Writes a photo without delivering it, as the camera does after the process was killed. */
  writeTemporaryFile(image: Bytes): string;
}

export function createFakePhotoPicker(fileStore: MemoryFileStore): FakePhotoPicker {
  const queue: Bytes[][] = [];
  const pathPrefix = `${fileStore.cacheDirectory}/${FILE_NAME_PREFIX}`;
  const listTemporaryPaths = () =>
    [...fileStore.entries.keys()].filter(path => path.startsWith(pathPrefix));

  function writeTemporaryFile(image: Bytes) {
    const path = `${pathPrefix}${createUuid()}.jpg`;
    fileStore.entries.set(path, image);
    return path;
  }

  async function selectPhotos(limit: number): Promise<PickerResult> {
    const images = queue.shift();
    return images
      ? { status: 'selected', paths: images.slice(0, limit).map(writeTemporaryFile) }
      : { status: 'cancelled' };
  }

  return {
    takePhoto: () => selectPhotos(1),
    selectPhotos,
    findInterruptedPhoto: async () => listTemporaryPaths()[0] ?? null,
    deleteTemporaryFiles: async () =>
      listTemporaryPaths().forEach(path => fileStore.entries.delete(path)),
    queueImages: (...images) => void queue.push(images),
    writeTemporaryFile,
  };
}
