import type { SqlExecutor } from '../adapters/Database';
import type { CategoryType } from '../domain/category';
import { getNameKey } from '../domain/text';
import { CATEGORY_ASSIGNMENTS, CATEGORY_TABLES } from './categories';
import { indexRecords } from './searchIndex';

/** ?1 is the source category and ?2 the target. A record that has both tags keeps the target. */
const REASSIGNMENT_STATEMENTS: Record<CategoryType, string> = {
  room: 'UPDATE records SET room_id = ?2 WHERE room_id = ?1',
  tag: 'UPDATE OR IGNORE record_tags SET tag_id = ?2 WHERE tag_id = ?1',
};

async function listRecordIds(transaction: SqlExecutor, type: CategoryType, categoryId: string) {
  const rows = await transaction.query<{ recordId: string }>(
    `SELECT record_id AS recordId FROM ${CATEGORY_ASSIGNMENTS[type]} WHERE category_id = ?`,
    [categoryId],
  );
  return rows.map(row => row.recordId);
}

export async function setCategoryName(
  transaction: SqlExecutor,
  type: CategoryType,
  categoryId: string,
  name: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE ${CATEGORY_TABLES[type]} SET name = ?, name_key = ? WHERE id = ?`,
    [name, getNameKey(name), categoryId],
  );
  await indexRecords(transaction, await listRecordIds(transaction, type, categoryId));
}

/** Moves the category's records to `replacementId`, or leaves them without it. */
export async function deleteCategoryRow(
  transaction: SqlExecutor,
  type: CategoryType,
  categoryId: string,
  replacementId?: string,
): Promise<void> {
  const recordIds = await listRecordIds(transaction, type, categoryId);
  if (replacementId !== undefined) {
    await transaction.execute(REASSIGNMENT_STATEMENTS[type], [categoryId, replacementId]);
  }
  await transaction.execute(`DELETE FROM ${CATEGORY_TABLES[type]} WHERE id = ?`, [categoryId]);
  await indexRecords(transaction, recordIds);
}
