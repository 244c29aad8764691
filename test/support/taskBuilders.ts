import { FIRST_PAGE } from '../../src/database/paging';
import { listCompletions } from '../../src/database/taskCompletions';
import { createEmptyTaskValues, type TaskFormValues } from '../../src/domain/taskForm';
import { getRequiredTask, saveTask } from '../../src/services/tasks/editTask';
import { TEST_TODAY, type TestDevice } from './testDevice';

/** Saves a task and returns its id. It defaults to "Replace filter", monthly and due today. */
export function addTask(device: TestDevice, fields?: Partial<TaskFormValues>): Promise<string> {
  const values = { ...createEmptyTaskValues(TEST_TODAY), title: 'Replace filter', ...fields };
  return saveTask(device, { values });
}

/** Returns a stored task with its latest completions. */
export async function getStoredTask({ database }: TestDevice, taskId: string) {
  return {
    ...(await getRequiredTask(database, taskId)),
    completions: await listCompletions(database, taskId, FIRST_PAGE),
  };
}
