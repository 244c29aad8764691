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

/** Column and keyword weights are scaled to integers, so that floating-point error breaks no tie. */
const COLUMN_SCALE = 10;
const KEYWORD_SCALE = 1000;
/** In `literal_score`, one exact hit outweighs all other hits of the typed words. */
const EXACT_LITERAL_WEIGHT = 1_000_000;

/**
 * Orders `MATCHED_RECORDS` by score. A tie goes to the item that the query names first, then to
 * exact hits, other hits of the typed words, the likelier item, the shorter title and the newer record.
 */
export const RELEVANCE_ORDER = `
  matches.hit_score + (record.kind = 'appliance') * ${APPLIANCE_BONUS * COLUMN_SCALE * KEYWORD_SCALE} DESC,
  matches.name_priority DESC, matches.literal_score DESC, matches.inference_priority DESC,
  length(record.title), record.row_id DESC`;

/** Selects `subject_row_id`, the record that a hit counts toward, and the hit's `multiplier`. */
const SUBJECT_QUERIES = {
  self: 'SELECT hits.*, hit_row_id AS subject_row_id, column_weight AS multiplier FROM hits',
  // Most hits are not linked repairs, and a small partial index tells so faster than the table.
  parent: `
    SELECT hits.*, coalesce(parent.row_id, hit_row_id) AS subject_row_id,
      iif(parent.row_id IS NULL, column_weight, linked_weight) AS multiplier
    FROM hits
    LEFT JOIN records AS repair INDEXED BY linked_repairs
      ON repair.row_id = hit_row_id AND repair.parent_record_id IS NOT NULL
    LEFT JOIN records AS parent ON parent.id = repair.parent_record_id`,
};

/** Selects the rows that `clause` hits, each with the clause's weights. */
function buildHitQuery(clause: SearchClause, priority: number, keywords: string[]): SqlFragment {
  const columnWeight = getColumnWeight(clause);
  const columns: Record<string, number> = {
    column_weight: columnWeight * COLUMN_SCALE,
    linked_weight: Math.min(columnWeight, MAX_LINKED_REPAIR_WEIGHT) * COLUMN_SCALE,
    literal_weight:
      clause.mode === 'exact' ? EXACT_LITERAL_WEIGHT : Number(clause.source === 'text'),
    name_priority: clause.source === 'name' ? priority : 0,
    inference_priority: clause.source === 'inference' ? priority : 0,
  };
  keywords.forEach((keyword, index) => {
    columns[`weight_${index}`] = Math.round((clause.weights.get(keyword) ?? 0) * KEYWORD_SCALE);
  });
  return {
    sql: `SELECT rowid AS hit_row_id, ${Object.keys(columns)
      .map(name => `? AS ${name}`)
      .join(', ')} FROM ${MODE_TABLES[clause.mode]}(?)`,
    parameters: [...Object.values(columns), buildMatchExpression(clause)],
  };
}

/**
 * Returns a WITH clause that defines `matches`, one scored row for each matching record.
 * `repairSubject` says where the hits of a linked repair count. `clauses` must not be empty.
 */
export function buildMatchesTable(
  clauses: SearchClause[],
  repairSubject: keyof typeof SUBJECT_QUERIES,
): SqlFragment {
  const keywords = listClauseKeywords(clauses);
  const hitQueries = clauses.map((clause, index) =>
    buildHitQuery(clause, clauses.length - index, keywords),
  );
  const keywordScores = keywords.map((_keyword, index) => `max(weight_${index} * multiplier)`);
  return {
    sql: `WITH
      hits AS (${hitQueries.map(query => query.sql).join(' UNION ALL ')}),
      matches AS (
        SELECT subject_row_id,
          ${keywordScores.join(' + ')} AS hit_score,
          max(name_priority) AS name_priority,
          sum(literal_weight * multiplier) AS literal_score,
          max(inference_priority) AS inference_priority
        FROM (${SUBJECT_QUERIES[repairSubject]}) GROUP BY subject_row_id
      )`,
    parameters: hitQueries.flatMap(query => query.parameters),
  };
}
