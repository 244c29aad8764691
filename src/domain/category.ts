import { z } from 'zod';
import { getNameKey, normalizeLine } from './text';

/** Rooms and tags are the two kinds of category by which records are grouped. */
export type CategoryType = 'room' | 'tag';

export interface Category {
  id: string;
  name: string;
}

export interface CategoryUsage extends Category {
  recordCount: number;
}

const MAX_CATEGORY_NAME_LENGTH = 60;

export const categoryNameSchema = z
  .string()
  .overwrite(normalizeLine)
  .min(1, 'Enter a name.')
  .max(MAX_CATEGORY_NAME_LENGTH, `Use ${MAX_CATEGORY_NAME_LENGTH} characters or fewer.`);

/** Returns the entry of `names` that differs from `name` only in case or spacing. */
export function findEquivalentName(names: string[], name: string): string | undefined {
  return names.find(candidate => getNameKey(candidate) === getNameKey(name));
}
