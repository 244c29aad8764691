import { z } from 'zod';
import { formatNumber, normalizeLine } from './text';

const MAX_LINE_LENGTH = 120;
const MAX_NOTES_LENGTH = 10_000;

const convertEmptyToNull = (text: string) => text || null;

export const lineSchema = z
  .string()
  .overwrite(normalizeLine)
  .max(MAX_LINE_LENGTH, `Use ${MAX_LINE_LENGTH} characters or fewer.`);

export const optionalLineSchema = lineSchema.transform(convertEmptyToNull);

export const titleSchema = lineSchema.min(1, 'Enter a title.');

export const notesSchema = z
  .string()
  // SQLite text is read only up to its first NUL character.
  .overwrite(text => text.replaceAll('\0', ''))
  .trim()
  .max(MAX_NOTES_LENGTH, `Use ${formatNumber(MAX_NOTES_LENGTH)} characters or fewer.`)
  .transform(convertEmptyToNull);

export const calendarDateSchema = z.iso.date('Choose a valid date.');

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
