import { listClauseKeywords, type SearchClause } from './clause';
import { createKeywordMatcher, type KeywordMatcher } from './keywordMatcher';
import { COLUMN_FIELDS, type SearchableRecord, type SearchField } from './searchableRecord';

/** The words around a hit outside a record's title. */
export interface MatchExcerpt {
  field: SearchField;
  isInLinkedRepair: boolean;
  segments: { text: string; isHit: boolean }[];
}

const SEARCH_FIELDS: SearchField[] = Object.values(COLUMN_FIELDS).flat();
const LEADING_WORD_COUNT = 2;
const MAX_WORD_COUNT = 7;
const BLOCK_WORD_COUNT = 50;

/** Like `words.findIndex(isHit)`, but it tests a long text in blocks first. */
function findFirstHitIndex(words: string[], isHit: (text: string) => boolean): number {
  for (let offset = 0; offset < words.length; offset += BLOCK_WORD_COUNT) {
    const block = words.slice(offset, offset + BLOCK_WORD_COUNT);
    if (isHit(block.join(' '))) return offset + Math.max(0, block.findIndex(isHit));
  }
  return -1;
}

function buildSegments(text: string, isHit: (word: string) => boolean): MatchExcerpt['segments'] {
  const words = text.split(/\s+/);
  const startIndex =
    words.length > MAX_WORD_COUNT
      ? Math.max(0, findFirstHitIndex(words, isHit) - LEADING_WORD_COUNT)
      : 0;
  const endIndex = startIndex + MAX_WORD_COUNT;
  const segments = words
    .slice(startIndex, endIndex)
    .map((word, index) => ({ text: index === 0 ? word : ` ${word}`, isHit: isHit(word) }));
  if (startIndex > 0) segments.unshift({ text: '…', isHit: false });
  if (endIndex < words.length) segments.push({ text: '…', isHit: false });
  return segments;
}

/** Returns the first field of `sources` that the most of `keywords` hit. */
function findBestField(
  sources: SearchableRecord[],
  keywords: string[],
  matchKeywords: KeywordMatcher,
) {
  let bestField: { source: SearchableRecord; field: SearchField; text: string } | null = null;
  let highestHitCount = 0;
  for (const source of sources) {
    for (const field of SEARCH_FIELDS) {
      if (highestHitCount === keywords.length) return bestField;
      const text = source[field];
      if (!text) continue;
      const fieldKeywords = matchKeywords(text, field);
      const hitCount = keywords.filter(keyword => fieldKeywords.includes(keyword)).length;
      if (hitCount > highestHitCount) {
        bestField = { source, field, text };
        highestHitCount = hitCount;
      }
    }
  }
  return bestField;
}

/** Returns a function that finds where a record or its repairs hold the keywords that its title lacks. */
export function createExcerptFinder(clauses: SearchClause[]) {
  // An item's title clause also covers symptoms, which the title does not state.
  const literalClauses = clauses.filter(
    ({ source, columns }) => source === 'text' || !columns.includes('title'),
  );
  const keywords = listClauseKeywords(literalClauses);
  const matchKeywords = createKeywordMatcher(literalClauses);

  return (record: SearchableRecord, repairs: SearchableRecord[]): MatchExcerpt | null => {
    const titleKeywords = matchKeywords(record.title, 'title');
    const remainingKeywords = keywords.filter(keyword => !titleKeywords.includes(keyword));
    const bestField = findBestField([record, ...repairs], remainingKeywords, matchKeywords);
    if (!bestField) return null;

    const { source, field, text } = bestField;
    return {
      field,
      isInLinkedRepair: source !== record,
      segments: buildSegments(text, word =>
        matchKeywords(word, field).some(keyword => remainingKeywords.includes(keyword)),
      ),
    };
  };
}
