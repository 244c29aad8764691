import type { SqlExecutor } from '../adapters/Database';
import { addInterval, type CalendarDate } from '../domain/calendarDate';
import {
  MAX_REMINDER_COUNT,
  WARRANTY_NOTICE_DAY_COUNTS,
  type Deadlines,
  type TaskDeadline,
  type WarrantyDeadline,
} from '../domain/reminder';

/**
 * Returns the deadlines that can cause one of the earliest reminders from `firstDate` on: up to
 * `MAX_REMINDER_COUNT` active tasks, and as many warranties for each notice period.
 */
export async function listNextDeadlines(
  database: SqlExecutor,
  firstDate: CalendarDate,
): Promise<Deadlines> {
  const tasks = await database.query<TaskDeadline>(
    `SELECT id, title, next_due AS nextDue,
       (SELECT title FROM records WHERE id = task.record_id) AS recordTitle
     FROM maintenance_tasks AS task
     WHERE active = 1 AND next_due >= ? ORDER BY next_due, rowid LIMIT ?`,
    [firstDate, MAX_REMINDER_COUNT],
  );

  const warrantiesById = new Map<string, WarrantyDeadline>();
  for (const dayCount of WARRANTY_NOTICE_DAY_COUNTS) {
    const warranties = await database.query<WarrantyDeadline>(
      `SELECT id, title, warranty_expires AS warrantyExpires FROM records
       WHERE warranty_expires >= ? ORDER BY warranty_expires, row_id LIMIT ?`,
      [addInterval(firstDate, { value: dayCount, unit: 'day' }), MAX_REMINDER_COUNT],
    );
    for (const warranty of warranties) warrantiesById.set(warranty.id, warranty);
  }
  return { tasks, warranties: [...warrantiesById.values()] };
}

/** True when there is an active task or a warranty that has not expired. */
export async function hasDeadlines(database: SqlExecutor, today: CalendarDate): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM maintenance_tasks WHERE active = 1
     UNION ALL SELECT 1 FROM records WHERE warranty_expires >= ? LIMIT 1`,
    [today],
  );
  return rows.length > 0;
}
