import { v4 as createUuid } from 'uuid';
import type { Dependencies } from '../../adapters/Adapters';
import type { SqlExecutor } from '../../adapters/Database';
import { getTask } from '../../database/tasks';
import { deleteTaskRow, updateTaskActive, upsertTask } from '../../database/taskWrites';
import { UserFacingError } from '../../domain/errors';
import type { MaintenanceTask } from '../../domain/task';
import { taskFormSchema, type TaskFormValues } from '../../domain/taskForm';
import { assertCanEdit } from '../editingRights';

export type TaskDependencies = Pick<Dependencies, 'database' | 'clock'>;

export async function getRequiredTask(
  database: SqlExecutor,
  taskId: string,
): Promise<MaintenanceTask> {
  const task = await getTask(database, taskId);
  if (!task) throw new UserFacingError(`No task has id "${taskId}"`, 'This task has been deleted.');
  return task;
}

/** Updates the task with `taskId`, or creates a task without it. Returns the task's id. */
export async function saveTask(
  dependencies: TaskDependencies,
  { taskId, values }: { taskId?: string; values: TaskFormValues },
): Promise<string> {
  await assertCanEdit(dependencies);
  const input = taskFormSchema.parse(values);
  return dependencies.database.runTransaction(async transaction => {
    if (taskId !== undefined) await getRequiredTask(transaction, taskId);
    const savedTaskId = taskId ?? createUuid();
    await upsertTask(transaction, savedTaskId, input);
    return savedTaskId;
  });
}

/** Pauses or resumes a task. Its due date does not change. */
export async function setTaskActive(
  dependencies: TaskDependencies,
  { taskId, isActive }: { taskId: string; isActive: boolean },
): Promise<void> {
  await assertCanEdit(dependencies);
  await updateTaskActive(dependencies.database, taskId, isActive);
}

export async function deleteTask(dependencies: TaskDependencies, taskId: string): Promise<void> {
  await assertCanEdit(dependencies);
  await deleteTaskRow(dependencies.database, taskId);
}
