import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../byteCount';
import { TABLE_NAMES, timestampSchema, type TableName } from './exportTables';

/** docs/data-formats.md describes the format. Every later release must restore every version. */
export const EXPORT_FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'gable-export.json';
export const EXPORT_DIRECTORIES = { data: 'data', photos: 'photos', thumbnails: 'thumbnails' };

/** A phone converts a whole text file on the JavaScript thread, so large tables span several. */
export const ROWS_PER_FILE = 1000;

export const MAX_RESTORE_RECORD_COUNT = 100_000;
export const MAX_RESTORE_JSON_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;

export const manifestSchema = z.object({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: timestampSchema,
  rowCounts: z.record(z.enum(TABLE_NAMES), z.int().nonnegative()),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Returns `data/records.json` for `fileIndex` 0, then `data/records-2.json`. */
export function getTableFilePath(tableName: TableName, fileIndex: number): string {
  const suffix = fileIndex === 0 ? '' : `-${fileIndex + 1}`;
  return `${EXPORT_DIRECTORIES.data}/${tableName}${suffix}.json`;
}
