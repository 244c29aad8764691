import type { SearchColumn } from './searchableRecord';

export type MatchMode = 'exact' | 'stem' | 'prefix' | 'substring';

/**
 * One way for a record to match a query. For each keyword, a record scores its best hit: the
 * clause's weight for that keyword times the weight of the column that matched.
 */
export interface SearchClause {
  /** `text` is what the user typed, `name` an item that it names, and `inference` a likely item. */
  source: 'text' | 'name' | 'inference';
  mode: MatchMode;
  /** Any of these matches, unless one of `excludedTerms` does too. */
  terms: string[];
  excludedTerms?: string[];
  /** All of the same weight. */
  columns: SearchColumn[];
  /** From 0 to 1, by keyword. */
  weights: Map<string, number>;
}

export const PRIMARY_COLUMNS: SearchColumn[] = ['title', 'product'];
export const DETAIL_COLUMNS: SearchColumn[] = ['details'];

const PRIMARY_COLUMN_WEIGHT = 3;
export const APPLIANCE_BONUS = 1;
/** With the appliance bonus, a hit in a linked repair stays below a hit in another record's title. */
export const MAX_LINKED_REPAIR_WEIGHT = 1.5;

/** No indirect hit outweighs `exact`. */
export const HIT_WEIGHTS = {
  exact: 1,
  synonym: 1,
  inflection: 0.9,
  compound: 0.9,
  synonymInDetails: 0.9,
  symptom: 0.8,
  prefix: 0.7,
  identifierPart: 0.7,
  /** "leaking", for the window in "window leaking". */
  problemOfNamedItem: 0.6,
  /** "frid", for a refrigerator. */
  synonymPrefix: 0.5,
  /** In a title, these three stay below an exact hit in any field. */
  weakSymptom: 0.3,
  locationOfSymptom: 0.3,
  shortPrefix: 0.3,
};

/** Scales the weights of an item for its related items, such as a range for "oven". */
export const RELATED_ITEM_FACTOR = 0.8;

export function getColumnWeight({ columns }: SearchClause): number {
  return columns.includes('details') ? 1 : PRIMARY_COLUMN_WEIGHT;
}

export function assignWeight(keywords: string[], weight: number): Map<string, number> {
  return new Map(keywords.map(keyword => [keyword, weight]));
}

export function listClauseKeywords(clauses: SearchClause[]): string[] {
  return [...new Set(clauses.flatMap(clause => [...clause.weights.keys()]))];
}
