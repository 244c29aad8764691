import { z } from 'zod';
import { DamagedExportError, RefusedExportError } from './exportErrors';
import {
  EXPORT_FORMAT_VERSION,
  MANIFEST_PATH,
  manifestSchema,
  MAX_RESTORE_RECORD_COUNT,
  type Manifest,
} from './exportFormat';
import { ROW_SCHEMAS, type TableName, type TableRow } from './exportTables';

const newerManifestSchema = z.object({ formatVersion: z.number().gt(EXPORT_FORMAT_VERSION) });

function parseJson(text: string, filePath: string): unknown {
  try {
    // trim also removes the byte order mark that Windows editors write.
    return JSON.parse(text.trim());
  } catch {
    throw new DamagedExportError(`${filePath} isn’t valid JSON`);
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, location: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw new DamagedExportError(
    field ? `${location} has no valid “${field}”` : `${location} isn’t in Gable’s format`,
  );
}

/** Checks the version first, because a newer manifest can have any other shape. */
export function parseManifest(text: string): Manifest {
  const json = parseJson(text, MANIFEST_PATH);
  const newerVersion = newerManifestSchema.safeParse(json).data?.formatVersion;
  if (newerVersion)
    throw new RefusedExportError('newerVersion', `formatVersion is ${newerVersion}`);

  const manifest = parseValue(manifestSchema, json, MANIFEST_PATH);
  const recordCount = manifest.rowCounts.records;
  if (recordCount > MAX_RESTORE_RECORD_COUNT) {
    throw new RefusedExportError('tooManyRecords', `rowCounts.records is ${recordCount}`);
  }
  return manifest;
}

export function parseTableFile(
  tableName: TableName,
  text: string,
  filePath: string,
): TableRow<TableName>[] {
  const rows = parseValue(z.array(z.unknown()), parseJson(text, filePath), filePath);
  return rows.map((row, index) =>
    parseValue<TableRow<TableName>>(ROW_SCHEMAS[tableName], row, `row ${index + 1} of ${filePath}`),
  );
}
