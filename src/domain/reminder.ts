import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import {
  addInterval,
  formatDate,
  toCalendarDate,
  toLocalTime,
  type CalendarDate,
} from './calendarDate';
import { formatCount, joinParts } from './text';

export type ReminderTarget =
  { type: 'task'; taskId: string } | { type: 'warranty'; recordId: string };

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
  target: ReminderTarget;
}

export interface TaskDeadline {
  id: string;
  title: string;
  recordTitle: string | null;
  nextDue: CalendarDate;
}

export interface WarrantyDeadline {
  id: string;
  title: string;
  warrantyExpires: CalendarDate;
}

export interface Deadlines {
  tasks: TaskDeadline[];
  warranties: WarrantyDeadline[];
}

/** Android allows 50 pending notifications, and iOS 64. */
export const MAX_REMINDER_COUNT = 48;
export const WARRANTY_NOTICE_DAY_COUNTS = [7, 30];
const REMINDER_HOUR = 9;

function getTriggerTime(deadline: CalendarDate, noticeDayCount = 0): number {
  return setHours(subDays(toLocalTime(deadline), noticeDayCount), REMINDER_HOUR).getTime();
}

/** Returns the first date whose reminders trigger after `time`. */
export function getFirstReminderDate(time: Date): CalendarDate {
  const dayOffset = time.getHours() < REMINDER_HOUR ? 0 : 1;
  return addInterval(toCalendarDate(time), { value: dayOffset, unit: 'day' });
}

function createTaskReminder({ id, title, recordTitle, nextDue }: TaskDeadline): Reminder {
  return {
    id: `task-${id}`,
    title,
    body: joinParts(['Due today', recordTitle]),
    triggerTime: getTriggerTime(nextDue),
    target: { type: 'task', taskId: id },
  };
}

function createWarrantyReminder(
  { id, title, warrantyExpires }: WarrantyDeadline,
  dayCount: number,
): Reminder {
  return {
    id: `warranty-${id}-${dayCount}`,
    title: `Warranty ends in ${formatCount(dayCount, 'day')}`,
    body: `${title} is covered through ${formatDate(warrantyExpires)}.`,
    triggerTime: getTriggerTime(warrantyExpires, dayCount),
    target: { type: 'warranty', recordId: id },
  };
}

/**
 * Returns the earliest `MAX_REMINDER_COUNT` reminders that trigger after `time`, in order. Within
 * one day, the warranties that end first precede the other warranties and the tasks.
 */
export function computeReminders({ tasks, warranties }: Deadlines, time: Date): Reminder[] {
  const warrantyReminders = WARRANTY_NOTICE_DAY_COUNTS.flatMap(dayCount =>
    warranties.map(warranty => createWarrantyReminder(warranty, dayCount)),
  );
  return [...warrantyReminders, ...tasks.map(createTaskReminder)]
    .filter(reminder => reminder.triggerTime > time.getTime())
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_REMINDER_COUNT);
}
