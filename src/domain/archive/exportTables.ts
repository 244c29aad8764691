import { z } from 'zod';
import { INTERVAL_UNITS } from '../calendarDate';
import { PHOTO_ROLES } from '../photo';
import { RECORD_KINDS, SHEENS } from '../record';

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const titleSchema = z.string().min(1).max(120);
const optionalTextSchema = z
  .string()
  .nullable()
  .transform(text => text || null);
const categorySchema = z.object({ id: idSchema, name: z.string().regex(/\S/) });

/** Converts to the stored form, in which string order is chronological order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString());

/**
 * The tables of an export, referenced tables first. The rules mirror the database's constraints
 * instead of the forms', so that a stricter form never rejects an old export.
 */
export const ROW_SCHEMAS = {
  rooms: categorySchema,
  tags: categorySchema,
  records: z
    .object({
      id: idSchema,
      kind: z.enum(RECORD_KINDS),
      title: titleSchema,
      roomId: idSchema.nullable(),
      brand: optionalTextSchema,
      model: optionalTextSchema,
      serial: optionalTextSchema,
      eventDate: z.iso.date().nullable(),
      costCents: z.int().nonnegative().nullable(),
      currency: z.string().regex(/^[A-Z]{3}$/),
      warrantyExpires: z.iso.date().nullable(),
      contractorName: optionalTextSchema,
      contractorPhone: z.string().min(7).max(20).nullable(),
      notes: optionalTextSchema,
      parentRecordId: idSchema.nullable(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    })
    .refine(
      ({ id, kind, parentRecordId }) =>
        parentRecordId === null || (kind === 'repair' && parentRecordId !== id),
      { path: ['parentRecordId'] },
    ),
  paintDetails: z.object({
    recordId: idSchema,
    paintBrand: z.string(),
    colorName: z.string(),
    colorCode: optionalTextSchema,
    sheen: z.enum(SHEENS),
  }),
  recordTags: z.object({ recordId: idSchema, tagId: idSchema }),
  photos: z.object({
    id: idSchema,
    recordId: idSchema,
    sortIndex: z.int().nonnegative(),
    filePath: z.string(),
    thumbnailPath: z.string(),
    role: z.enum(PHOTO_ROLES),
    width: z.int().positive(),
    height: z.int().positive(),
    createdAt: timestampSchema,
  }),
  aiSuggestions: z.object({
    recordId: idSchema.nullable(),
    photoId: idSchema,
    field: z.string(),
    value: z.string(),
    confidence: z.number().min(0).max(1),
    accepted: z.boolean(),
  }),
  maintenanceTasks: z.object({
    id: idSchema,
    title: titleSchema,
    recordId: idSchema.nullable(),
    intervalValue: z.int().min(1).max(999),
    intervalUnit: z.enum(INTERVAL_UNITS),
    nextDue: z.iso.date(),
    notes: optionalTextSchema,
    active: z.boolean(),
  }),
  taskCompletions: z.object({
    id: idSchema,
    taskId: idSchema,
    doneOn: z.iso.date(),
    note: optionalTextSchema,
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type TableRow<Name extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Name]>;

/** Photo paths are relative to the manifest in an export, and to the documents directory otherwise. */
export type Tables = { [Name in TableName]: TableRow<Name>[] };

export type RowCounts = Record<TableName, number>;

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export function createEmptyTables(): Tables {
  return {
    rooms: [],
    tags: [],
    records: [],
    paintDetails: [],
    recordTags: [],
    photos: [],
    aiSuggestions: [],
    maintenanceTasks: [],
    taskCompletions: [],
  };
}

export function countRows(tables: Tables): RowCounts {
  return Object.fromEntries(TABLE_NAMES.map(name => [name, tables[name].length])) as RowCounts;
}
