import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` date without a time zone. String order is chronological order. */
export type CalendarDate = string;

export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

export interface Interval {
  value: number;
  unit: IntervalUnit;
}

/** Returns the date of `time` in the local time zone. */
export function toCalendarDate(time: Date): CalendarDate {
  return format(time, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the local time zone. */
export function toLocalTime(date: CalendarDate): Date {
  return parseISO(date);
}

/** Month and year intervals clamp to the last day of the target month. */
export function addInterval(date: CalendarDate, { value, unit }: Interval): CalendarDate {
  return toCalendarDate(add(toLocalTime(date), { [`${unit}s`]: value }));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalTime(endDate), toLocalTime(startDate));
}

/** Formats `date` as "Jan 18, 2027". */
export function formatDate(date: CalendarDate): string {
  return format(toLocalTime(date), 'MMM d, yyyy');
}
