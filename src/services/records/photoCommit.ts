import type { SqlExecutor } from '../../adapters/Database';
import type { FileStore } from '../../adapters/FileStore';
import { listPhotos, replacePhotoRows } from '../../database/photos';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/photo';
import {
  getPermanentPath,
  getPhotoPaths,
  isStagedPhoto,
  PHOTOS_DIRECTORY,
  resolveDocumentPath,
} from '../files/paths';
import { PhotoLimitError } from './recordErrors';

/** Returns the `newFiles` of a file transaction. It copies, so a failed save leaves the draft whole. */
export function planPhotoCopies(fileStore: FileStore, photos: Photo[]) {
  const stagedPaths = photos.filter(isStagedPhoto).flatMap(getPhotoPaths);
  return {
    paths: stagedPaths.map(getPermanentPath),
    writeFiles: async () => {
      await fileStore.createDirectory(resolveDocumentPath(fileStore, PHOTOS_DIRECTORY));
      for (const path of stagedPaths) {
        await fileStore.copyFile(
          resolveDocumentPath(fileStore, path),
          resolveDocumentPath(fileStore, getPermanentPath(path)),
        );
      }
    },
  };
}

/**
 * Replaces the record's photo rows with the result of `updatePhotos`, and returns the paths to
 * which no row refers any more.
 */
export async function writePhotoRows(
  transaction: SqlExecutor,
  recordId: string,
  updatePhotos: (storedPhotos: Photo[]) => Photo[],
): Promise<string[]> {
  const storedPhotos = await listPhotos(transaction, recordId);
  const storedPaths = storedPhotos.flatMap(getPhotoPaths);
  const photos = updatePhotos(storedPhotos)
    // A stored photo that was deleted while the draft was open has no file any more.
    .filter(photo => isStagedPhoto(photo) || storedPaths.includes(photo.filePath))
    .map(photo => ({
      ...photo,
      filePath: getPermanentPath(photo.filePath),
      thumbnailPath: getPermanentPath(photo.thumbnailPath),
    }));
  if (photos.length > MAX_PHOTO_COUNT) throw new PhotoLimitError(photos.length);

  await replacePhotoRows(transaction, recordId, photos);
  const currentPaths = photos.flatMap(getPhotoPaths);
  return storedPaths.filter(path => !currentPaths.includes(path));
}
