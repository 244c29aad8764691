import { DamagedExportError } from './exportErrors';
import { TABLE_NAMES, type TableName, type Tables } from './exportTables';

type Row = Record<string, unknown>;

/** The other tables have the primary key `id`. */
const PRIMARY_KEYS: Partial<Record<TableName, string[]>> = {
  paintDetails: ['recordId'],
  recordTags: ['recordId', 'tagId'],
  aiSuggestions: ['photoId', 'field'],
};

/** A field with one of these names is a foreign key, in any table. */
const FOREIGN_KEYS: [field: string, referencedTable: TableName][] = [
  ['roomId', 'rooms'],
  ['tagId', 'tags'],
  ['recordId', 'records'],
  ['parentRecordId', 'records'],
  ['photoId', 'photos'],
  ['taskId', 'maintenanceTasks'],
];

function collectUniqueKeys(tableName: TableName, rows: Row[], fields = ['id']): Set<string> {
  const keys = new Set<string>();
  rows.forEach((row, index) => {
    const key = fields.map(field => row[field]).join('/');
    if (keys.has(key)) {
      throw new DamagedExportError(`row ${index + 1} of ${tableName} repeats an earlier one`);
    }
    keys.add(key);
  });
  return keys;
}

/** Throws unless keys and photo paths are unique and every foreign key refers to a row. */
export function assertIntegrity(tables: Tables): void {
  const keysByTable = new Map(
    TABLE_NAMES.map(name => [name, collectUniqueKeys(name, tables[name], PRIMARY_KEYS[name])]),
  );
  collectUniqueKeys('photos', tables.photos, ['filePath']);
  collectUniqueKeys('photos', tables.photos, ['thumbnailPath']);

  for (const tableName of TABLE_NAMES) {
    tables[tableName].forEach((row: Row, index) => {
      for (const [field, referencedTable] of FOREIGN_KEYS) {
        const id = row[field];
        if (typeof id === 'string' && !keysByTable.get(referencedTable)?.has(id)) {
          throw new DamagedExportError(
            `row ${index + 1} of ${tableName} has an unknown “${field}”`,
          );
        }
      }
    });
  }
}
