import {
  assignWeight,
  DETAIL_COLUMNS,
  HIT_WEIGHTS,
  listClauseKeywords,
  PRIMARY_COLUMNS,
  RELATED_ITEM_FACTOR,
  type SearchClause,
} from './clause';
import {
  findItemsByPrefix,
  findNamedItems,
  findSymptoms,
  getItemTerms,
  isLocationWord,
  isProblemWord,
  isVocabularyWord,
  listRelatedItems,
  type HouseholdItem,
  type ItemMention,
} from './householdItems';
import { listKeywords } from './query';
import type { SearchColumn } from './searchableRecord';
import { MIN_FRAGMENT_LENGTH } from './textClauses';

/** Each item costs one index lookup for each of its names. */
const MAX_ITEM_COUNT = 10;

/** Says that `keywords` count, with `weight`, toward a record whose title names `item`. */
interface ItemHit {
  item: HouseholdItem;
  keywords: string[];
  weight: number;
}

function listNameHits(names: ItemMention[], problemWords: string[]): ItemHit[] {
  return names.flatMap(({ item, tokens }) => [
    { item, keywords: listKeywords(tokens), weight: HIT_WEIGHTS.synonym },
    { item, keywords: problemWords, weight: HIT_WEIGHTS.problemOfNamedItem },
  ]);
}

/** Returns the keywords that some record holds, exactly as typed, in one of `columns`. */
function listExactKeywords(textClauses: SearchClause[], columns: SearchColumn[]): string[] {
  return listClauseKeywords(
    textClauses.filter(clause => clause.mode === 'exact' && clause.columns === columns),
  );
}

function listSymptomHits(
  symptoms: ItemMention[],
  nameTokens: string[],
  textClauses: SearchClause[],
): ItemHit[] {
  const primaryKeywords = listExactKeywords(textClauses, PRIMARY_COLUMNS);
  const indexedKeywords = [...primaryKeywords, ...listExactKeywords(textClauses, DETAIL_COLUMNS)];
  const locations = primaryKeywords.filter(isLocationWord);
  // "Pond" is the subject of "pond not draining", although the vocabulary lacks it.
  const subjects = [...nameTokens, ...primaryKeywords.filter(word => !isVocabularyWord(word))];

  return symptoms.flatMap(({ item, tokens }) => {
    const keywords = listKeywords(tokens);
    const isOutsideSymptom = (token: string) => !tokens.includes(token);
    // "Oven beeping" says nothing about the smoke alarm.
    if (keywords.length === 1 && nameTokens.some(isOutsideSymptom)) return [];

    // A word in the user's own records is better evidence than its usual meaning.
    const isIndexedWord =
      tokens.length === 1 && tokens.every(token => indexedKeywords.includes(token));
    if (isIndexedWord || subjects.some(isOutsideSymptom))
      return [{ item, keywords, weight: HIT_WEIGHTS.weakSymptom }];

    return [
      { item, keywords, weight: HIT_WEIGHTS.symptom },
      { item, keywords: locations, weight: HIT_WEIGHTS.locationOfSymptom },
    ];
  });
}

function listPrefixHits(lastToken = ''): ItemHit[] {
  if (lastToken.length < MIN_FRAGMENT_LENGTH) return [];
  return findItemsByPrefix(lastToken).map(item => ({
    item,
    keywords: [lastToken],
    weight: HIT_WEIGHTS.synonymPrefix,
  }));
}

function listRelatedHits({ item, keywords, weight }: ItemHit): ItemHit[] {
  return listRelatedItems(item).map(relatedItem => ({
    item: relatedItem,
    keywords,
    weight: weight * RELATED_ITEM_FACTOR,
  }));
}

/** Returns each item's highest weight by keyword, in the order of `hits`. */
function mergeHits(hits: ItemHit[]): [HouseholdItem, Map<string, number>][] {
  const weightsByItem = new Map<HouseholdItem, Map<string, number>>();
  for (const { item, keywords, weight } of hits) {
    for (const keyword of keywords) {
      const weights = weightsByItem.get(item) ?? new Map<string, number>();
      weights.set(keyword, Math.max(weight, weights.get(keyword) ?? 0));
      weightsByItem.set(item, weights);
    }
  }
  return [...weightsByItem];
}

/**
 * Returns the clauses for the household items that `tokens` name or describe, most likely first.
 * `textClauses` are the text clauses of `tokens` that match a record.
 */
export function buildItemClauses(tokens: string[], textClauses: SearchClause[]): SearchClause[] {
  const names = findNamedItems(tokens);
  const nameTokens = names.flatMap(name => name.tokens);
  const isOutsideNames = (token: string) => !nameTokens.includes(token);
  const symptoms = findSymptoms(tokens).filter(symptom =>
    listKeywords(symptom.tokens).some(isOutsideNames),
  );
  const problemWords = listKeywords([
    ...tokens.filter(isProblemWord),
    ...symptoms.flatMap(symptom => symptom.tokens),
  ]).filter(isOutsideNames);

  const hits = [
    ...listNameHits(names, problemWords),
    ...listSymptomHits(symptoms, nameTokens, textClauses),
    ...listPrefixHits(tokens.at(-1)),
  ];
  const titleClauses = mergeHits([...hits, ...hits.flatMap(listRelatedHits)])
    .slice(0, MAX_ITEM_COUNT)
    .map(([item, weights]): SearchClause => ({
      source: names.some(name => name.item === item) ? 'name' : 'inference',
      mode: 'stem',
      ...getItemTerms(item),
      columns: ['title'],
      weights,
    }));
  const detailClauses = names.map((name): SearchClause => ({
    source: 'inference',
    mode: 'stem',
    ...getItemTerms(name.item),
    columns: DETAIL_COLUMNS,
    weights: assignWeight(listKeywords(name.tokens), HIT_WEIGHTS.synonymInDetails),
  }));
  return [...titleClauses, ...detailClauses];
}
