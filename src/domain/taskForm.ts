import { z } from 'zod';
import { INTERVAL_UNITS, type CalendarDate } from './calendarDate';
import { calendarDateSchema, notesSchema, titleSchema } from './fieldSchemas';
import type { MaintenanceTask } from './task';
import { normalizeNumericText } from './text';

const intervalValueSchema = z
  .string()
  .overwrite(normalizeNumericText)
  .regex(/^0*[1-9]\d{0,2}$/, 'Enter a whole number from 1 to 999.')
  .transform(Number);

/** The rules of every task field, for the editor and for `saveTask`. */
export const taskFormSchema = z.object({
  title: titleSchema,
  intervalValue: intervalValueSchema,
  intervalUnit: z.enum(INTERVAL_UNITS),
  nextDue: calendarDateSchema,
  recordId: z.string().nullable(),
  notes: notesSchema,
});

/** The fields as typed. */
export type TaskFormValues = z.input<typeof taskFormSchema>;
/** The fields after validation and normalization. */
export type TaskInput = z.output<typeof taskFormSchema>;

export function createEmptyTaskValues(today: CalendarDate): TaskFormValues {
  return {
    title: '',
    intervalValue: '1',
    intervalUnit: 'month',
    nextDue: today,
    recordId: null,
    notes: '',
  };
}

export function toTaskFormValues(task: MaintenanceTask): TaskFormValues {
  return {
    title: task.title,
    intervalValue: String(task.interval.value),
    intervalUnit: task.interval.unit,
    nextDue: task.nextDue,
    recordId: task.recordId,
    notes: task.notes ?? '',
  };
}

/** The rules of a completion's fields, for its form and for `completeTask`. */
export function createCompletionSchema(today: CalendarDate) {
  return z.object({
    doneOn: calendarDateSchema.refine(date => date <= today, 'Choose today or an earlier day.'),
    note: notesSchema,
  });
}

export type CompletionFormValues = z.input<ReturnType<typeof createCompletionSchema>>;
