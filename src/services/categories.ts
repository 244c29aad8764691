import type { Dependencies } from '../adapters/Adapters';
import { findCategoryByName, findOrCreateCategory } from '../database/categories';
import { deleteCategoryRow, setCategoryName } from '../database/categoryWrites';
import { categoryNameSchema, type Category, type CategoryType } from '../domain/category';
import { UserFacingError } from '../domain/errors';
import { assertCanEdit } from './editingRights';

type CategoryDependencies = Pick<Dependencies, 'database' | 'clock'>;

interface CategoryReference {
  type: CategoryType;
  id: string;
}

export class DuplicateCategoryError extends UserFacingError {
  readonly existingCategory: Category;

  constructor(type: CategoryType, existingCategory: Category) {
    super(
      `The name is in use by the ${type} with id "${existingCategory.id}"`,
      `You already have a ${type} called “${existingCategory.name}”.`,
    );
    this.existingCategory = existingCategory;
  }
}

export async function addCategory(
  dependencies: CategoryDependencies,
  { type, name }: { type: CategoryType; name: string },
): Promise<void> {
  await assertCanEdit(dependencies);
  await dependencies.database.runTransaction(async transaction => {
    const duplicate = await findCategoryByName(transaction, type, name);
    if (duplicate) throw new DuplicateCategoryError(type, duplicate);
    await findOrCreateCategory(transaction, type, categoryNameSchema.parse(name));
  });
}

export async function renameCategory(
  dependencies: CategoryDependencies,
  { type, id, name }: CategoryReference & { name: string },
): Promise<void> {
  await assertCanEdit(dependencies);
  await dependencies.database.runTransaction(async transaction => {
    const duplicate = await findCategoryByName(transaction, type, name);
    if (duplicate && duplicate.id !== id) throw new DuplicateCategoryError(type, duplicate);
    await setCategoryName(transaction, type, id, categoryNameSchema.parse(name));
  });
}

/** Deletes no record. With `replacementId`, it merges the category into that one. */
export async function deleteCategory(
  dependencies: CategoryDependencies,
  { type, id, replacementId }: CategoryReference & { replacementId?: string },
): Promise<void> {
  await assertCanEdit(dependencies);
  await dependencies.database.runTransaction(transaction =>
    deleteCategoryRow(transaction, type, id, replacementId),
  );
}
