import { stemmer } from 'stemmer';
import type { MatchMode, SearchClause } from './clause';
import { COLUMN_FIELDS, listIdentifiers, type SearchField } from './searchableRecord';
import { listIndexTerms } from './tokenize';

/** Returns the keywords that hit `text`, the value of `field` or a part of it. */
export type KeywordMatcher = (text: string, field: SearchField) => string[];

/** Returns the equivalent, for one indexed term, of the FTS5 query for `term`. */
function createTermPredicate(mode: MatchMode, term: string): (indexedTerm: string) => boolean {
  switch (mode) {
    case 'exact':
      return indexedTerm => indexedTerm === term;
    case 'prefix':
      return indexedTerm => indexedTerm.startsWith(term);
    case 'substring':
      return indexedTerm => indexedTerm.includes(term);
    case 'stem': {
      const stem = stemmer(term);
      // Stemming is slow, and a word starts with all but the last letter of its stem.
      const prefix = stem.slice(0, -1);
      return indexedTerm => indexedTerm.startsWith(prefix) && stemmer(indexedTerm) === stem;
    }
  }
}

/** Locates hits in a record's original text, which the index does not hold. */
export function createKeywordMatcher(clauses: SearchClause[]): KeywordMatcher {
  const matchers = clauses.map(({ mode, terms, columns, weights }) => ({
    mode,
    fields: columns.flatMap<SearchField>(column => COLUMN_FIELDS[column]),
    predicates: terms.map(term => createTermPredicate(mode, term)),
    keywords: [...weights.keys()],
  }));
  return (text, field) => {
    const words = listIndexTerms(text);
    return matchers.flatMap(({ mode, fields, predicates, keywords }) => {
      if (!fields.includes(field)) return [];
      const indexedTerms = mode === 'substring' ? listIdentifiers(text, field) : words;
      return predicates.some(predicate => indexedTerms.some(predicate)) ? keywords : [];
    });
  };
}
