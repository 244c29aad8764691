import type { HomeRecord } from '../record';
import { compactIdentifier, extractIdentifiers } from './tokenize';

/** The fields that search covers, by the column of the index that holds them. */
export const COLUMN_FIELDS = {
  title: ['title'],
  product: ['brand', 'model'],
  details: [
    'serial',
    'colorName',
    'colorCode',
    'sheen',
    'notes',
    'tagNames',
    'contractorName',
    'roomName',
  ],
} as const;

export type SearchColumn = keyof typeof COLUMN_FIELDS;
export type SearchField = (typeof COLUMN_FIELDS)[SearchColumn][number];

/** A record's searchable text. `brand` is also a paint's brand, and `tagNames` is comma-separated. */
export type SearchableRecord = Record<SearchField, string | null> &
  Pick<HomeRecord, 'kind' | 'title'>;

const IDENTIFIER_FIELDS: SearchField[] = ['model', 'serial', 'colorCode'];

/** Returns the compacted identifiers in `text`, the value of `field`. Any part of one is a hit. */
export function listIdentifiers(text: string, field: SearchField): string[] {
  return IDENTIFIER_FIELDS.includes(field) ? [compactIdentifier(text)] : extractIdentifiers(text);
}
