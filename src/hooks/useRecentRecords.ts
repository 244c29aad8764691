import { listRecords } from '../database/recordList';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';

const RECENT_RECORD_COUNT = 5;

export function useRecentRecords() {
  return useDatabaseQuery(queryKeys.recentRecords, database =>
    listRecords(database, { sort: 'updated' }, { offset: 0, limit: RECENT_RECORD_COUNT }),
  );
}
