import { countDaysBetween, type CalendarDate, type Interval } from './calendarDate';
import { formatCount } from './text';

export type WarrantyStatus = 'none' | 'expired' | 'expiringSoon' | 'active';

/** A warranty with this many days left, or fewer, is expiring soon. */
export const EXPIRING_SOON_DAY_COUNT = 60;

export const WARRANTY_STATUS_LABELS: Record<WarrantyStatus, string> = {
  none: 'No warranty',
  expired: 'Expired',
  expiringSoon: 'Expiring soon',
  active: 'Active',
};

export const WARRANTY_LENGTHS: Interval[] = [
  { value: 90, unit: 'day' },
  { value: 1, unit: 'year' },
  { value: 2, unit: 'year' },
  { value: 5, unit: 'year' },
  { value: 10, unit: 'year' },
];

export function getWarrantyStatus(
  expires: CalendarDate | null,
  today: CalendarDate,
): WarrantyStatus {
  if (expires === null) return 'none';
  const remainingDayCount = countDaysBetween(today, expires);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRING_SOON_DAY_COUNT ? 'expiringSoon' : 'active';
}

/** Formats the time left as "Ends today", "1 day left" or "Expired 3 days ago". */
export function formatRemainingDays(expires: CalendarDate, today: CalendarDate): string {
  const remainingDayCount = countDaysBetween(today, expires);
  if (remainingDayCount === 0) return 'Ends today';
  const duration = formatCount(Math.abs(remainingDayCount), 'day');
  return remainingDayCount > 0 ? `${duration} left` : `Expired ${duration} ago`;
}

/** Returns the fraction of the coverage that remains, or null when it has ended or has no known start. */
export function getRemainingCoverage(
  startDate: CalendarDate | null,
  expires: CalendarDate,
  today: CalendarDate,
): number | null {
  if (startDate === null || startDate >= expires || expires < today) return null;
  const fraction = countDaysBetween(today, expires) / countDaysBetween(startDate, expires);
  return Math.min(1, Math.max(0, fraction));
}
