import type { SqlExecutor } from '../adapters/Database';
import type { TaskCompletion } from '../domain/task';
import type { PageRange } from './paging';

/** Latest first. */
export function listCompletions(
  database: SqlExecutor,
  taskId: string,
  { limit, offset }: PageRange,
): Promise<TaskCompletion[]> {
  return database.query<TaskCompletion>(
    `SELECT id, task_id AS taskId, done_on AS doneOn, note FROM task_completions
     WHERE task_id = ? ORDER BY done_on DESC, rowid DESC LIMIT ? OFFSET ?`,
    [taskId, limit, offset],
  );
}

export function insertCompletion(
  database: SqlExecutor,
  { id, taskId, doneOn, note }: TaskCompletion,
): Promise<void> {
  return database.execute(
    'INSERT INTO task_completions (id, task_id, done_on, note) VALUES (?, ?, ?, ?)',
    [id, taskId, doneOn, note],
  );
}

export function deleteCompletionRow(database: SqlExecutor, completionId: string): Promise<void> {
  return database.execute('DELETE FROM task_completions WHERE id = ?', [completionId]);
}
