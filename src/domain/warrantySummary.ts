import type { CalendarDate } from './calendarDate';
import type { WarrantyStatus } from './warranty';

/** What a row of the warranty list shows. `id` is the record's id. */
export interface WarrantySummary {
  id: string;
  title: string;
  parentTitle: string | null;
  eventDate: CalendarDate | null;
  warrantyExpires: CalendarDate;
  receiptThumbnailPath: string | null;
}

export type WarrantyCounts = Record<Exclude<WarrantyStatus, 'none'>, number>;
