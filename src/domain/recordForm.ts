import { z } from 'zod';
import { categoryNameSchema } from './category';
import { formatCostInput } from './currency';
import {
  calendarDateSchema,
  currencySchema,
  lineSchema,
  notesSchema,
  optionalLineSchema,
  titleSchema,
} from './fieldSchemas';
import { parseCost } from './parseCost';
import type { ParseResult } from './parseResult';
import { parsePhoneNumber } from './phoneNumber';
import { RECORD_KINDS, SHEENS, type RecordDetail } from './record';

function unwrapResult<Value>(
  result: ParseResult<Value>,
  context: z.RefinementCtx,
  path: string[] = [],
): Value {
  if (result.isValid) return result.value;
  context.addIssue({ code: 'custom', message: result.message, path });
  return z.NEVER;
}

/** The rules of every record field, for the editor and for `saveRecord`. */
export const recordFormSchema = z.object({
  title: titleSchema,
  kind: z.enum(RECORD_KINDS),
  roomName: categoryNameSchema.nullable(),
  parentRecordId: z.string().nullable(),
  /** For a paint record, this is the paint's brand. */
  brand: optionalLineSchema,
  colorName: lineSchema,
  colorCode: optionalLineSchema,
  sheen: z.enum(SHEENS),
  model: optionalLineSchema,
  serial: optionalLineSchema,
  eventDate: calendarDateSchema.nullable(),
  cost: z
    .object({ amount: z.string(), currency: currencySchema })
    .transform(({ amount, currency }, context) => ({
      minorUnits: unwrapResult(parseCost(amount, currency), context, ['amount']),
      currency,
    })),
  warrantyExpires: calendarDateSchema.nullable(),
  contractorName: optionalLineSchema,
  contractorPhone: z
    .string()
    .transform((text, context) => unwrapResult(parsePhoneNumber(text), context)),
  tagNames: z.array(categoryNameSchema),
  notes: notesSchema,
});

/** The fields as typed. */
export type RecordFormValues = z.input<typeof recordFormSchema>;
/** The fields after validation and normalization. */
export type RecordInput = z.output<typeof recordFormSchema>;

export function createEmptyFormValues(currency: string): RecordFormValues {
  return {
    title: '',
    kind: 'appliance',
    roomName: null,
    parentRecordId: null,
    brand: '',
    colorName: '',
    colorCode: '',
    sheen: 'other',
    model: '',
    serial: '',
    eventDate: null,
    cost: { amount: '', currency },
    warrantyExpires: null,
    contractorName: '',
    contractorPhone: '',
    tagNames: [],
    notes: '',
  };
}

export function toFormValues(record: RecordDetail): RecordFormValues {
  const { paint, costCents, currency } = record;
  return {
    title: record.title,
    kind: record.kind,
    roomName: record.roomName,
    parentRecordId: record.parentRecordId,
    brand: paint?.paintBrand ?? record.brand ?? '',
    colorName: paint?.colorName ?? '',
    colorCode: paint?.colorCode ?? '',
    sheen: paint?.sheen ?? 'other',
    model: record.model ?? '',
    serial: record.serial ?? '',
    eventDate: record.eventDate,
    cost: { amount: costCents === null ? '' : formatCostInput(costCents, currency), currency },
    warrantyExpires: record.warrantyExpires,
    contractorName: record.contractorName ?? '',
    contractorPhone: record.contractorPhone ?? '',
    tagNames: record.tagNames,
    notes: record.notes ?? '',
  };
}
