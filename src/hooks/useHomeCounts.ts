import { useToday } from '../contexts/TodayContext';
import { getHomeCounts } from '../database/homeCounts';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useHomeCounts() {
  const today = useToday();
  return useDatabaseQuery(queryKeys.homeCounts(today), database => getHomeCounts(database, today));
}
