import { addInterval, countDaysBetween, type CalendarDate, type Interval } from './calendarDate';

export interface MaintenanceTask {
  id: string;
  title: string;
  recordId: string | null;
  recordTitle: string | null;
  interval: Interval;
  nextDue: CalendarDate;
  notes: string | null;
  /** False while the task is paused. */
  isActive: boolean;
  /** The date of the latest completion. */
  lastDoneOn: CalendarDate | null;
}

export interface TaskCompletion {
  id: string;
  taskId: string;
  doneOn: CalendarDate;
  note: string | null;
}

export const TASK_GROUPS = ['overdue', 'thisMonth', 'later'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];
export type TaskCounts = Record<TaskGroup | 'paused', number>;

export type TaskStatus = 'overdue' | 'dueSoon' | 'scheduled' | 'paused';

const DUE_SOON_DAY_COUNT = 7;

const getYearMonth = (date: CalendarDate) => date.slice(0, 'YYYY-MM'.length);

export function getTaskGroup(nextDue: CalendarDate, today: CalendarDate): TaskGroup {
  if (nextDue < today) return 'overdue';
  return getYearMonth(nextDue) === getYearMonth(today) ? 'thisMonth' : 'later';
}

export function getTaskStatus(task: MaintenanceTask, today: CalendarDate): TaskStatus {
  if (!task.isActive) return 'paused';
  if (task.nextDue < today) return 'overdue';
  return countDaysBetween(today, task.nextDue) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'scheduled';
}

/** Returns the due date after a completion. A `doneOn` before `lastDoneOn` leaves it unchanged. */
export function getNextDueDate(
  { interval, nextDue, lastDoneOn }: Pick<MaintenanceTask, 'interval' | 'nextDue' | 'lastDoneOn'>,
  doneOn: CalendarDate,
): CalendarDate {
  return lastDoneOn !== null && doneOn < lastDoneOn ? nextDue : addInterval(doneOn, interval);
}
