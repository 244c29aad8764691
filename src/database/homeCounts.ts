import type { SqlExecutor } from '../adapters/Database';
import type { CalendarDate } from '../domain/calendarDate';
import { countRecords } from './recordList';
import { countWarranties } from './warranties';

export interface HomeCounts {
  recordCount: number;
  expiringWarrantyCount: number;
  overdueTaskCount: number;
}

export async function getHomeCounts(
  database: SqlExecutor,
  today: CalendarDate,
): Promise<HomeCounts> {
  const [tasks] = await database.query<{ overdueCount: number }>(
    'SELECT count(*) AS overdueCount FROM maintenance_tasks WHERE active = 1 AND next_due < ?',
    [today],
  );
  return {
    recordCount: await countRecords(database),
    expiringWarrantyCount: (await countWarranties(database, today)).expiringSoon,
    overdueTaskCount: tasks?.overdueCount ?? 0,
  };
}
