import type { ReadingField, ReadingFieldName } from '../../contracts/reading';
import { CURRENCIES, formatCostInput } from './currency';
import { parseCost } from './parseCost';
import { parsePhoneNumber } from './phoneNumber';
import type { PhotoRole } from './photo';
import { getDefaultPhotoRole, getKindForPhotos } from './photoKinds';
import { RECORD_KINDS, type RecordKind } from './record';
import { isKindFinal, type DraftPhoto, type RecordDraft } from './recordDraft';
import type { RecordFormValues } from './recordForm';
import { getFieldValue, isFieldOfKind, replaceFieldValue, type Suggestion } from './suggestion';
import { getSortKey, normalizeLine } from './text';

/** The values of a reading, by field. */
export type ReadingValues = Partial<Record<ReadingFieldName, string>>;

function isFieldEmpty(values: RecordFormValues, field: ReadingFieldName): boolean {
  if (field === 'sheen') return values.sheen === 'other';
  return normalizeLine(getFieldValue(values, field) ?? '') === '';
}

/** A role that the user left at its default follows what the photo turned out to be. */
function resolveRole(photo: DraftPhoto, readKind: RecordKind | undefined): PhotoRole {
  if (!photo.defaultRole || !readKind || readKind === 'other') return photo.role;
  return getDefaultPhotoRole(readKind);
}

/** A kind must agree with the photos' roles, and a product that is already identified keeps its own. */
function selectKind(draft: RecordDraft, readKind: RecordKind | undefined) {
  const isUnidentified =
    isFieldEmpty(draft.values, 'model') && isFieldEmpty(draft.values, 'serial');
  const isApplicable =
    !isKindFinal(draft) && isUnidentified && readKind === getKindForPhotos(draft.photos);
  return isApplicable ? readKind : undefined;
}

/** Returns the cost with its currency, or neither. */
function selectCost(reading: ReadingValues, values: RecordFormValues): ReadingValues {
  const { cost = '', currency = values.cost.currency } = reading;
  if (!isFieldEmpty(values, 'cost') || !CURRENCIES.some(({ code }) => code === currency)) return {};
  const result = parseCost(cost, currency);
  if (!result.isValid || result.value === null) return {};

  const amount = formatCostInput(result.value, currency);
  // parseCost takes the point of "1.250" for a thousands separator in a currency without decimals.
  return Number(amount) === Number(cost) ? { cost: amount, currency: reading.currency } : {};
}

/** True when one text contains the other, ignoring case, spacing and punctuation. */
function areTextsCompatible(firstText: string, secondText: string): boolean {
  const getKey = (text: string) => getSortKey(text).replace(/[^\p{L}\p{N}]/gu, '');
  const [firstKey, secondKey] = [getKey(firstText), getKey(secondText)];
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

/** Returns nothing when the form has another contractor, so a name never gets a wrong number. */
function selectContractor(reading: ReadingValues, values: RecordFormValues): ReadingValues {
  const contractorName = normalizeLine(reading.contractorName ?? '');
  const phoneResult = parsePhoneNumber(reading.contractorPhone ?? '');
  const contractorPhone = (phoneResult.isValid && phoneResult.value) || '';
  const isSameContractor =
    areTextsCompatible(values.contractorName, contractorName) &&
    areTextsCompatible(values.contractorPhone, contractorPhone);
  return isSameContractor ? { contractorName, contractorPhone } : {};
}

/** Returns the value of `field` that `reading`, of a photo with `role`, adds to `draft`, if any. */
function selectValue(
  field: Exclude<ReadingFieldName, 'kind'>,
  reading: ReadingValues,
  role: PhotoRole,
  { values, photos }: RecordDraft,
): string | null {
  if (field === 'cost' || field === 'currency') return selectCost(reading, values)[field] ?? null;
  if (!isFieldEmpty(values, field) || !isFieldOfKind(field, values.kind)) return null;

  const text = normalizeLine(reading[field] ?? '');
  // The shop on a receipt is not who worked on the item.
  const hasContractor = role === 'invoice' || values.kind === 'repair';
  switch (field) {
    case 'title':
      // Beside a label, a receipt does not name the record.
      return getKindForPhotos([{ role }]) === getKindForPhotos(photos) ? text : null;
    case 'brand':
      return values.kind === 'paint' && reading.paintBrand ? null : text;
    case 'sheen':
      return text === 'other' ? null : text;
    case 'contractorName':
    case 'contractorPhone':
      return hasContractor ? (selectContractor(reading, values)[field] ?? null) : null;
    default:
      return text;
  }
}

export interface AppliedReading {
  /** The role that the photo has after the reading. */
  role: PhotoRole;
  values: RecordFormValues;
  /** Only those of this reading. */
  suggestions: Suggestion[];
}

/** Fills the empty fields of `draft` with the `fields` that were read from `photo`. */
export function applyReading(
  draft: RecordDraft,
  photo: DraftPhoto,
  fields: ReadingField[],
): AppliedReading {
  const reading: ReadingValues = Object.fromEntries(
    fields.map(({ field, value }) => [field, value]),
  );
  const readKind = RECORD_KINDS.find(kind => kind === reading.kind);
  const role = resolveRole(photo, readKind);
  const photos = draft.photos.map(other => (other.id === photo.id ? { ...other, role } : other));
  const kind = selectKind({ ...draft, photos }, readKind);
  const classifiedDraft = { ...draft, photos, values: { ...draft.values, ...(kind && { kind }) } };

  const suggestions = fields.flatMap(({ field, confidence }): Suggestion[] => {
    const value = field === 'kind' ? kind : selectValue(field, reading, role, classifiedDraft);
    if (!value) return [];
    const previousValue = getFieldValue(draft.values, field);
    // A kind or currency that the form already has needs no confirmation.
    const isPending = value !== previousValue;
    return [{ photoId: photo.id, field, value, confidence, previousValue, isPending }];
  });
  const values = suggestions.reduce(
    (currentValues, { field, value }) => replaceFieldValue(currentValues, field, value),
    draft.values,
  );
  return { role, values, suggestions };
}
