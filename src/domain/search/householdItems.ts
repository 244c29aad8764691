import { stemmer } from 'stemmer';
import { isStopWord } from './stopWords';
import { tokenizeText } from './tokenize';
import { GENERIC_PROBLEM_WORDS, LOCATION_WORDS, VOCABULARY } from './vocabulary';

/** A vocabulary entry, prepared for search. */
export interface HouseholdItem {
  names: string[];
  relatedNames: string[];
  symptoms: string[];
}

export interface ItemMention {
  item: HouseholdItem;
  /** The query tokens that form the item's name or symptom. */
  tokens: string[];
}

const MAX_NAME_TOKEN_COUNT = 3;

function splitList(list = ''): string[] {
  return list.split(/,\s*/).filter(Boolean);
}

/** Equal for a singular and its plural, apart or joined. A stem would equate "opener" with "open". */
function getLookupKey(name: string): string {
  return name.replaceAll(' ', '').replace(/([cs]h|ss|x)es$|([^s])s$/, '$1$2');
}

export const HOUSEHOLD_ITEMS: HouseholdItem[] = VOCABULARY.map(({ names, related, symptoms }) => ({
  names: splitList(names),
  relatedNames: splitList(related),
  symptoms: splitList(symptoms),
}));

const NAMES = HOUSEHOLD_ITEMS.flatMap(item =>
  item.names.map(name => ({ item, name, key: getLookupKey(name) })),
);
const ITEMS_BY_KEY = new Map(NAMES.map(({ key, item }) => [key, item]));

const SYMPTOMS = HOUSEHOLD_ITEMS.flatMap(item =>
  item.symptoms.map(symptom => ({ item, stems: symptom.split(' ').map(stemmer) })),
);

const PROBLEM_STEMS = new Set(tokenizeText(GENERIC_PROBLEM_WORDS).map(stemmer));
const LOCATIONS = new Set(tokenizeText(LOCATION_WORDS));

/** Returns the form in which the index holds `name`: two words joined, or more as a phrase. */
function toIndexTerm(name: string): string {
  return name.split(' ').length === 2 ? name.replace(' ', '') : name;
}

/** The words and joined compounds of all item names. */
export const NAME_WORDS = [
  ...new Set(NAMES.flatMap(({ name }) => `${name} ${toIndexTerm(name)}`.split(' '))),
];

export const SYMPTOM_WORDS = [
  ...new Set(HOUSEHOLD_ITEMS.flatMap(item => item.symptoms.flatMap(symptom => symptom.split(' ')))),
];

const NAME_WORD_KEYS = new Set(NAME_WORDS.map(getLookupKey));
const SYMPTOM_STEMS = new Set(SYMPTOMS.flatMap(symptom => symptom.stems));

export function isProblemWord(token: string): boolean {
  return PROBLEM_STEMS.has(stemmer(token));
}

export function isLocationWord(token: string): boolean {
  return LOCATIONS.has(token);
}

export function isVocabularyWord(token: string): boolean {
  return (
    NAME_WORD_KEYS.has(getLookupKey(token)) ||
    SYMPTOM_STEMS.has(stemmer(token)) ||
    isProblemWord(token) ||
    isLocationWord(token)
  );
}

export function listRelatedItems(item: HouseholdItem): HouseholdItem[] {
  return item.relatedNames.flatMap(name => ITEMS_BY_KEY.get(getLookupKey(name)) ?? []);
}

interface ItemTerms {
  terms: string[];
  /** Other items' names that contain one of `terms`: a "pressure washer" is not a "washer". */
  excludedTerms: string[];
}

const itemTermsCache = new Map<HouseholdItem, ItemTerms>();

function buildItemTerms(item: HouseholdItem): ItemTerms {
  const namePattern = new RegExp(`\\b(${item.names.join('|')})\\b`);
  const otherNames = NAMES.filter(entry => entry.item !== item && namePattern.test(entry.name));
  return {
    terms: item.names.map(toIndexTerm),
    excludedTerms: otherNames.map(entry => entry.name),
  };
}

export function getItemTerms(item: HouseholdItem): ItemTerms {
  const itemTerms = itemTermsCache.get(item) ?? buildItemTerms(item);
  itemTermsCache.set(item, itemTerms);
  return itemTerms;
}

function findLongestName(tokens: string[], startIndex: number): ItemMention | null {
  const maxCount = Math.min(MAX_NAME_TOKEN_COUNT, tokens.length - startIndex);
  for (let tokenCount = maxCount; tokenCount > 0; tokenCount--) {
    const nameTokens = tokens.slice(startIndex, startIndex + tokenCount);
    const item = ITEMS_BY_KEY.get(getLookupKey(nameTokens.join('')));
    if (item) return { item, tokens: nameTokens };
  }
  return null;
}

/** Returns the items that `tokens` name, in query order. The longest name wins an overlap. */
export function findNamedItems(tokens: string[]): ItemMention[] {
  const mentions: ItemMention[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const mention = findLongestName(tokens, startIndex);
    if (mention) mentions.push(mention);
    startIndex += mention?.tokens.length ?? 1;
  }
  return mentions;
}

/** Returns one mention for each symptom in `tokens`, longest first. */
export function findSymptoms(tokens: string[]): ItemMention[] {
  const tokensByStem = new Map(tokens.map(token => [stemmer(token), token]));
  const isQueryStem = (stem: string) => tokensByStem.has(stem);
  return SYMPTOMS.filter(({ stems }) => stems.every(isQueryStem))
    .map(({ item, stems }) => ({
      item,
      tokens: stems.flatMap(stem => tokensByStem.get(stem) ?? []),
    }))
    .sort((first, second) => second.tokens.length - first.tokens.length);
}

/** Returns the items with a name that starts with the incomplete word `prefix`. */
export function findItemsByPrefix(prefix: string): HouseholdItem[] {
  if (isStopWord(prefix) || isVocabularyWord(prefix)) return [];
  return [...new Set(NAMES.filter(({ key }) => key.startsWith(prefix)).map(({ item }) => item))];
}
