import type { SqlExecutor } from '../adapters/Database';
import { getLastContractor } from '../domain/contractor';
import type { HomeRecord } from '../domain/record';
import type { SearchClause } from '../domain/search/clause';
import { createExcerptFinder } from '../domain/search/matchExcerpt';
import type { ProblemMatch, ProblemSearchResult } from '../domain/search/problemMatch';
import { THUMBNAIL_COLUMN } from './photos';
import { SEARCHABLE_COLUMNS, SEARCHABLE_TABLES } from './searchIndex';
import { planSearch } from './searchQuery';
import { buildMatchesTable, MATCHED_RECORDS, RELEVANCE_ORDER } from './searchRanking';

export const MAX_MATCH_COUNT = 10;

type CardRow = Omit<ProblemMatch, 'lastContractor' | 'excerpt'> &
  Pick<HomeRecord, 'parentRecordId' | 'contractorPhone' | 'eventDate'>;

async function rankRecordIds(database: SqlExecutor, clauses: SearchClause[], limit: number) {
  if (clauses.length === 0) return [];
  const matches = buildMatchesTable(clauses, 'parent');
  const rows = await database.query<{ id: string }>(
    `${matches.sql} SELECT record.id FROM ${MATCHED_RECORDS} ORDER BY ${RELEVANCE_ORDER} LIMIT ?`,
    [...matches.parameters, limit],
  );
  return rows.map(row => row.id);
}

/** Returns the records with `recordIds` and their linked repairs, latest first. */
function listCardRows(database: SqlExecutor, recordIds: string[]) {
  return database.query<CardRow>(
    `SELECT record.id, ${SEARCHABLE_COLUMNS}, parent_record_id AS parentRecordId,
       contractor_phone AS contractorPhone, event_date AS eventDate,
       warranty_expires AS warrantyExpires,
       ${THUMBNAIL_COLUMN}
     FROM ${SEARCHABLE_TABLES}
     WHERE record.id IN (SELECT value FROM json_each(?1))
       OR parent_record_id IN (SELECT value FROM json_each(?1))
     ORDER BY event_date DESC, row_id DESC`,
    [JSON.stringify(recordIds)],
  );
}

/** Searches for "Something broke?", where a hit in a linked repair counts toward its parent. */
export async function searchProblem(
  database: SqlExecutor,
  searchText: string,
): Promise<ProblemSearchResult> {
  const { clauses, corrections } = await planSearch(database, searchText);
  const rankedIds = await rankRecordIds(database, clauses, MAX_MATCH_COUNT + 1);
  const recordIds = rankedIds.slice(0, MAX_MATCH_COUNT);
  const rows = await listCardRows(database, recordIds);
  const findExcerpt = createExcerptFinder(clauses);

  const matches = recordIds
    .flatMap(recordId => rows.find(row => row.id === recordId) ?? [])
    .map(record => {
      const repairs = rows.filter(row => row.parentRecordId === record.id);
      return {
        ...record,
        lastContractor: getLastContractor(record, repairs),
        excerpt: findExcerpt(record, repairs),
      };
    });
  return { matches, hasMoreMatches: rankedIds.length > MAX_MATCH_COUNT, corrections };
}
