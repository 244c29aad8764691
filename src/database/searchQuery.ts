import type { SqlExecutor } from '../adapters/Database';
import type { MatchMode, SearchClause } from '../domain/search/clause';
import { buildItemClauses } from '../domain/search/itemClauses';
import { listKeywords, tokenizeQuery } from '../domain/search/query';
import { canBeMisspelled, findCorrection, getMaxEditCount } from '../domain/search/spelling';
import {
  buildTextClauses,
  isExactVariant,
  joinIdentifierParts,
} from '../domain/search/textClauses';
import { SEARCH_TABLES } from './searchIndex';

export const MODE_TABLES: Record<MatchMode, string> = {
  exact: SEARCH_TABLES.words,
  prefix: SEARCH_TABLES.words,
  stem: SEARCH_TABLES.stems,
  substring: SEARCH_TABLES.identifiers,
};

/** Returns the FTS5 query for a clause. Each term is quoted, and tokens contain no quotes. */
export function buildMatchExpression({
  mode,
  terms,
  excludedTerms = [],
  columns,
}: SearchClause): string {
  const suffix = mode === 'prefix' ? '*' : '';
  const joinTerms = (list: string[]) => list.map(term => `"${term}"${suffix}`).join(' OR ');
  const exclusion = excludedTerms.length > 0 ? ` NOT (${joinTerms(excludedTerms)})` : '';
  return `{${columns.join(' ')}}: ((${joinTerms(terms)})${exclusion})`;
}

async function countMatches(database: SqlExecutor, clauses: SearchClause[]) {
  const tableCases = Object.values(SEARCH_TABLES).map(
    table => `WHEN '${table}' THEN (SELECT count(*) FROM ${table}(value ->> 1))`,
  );
  const lookups = clauses.map(clause => [MODE_TABLES[clause.mode], buildMatchExpression(clause)]);
  const rows = await database.query<{ matchCount: number }>(
    `SELECT CASE value ->> 0 ${tableCases.join(' ')} END AS matchCount FROM json_each(?) ORDER BY key`,
    [JSON.stringify(lookups)],
  );
  return rows.map(row => row.matchCount);
}

/**
 * Returns the text clauses of `tokens` that add a match. Scoring costs far more per row than
 * counting, and a word's stem and prefix mostly match only the records that the word does.
 */
async function selectTextClauses(database: SqlExecutor, tokens: string[]) {
  const clauses = buildTextClauses(tokens);
  const matchCounts = await countMatches(database, clauses);
  return clauses.filter((clause, index) => {
    const exactIndex = clauses.findIndex(other => isExactVariant(other, clause));
    return (matchCounts[index] ?? 0) > (matchCounts[exactIndex] ?? 0);
  });
}

/** Returns the indexed words with the first letter of `word` and a similar length. */
async function listSimilarWords(database: SqlExecutor, word: string): Promise<string[]> {
  const [row] = await database.query<{ words: string | null }>(
    `SELECT group_concat(term, ' ') AS words FROM record_search_terms
     WHERE term >= char(unicode(?1)) AND term < char(unicode(?1) + 1)
       AND abs(length(term) - length(?1)) <= ?2 AND term NOT GLOB '*[0-9]*'`,
    [word, getMaxEditCount(word)],
  );
  return row?.words?.split(' ') ?? [];
}

/** Returns the corrections of the keywords that none of `matchingClauses` covers. */
async function findCorrections(
  database: SqlExecutor,
  tokens: string[],
  matchingClauses: SearchClause[],
) {
  const corrections = new Map<string, string>();
  for (const keyword of listKeywords(tokens)) {
    const hasHit = matchingClauses.some(clause => clause.weights.has(keyword));
    if (hasHit || !canBeMisspelled(keyword, keyword === tokens.at(-1))) continue;
    const correction = findCorrection(keyword, await listSimilarWords(database, keyword));
    if (correction) corrections.set(keyword, correction);
  }
  return corrections;
}

export interface SearchPlan {
  clauses: SearchClause[];
  /** The words that replaced misspelled ones. */
  corrections: string[];
}

/** Turns `searchText` into clauses. Spelling is corrected only for words that match nothing. */
export async function planSearch(database: SqlExecutor, searchText: string): Promise<SearchPlan> {
  const typedTokens = tokenizeQuery(searchText);
  const typedClauses = await selectTextClauses(database, typedTokens);
  const corrections = await findCorrections(database, typedTokens, typedClauses);
  const tokens = joinIdentifierParts(typedTokens, typedClauses).map(
    token => corrections.get(token) ?? token,
  );
  const isRewritten = tokens.join(' ') !== typedTokens.join(' ');
  const textClauses = isRewritten ? await selectTextClauses(database, tokens) : typedClauses;
  return {
    clauses: [...textClauses, ...buildItemClauses(tokens, textClauses)],
    corrections: [...corrections.values()],
  };
}
