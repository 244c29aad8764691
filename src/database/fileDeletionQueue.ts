import type { SqlExecutor } from '../adapters/Database';

export function enqueuePaths(database: SqlExecutor, paths: string[]): Promise<void> {
  return database.execute(
    'INSERT OR IGNORE INTO file_deletion_queue SELECT value FROM json_each(?)',
    [JSON.stringify(paths)],
  );
}

export function dequeuePaths(database: SqlExecutor, paths: string[]): Promise<void> {
  return database.execute(
    'DELETE FROM file_deletion_queue WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}

/** Returns the queued paths to which no photo row refers. */
export async function listDeletablePaths(database: SqlExecutor): Promise<string[]> {
  const rows = await database.query<{ path: string }>(
    `SELECT path FROM file_deletion_queue
     WHERE NOT EXISTS (SELECT 1 FROM photos WHERE file_path = path OR thumbnail_path = path)`,
  );
  return rows.map(row => row.path);
}
