import { stemmer } from 'stemmer';
import type { MatchMode, SearchClause } from './clause';
import { COLUMN_FIELDS, listIdentifiers, type SearchField } from './searchableRecord';
import { listIndexTerms, tokenizeText } from './tokenize';

/** Returns the keywords that hit `text`, the value of `field` or a part of it. */
export type KeywordMatcher = (text: string, field: SearchField) => string[];

interface TermMatcher {
  /** Every match contains this text. */
  fragment: string;
  /** The equivalent, for one indexed term, of the FTS5 query. */
  isMatch: (indexedTerm: string) => boolean;
}

function createTermMatcher(mode: MatchMode, term: string): TermMatcher {
  switch (mode) {
    case 'exact':
      return { fragment: term, isMatch: indexedTerm => indexedTerm === term };
    case 'prefix':
      return { fragment: term, isMatch: indexedTerm => indexedTerm.startsWith(term) };
    case 'substring':
      return { fragment: term, isMatch: indexedTerm => indexedTerm.includes(term) };
    case 'stem': {
      const stem = stemmer(term);
      // Stemming is slow, and a word starts with all but the last letter of its stem.
      const fragment = stem.slice(0, -1);
      return {
        fragment,
        isMatch: indexedTerm => indexedTerm.startsWith(fragment) && stemmer(indexedTerm) === stem,
      };
    }
  }
}

/** Locates hits in a record's original text, which the index does not hold. */
export function createKeywordMatcher(clauses: SearchClause[]): KeywordMatcher {
  const matchers = clauses.flatMap(({ mode, terms, columns, weights }) =>
    terms.map(term => ({
      ...createTermMatcher(mode, term),
      mode,
      fields: columns.flatMap<SearchField>(column => COLUMN_FIELDS[column]),
      keywords: [...weights.keys()],
    })),
  );
  // Tokens hold no regular expression syntax. One test rules out most text.
  const anyFragment = new RegExp(matchers.map(matcher => matcher.fragment).join('|'));

  return (text, field) => {
    const joinedTokens = tokenizeText(text).join('');
    if (!anyFragment.test(joinedTokens)) return [];

    const words = listIndexTerms(text);
    return matchers.flatMap(({ fragment, isMatch, mode, fields, keywords }) => {
      if (!fields.includes(field) || !joinedTokens.includes(fragment)) return [];
      const indexedTerms = mode === 'substring' ? listIdentifiers(text, field) : words;
      return indexedTerms.some(isMatch) ? keywords : [];
    });
  };
}
