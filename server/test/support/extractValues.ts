import type { ReadingField } from '../../../contracts/reading';
import { extractFields } from '../../src/extraction/extractFields';
import { filterFields } from '../../src/reading/filterFields';
import { layOutText } from './layOutText';

const NOW = new Date(2026, 5, 15);

export function getValuesByField(fields: ReadingField[]): Record<string, string> {
  return Object.fromEntries(fields.map(({ field, value }) => [field, value]));
}

/** What a client would receive if the recognizer returned `text`. */
export function extractValues(text: string, locale = 'en-US'): Record<string, string> {
  return getValuesByField(filterFields(extractFields(layOutText(text), { locale, now: NOW })));
}
