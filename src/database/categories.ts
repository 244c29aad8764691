import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '../adapters/Database';
import type { Category, CategoryType, CategoryUsage } from '../domain/category';
import { getNameKey, getSortKey } from '../domain/text';

export const CATEGORY_TABLES: Record<CategoryType, string> = { room: 'rooms', tag: 'tags' };

/** Subqueries with one row for each assignment of a category to a record. */
export const CATEGORY_ASSIGNMENTS: Record<CategoryType, string> = {
  room: '(SELECT id AS record_id, room_id AS category_id FROM records)',
  tag: '(SELECT record_id, tag_id AS category_id FROM record_tags)',
};

/** Sorts regardless of case and accents. */
function sortByName<Item extends Category>(categories: Item[]): Item[] {
  return categories.sort((first, second) =>
    getSortKey(first.name) < getSortKey(second.name) ? -1 : 1,
  );
}

export async function listCategories(
  database: SqlExecutor,
  type: CategoryType,
): Promise<Category[]> {
  return sortByName(
    await database.query<Category>(`SELECT id, name FROM ${CATEGORY_TABLES[type]}`),
  );
}

export async function listCategoryUsage(
  database: SqlExecutor,
  type: CategoryType,
): Promise<CategoryUsage[]> {
  const categories = await database.query<CategoryUsage>(
    `SELECT id, name,
       (SELECT count(*) FROM ${CATEGORY_ASSIGNMENTS[type]} WHERE category_id = category.id)
         AS recordCount
     FROM ${CATEGORY_TABLES[type]} AS category`,
  );
  return sortByName(categories);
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
