import { v4 as createUuid } from 'uuid';
import { selectTables } from '../../database/archiveTables';
import { createEmptyTables, type TableRow } from '../../domain/archive/exportTables';
import { selectNewRows, type NewRowSelection } from '../../domain/archive/selectNewRows';
import { assertCanEdit, ReadOnlyError } from '../editingRights';
import type { StorageDependencies } from '../files/fileTransaction';
import { PHOTOS_DIRECTORY } from '../files/paths';
import { getPhotoFileSizes, type PhotoFileSizes } from '../files/photoFileSizes';
import type { UnpackedExport } from './unpackArchive';

type PhotoRow = TableRow<'photos'>;

/** A photo row to write, with the extracted files that go to its paths. */
export interface PlannedPhoto {
  row: PhotoRow;
  fileSource: string | undefined;
  /** Equals `fileSource` when the export has the photo but no thumbnail. */
  thumbnailSource: string | undefined;
}

export interface RestorePlan extends NewRowSelection {
  /** One for each of `newRows.photos`. */
  newPhotos: PlannedPhoto[];
  /** Stored photos that get a missing file back. */
  recoveredPhotos: PlannedPhoto[];
  /** True when the export has new rows that read-only mode keeps out. */
  hasWithheldRows: boolean;
}

/** Destinations are always new names, never paths from the export. */
function createPhotoPaths() {
  const basePath = `${PHOTOS_DIRECTORY}/${createUuid()}`;
  return { filePath: `${basePath}.jpg`, thumbnailPath: `${basePath}-thumbnail.jpg` };
}

function findSources(exportedPhoto: PhotoRow, { imageFiles }: UnpackedExport) {
  const fileSource = imageFiles.get(exportedPhoto.filePath);
  return { fileSource, thumbnailSource: imageFiles.get(exportedPhoto.thumbnailPath) ?? fileSource };
}

/** A recovered file gets a new path, because a mounted image does not retry a URI that failed. */
function planRecoveries(
  unpacked: UnpackedExport,
  storedPhotos: PhotoRow[],
  fileSizes: PhotoFileSizes,
): PlannedPhoto[] {
  const exportedPhotosById = new Map(unpacked.tables.photos.map(photo => [photo.id, photo]));
  return storedPhotos.flatMap(stored => {
    const exported = exportedPhotosById.get(stored.id);
    if (!exported) return [];
    const sources = findSources(exported, unpacked);
    const fileSource = fileSizes.has(stored.filePath) ? undefined : sources.fileSource;
    const thumbnailSource = fileSizes.has(stored.thumbnailPath)
      ? undefined
      : sources.thumbnailSource;
    if (!fileSource && !thumbnailSource) return [];

    const { filePath, thumbnailPath } = createPhotoPaths();
    const row = {
      ...stored,
      // The dimensions differ if the photo was rotated after the export.
      ...(fileSource && { filePath, width: exported.width, height: exported.height }),
      ...(thumbnailSource && { thumbnailPath }),
    };
    return [{ row, fileSource, thumbnailSource }];
  });
}

async function hasEditingRights(dependencies: StorageDependencies): Promise<boolean> {
  try {
    await assertCanEdit(dependencies);
    return true;
  } catch (error) {
    if (error instanceof ReadOnlyError) return false;
    throw error;
  }
}

/**
 * Returns what a restore would change now. Read-only mode can add rows only to a database without
 * records and tasks, and can always recover files.
 */
export async function planRestore(
  dependencies: StorageDependencies,
  unpacked: UnpackedExport,
): Promise<RestorePlan> {
  const stored = await dependencies.database.runTransaction(selectTables);
  const fileSizes = await getPhotoFileSizes(dependencies.fileStore);
  const isEmpty = stored.records.length + stored.maintenanceTasks.length === 0;
  const canAddRows = isEmpty || (await hasEditingRights(dependencies));

  const selection = selectNewRows(unpacked.tables, stored);
  const newRows = canAddRows ? selection.newRows : createEmptyTables();
  const newPhotos = newRows.photos.map(photo => ({
    row: { ...photo, ...createPhotoPaths() },
    ...findSources(photo, unpacked),
  }));
  return {
    newRows: { ...newRows, photos: newPhotos.map(photo => photo.row) },
    newPhotos,
    recoveredPhotos: planRecoveries(unpacked, stored.photos, fileSizes),
    excessPhotoCount: selection.excessPhotoCount,
    hasWithheldRows: !canAddRows && Object.values(selection.newRows).some(rows => rows.length > 0),
  };
}
