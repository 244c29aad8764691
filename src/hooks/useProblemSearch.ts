import { searchProblem } from '../database/problemSearch';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProblemSearch(searchText: string) {
  return useDatabaseQuery(queryKeys.problemSearch(searchText), database =>
    searchProblem(database, searchText),
  );
}
