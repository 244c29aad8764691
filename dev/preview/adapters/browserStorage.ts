import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { del, entries, set } from 'idb-keyval';
import { createDatabase, type Database } from '../../../src/adapters/Database';
import {
  createMemoryFileStore,
  type Bytes,
  type MemoryFileStore,
} from '../../adapters/memoryFileStore';
import { createWasmConnection } from '../../adapters/wasmConnection';
import { getOption } from '../optionStore';

/** Defined by the script element in index.html. */
declare const sqlite3InitModule: typeof initializeSqlite;

const DATABASE_KEY = 'gable.sqlite';
const UNDECODABLE_URI = 'data:image/jpeg;base64,';
const SLOW_STORAGE_DELAY_MS = 4000;

export async function simulateStorageCondition(): Promise<void> {
  if (getOption('storage') === 'failing')
    throw new Error('Simulated I/O error: storage is "failing"');
  if (getOption('storage') === 'slow')
    await new Promise(resolve => setTimeout(resolve, SLOW_STORAGE_DELAY_MS));
}

/** An in-memory file store that mirrors each change to IndexedDB. */
export async function openBrowserFileStore(): Promise<MemoryFileStore> {
  const storedEntries = new Map(await entries<string, Bytes | null>());
  const objectUrls = new WeakMap<Bytes, string>();
  const fileStore = createMemoryFileStore({
    entries: storedEntries,
    onChange: path =>
      void (storedEntries.has(path) ? set(path, storedEntries.get(path)) : del(path)),
  });

  function getUri(path: string) {
    const bytes = storedEntries.get(path);
    if (!bytes || getOption('storage') === 'photosMissing') return UNDECODABLE_URI;
    const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
    objectUrls.set(bytes, url);
    return url;
  }
  return { ...fileStore, getUri };
}

/** An in-memory SQLite database that is copied to IndexedDB after each committed change. */
export async function openBrowserDatabase(fileStore: MemoryFileStore): Promise<Database> {
  const { oo1, capi } = await sqlite3InitModule();
  const storedBytes = fileStore.entries.get(DATABASE_KEY);
  if (storedBytes) capi.sqlite3_js_posix_create_file(DATABASE_KEY, storedBytes);
  const wasmDatabase = new oo1.DB(DATABASE_KEY);
  const connection = createWasmConnection(wasmDatabase);
  let storedChangeCount = 0;
  let isInTransaction = false;

  return createDatabase({
    ...connection,
    async runStatement(sql, parameters) {
      await simulateStorageCondition();
      const rows = await connection.runStatement(sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
      const changeCount = wasmDatabase.changes(true);
      if (changeCount !== storedChangeCount && !isInTransaction) {
        storedChangeCount = changeCount;
        await set(DATABASE_KEY, capi.sqlite3_js_db_export(wasmDatabase));
      }
      return rows;
    },
  });
}
