import type { Dependencies } from '../../adapters/Adapters';
import type { ProgressOptions } from '../../adapters/Archiver';
import { assertIntegrity } from '../../domain/archive/assertIntegrity';
import { DamagedExportError, RefusedExportError } from '../../domain/archive/exportErrors';
import {
  EXPORT_DIRECTORIES,
  getTableFilePath,
  MANIFEST_PATH,
  MAX_RESTORE_JSON_BYTE_COUNT,
} from '../../domain/archive/exportFormat';
import {
  createEmptyTables,
  TABLE_NAMES,
  type RowCounts,
  type TableName,
  type TableRow,
  type Tables,
} from '../../domain/archive/exportTables';
import { parseManifest, parseTableFile } from '../../domain/archive/parseExport';
import { formatCount, formatNumber } from '../../domain/text';
import { assertFreeSpace } from '../files/storageErrors';
import { deleteTemporaryPath, fillTemporaryDirectory } from '../files/temporaryDirectory';
import { openArchive, type ArchiveReader } from './openArchive';
import { reportProgress, scaleProgress } from './progress';

const IMAGE_DIRECTORIES = [EXPORT_DIRECTORIES.photos, EXPORT_DIRECTORIES.thumbnails];

/** The JSON is extracted, then stored as rows with their indexes. */
const DISK_BYTES_PER_JSON_BYTE = 4;

export interface UnpackedExport {
  /** A temporary directory with the extracted files, which the caller deletes. */
  directory: string;
  exportedAt: string;
  tables: Tables;
  /** Maps a photo or thumbnail path in `tables` to its extracted file, if the zip holds it. */
  imageFiles: Map<string, string>;
}

async function readTables(
  reader: ArchiveReader,
  rowCounts: RowCounts,
  options: ProgressOptions,
): Promise<Tables> {
  await reader.extractPaths([EXPORT_DIRECTORIES.data], { signal: options.signal });
  const dataFiles = reader.locateFiles([EXPORT_DIRECTORIES.data]);
  const tables = createEmptyTables();
  let readFileCount = 0;

  for (const name of TABLE_NAMES) {
    const rows: TableRow<TableName>[] = tables[name];
    for (let fileIndex = 0; dataFiles.has(getTableFilePath(name, fileIndex)); fileIndex++) {
      const path = getTableFilePath(name, fileIndex);
      for (const row of parseTableFile(name, await reader.takeText(path), path)) rows.push(row);
      readFileCount += 1;
      reportProgress(options, readFileCount / dataFiles.size);
    }
    if (rows.length !== rowCounts[name]) {
      throw new DamagedExportError(
        `it should have ${formatCount(rowCounts[name], 'row')} of ${name} but has ${formatNumber(rows.length)}`,
      );
    }
  }
  assertIntegrity(tables);
  return tables;
}

/**
 * Extracts and validates all of the export at `selectedPath`, and deletes that file. It checks the
 * limits before it extracts any table or photo, and changes no stored data.
 */
export async function unpackArchive(
  dependencies: Pick<Dependencies, 'archiver' | 'fileStore'>,
  selectedPath: string,
  options: ProgressOptions = {},
): Promise<UnpackedExport> {
  const { fileStore } = dependencies;
  return fillTemporaryDirectory(fileStore, async directory => {
    // In this directory, start-up deletes the zip if the process is killed.
    const archivePath = `${directory}/selected.zip`;
    await fileStore.moveFile(selectedPath, archivePath);
    const reader = await openArchive(dependencies, archivePath, directory);

    const jsonByteCount = reader.getByteCount([MANIFEST_PATH, EXPORT_DIRECTORIES.data]);
    if (jsonByteCount > MAX_RESTORE_JSON_BYTE_COUNT) {
      throw new RefusedExportError('tooMuchJson', `jsonByteCount is ${jsonByteCount}`);
    }
    await reader.extractPaths([MANIFEST_PATH]);
    const { exportedAt, rowCounts } = parseManifest(await reader.takeText(MANIFEST_PATH));
    const imageByteCount = reader.getByteCount(IMAGE_DIRECTORIES);
    await assertFreeSpace(fileStore, imageByteCount + DISK_BYTES_PER_JSON_BYTE * jsonByteCount);

    const tables = await readTables(reader, rowCounts, scaleProgress(options, 0, 0.3));
    await reader.extractPaths(IMAGE_DIRECTORIES, scaleProgress(options, 0.3, 1));
    await deleteTemporaryPath(fileStore, archivePath);
    reportProgress(options, 1);
    return { directory, exportedAt, tables, imageFiles: reader.locateFiles(IMAGE_DIRECTORIES) };
  });
}
