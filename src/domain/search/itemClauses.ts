import { assignWeight, HIT_WEIGHTS, RELATED_ITEM_FACTOR, type SearchClause } from './clause';
import {
  findItemsByPrefix,
  findNamedItems,
  findSymptoms,
  getItemTerms,
  isProblemWord,
  listRelatedItems,
  type HouseholdItem,
  type ItemMention,
} from './householdItems';
import { listKeywords } from './query';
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

/**
 * A symptom is weak when the rest of the query names an item ("dryer has no heat"), or when it is
 * one word that the user's own records contain.
 */
function listSymptomHits(
  symptoms: ItemMention[],
  nameTokens: string[],
  indexedKeywords: string[],
): ItemHit[] {
  return symptoms.map(({ item, tokens }) => {
    const hasOtherSubject = nameTokens.some(token => !tokens.includes(token));
    const isIndexedWord =
      tokens.length === 1 && tokens.every(token => indexedKeywords.includes(token));
    const weight = hasOtherSubject || isIndexedWord ? HIT_WEIGHTS.weakSymptom : HIT_WEIGHTS.symptom;
    return { item, keywords: listKeywords(tokens), weight };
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
 * `indexedKeywords` are the keywords that some record contains exactly as typed.
 */
export function buildItemClauses(tokens: string[], indexedKeywords: string[]): SearchClause[] {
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
    ...listSymptomHits(symptoms, nameTokens, indexedKeywords),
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
    columns: ['details'],
    weights: assignWeight(listKeywords(name.tokens), HIT_WEIGHTS.synonymInDetails),
  }));
  return [...titleClauses, ...detailClauses];
}
