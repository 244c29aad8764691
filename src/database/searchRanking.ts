import type { SqlValue } from '../adapters/Database';
import {
  APPLIANCE_BONUS,
  getColumnWeight,
  listClauseKeywords,
  MAX_LINKED_REPAIR_WEIGHT,
  type SearchClause,
} from '../domain/search/clause';
import { buildMatchExpression, MODE_TABLES } from './searchQuery';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export const MATCHED_RECORDS =
  'matches CROSS JOIN records AS record ON record.row_id = matches.subject_row_id';

/**
 * Orders `MATCHED_RECORDS` by score, rounded so that floating-point error breaks no tie. A tie goes
 * to the item that the query names first, then to exact hits, other hits of the typed words, the
 * likelier item, the shorter title and the newer record.
 */
export const RELEVANCE_ORDER = `
  round(1000 * (matches.hit_score + (record.kind = 'appliance') * ${APPLIANCE_BONUS})) DESC,
  matches.name_priority DESC, matches.exact_score DESC, matches.text_score DESC,
  matches.inference_priority DESC,
  length(record.title), record.row_id DESC`;

/** Selects `subject_row_id`, the record that a hit counts toward, and the hit's `multiplier`. */
const SUBJECT_QUERIES = {
  self: 'SELECT hits.*, hit_row_id AS subject_row_id, column_weight AS multiplier FROM hits',
  parent: `
    SELECT hits.*, coalesce(parent.row_id, hit_row_id) AS subject_row_id,
      iif(parent.row_id IS NULL, column_weight, min(column_weight, ${MAX_LINKED_REPAIR_WEIGHT}))
        AS multiplier
    FROM hits
    CROSS JOIN records AS record ON record.row_id = hit_row_id
    LEFT JOIN records AS parent ON parent.id = record.parent_record_id`,
};

/**
 * Returns a WITH clause that defines `matches`, one scored row for each matching record.
 * `repairSubject` says where the hits of a linked repair count. `clauses` must not be empty.
 */
export function buildMatchesTable(
  clauses: SearchClause[],
  repairSubject: keyof typeof SUBJECT_QUERIES,
): SqlFragment {
  const keywords = listClauseKeywords(clauses);
  const weightColumns = keywords.map((_keyword, index) => `weight_${index}`);
  const clauseRows = clauses.map((clause, index) => [
    MODE_TABLES[clause.mode],
    buildMatchExpression(clause),
    getColumnWeight(clause),
    Number(clause.mode === 'exact'),
    Number(clause.source === 'text'),
    clause.source === 'name' ? clauses.length - index : 0,
    clause.source === 'inference' ? clauses.length - index : 0,
    ...keywords.map(keyword => clause.weights.get(keyword) ?? 0),
  ]);
  const hitQueries = [...new Set(clauses.map(clause => MODE_TABLES[clause.mode]))].map(
    table => `SELECT clauses.*, ${table}.rowid AS hit_row_id
      FROM clauses CROSS JOIN ${table}(expression) WHERE table_name = '${table}'`,
  );
  return {
    sql: `WITH
      clauses (table_name, expression, column_weight, is_exact, is_text, name_priority,
        inference_priority, ${weightColumns.join(', ')})
        AS (VALUES ${clauseRows.map(row => `(${row.map(() => '?').join(', ')})`).join(', ')}),
      hits AS (${hitQueries.join(' UNION ALL ')}),
      matches AS (
        SELECT subject_row_id,
          ${weightColumns.map(column => `max(${column} * multiplier)`).join(' + ')} AS hit_score,
          max(name_priority) AS name_priority,
          sum(is_exact * multiplier) AS exact_score,
          sum(is_text * multiplier) AS text_score,
          max(inference_priority) AS inference_priority
        FROM (${SUBJECT_QUERIES[repairSubject]}) GROUP BY subject_row_id
      )`,
    parameters: clauseRows.flat(),
  };
}
