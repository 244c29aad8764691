import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { v4 as createUuid } from 'uuid';
import type { Bytes } from '../../dev/adapters/memoryFileStore';
import { exportArchive } from '../../src/services/archive/exportArchive';
import { restoreArchive } from '../../src/services/archive/restoreArchive';
import { unpackArchive } from '../../src/services/archive/unpackArchive';
import { getShareDirectory, resolveDocumentPath } from '../../src/services/files/paths';
import type { TestDevice } from './testDevice';

type Row = Record<string, unknown>;

/** The tables that hold the phone's own state instead of the user's records. */
const LOCAL_TABLE_PATTERN = /^(sqlite_|record_search|(settings|entitlement|file_deletion_queue)$)/;

/** Returns the zip of an export, and leaves no file behind. */
export async function exportZip(device: TestDevice): Promise<Bytes> {
  const zip = device.fileStore.readBytes((await exportArchive(device)).path);
  await device.fileStore.deletePath(getShareDirectory(device.fileStore));
  return zip;
}

/** Writes `zip` where the document picker would, and returns its path. */
export function writeSelectedZip({ fileStore }: TestDevice, zip: Bytes): string {
  const path = `${fileStore.cacheDirectory}/${createUuid()}.zip`;
  fileStore.writeBytes(path, zip);
  return path;
}

export async function restoreZip(device: TestDevice, zip: Bytes) {
  return restoreArchive(device, await unpackArchive(device, writeSelectedZip(device, zip)));
}

export function readJsonEntry(zip: Bytes, path: string): unknown {
  return JSON.parse(strFromU8(unzipSync(zip)[path] as Bytes));
}

/** Returns a copy of `zip` with each of `entries` written, or removed if it is null. */
export function replaceEntries(zip: Bytes, entries: Record<string, string | Bytes | null>): Bytes {
  const files = unzipSync(zip);
  for (const [path, content] of Object.entries(entries)) {
    if (content === null) delete files[path];
    else files[path] = typeof content === 'string' ? strToU8(content) : content;
  }
  return zipSync(files);
}

/** Returns a copy of `zip` with `changes` assigned to the manifest, or to a table's first row. */
export function editJsonEntry(zip: Bytes, path: string, changes: Row): Bytes {
  const json = readJsonEntry(zip, path);
  Object.assign(Array.isArray(json) ? json[0] : json, changes);
  return replaceEntries(zip, { [path]: JSON.stringify(json) });
}

export function renameEntries(zip: Bytes, renameEntry: (path: string) => string): Bytes {
  const entries = Object.entries(unzipSync(zip));
  return zipSync(Object.fromEntries(entries.map(([path, bytes]) => [renameEntry(path), bytes])));
}

/**
 * Returns every column of every table of user data, with each photo path replaced by the file's
 * bytes. It lists the tables from the schema, so it also sees one that the export forgets.
 */
export async function readUserData({ database, fileStore }: TestDevice) {
  const readFile = (path: unknown) =>
    fileStore.entries.get(resolveDocumentPath(fileStore, String(path)));
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const data: Record<string, Row[]> = {};
  for (const { name } of tables.filter(table => !LOCAL_TABLE_PATTERN.test(table.name))) {
    const rows = await database.query<Row>(`SELECT * FROM ${name} ORDER BY 1, 2`);
    data[name] = rows.map(row =>
      name === 'photos'
        ? {
            ...row,
            file_path: readFile(row.file_path),
            thumbnail_path: readFile(row.thumbnail_path),
          }
        : row,
    );
  }
  return data;
}
