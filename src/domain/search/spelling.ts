import { distance } from 'fastest-levenshtein';
import { findItemsByPrefix, isVocabularyWord, NAME_WORDS, SYMPTOM_WORDS } from './householdItems';
import { hasDigit } from './tokenize';

const MIN_WORD_LENGTH = 4;
/** A shorter word is often one edit away from an unrelated word. */
const LONG_WORD_LENGTH = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const VOCABULARY_CANDIDATES = [
  ...NAME_WORDS,
  ...SYMPTOM_WORDS.filter(word => word.length >= LONG_WORD_LENGTH),
];

/** False for identifiers, short words, vocabulary words, and an item's name still being typed. */
export function canBeMisspelled(word: string, isLast: boolean): boolean {
  return (
    word.length >= MIN_WORD_LENGTH &&
    !hasDigit(word) &&
    !isVocabularyWord(word) &&
    !(isLast && findItemsByPrefix(word).length > 0)
  );
}

export function getMaxEditCount(word: string): number {
  return word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
}

const sortLetters = (word: string) => [...word].sort().join('');

/** Returns the Levenshtein distance, with two swapped letters as one edit. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
}

/** Rules out the edits that mostly turn one real word into another: "tower" and "mower". */
function isPlausibleCandidate(word: string, candidate: string): boolean {
  if (word[0] !== candidate[0])
    return word.length >= MIN_LENGTH_FOR_TWO_EDITS && candidate.endsWith(word.slice(2));
  if (word.length > MIN_WORD_LENGTH) return true;
  return candidate.length > word.length || sortLetters(word) === sortLetters(candidate);
}

/** Returns the nearest word of the vocabulary or `indexedWords`, or null if none is near enough. */
export function findCorrection(word: string, indexedWords: string[]): string | null {
  let correction: string | null = null;
  let lowestEditCount = getMaxEditCount(word) + 1;
  for (const candidate of [...VOCABULARY_CANDIDATES, ...indexedWords]) {
    if (!isPlausibleCandidate(word, candidate)) continue;
    const editCount = countEdits(word, candidate);
    if (editCount < lowestEditCount && editCount <= getMaxEditCount(candidate)) {
      correction = candidate;
      lowestEditCount = editCount;
    }
  }
  return correction;
}
