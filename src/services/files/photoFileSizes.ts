import type { FileStore } from '../../adapters/FileStore';
import { PHOTOS_DIRECTORY, resolveDocumentPath } from './paths';

/** Maps the relative path of each stored photo or thumbnail to its byte count. */
export type PhotoFileSizes = Map<string, number>;

/** An empty file, which an interrupted device transfer can leave, counts as missing. */
export async function getPhotoFileSizes(fileStore: FileStore): Promise<PhotoFileSizes> {
  const sizes = await fileStore.getFileSizes(resolveDocumentPath(fileStore, PHOTOS_DIRECTORY));
  return new Map(
    [...sizes]
      .filter(([, byteCount]) => byteCount > 0)
      .map(([name, byteCount]) => [`${PHOTOS_DIRECTORY}/${name}`, byteCount]),
  );
}
