import { z } from 'zod';

/** `POST` a JPEG body here. `Accept-Language` decides an ambiguous day and month order. */
export const READING_PATH = '/read';

const textSchema = z.string().min(1).max(120);

/** The format of each field's value. */
export const READING_VALUE_SCHEMAS = {
  kind: z.enum(['appliance', 'repair', 'paint', 'receipt', 'other']),
  title: textSchema,
  brand: textSchema,
  model: textSchema,
  serial: textSchema,
  paintBrand: textSchema,
  colorName: textSchema,
  colorCode: textSchema,
  sheen: z.enum(['flat', 'matte', 'eggshell', 'satin', 'semi-gloss', 'gloss', 'other']),
  /** The purchase or service date, never a manufacturing date. */
  eventDate: z.iso.date(),
  warrantyExpires: z.iso.date(),
  /** The total, such as `1234.56`. */
  cost: z.string().regex(/^\d{1,12}(\.\d{1,3})?$/),
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** The business that issued the receipt or invoice. */
  contractorName: textSchema,
  contractorPhone: z.string().regex(/^[\d +()-]{7,20}$/),
};

export type ReadingFieldName = keyof typeof READING_VALUE_SCHEMAS;

export const readingFieldSchema = z
  .object({
    field: z.object(READING_VALUE_SCHEMAS).keyof(),
    value: z.string(),
    confidence: z.number().min(0).max(1),
  })
  .refine(
    ({ field, value }) => READING_VALUE_SCHEMAS[field].safeParse(value).success,
    'value does not have the format of its field',
  );

export const readingResponseSchema = z.object({
  fields: z
    .array(readingFieldSchema)
    .refine(
      fields => new Set(fields.map(({ field }) => field)).size === fields.length,
      'fields has more than one entry for a field',
    ),
});

export type ReadingField = z.infer<typeof readingFieldSchema>;
export type ReadingResponse = z.infer<typeof readingResponseSchema>;
