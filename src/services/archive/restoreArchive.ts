import type { Dependencies } from '../../adapters/Adapters';
import type { ProgressOptions } from '../../adapters/Archiver';
import type { FileStore } from '../../adapters/FileStore';
import { insertTables, updatePhotoFiles } from '../../database/archiveTables';
import { countRows, type RowCounts } from '../../domain/archive/exportTables';
import { runFileTransaction, type StorageDependencies } from '../files/fileTransaction';
import { getPhotoPaths, PHOTOS_DIRECTORY, resolveDocumentPath } from '../files/paths';
import { classifyWriteError } from '../files/storageErrors';
import { deleteTemporaryPath } from '../files/temporaryDirectory';
import { planRestore, type PlannedPhoto, type RestorePlan } from './planRestore';
import { processConcurrently, scaleProgress } from './progress';
import { unpackArchive, type UnpackedExport } from './unpackArchive';

export interface RestoreSummary {
  newRowCounts: RowCounts;
  recoveredPhotoCount: number;
  /** New photos whose file the export lacks. */
  missingPhotoCount: number;
  excessPhotoCount: number;
  hasWithheldRows: boolean;
  hasChanges: boolean;
}

function summarizePlan(plan: RestorePlan): RestoreSummary {
  const newRowCounts = countRows(plan.newRows);
  const recoveredPhotoCount = plan.recoveredPhotos.length;
  return {
    newRowCounts,
    recoveredPhotoCount,
    missingPhotoCount: plan.newPhotos.filter(photo => !photo.fileSource).length,
    excessPhotoCount: plan.excessPhotoCount,
    hasWithheldRows: plan.hasWithheldRows,
    hasChanges: [recoveredPhotoCount, ...Object.values(newRowCounts)].some(count => count > 0),
  };
}

/** Has the user pick a zip, then extracts and validates it. Returns null when cancelled. */
export async function selectArchive(
  dependencies: Pick<Dependencies, 'archiver' | 'documentPicker' | 'fileStore'>,
  options: ProgressOptions = {},
): Promise<UnpackedExport | null> {
  const selectedPath = await dependencies.documentPicker.selectZipFile().catch(async error => {
    throw await classifyWriteError(dependencies.fileStore, error);
  });
  return selectedPath === null ? null : unpackArchive(dependencies, selectedPath, options);
}

export async function previewRestore(
  dependencies: StorageDependencies,
  unpacked: UnpackedExport,
): Promise<RestoreSummary> {
  return summarizePlan(await planRestore(dependencies, unpacked));
}

async function movePhotoFiles(
  fileStore: FileStore,
  { row, fileSource, thumbnailSource }: PlannedPhoto,
): Promise<void> {
  const filePath = resolveDocumentPath(fileStore, row.filePath);
  const thumbnailPath = resolveDocumentPath(fileStore, row.thumbnailPath);
  if (fileSource) await fileStore.moveFile(fileSource, filePath);
  if (!thumbnailSource) return;
  if (thumbnailSource === fileSource) await fileStore.copyFile(filePath, thumbnailPath);
  else await fileStore.moveFile(thumbnailSource, thumbnailPath);
}

/** Adds what the phone lacks, all or nothing. Deletes the directory of `unpacked` either way. */
export async function restoreArchive(
  dependencies: StorageDependencies,
  unpacked: UnpackedExport,
  options: ProgressOptions = {},
): Promise<RestoreSummary> {
  const { fileStore } = dependencies;
  try {
    // The data or the editing rights may have changed since the preview.
    const plan = await planRestore(dependencies, unpacked);
    const photos = [...plan.newPhotos, ...plan.recoveredPhotos];
    await runFileTransaction(dependencies, {
      newFiles: {
        // A recovered photo can keep one of its paths. A file with a row is never deleted.
        paths: photos.flatMap(photo => getPhotoPaths(photo.row)),
        async writeFiles() {
          await fileStore.createDirectory(resolveDocumentPath(fileStore, PHOTOS_DIRECTORY));
          const moveFiles = (photo: PlannedPhoto) => movePhotoFiles(fileStore, photo);
          await processConcurrently(photos, moveFiles, scaleProgress(options, 0, 0.8));
        },
      },
      async writeRows(transaction) {
        const recoveredRows = plan.recoveredPhotos.map(photo => photo.row);
        await insertTables(transaction, plan.newRows);
        await updatePhotoFiles(transaction, recoveredRows);
        return [];
      },
    });
    return summarizePlan(plan);
  } finally {
    await deleteTemporaryPath(fileStore, unpacked.directory);
  }
}
