import type { SqlExecutor, SqlValue } from '../adapters/Database';
import type { CalendarDate, Interval } from '../domain/calendarDate';
import type { MaintenanceTask, TaskCounts } from '../domain/task';
import type { PageRange } from './paging';

type TaskRow = Omit<MaintenanceTask, 'interval' | 'isActive'> & Interval & { active: number };

async function selectTasks(
  database: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<MaintenanceTask[]> {
  const rows = await database.query<TaskRow>(
    `SELECT id, title, record_id AS recordId, interval_value AS value, interval_unit AS unit,
       next_due AS nextDue, notes, active,
       (SELECT title FROM records WHERE id = task.record_id) AS recordTitle,
       (SELECT max(done_on) FROM task_completions WHERE task_id = task.id) AS lastDoneOn
     FROM maintenance_tasks AS task ${clauses}`,
    parameters,
  );
  return rows.map(({ value, unit, active, ...fields }) => ({
    ...fields,
    interval: { value, unit },
    isActive: active === 1,
  }));
}

export async function getTask(
  database: SqlExecutor,
  taskId: string,
): Promise<MaintenanceTask | null> {
  const [task] = await selectTasks(database, 'WHERE id = ?', [taskId]);
  return task ?? null;
}

/** Ascending by due date. */
export function listTasks(
  database: SqlExecutor,
  { isActive }: { isActive: boolean },
  { limit, offset }: PageRange,
): Promise<MaintenanceTask[]> {
  return selectTasks(database, 'WHERE active = ? ORDER BY next_due, rowid LIMIT ? OFFSET ?', [
    Number(isActive),
    limit,
    offset,
  ]);
}

/** Ascending by due date, with paused tasks last. */
export function listRecordTasks(
  database: SqlExecutor,
  recordId: string,
): Promise<MaintenanceTask[]> {
  return selectTasks(database, 'WHERE record_id = ? ORDER BY active DESC, next_due, rowid', [
    recordId,
  ]);
}

/** The groups follow the rule of `getTaskGroup`. */
export async function countTasks(database: SqlExecutor, today: CalendarDate): Promise<TaskCounts> {
  const [counts] = await database.query<TaskCounts>(
    `SELECT
       (SELECT count(*) FROM maintenance_tasks WHERE active = 1 AND next_due < ?1) AS overdue,
       (SELECT count(*) FROM maintenance_tasks
        WHERE active = 1 AND next_due >= ?1 AND next_due < next_month) AS thisMonth,
       (SELECT count(*) FROM maintenance_tasks WHERE active = 1 AND next_due >= next_month) AS later,
       (SELECT count(*) FROM maintenance_tasks WHERE active = 0) AS paused
     FROM (SELECT date(?1, 'start of month', '+1 month') AS next_month)`,
    [today],
  );
  return counts ?? { overdue: 0, thisMonth: 0, later: 0, paused: 0 };
}
