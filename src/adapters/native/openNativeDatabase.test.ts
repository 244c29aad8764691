import { open } from '@op-engineering/op-sqlite';
import packageJson from '../../../package.json';
import { openNativeDatabase } from './openNativeDatabase';

const mockConnection = { execute: jest.fn(), close: jest.fn() };
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(open).mockReturnValue(mockConnection as never);
  mockConnection.execute.mockResolvedValue({ rowsAffected: 0, rows: [] });
});

it('enables FTS5 in the native build', () => {
  expect(packageJson['op-sqlite'].fts5).toBe(true);
});

it('opens gable.sqlite in the default directory, which the backup rules cover', async () => {
  await openNativeDatabase();

  expect(open).toHaveBeenCalledWith({ name: 'gable.sqlite' });
});

it('rejects when the library throws synchronously on open', async () => {
  jest.mocked(open).mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(openNativeDatabase()).rejects.toThrow('unable to open database file');
});

it('returns the rows of a query', async () => {
  mockConnection.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ name: 'Dishwasher' }] });
  const database = await openNativeDatabase();

  expect(await database.query('SELECT name FROM records')).toEqual([{ name: 'Dishwasher' }]);
});

it('passes numeric parameters without converting them', async () => {
  const sql = 'SELECT name FROM records WHERE cost = ? LIMIT ?';
  const database = await openNativeDatabase();

  await database.query(sql, [2 ** 40, 50]);

  expect(mockConnection.execute).toHaveBeenCalledWith(sql, [2 ** 40, 50]);
});
