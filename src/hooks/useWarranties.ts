import { useToday } from '../contexts/TodayContext';
import { countWarranties, listWarranties, type WarrantyGroup } from '../database/warranties';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useWarrantyList(group: WarrantyGroup, options?: { isEnabled: boolean }) {
  const today = useToday();
  return usePagedQuery(
    queryKeys.warrantyList(group, today),
    (database, range) => listWarranties(database, group, today, range),
    options,
  );
}

export function useWarrantyCounts() {
  const today = useToday();
  return useDatabaseQuery(queryKeys.warrantyCounts(today), database =>
    countWarranties(database, today),
  );
}
