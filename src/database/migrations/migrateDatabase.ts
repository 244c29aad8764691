import type { Database } from '../../adapters/Database';
import { entitlementSchema } from './version1/entitlementSchema';
import { recordSchema } from './version1/recordSchema';
import { searchSchema } from './version1/searchSchema';
import { settingsSchema } from './version1/settingsSchema';
import { taskSchema } from './version1/taskSchema';

/** The statements at index N migrate version N to N + 1. Never edit a released migration. */
const MIGRATIONS: string[][] = [
  [...recordSchema, ...searchSchema, ...taskSchema, ...settingsSchema, ...entitlementSchema],
];

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported version ${DATABASE_VERSION}`);
  }
}

/** Throws `NewerDatabaseError`, without writing, for a database from a later release. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);

  await database.execute('PRAGMA foreign_keys = ON');
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async transaction => {
      for (const statement of statements) await transaction.execute(statement);
      // PRAGMA accepts no bound parameters.
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
