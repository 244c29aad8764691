import { isStopWord } from './stopWords';
import { isUnspacedScript, tokenizeText } from './tokenize';

/** The length of a title, so that any query can become the title of a new record. */
export const MAX_QUERY_LENGTH = 120;
/** Stop words do not count toward this limit. */
export const MAX_KEYWORD_COUNT = 12;

const NEGATIONS = /\b(?:[a-z]+n['’‘`´ʼ]t|(?:wo|ca|is|are|do|does|did)nt|cannot)\b/gi;
const CONTRACTION_SUFFIXES = /\b['’‘`´ʼ](?:s|d|m|re|ve|ll)\b/gi;
/** A Japanese particle, or Chinese "broken" or "not": the character before it is a whole word. */
const SUBJECT_TERMINATORS = ['が', 'は', 'の', 'を', 'も', '坏', '壞', '不'];

/** Replaces each run of characters in an unspaced script with its overlapping pairs. */
function pairUnspacedCharacters(tokens: string[]): string[] {
  return tokens.flatMap((token, index) => {
    if (!isUnspacedScript(token)) return [token];
    const nextToken = tokens[index + 1] ?? '';
    const isRunStart = !isUnspacedScript(tokens[index - 1] ?? '');
    if (!isUnspacedScript(nextToken)) return isRunStart ? [token] : [];
    return isRunStart && SUBJECT_TERMINATORS.includes(nextToken) ? [token] : [token + nextToken];
  });
}

/** Returns the distinct tokens that are not stop words. Each can score one hit. */
export function listKeywords(tokens: string[]): string[] {
  return [...new Set(tokens.filter(token => !isStopWord(token)))];
}

/** Returns the tokens of `searchText`, within both limits. Stop words stay, for phrases. */
export function tokenizeQuery(searchText: string): string[] {
  const text = searchText
    .trimStart()
    .slice(0, MAX_QUERY_LENGTH)
    .replace(NEGATIONS, 'not')
    .replace(CONTRACTION_SUFFIXES, '');
  const tokens = pairUnspacedCharacters(tokenizeText(text));
  const firstExcessKeyword = listKeywords(tokens)[MAX_KEYWORD_COUNT];
  return firstExcessKeyword ? tokens.slice(0, tokens.indexOf(firstExcessKeyword)) : tokens;
}
