import {
  assignWeight,
  DETAIL_COLUMNS,
  HIT_WEIGHTS,
  PRIMARY_COLUMNS,
  type MatchMode,
  type SearchClause,
} from './clause';
import { isVocabularyWord } from './householdItems';
import { listKeywords } from './query';
import { isStopWord } from './stopWords';
import { hasDigit, isUnspacedScript } from './tokenize';

/** The trigram index cannot find a shorter part, and most records contain any shorter prefix. */
export const MIN_FRAGMENT_LENGTH = 3;
/** Two shorter words, such as "tv 2", can occur in a serial by chance. */
const MIN_JOINED_IDENTIFIER_LENGTH = 5;

/** Returns one clause for each column weight. */
function createClauses(
  mode: MatchMode,
  term: string,
  weight: number,
  keywords = [term],
): SearchClause[] {
  return [PRIMARY_COLUMNS, DETAIL_COLUMNS].map(columns => ({
    source: 'text',
    mode,
    terms: [term],
    columns,
    weights: assignWeight(keywords, weight),
  }));
}

function createPrefixClauses(prefix: string, keywords = [prefix]): SearchClause[] {
  if (prefix.length >= MIN_FRAGMENT_LENGTH)
    return createClauses('prefix', prefix, HIT_WEIGHTS.prefix, keywords);
  return createClauses('prefix', prefix, HIT_WEIGHTS.shortPrefix, keywords).filter(
    clause => clause.columns === PRIMARY_COLUMNS,
  );
}

function buildKeywordClauses(keyword: string, isLast: boolean): SearchClause[] {
  const clauses = createClauses('exact', keyword, HIT_WEIGHTS.exact);
  if (isUnspacedScript(keyword)) return clauses;

  if (!hasDigit(keyword)) clauses.push(...createClauses('stem', keyword, HIT_WEIGHTS.inflection));
  if (isLast) clauses.push(...createPrefixClauses(keyword));
  if (keyword.length >= MIN_FRAGMENT_LENGTH && !isVocabularyWord(keyword))
    clauses.push(...createClauses('substring', keyword, HIT_WEIGHTS.identifierPart));
  return clauses;
}

/** Matches two adjacent tokens as one word: "dish washer" finds "Dishwasher". */
function buildCompoundClauses(first: string, second: string, isLast: boolean): SearchClause[] {
  const compound = first + second;
  const keywords = listKeywords([first, second]);
  if (keywords.length === 0 || isUnspacedScript(first)) return [];
  if (hasDigit(compound) && compound.length >= MIN_FRAGMENT_LENGTH)
    return createClauses('substring', compound, HIT_WEIGHTS.compound, keywords);

  const clauses = createClauses('stem', compound, HIT_WEIGHTS.compound, keywords);
  if (isLast && !isStopWord(first)) clauses.push(...createPrefixClauses(compound, keywords));
  return clauses;
}

/** Returns the clauses that match `tokens` themselves, without the vocabulary's meanings. */
export function buildTextClauses(tokens: string[]): SearchClause[] {
  if (tokens.length === 0) return [];
  const keywords = listKeywords(tokens);
  if (keywords.length === 0) {
    // Stop words alone can be a title ("Will"), the start of one ("the") or part of a serial.
    return [
      ...createPrefixClauses(tokens.join(' ')),
      ...createClauses('substring', tokens.join(''), HIT_WEIGHTS.identifierPart),
    ];
  }
  return [
    ...keywords.flatMap(keyword => buildKeywordClauses(keyword, keyword === tokens.at(-1))),
    ...tokens.flatMap((token, index) => {
      const nextToken = tokens[index + 1];
      return nextToken ? buildCompoundClauses(token, nextToken, index + 2 === tokens.length) : [];
    }),
  ];
}

/** True if `candidate` is the exact form of the stem or prefix `clause`, and so matches a subset. */
export function isExactVariant(candidate: SearchClause, clause: SearchClause): boolean {
  return (
    candidate.mode === 'exact' &&
    (clause.mode === 'stem' || clause.mode === 'prefix') &&
    candidate.terms[0] === clause.terms[0] &&
    candidate.columns === clause.columns
  );
}

/**
 * Joins the adjacent `tokens` that `matchingClauses` found as one identifier. Otherwise the "40" of
 * the color code "2150-40" would rank the model "KM-40" first.
 */
export function joinIdentifierParts(tokens: string[], matchingClauses: SearchClause[]): string[] {
  const identifiers = matchingClauses
    .flatMap(({ mode, terms }) => (mode === 'substring' ? terms : []))
    .filter(term => term.length >= MIN_JOINED_IDENTIFIER_LENGTH);
  const joinedTokens: string[] = [];
  for (const token of tokens) {
    const previousToken = joinedTokens.at(-1);
    if (previousToken && identifiers.includes(previousToken + token))
      joinedTokens.splice(-1, 1, previousToken + token);
    else joinedTokens.push(token);
  }
  return joinedTokens;
}
