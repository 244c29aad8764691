import { useMemo } from 'react';
import { useToday } from '../../contexts/TodayContext';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  getTaskGroup,
  TASK_GROUPS,
  type MaintenanceTask,
  type TaskCounts,
  type TaskGroup,
} from '../../domain/task';
import { useTaskCounts, useTaskList } from '../../hooks/useTaskQueries';

export type TaskListItem =
  | { type: 'heading'; key: TaskGroup; count: number }
  | { type: 'pausedToggle'; key: 'paused'; count: number }
  | { type: 'task'; key: string; task: MaintenanceTask };

function createTaskItem(task: MaintenanceTask): TaskListItem {
  // The active and paused lists refetch separately, so one render can have a task in both.
  return { type: 'task', key: `${task.id}-${task.isActive}`, task };
}

function createActiveItems(tasks: MaintenanceTask[], counts: TaskCounts, today: CalendarDate) {
  return TASK_GROUPS.flatMap((group): TaskListItem[] => {
    const rows = tasks
      .filter(task => getTaskGroup(task.nextDue, today) === group)
      .map(createTaskItem);
    return rows.length === 0
      ? []
      : [{ type: 'heading', key: group, count: counts[group] }, ...rows];
  });
}

function createPausedItems(visibleTasks: MaintenanceTask[], count: number): TaskListItem[] {
  if (count === 0) return [];
  return [{ type: 'pausedToggle', key: 'paused', count }, ...visibleTasks.map(createTaskItem)];
}

/** Returns the active groups and, after their last page, the paused section. */
export function useTaskListItems(isPausedExpanded: boolean) {
  const today = useToday();
  const counts = useTaskCounts();
  const active = useTaskList({ isActive: true });
  const paused = useTaskList({ isActive: false });
  const queries = [counts, active, paused];

  const items = useMemo(() => {
    if (!counts.data || !active.data || !paused.data) return undefined;
    const activeItems = createActiveItems(active.data, counts.data, today);
    if (active.hasNextPage) return activeItems;
    return [
      ...activeItems,
      ...createPausedItems(isPausedExpanded ? paused.data : [], counts.data.paused),
    ];
  }, [counts.data, active.data, active.hasNextPage, paused.data, isPausedExpanded, today]);

  function loadNextPage() {
    if (active.hasNextPage) active.loadNextPage();
    else if (isPausedExpanded) paused.loadNextPage();
  }

  return {
    /** Undefined until the first pages have loaded. */
    items,
    loadNextPage,
    isError: queries.some(query => query.isError),
    refetch: () => queries.forEach(query => void query.refetch()),
  };
}
