// The search index stores this module's output: a change here needs a migration that reindexes.
import { getSortKey, normalizeNumericText } from '../text';
import { isStopWord } from './stopWords';

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: spaces do not delimit their words. */
const UNSPACED_CHARACTERS =
  /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/g;
const NON_ASCII_CHARACTER = /[^\s!-~]/;
const ASCII_TOKENS = /[a-z0-9]+/g;
const UNICODE_TOKENS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu;
const DIMENSION_SEPARATORS = /(\d)\s*[x×]\s*(?=\d)/g;
/** Normalization would attach these to the adjacent word. */
const LETTERLIKE_PUNCTUATION = /[ʼʻ™®©]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };

export function isUnspacedScript(token: string): boolean {
  return token.search(UNSPACED_CHARACTERS) === 0;
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

function foldUnicodeText(text: string): string {
  return getSortKey(normalizeNumericText(text.replace(LETTERLIKE_PUNCTUATION, ' ')))
    .normalize('NFC')
    .replace(/[æœøłđ]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTERS, ' $& ');
}

/**
 * Splits `text` into lower-case tokens without accents or punctuation. In a script written without
 * spaces, each character is a token.
 */
export function tokenizeText(text: string): string[] {
  const isAscii = !NON_ASCII_CHARACTER.test(text);
  const foldedText = isAscii ? text.toLowerCase() : foldUnicodeText(text);
  return (
    foldedText
      .replace(DIMENSION_SEPARATORS, '$1x')
      .match(isAscii ? ASCII_TOKENS : UNICODE_TOKENS) ?? []
  );
}

/** Returns the tokens of `text`, then each adjacent pair joined, so that "wifi" finds "Wi-Fi". */
export function listIndexTerms(text: string): string[] {
  const tokens = tokenizeText(text);
  const terms = [...tokens];
  tokens.forEach((token, index) => {
    const nextToken = tokens[index + 1];
    // "to pay" is no compound, but "A/C" is.
    if (nextToken && (!isStopWord(token) || nextToken.length === 1)) terms.push(token + nextToken);
  });
  return terms;
}

/** Removes the separators of an identifier: "DW-450" becomes "dw450". */
export function compactIdentifier(identifier: string): string {
  return tokenizeText(identifier).join('');
}

/** Returns the compacted words of free text that contain a digit, such as part numbers. */
export function extractIdentifiers(text: string): string[] {
  return text.split(/\s+/).filter(hasDigit).map(compactIdentifier);
}
