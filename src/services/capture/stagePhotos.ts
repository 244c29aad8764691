import { v4 as createUuid } from 'uuid';
import type { Dependencies } from '../../adapters/Adapters';
import type { ResizeOptions } from '../../adapters/ImageResizer';
import type { Photo, PhotoRole } from '../../domain/photo';
import { getDraftDirectory, resolveDocumentPath } from '../files/paths';
import { classifyWriteError } from '../files/storageErrors';

export type StagingDependencies = Pick<Dependencies, 'fileStore' | 'imageResizer' | 'clock'>;

const PHOTO_OPTIONS: ResizeOptions = { maxEdgeLength: 2048, quality: 0.8, rotationDegrees: 0 };
const THUMBNAIL_OPTIONS: ResizeOptions = { ...PHOTO_OPTIONS, maxEdgeLength: 400 };

async function writeResizedImage(
  { fileStore, imageResizer }: StagingDependencies,
  sourcePath: string,
  relativePath: string,
  options: ResizeOptions,
) {
  const { path, width, height } = await imageResizer.resizeImage(sourcePath, options);
  try {
    await fileStore.moveFile(path, resolveDocumentPath(fileStore, relativePath));
  } catch (error) {
    await fileStore.deletePath(path);
    throw error;
  }
  return { width, height };
}

/** Writes a photo and its thumbnail under new names, since `Image` caches by URI. */
async function writePhotoFiles(
  dependencies: StagingDependencies,
  draftId: string,
  sourcePath: string,
  options: ResizeOptions,
) {
  const { fileStore } = dependencies;
  const directory = getDraftDirectory(draftId);
  const basePath = `${directory}/${createUuid()}`;
  const filePath = `${basePath}.jpg`;
  const thumbnailPath = `${basePath}-thumbnail.jpg`;
  try {
    await fileStore.createDirectory(resolveDocumentPath(fileStore, directory));
    const size = await writeResizedImage(dependencies, sourcePath, filePath, options);
    const photoPath = resolveDocumentPath(fileStore, filePath);
    await writeResizedImage(dependencies, photoPath, thumbnailPath, THUMBNAIL_OPTIONS);
    return { filePath, thumbnailPath, ...size };
  } catch (error) {
    throw await classifyWriteError(fileStore, error);
  }
}

interface StagingRequest {
  draftId: string;
  /** Temporary files from the picker. Each is deleted after it is processed. */
  sourcePaths: string[];
  role: PhotoRole;
  onProgress?: (completedCount: number) => void;
}

export interface StagingResult {
  photos: Photo[];
  /** One entry for each source that could not be staged. */
  errors: unknown[];
}

/** Converts each source into a photo in the draft's directory, one at a time to bound memory. */
export async function stagePhotos(
  dependencies: StagingDependencies,
  { draftId, sourcePaths, role, onProgress }: StagingRequest,
): Promise<StagingResult> {
  const result: StagingResult = { photos: [], errors: [] };
  for (const [index, sourcePath] of sourcePaths.entries()) {
    onProgress?.(index);
    try {
      const files = await writePhotoFiles(dependencies, draftId, sourcePath, PHOTO_OPTIONS);
      const createdAt = dependencies.clock.getCurrentTime().toISOString();
      result.photos.push({ id: createUuid(), role, createdAt, ...files });
    } catch (error) {
      result.errors.push(error);
    }
    // Start-up deletes a temporary file that remains.
    await dependencies.fileStore.deletePath(sourcePath).catch(() => undefined);
  }
  return result;
}

/** Writes `photo`, rotated 90 degrees clockwise, to new files in the draft's directory. */
export function stageRotatedPhoto(
  dependencies: StagingDependencies,
  draftId: string,
  photo: Photo,
) {
  const sourcePath = resolveDocumentPath(dependencies.fileStore, photo.filePath);
  const options: ResizeOptions = { ...PHOTO_OPTIONS, rotationDegrees: 90 };
  return writePhotoFiles(dependencies, draftId, sourcePath, options);
}
