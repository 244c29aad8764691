import { useToday } from '../contexts/TodayContext';
import { listCompletions } from '../database/taskCompletions';
import { countTasks, getTask, listRecordTasks, listTasks } from '../database/tasks';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useTaskList(filter: { isActive: boolean }) {
  return usePagedQuery(queryKeys.taskList(filter.isActive), (database, range) =>
    listTasks(database, filter, range),
  );
}

export function useTaskCounts() {
  const today = useToday();
  return useDatabaseQuery(queryKeys.taskCounts(today), database => countTasks(database, today));
}

/** `data` is null when the task does not exist. */
export function useTask(taskId: string) {
  return useDatabaseQuery(queryKeys.taskDetail(taskId), database => getTask(database, taskId));
}

export function useTaskCompletions(taskId: string) {
  return usePagedQuery([...queryKeys.taskDetail(taskId), 'completions'], (database, range) =>
    listCompletions(database, taskId, range),
  );
}

export function useRecordTasks(recordId: string) {
  return useDatabaseQuery(queryKeys.recordTasks(recordId), database =>
    listRecordTasks(database, recordId),
  );
}
