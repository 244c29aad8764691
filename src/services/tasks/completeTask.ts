import { v4 as createUuid } from 'uuid';
import { deleteCompletionRow, insertCompletion } from '../../database/taskCompletions';
import { updateTaskDueDate } from '../../database/taskWrites';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import { getNextDueDate } from '../../domain/task';
import { createCompletionSchema, type CompletionFormValues } from '../../domain/taskForm';
import { assertCanEdit } from '../editingRights';
import { getRequiredTask, type TaskDependencies } from './editTask';

export interface CompletionRequest extends Partial<CompletionFormValues> {
  taskId: string;
}

export interface CompletionResult {
  taskId: string;
  completionId: string;
  previousDue: CalendarDate;
  nextDue: CalendarDate;
}

/** Logs a completion and advances the due date, atomically. `doneOn` defaults to today. */
export async function completeTask(
  dependencies: TaskDependencies,
  { taskId, ...values }: CompletionRequest,
): Promise<CompletionResult> {
  await assertCanEdit(dependencies);
  const today = toCalendarDate(dependencies.clock.getCurrentTime());
  const input = createCompletionSchema(today).parse({ doneOn: today, note: '', ...values });

  return dependencies.database.runTransaction(async transaction => {
    const task = await getRequiredTask(transaction, taskId);
    const completionId = createUuid();
    const nextDue = getNextDueDate(task, input.doneOn);
    await insertCompletion(transaction, { id: completionId, taskId, ...input });
    await updateTaskDueDate(transaction, taskId, nextDue);
    return { taskId, completionId, previousDue: task.nextDue, nextDue };
  });
}

/** Reverts `completeTask`. A due date that has been edited since then is kept. */
export async function undoCompletion(
  dependencies: TaskDependencies,
  { taskId, completionId, previousDue, nextDue }: CompletionResult,
): Promise<void> {
  await assertCanEdit(dependencies);
  await dependencies.database.runTransaction(async transaction => {
    const task = await getRequiredTask(transaction, taskId);
    await deleteCompletionRow(transaction, completionId);
    if (task.nextDue === nextDue) await updateTaskDueDate(transaction, taskId, previousDue);
  });
}

/** Removes a completion from the history. The due date does not change. */
export async function deleteCompletion(
  dependencies: TaskDependencies,
  completionId: string,
): Promise<void> {
  await assertCanEdit(dependencies);
  await deleteCompletionRow(dependencies.database, completionId);
}
