import { v4 as createUuid } from 'uuid';
import type { DocumentPicker } from '../../../src/adapters/DocumentPicker';
import type { PhotoPicker, PickerResult } from '../../../src/adapters/PhotoPicker';
import type { ShareSheet } from '../../../src/adapters/ShareSheet';
import type { MemoryFileStore } from '../../adapters/memoryFileStore';

/** Opens the browser's file dialog, and copies at most `limit` files to the cache directory. */
async function selectFiles(
  fileStore: MemoryFileStore,
  accept: string,
  limit: number,
): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: limit > 1,
  });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].slice(0, limit).map(async file => {
      const path = `${fileStore.cacheDirectory}/${createUuid()}`;
      fileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return path;
    }),
  );
}

/** The file dialog stands in for both the camera and the library. */
export function createBrowserPhotoPicker(fileStore: MemoryFileStore): PhotoPicker {
  async function selectPhotos(limit: number): Promise<PickerResult> {
    const paths = await selectFiles(fileStore, 'image/*', limit);
    return paths.length > 0 ? { status: 'selected', paths } : { status: 'cancelled' };
  }
  return {
    takePhoto: () => selectPhotos(1),
    selectPhotos,
    findInterruptedPhoto: async () => null,
    deleteTemporaryFiles: async () => undefined,
  };
}

export function createBrowserDocumentPicker(fileStore: MemoryFileStore): DocumentPicker {
  return { selectZipFile: async () => (await selectFiles(fileStore, '.zip', 1))[0] ?? null };
}

/** Downloads the shared files and the message. */
export function createBrowserShareSheet(fileStore: MemoryFileStore): ShareSheet {
  function downloadFile(content: BlobPart, fileName: string) {
    const href = URL.createObjectURL(new Blob([content]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  }
  return {
    async shareFiles({ paths, message }) {
      if (message) downloadFile(message, 'message.txt');
      for (const path of paths)
        downloadFile(fileStore.readBytes(path), path.slice(path.lastIndexOf('/') + 1));
      return 'shared';
    },
  };
}
