import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import {
  countDaysBetween,
  formatDate,
  toLocalTime,
  type CalendarDate,
  type Interval,
} from './calendarDate';
import type { TaskGroup } from './task';
import { formatCount } from './text';

export const TASK_GROUP_LABELS: Record<TaskGroup, string> = {
  overdue: 'Overdue',
  thisMonth: 'This month',
  later: 'Later',
};

/** Formats `interval` as "Every month" or "Every 3 months". */
export function formatInterval({ value, unit }: Interval): string {
  return `Every ${value === 1 ? unit : formatCount(value, unit)}`;
}

/** Formats `date` as "Feb 8", and adds the year unless it is the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  const time = toLocalTime(date);
  return isSameYear(time, toLocalTime(today)) ? format(time, 'MMM d') : formatDate(date);
}

/** Formats `nextDue` as "6 days overdue", "Due today", "Due tomorrow" or "Due Jan 24". */
export function formatDueDate(nextDue: CalendarDate, today: CalendarDate): string {
  const remainingDayCount = countDaysBetween(today, nextDue);
  if (remainingDayCount < 0) return `${formatCount(-remainingDayCount, 'day')} overdue`;
  if (remainingDayCount === 0) return 'Due today';
  return remainingDayCount === 1 ? 'Due tomorrow' : `Due ${formatShortDate(nextDue, today)}`;
}

/** Complements `formatDueDate`: "Was due Jan 2, 2027", "Saturday, Jan 9" or "In 16 days". */
export function formatDueDetail(nextDue: CalendarDate, today: CalendarDate): string {
  const remainingDayCount = countDaysBetween(today, nextDue);
  if (remainingDayCount < 0) return `Was due ${formatDate(nextDue)}`;
  if (remainingDayCount <= 1) return format(toLocalTime(nextDue), 'EEEE, MMM d');
  return `In ${formatCount(remainingDayCount, 'day')}`;
}
