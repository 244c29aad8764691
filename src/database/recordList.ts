import type { SqlExecutor } from '../adapters/Database';
import type { RecordFilter, RecordListOptions, RecordSort, RecordSummary } from '../domain/record';
import type { PageRange } from './paging';
import { THUMBNAIL_COLUMN } from './photos';
import { planSearch } from './searchQuery';
import {
  buildMatchesTable,
  MATCHED_RECORDS,
  RELEVANCE_ORDER,
  type SqlFragment,
} from './searchRanking';

const SORT_CLAUSES: Record<RecordSort, string> = {
  updated: 'record.updated_at DESC, record.row_id DESC',
  title: 'record.title_key, record.row_id',
  date: 'record.event_date DESC, record.row_id DESC',
};

const SELECT_SUMMARIES = `
  SELECT record.id, kind, title, brand, model, cost_cents AS costCents, currency,
    contractor_name AS contractorName, rooms.name AS roomName, color_name AS colorName, sheen,
    ${THUMBNAIL_COLUMN}
  FROM records AS record
  LEFT JOIN rooms ON rooms.id = record.room_id
  LEFT JOIN paint_details ON paint_details.record_id = record.id`;

function buildConditions(options: RecordFilter): SqlFragment {
  const candidates: [string, string | undefined][] = [
    ['record.kind = ?', options.kind],
    // The unary plus keeps SQLite on the sort index, so a page never sorts a whole room.
    ['+record.room_id = ?', options.roomId],
    [
      'EXISTS (SELECT 1 FROM record_tags WHERE record_id = record.id AND tag_id = ?)',
      options.tagId,
    ],
    ['record.parent_record_id IS NULL AND record.id <> ?', options.parentCandidateFor],
  ];
  const conditions = candidates.filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return {
    sql: conditions.map(([sql]) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.map(([, parameter]) => parameter),
  };
}

async function searchRecords(
  database: SqlExecutor,
  { searchText = '', sort, ...filter }: RecordListOptions,
  { limit, offset }: PageRange,
): Promise<RecordSummary[]> {
  const { clauses } = await planSearch(database, searchText);
  if (clauses.length === 0) return [];

  const matches = buildMatchesTable(clauses, 'self');
  const conditions = buildConditions(filter);
  const page = await database.query<{ rowId: number }>(
    `${matches.sql} SELECT record.row_id AS rowId FROM ${MATCHED_RECORDS} WHERE ${conditions.sql}
     ORDER BY ${sort ? SORT_CLAUSES[sort] : RELEVANCE_ORDER} LIMIT ? OFFSET ?`,
    [...matches.parameters, ...conditions.parameters, limit, offset],
  );
  return database.query<RecordSummary>(
    `${SELECT_SUMMARIES} JOIN json_each(?) AS page ON page.value = record.row_id ORDER BY page.key`,
    [JSON.stringify(page.map(row => row.rowId))],
  );
}

export function listRecords(
  database: SqlExecutor,
  options: RecordListOptions,
  { limit, offset }: PageRange,
): Promise<RecordSummary[]> {
  if (options.searchText?.trim()) return searchRecords(database, options, { limit, offset });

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
