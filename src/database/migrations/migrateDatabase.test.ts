import { createTestAdapters } from '../../../test/support/testDevice';
import { DATABASE_VERSION, migrateDatabase } from './migrateDatabase';

let database;

beforeEach(async () => {
  database = await (await createTestAdapters()).openDatabase();
});

it('sets user_version to the latest version', async () => {
  await migrateDatabase(database);

  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: DATABASE_VERSION }]);
});

it('commits nothing of a migration that fails', async () => {
  await database.execute('CREATE TABLE settings (conflict TEXT)');

  await expect(migrateDatabase(database)).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });

  expect(await database.query('SELECT name FROM sqlite_schema')).toEqual([{ name: 'settings' }]);
  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});
