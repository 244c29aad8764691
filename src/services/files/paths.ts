import type { FileStore } from '../../adapters/FileStore';
import type { Photo } from '../../domain/photo';

/** These two directories are relative to the documents directory. */
export const PHOTOS_DIRECTORY = 'photos';
export const DRAFTS_DIRECTORY = 'drafts';

export function resolveDocumentPath(fileStore: FileStore, relativePath: string): string {
  return `${fileStore.documentsDirectory}/${relativePath}`;
}

/** Holds temporary and shared files. Start-up empties it, since a share target can read late. */
export function getShareDirectory(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/share`;
}

export function getDraftDirectory(draftId: string): string {
  return `${DRAFTS_DIRECTORY}/${draftId}`;
}

export function getPhotoPaths(photo: Pick<Photo, 'filePath' | 'thumbnailPath'>): string[] {
  return [photo.filePath, photo.thumbnailPath];
}

/** A staged photo has its files in a draft directory, and no row refers to them. */
export function isStagedPhoto(photo: Photo): boolean {
  return photo.filePath.startsWith(`${DRAFTS_DIRECTORY}/`);
}

/** Returns the path that a photo file has once its record is saved. */
export function getPermanentPath(path: string): string {
  return `${PHOTOS_DIRECTORY}/${path.slice(path.lastIndexOf('/') + 1)}`;
}
