import { createTestAdapters } from '../../test/support/testDevice';

let database;

beforeEach(async () => {
  database = await (await createTestAdapters()).openDatabase();
  await database.execute('CREATE TABLE numbers (value INTEGER)');
});

async function insertAndThrow(transaction) {
  await transaction.execute('INSERT INTO numbers VALUES (?)', [1]);
  throw new Error('Operation failed');
}

it('rolls back a rejected transaction', async () => {
  await expect(database.runTransaction(insertAndThrow)).rejects.toThrow('Operation failed');

  expect(await database.query('SELECT value FROM numbers')).toEqual([]);
});

it('keeps a concurrent statement out of an open transaction', async () => {
  await Promise.allSettled([
    database.runTransaction(insertAndThrow),
    database.execute('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.query('SELECT value FROM numbers')).toEqual([{ value: 2 }]);
});
