import { listCategories } from '../database/categories';
import { listContractors } from '../database/contractors';
import { getRecordDetail } from '../database/recordDetail';
import { countRecords, getRecordSummary, listRecords } from '../database/recordList';
import type { CategoryType } from '../domain/category';
import type { RecordListOptions } from '../domain/record';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useRecordList(options: RecordListOptions) {
  return usePagedQuery(queryKeys.recordList(options), (database, range) =>
    listRecords(database, options, range),
  );
}

export function useRecordCount() {
  return useDatabaseQuery(queryKeys.recordCount, countRecords);
}

/** `data` is null when the record does not exist. */
export function useRecordDetail(recordId: string) {
  return useDatabaseQuery(queryKeys.recordDetail(recordId), database =>
    getRecordDetail(database, recordId),
  );
}

export function useRecordSummary(recordId: string | null) {
  return useDatabaseQuery(queryKeys.recordSummary(recordId), async database =>
    recordId === null ? null : getRecordSummary(database, recordId),
  );
}

export function useCategories(type: CategoryType) {
  return useDatabaseQuery(queryKeys.categories(type), database => listCategories(database, type));
}

export function useContractors() {
  return useDatabaseQuery(queryKeys.contractors, listContractors);
}
