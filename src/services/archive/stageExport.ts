import type { ProgressOptions } from '../../adapters/Archiver';
import type { FileStore } from '../../adapters/FileStore';
import {
  EXPORT_DIRECTORIES,
  EXPORT_FORMAT_VERSION,
  getTableFilePath,
  MANIFEST_PATH,
  ROWS_PER_FILE,
  type Manifest,
} from '../../domain/archive/exportFormat';
import {
  countRows,
  TABLE_NAMES,
  type RowCounts,
  type Tables,
} from '../../domain/archive/exportTables';
import { createPhotoFileNamer } from '../../domain/archive/photoFileNames';
import { splitIntoBatches } from '../../domain/batches';
import { resolveDocumentPath } from '../files/paths';
import { getPhotoFileSizes } from '../files/photoFileSizes';
import { assertFreeSpace } from '../files/storageErrors';
import { processConcurrently, reportProgress, scaleProgress } from './progress';

interface StagingRequest {
  tables: Tables;
  exportTime: Date;
  stagingDirectory: string;
}

export interface StagedExport {
  rowCounts: RowCounts;
  fileCount: number;
  /** The record's title for each photo whose file is missing. The photo's row is still exported. */
  missingPhotoTitles: string[];
}

/** Pairs each stored photo row with the row that the export holds. */
function assignExportPaths({ records, photos }: Tables) {
  const titlesByRecordId = new Map(records.map(({ id, title }) => [id, title]));
  const createFileName = createPhotoFileNamer();
  return photos.map(stored => {
    const recordTitle = titlesByRecordId.get(stored.recordId) ?? '';
    const fileName = createFileName(recordTitle, stored.role);
    const exported = {
      ...stored,
      filePath: `${EXPORT_DIRECTORIES.photos}/${fileName}`,
      thumbnailPath: `${EXPORT_DIRECTORIES.thumbnails}/${fileName}`,
    };
    return { recordTitle, stored, exported };
  });
}

async function writeJsonFiles(
  fileStore: FileStore,
  { tables, exportTime, stagingDirectory }: StagingRequest,
  options: ProgressOptions,
): Promise<{ jsonFileCount: number }> {
  const manifest: Manifest = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: exportTime.toISOString(),
    rowCounts: countRows(tables),
  };
  const tableFiles = TABLE_NAMES.flatMap(name =>
    splitIntoBatches<object>(tables[name], ROWS_PER_FILE).map((rows, index) => ({
      path: getTableFilePath(name, index),
      content: rows,
    })),
  );
  const files = [{ path: MANIFEST_PATH, content: manifest }, ...tableFiles];
  for (const [index, { path, content }] of files.entries()) {
    reportProgress(options, index / files.length);
    await fileStore.writeText(
      `${stagingDirectory}/${path}`,
      `${JSON.stringify(content, null, 2)}\n`,
    );
  }
  return { jsonFileCount: files.length };
}

/** Writes the files of an export to `stagingDirectory`. Photos are copied by path, never read. */
export async function stageExport(
  fileStore: FileStore,
  request: StagingRequest,
  options: ProgressOptions,
): Promise<StagedExport> {
  const { tables, stagingDirectory } = request;
  const fileSizes = await getPhotoFileSizes(fileStore);
  const photos = assignExportPaths(tables);
  const copies = photos
    .flatMap(({ stored, exported }) => [
      { source: stored.filePath, destination: exported.filePath },
      { source: stored.thumbnailPath, destination: exported.thumbnailPath },
    ])
    .filter(({ source }) => fileSizes.has(source));

  // Each photo is written twice: to the staging directory, then to the zip.
  const byteCount = copies.reduce((sum, { source }) => sum + (fileSizes.get(source) ?? 0), 0);
  await assertFreeSpace(fileStore, 2 * byteCount);

  for (const name of Object.values(EXPORT_DIRECTORIES)) {
    await fileStore.createDirectory(`${stagingDirectory}/${name}`);
  }
  const { jsonFileCount } = await writeJsonFiles(
    fileStore,
    { ...request, tables: { ...tables, photos: photos.map(photo => photo.exported) } },
    scaleProgress(options, 0, 0.2),
  );
  await processConcurrently(
    copies,
    ({ source, destination }) =>
      fileStore.copyFile(
        resolveDocumentPath(fileStore, source),
        `${stagingDirectory}/${destination}`,
      ),
    scaleProgress(options, 0.2, 1),
  );
  return {
    rowCounts: countRows(tables),
    fileCount: jsonFileCount + copies.length,
    missingPhotoTitles: photos
      .filter(({ stored }) => !fileSizes.has(stored.filePath))
      .map(photo => photo.recordTitle),
  };
}
