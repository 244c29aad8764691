import { v4 as createUuid } from 'uuid';
import type { Dependencies } from '../adapters/Adapters';
import { formatClaimSummary } from '../domain/claimSummary';
import { UserFacingError } from '../domain/errors';
import type { Photo, PhotoRole } from '../domain/photo';
import type { RecordDetail } from '../domain/record';
import { getShareDirectory, resolveDocumentPath } from './files/paths';
import { classifyWriteError } from './files/storageErrors';

type ShareDependencies = Pick<Dependencies, 'fileStore' | 'shareSheet'>;

const CLAIM_PHOTO_ROLES: PhotoRole[] = ['receipt', 'invoice', 'label'];

/** Copies the photos whose files exist to the cache directory, and returns the copies' paths. */
async function copyForSharing(
  { fileStore }: ShareDependencies,
  photos: Photo[],
): Promise<string[]> {
  const directory = `${getShareDirectory(fileStore)}/${createUuid()}`;
  const paths: string[] = [];
  try {
    await fileStore.createDirectory(directory);
    for (const photo of photos) {
      const sourcePath = resolveDocumentPath(fileStore, photo.filePath);
      if (!(await fileStore.exists(sourcePath))) continue;
      const path = `${directory}/${photo.role}-${paths.length + 1}.jpg`;
      await fileStore.copyFile(sourcePath, path);
      paths.push(path);
    }
  } catch (error) {
    throw await classifyWriteError(fileStore, error);
  }
  return paths;
}

export async function sharePhoto(dependencies: ShareDependencies, photo: Photo): Promise<void> {
  const paths = await copyForSharing(dependencies, [photo]);
  if (paths.length === 0) {
    throw new UserFacingError(
      `filePath "${photo.filePath}" does not exist`,
      'This photo isn’t on this phone, so it can’t be shared.',
    );
  }
  await dependencies.shareSheet.shareFiles({ paths, mimeType: 'image/jpeg' });
}

/** Shares the claim summary with the record's receipts, invoices and labels. */
export async function shareClaim(
  dependencies: ShareDependencies,
  record: RecordDetail,
): Promise<{ missingPhotoCount: number }> {
  const photos = CLAIM_PHOTO_ROLES.flatMap(role =>
    record.photos.filter(photo => photo.role === role),
  );
  const paths = await copyForSharing(dependencies, photos);
  await dependencies.shareSheet.shareFiles({
    paths,
    mimeType: 'image/jpeg',
    subject: `Warranty claim: ${record.title}`,
    message: formatClaimSummary(record),
  });
  return { missingPhotoCount: photos.length - paths.length };
}
