import type { SqlExecutor } from '../adapters/Database';
import type { CalendarDate } from '../domain/calendarDate';
import type { TaskInput } from '../domain/taskForm';

/** A new task is active, and an existing one keeps its state. A deleted `recordId` is stored as null. */
export function upsertTask(database: SqlExecutor, taskId: string, input: TaskInput): Promise<void> {
  const { title, recordId, intervalValue, intervalUnit, nextDue, notes } = input;
  return database.execute(
    `INSERT INTO maintenance_tasks
       (id, title, record_id, interval_value, interval_unit, next_due, notes, active)
     VALUES (?, ?, (SELECT id FROM records WHERE id = ?), ?, ?, ?, ?, 1)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, record_id = excluded.record_id,
       interval_value = excluded.interval_value, interval_unit = excluded.interval_unit,
       next_due = excluded.next_due, notes = excluded.notes`,
    [taskId, title, recordId, intervalValue, intervalUnit, nextDue, notes],
  );
}

export function updateTaskDueDate(
  database: SqlExecutor,
  taskId: string,
  nextDue: CalendarDate,
): Promise<void> {
  return database.execute('UPDATE maintenance_tasks SET next_due = ? WHERE id = ?', [
    nextDue,
    taskId,
  ]);
}

export function updateTaskActive(
  database: SqlExecutor,
  taskId: string,
  isActive: boolean,
): Promise<void> {
  return database.execute('UPDATE maintenance_tasks SET active = ? WHERE id = ?', [
    Number(isActive),
    taskId,
  ]);
}

/** The deletion cascades to the task's completions. */
export function deleteTaskRow(database: SqlExecutor, taskId: string): Promise<void> {
  return database.execute('DELETE FROM maintenance_tasks WHERE id = ?', [taskId]);
}
