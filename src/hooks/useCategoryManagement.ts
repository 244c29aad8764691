import { listCategoryUsage } from '../database/categories';
import type { CategoryType } from '../domain/category';
import {
  addCategory,
  deleteCategory,
  DuplicateCategoryError,
  renameCategory,
} from '../services/categories';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useWriteMutation } from './useWriteMutation';

export function useCategoryUsage(type: CategoryType) {
  return useDatabaseQuery(queryKeys.categoryUsage(type), database =>
    listCategoryUsage(database, type),
  );
}

/** Renames the category with `id`, or adds one. `duplicate` is the category that has the name. */
export function useSaveCategoryName(type: CategoryType, id: string | undefined) {
  const mutation = useWriteMutation((dependencies, name: string) =>
    id === undefined
      ? addCategory(dependencies, { type, name })
      : renameCategory(dependencies, { type, id, name }),
  );
  const { error } = mutation;
  return {
    mutation,
    duplicate: error instanceof DuplicateCategoryError ? error.existingCategory : undefined,
  };
}

export function useDeleteCategory() {
  return useWriteMutation(deleteCategory, 'Couldn’t make that change. Try again.');
}
