import type { SqlExecutor } from '../adapters/Database';
import {
  ROW_SCHEMAS,
  TABLE_NAMES,
  type RowCounts,
  type TableName,
  type TableRow,
  type Tables,
} from '../domain/archive/exportTables';
import { splitIntoBatches } from '../domain/batches';
import type { Category } from '../domain/category';
import { getNameKey, getSortKey } from '../domain/text';
import { indexRecords } from './searchIndex';

const ROWS_PER_STATEMENT = 500;

/** An export's table and field names are the database's, in camel case. */
function toSqlName(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function listFields(tableName: TableName): string[] {
  return Object.keys(ROW_SCHEMAS[tableName].shape);
}

/** Keeps insertion order, which breaks ties in sorted lists. A boolean field is 0 or 1. */
function selectRows<Name extends TableName>(
  database: SqlExecutor,
  tableName: Name,
): Promise<TableRow<Name>[]> {
  const columns = listFields(tableName).map(field => `${toSqlName(field)} AS ${field}`);
  const order = tableName === 'recordTags' ? 'record_id, tag_id' : 'rowid';
  return database.query(
    `SELECT ${columns.join(', ')} FROM ${toSqlName(tableName)} ORDER BY ${order}`,
  );
}

export async function selectTables(transaction: SqlExecutor): Promise<Tables> {
  const suggestions = await selectRows(transaction, 'aiSuggestions');
  const tasks = await selectRows(transaction, 'maintenanceTasks');
  return {
    rooms: await selectRows(transaction, 'rooms'),
    tags: await selectRows(transaction, 'tags'),
    records: await selectRows(transaction, 'records'),
    paintDetails: await selectRows(transaction, 'paintDetails'),
    recordTags: await selectRows(transaction, 'recordTags'),
    photos: await selectRows(transaction, 'photos'),
    aiSuggestions: suggestions.map(row => ({ ...row, accepted: Boolean(row.accepted) })),
    maintenanceTasks: tasks.map(row => ({ ...row, active: Boolean(row.active) })),
    taskCompletions: await selectRows(transaction, 'taskCompletions'),
  };
}

export async function countStoredRows(database: SqlExecutor): Promise<RowCounts> {
  const columns = TABLE_NAMES.map(name => `(SELECT count(*) FROM ${toSqlName(name)}) AS ${name}`);
  const [rowCounts] = await database.query(`SELECT ${columns.join(', ')}`);
  return rowCounts as RowCounts;
}

/** The columns that an export omits because they follow from other columns. */
const DERIVED_FIELDS: Partial<Record<TableName, string[]>> = {
  rooms: ['nameKey'],
  tags: ['nameKey'],
  records: ['titleKey'],
};

function addDerivedFields(tables: Tables): Record<TableName, object[]> {
  const addNameKey = (category: Category) => ({ ...category, nameKey: getNameKey(category.name) });
  return {
    ...tables,
    rooms: tables.rooms.map(addNameKey),
    tags: tables.tags.map(addNameKey),
    records: tables.records.map(record => ({ ...record, titleKey: getSortKey(record.title) })),
  };
}

async function insertRows(transaction: SqlExecutor, tableName: TableName, rows: object[]) {
  const fields = [...listFields(tableName), ...(DERIVED_FIELDS[tableName] ?? [])];
  const sql = `INSERT INTO ${toSqlName(tableName)} (${fields.map(toSqlName).join(', ')})
    SELECT ${fields.map(field => `value ->> '${field}'`).join(', ')} FROM json_each(?)`;
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await transaction.execute(sql, [JSON.stringify(batch)]);
  }
}

/** Inserts all rows of `tables` and indexes the records. Rejects if one of the rows exists. */
export async function insertTables(transaction: SqlExecutor, tables: Tables): Promise<void> {
  // A repair can precede its parent. The setting ends with the transaction.
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  const rowsByTable = addDerivedFields(tables);
  for (const name of TABLE_NAMES) await insertRows(transaction, name, rowsByTable[name]);

  const recordIds = tables.records.map(record => record.id);
  await indexRecords(transaction, recordIds);
}

/** Sets the paths and dimensions of existing photo rows. */
export function updatePhotoFiles(
  transaction: SqlExecutor,
  photos: Tables['photos'],
): Promise<void> {
  return transaction.execute(
    `UPDATE photos
     SET file_path = value ->> 'filePath', thumbnail_path = value ->> 'thumbnailPath',
       width = value ->> 'width', height = value ->> 'height'
     FROM json_each(?) WHERE photos.id = value ->> 'id'`,
    [JSON.stringify(photos)],
  );
}
