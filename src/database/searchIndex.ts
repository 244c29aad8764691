import type { SqlExecutor } from '../adapters/Database';
import {
  COLUMN_FIELDS,
  listIdentifiers,
  type SearchableRecord,
  type SearchField,
} from '../domain/search/searchableRecord';
import { listIndexTerms } from '../domain/search/tokenize';

export const SEARCH_TABLES = {
  words: 'record_search',
  stems: 'record_search_stems',
  identifiers: 'record_search_identifiers',
};

/** The columns of a `SearchableRecord`, selected from `SEARCHABLE_TABLES`. */
export const SEARCHABLE_COLUMNS = `kind, title, coalesce(nullif(paint_brand, ''), brand) AS brand,
  model, serial, notes, contractor_name AS contractorName, rooms.name AS roomName,
  color_name AS colorName, color_code AS colorCode, nullif(sheen, 'other') AS sheen,
  (SELECT group_concat(name, ', ' ORDER BY name_key) FROM record_tags JOIN tags ON tags.id = tag_id
   WHERE record_tags.record_id = record.id) AS tagNames`;

export const SEARCHABLE_TABLES = `records AS record
  LEFT JOIN rooms ON rooms.id = record.room_id
  LEFT JOIN paint_details ON paint_details.record_id = record.id`;

const BATCH_SIZE = 500;

type IndexedRecord = SearchableRecord & { rowId: number };
type TermExtractor = (text: string, field: SearchField) => string[];

/** Returns JSON with one `[rowid, title, product, details]` array for each record. */
function serializeRows(records: IndexedRecord[], extractTerms: TermExtractor): string {
  const { title, product, details } = COLUMN_FIELDS;
  const rows = records.map(record => [
    record.rowId,
    ...[title, product, details].map(fields =>
      fields.flatMap(field => (record[field] ? extractTerms(record[field], field) : [])).join(' '),
    ),
  ]);
  return JSON.stringify(rows);
}

function upsertRows(transaction: SqlExecutor, table: string, serializedRows: string) {
  return transaction.execute(
    `INSERT OR REPLACE INTO ${table} (rowid, title, product, details)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [serializedRows],
  );
}

/** A paint record's title names the surface, such as "Hall walls", and implies the word "paint". */
function addImpliedTitleWord(record: IndexedRecord): IndexedRecord {
  return record.kind === 'paint' ? { ...record, title: `${record.title} paint` } : record;
}

/** Call before the records' rows are deleted. */
export async function removeFromIndex(
  transaction: SqlExecutor,
  recordIds: string[],
): Promise<void> {
  for (const table of Object.values(SEARCH_TABLES)) {
    await transaction.execute(
      `DELETE FROM ${table} WHERE rowid IN
         (SELECT row_id FROM records WHERE id IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(recordIds)],
    );
  }
}

async function indexBatch(transaction: SqlExecutor, recordIds: string[]) {
  // FTS5 starts a new segment whenever a rowid is lower than the previous one.
  const rows = await transaction.query<IndexedRecord>(
    `SELECT row_id AS rowId, ${SEARCHABLE_COLUMNS} FROM ${SEARCHABLE_TABLES}
     WHERE record.id IN (SELECT value FROM json_each(?)) ORDER BY row_id`,
    [JSON.stringify(recordIds)],
  );
  const records = rows.map(addImpliedTitleWord);
  const wordRows = serializeRows(records, listIndexTerms);
  await upsertRows(transaction, SEARCH_TABLES.words, wordRows);
  await upsertRows(transaction, SEARCH_TABLES.stems, wordRows);
  await upsertRows(transaction, SEARCH_TABLES.identifiers, serializeRows(records, listIdentifiers));
}

/** Call in the transaction that changed the records, their room names or their tag names. */
export async function indexRecords(transaction: SqlExecutor, recordIds: string[]): Promise<void> {
  for (let offset = 0; offset < recordIds.length; offset += BATCH_SIZE) {
    await indexBatch(transaction, recordIds.slice(offset, offset + BATCH_SIZE));
  }
}
