import type { SqlExecutor } from '../adapters/Database';
import { addInterval, type CalendarDate } from '../domain/calendarDate';
import { EXPIRING_SOON_DAY_COUNT } from '../domain/warranty';
import type { WarrantyCounts, WarrantySummary } from '../domain/warrantySummary';
import type { PageRange } from './paging';

export type WarrantyGroup = 'current' | 'expired';

/** Ascending by expiration. The thumbnail follows the rule of `findProofOfPurchase`. */
export function listWarranties(
  database: SqlExecutor,
  group: WarrantyGroup,
  today: CalendarDate,
  { limit, offset }: PageRange,
): Promise<WarrantySummary[]> {
  return database.query<WarrantySummary>(
    `SELECT id, title, event_date AS eventDate, warranty_expires AS warrantyExpires,
       (SELECT title FROM records WHERE id = record.parent_record_id) AS parentTitle,
       (SELECT thumbnail_path FROM photos
        WHERE record_id = record.id AND role IN ('receipt', 'invoice')
        ORDER BY role = 'invoice', sort_index LIMIT 1) AS receiptThumbnailPath
     FROM records AS record
     WHERE warranty_expires ${group === 'current' ? '>=' : '<'} ?
     ORDER BY warranty_expires, row_id LIMIT ? OFFSET ?`,
    [today, limit, offset],
  );
}

export async function countWarranties(
  database: SqlExecutor,
  today: CalendarDate,
): Promise<WarrantyCounts> {
  const lastExpiringSoonDate = addInterval(today, { value: EXPIRING_SOON_DAY_COUNT, unit: 'day' });
  const [counts] = await database.query<WarrantyCounts>(
    `SELECT
       (SELECT count(*) FROM records WHERE warranty_expires < ?1) AS expired,
       (SELECT count(*) FROM records WHERE warranty_expires BETWEEN ?1 AND ?2) AS expiringSoon,
       (SELECT count(*) FROM records WHERE warranty_expires > ?2) AS active`,
    [today, lastExpiringSoonDate],
  );
  return counts ?? { expired: 0, expiringSoon: 0, active: 0 };
}
