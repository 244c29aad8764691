import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '../adapters/Database';
import type { Category, CategoryType } from '../domain/category';
import { getNameKey, getSortKey } from '../domain/text';

export const CATEGORY_TABLES: Record<CategoryType, string> = { room: 'rooms', tag: 'tags' };

/** Sorted by name, regardless of case and accents. */
export async function listCategories(
  database: SqlExecutor,
  type: CategoryType,
): Promise<Category[]> {
  const categories = await database.query<Category>(
    `SELECT id, name FROM ${CATEGORY_TABLES[type]}`,
  );
  return categories.sort((first, second) =>
    getSortKey(first.name) < getSortKey(second.name) ? -1 : 1,
  );
}

export async function findCategoryByName(
  database: SqlExecutor,
  type: CategoryType,
  name: string,
): Promise<Category | null> {
  const [category] = await database.query<Category>(
    `SELECT id, name FROM ${CATEGORY_TABLES[type]} WHERE name_key = ?`,
    [getNameKey(name)],
  );
  return category ?? null;
}

/** Returns the id of the category called `name`, inserting it if necessary. */
export async function findOrCreateCategory(
  transaction: SqlExecutor,
  type: CategoryType,
  name: string,
): Promise<string> {
  const existingCategory = await findCategoryByName(transaction, type, name);
  if (existingCategory) return existingCategory.id;

  const id = createUuid();
  await transaction.execute(
    `INSERT INTO ${CATEGORY_TABLES[type]} (id, name, name_key) VALUES (?, ?, ?)`,
    [id, name, getNameKey(name)],
  );
  return id;
}
