import type { SqlExecutor, SqlValue } from '../adapters/Database';
import type { RecordListOptions, RecordSort, RecordSummary } from '../domain/record';
import type { PageRange } from './paging';

const SORT_CLAUSES: Record<RecordSort, string> = {
  updated: 'record.updated_at DESC, record.row_id DESC',
  title: 'record.title_key, record.row_id',
  date: 'record.event_date DESC, record.row_id DESC',
};

const SELECT_SUMMARIES = `
  SELECT record.id, kind, title, brand, model, cost_cents AS costCents, currency,
    contractor_name AS contractorName, rooms.name AS roomName, color_name AS colorName, sheen,
    (SELECT thumbnail_path FROM photos WHERE photos.record_id = record.id
     ORDER BY sort_index LIMIT 1) AS thumbnailPath
  FROM records AS record
  LEFT JOIN rooms ON rooms.id = record.room_id
  LEFT JOIN paint_details ON paint_details.record_id = record.id`;

function buildMatchExpression(searchText = ''): string | undefined {
  return searchText
    .match(/[\p{L}\p{N}]+/gu)
    ?.map(token => `"${token}"*`)
    .join(' OR ');
}

function buildConditions(options: RecordListOptions): { sql: string; parameters: SqlValue[] } {
  const candidates: [string, string | undefined][] = [
    ['record.kind = ?', options.kind],
    // The unary plus keeps SQLite on the sort index, so a page never sorts a whole room.
    ['+record.room_id = ?', options.roomId],
    [
      'EXISTS (SELECT 1 FROM record_tags WHERE record_id = record.id AND tag_id = ?)',
      options.tagId,
    ],
    ['record.parent_record_id IS NULL AND record.id <> ?', options.parentCandidateFor],
    [
      'record.row_id IN (SELECT rowid FROM record_search(?))',
      buildMatchExpression(options.searchText),
    ],
  ];
  const conditions = candidates.filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return {
    sql: conditions.map(([sql]) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.map(([, parameter]) => parameter),
  };
}

export function listRecords(
  database: SqlExecutor,
  options: RecordListOptions,
  { limit, offset }: PageRange,
): Promise<RecordSummary[]> {
  const conditions = buildConditions(options);
  const sortClause = SORT_CLAUSES[options.sort ?? 'updated'];
  // The subquery skips `offset` rows on the sort index, without running the joins for them.
  return database.query<RecordSummary>(
    `${SELECT_SUMMARIES} WHERE record.row_id IN (
       SELECT row_id FROM records AS record WHERE ${conditions.sql}
       ORDER BY ${sortClause} LIMIT ? OFFSET ?
     ) ORDER BY ${sortClause}`,
    [...conditions.parameters, limit, offset],
  );
}

export async function getRecordSummary(
  database: SqlExecutor,
  recordId: string,
): Promise<RecordSummary | null> {
  const [record] = await database.query<RecordSummary>(`${SELECT_SUMMARIES} WHERE record.id = ?`, [
    recordId,
  ]);
  return record ?? null;
}

export async function countRecords(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ recordCount: number }>(
    'SELECT count(*) AS recordCount FROM records',
  );
  return row?.recordCount ?? 0;
}
