import type { ReadingField, ReadingFieldName } from '../../contracts/reading';
import type { RecordKind } from './record';
import type { RecordFormValues } from './recordForm';

/** A value that AI reading put into a draft's form. */
export interface Suggestion extends ReadingField {
  photoId: string;
  /** What the form held before. */
  previousValue: string | null;
  /** True until the user edits or confirms the form field. */
  isPending: boolean;
}

const PAINT_FIELDS: ReadingFieldName[] = ['paintBrand', 'colorName', 'colorCode', 'sheen'];

/** Returns the form field that shows `field`. Both brands share one, as do cost and currency. */
export function getFormFieldName(field: ReadingFieldName) {
  if (field === 'paintBrand') return 'brand';
  return field === 'currency' ? 'cost' : field;
}

export function getFieldValue(values: RecordFormValues, field: ReadingFieldName): string | null {
  const name = getFormFieldName(field);
  if (name !== 'cost') return values[name];
  return field === 'cost' ? values.cost.amount : values.cost.currency;
}

/** Returns a copy of `values` in which `field` is `value`. */
export function replaceFieldValue(
  values: RecordFormValues,
  field: ReadingFieldName,
  value: string | null,
): RecordFormValues {
  const name = getFormFieldName(field);
  if (name !== 'cost') return { ...values, [name]: value };
  return { ...values, cost: { ...values.cost, [field === 'cost' ? 'amount' : field]: value } };
}

/** A record of another kind than paint neither shows nor saves the paint fields. */
export function isFieldOfKind(field: ReadingFieldName, kind: RecordKind): boolean {
  return kind === 'paint' || !PAINT_FIELDS.includes(field);
}

/** Returns the names of the highlighted form fields that the editor shows for `kind`. */
export function listPendingFieldNames(suggestions: Suggestion[], kind: RecordKind) {
  const names = suggestions
    .filter(({ isPending }) => isPending)
    .map(({ field }) => getFormFieldName(field))
    .filter(name => isFieldOfKind(name, kind));
  return [...new Set(names)];
}

/** A suggestion is accepted when `savedValues` has it unchanged, confirmed or not. */
export function isSuggestionAccepted(
  { field, value }: Suggestion,
  savedValues: RecordFormValues,
): boolean {
  return (
    isFieldOfKind(getFormFieldName(field), savedValues.kind) &&
    getFieldValue(savedValues, field) === value
  );
}
