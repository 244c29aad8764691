import type { CalendarDate } from './calendarDate';
import type { Photo } from './photo';

export const RECORD_KINDS = ['appliance', 'repair', 'paint', 'receipt', 'other'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const SHEENS = [
  'flat',
  'matte',
  'eggshell',
  'satin',
  'semi-gloss',
  'gloss',
  'other',
] as const;
export type Sheen = (typeof SHEENS)[number];

export interface PaintDetail {
  paintBrand: string;
  colorName: string;
  colorCode: string | null;
  sheen: Sheen;
}

export interface HomeRecord {
  id: string;
  kind: RecordKind;
  title: string;
  roomId: string | null;
  brand: string | null;
  model: string | null;
  serial: string | null;
  /** The purchase or service date. */
  eventDate: CalendarDate | null;
  /** In the minor unit of `currency`. */
  costCents: number | null;
  currency: string;
  warrantyExpires: CalendarDate | null;
  contractorName: string | null;
  contractorPhone: string | null;
  notes: string | null;
  parentRecordId: string | null;
  createdAt: string;
  updatedAt: string;
}

/** A repair that is linked to a record. */
export type ServiceEntry = Pick<
  HomeRecord,
  'id' | 'title' | 'eventDate' | 'costCents' | 'currency' | 'contractorName' | 'contractorPhone'
>;

export interface RecordDetail extends HomeRecord {
  roomName: string | null;
  parentTitle: string | null;
  paint: PaintDetail | null;
  tagNames: string[];
  photos: Photo[];
  /** Latest first, undated last. */
  serviceEntries: ServiceEntry[];
  taskCount: number;
}

/** What a list row shows. */
export interface RecordSummary extends Pick<
  HomeRecord,
  'id' | 'kind' | 'title' | 'brand' | 'model' | 'costCents' | 'currency' | 'contractorName'
> {
  roomName: string | null;
  colorName: string | null;
  sheen: Sheen | null;
  thumbnailPath: string | null;
}

export type RecordSort = 'updated' | 'title' | 'date';

export interface RecordFilter {
  kind?: RecordKind;
  roomId?: string;
  tagId?: string;
  /** Keeps only the records that the repair with this id can be linked to. */
  parentCandidateFor?: string;
}

export interface RecordListOptions extends RecordFilter {
  searchText?: string;
  /** Defaults to relevance when `searchText` is given, and to `updated` otherwise. */
  sort?: RecordSort;
}
