import fc from 'fast-check';
import {
  buildReadingFields,
  INVOICE_VALUES,
  LABEL_VALUES,
  PAINT_LID_VALUES,
  RECEIPT_VALUES,
} from '../../test/support/sampleReadings';
import { applyReading } from './applyReading';
import { PHOTO_ROLES } from './photo';
import { RECORD_KINDS, SHEENS } from './record';
import { revertPendingSuggestions } from './recordDraft';
import { createEmptyFormValues, recordFormSchema } from './recordForm';
import { isSuggestionAccepted, listPendingFieldNames } from './suggestion';

const NEW_PHOTO = { id: 'photo', role: 'label', defaultRole: 'label' };

function createDraft(values = {}, overrides = {}) {
  const formValues = { ...createEmptyFormValues('USD'), ...values };
  return { id: 'draft', recordId: null, values: formValues, photos: [NEW_PHOTO], ...overrides };
}

/** Returns `draft` after a reading of its first photo. */
function readFirstPhoto(readingValues, draft = createDraft()) {
  const [photo, ...otherPhotos] = draft.photos;
  const { role, ...fields } = applyReading(draft, photo, buildReadingFields(readingValues));
  return { ...draft, ...fields, photos: [{ ...photo, role }, ...otherPhotos] };
}

describe('kind and role', () => {
  it.each([
    ['receipt', 'receipt'],
    ['repair', 'invoice'],
    ['paint', 'paint_lid'],
  ])('takes the kind %s, and gives the photo the role %s', (kind, role) => {
    expect(readFirstPhoto({ kind })).toMatchObject({ values: { kind }, photos: [{ role }] });
  });

  it.each([
    ['a saved record', createDraft({}, { recordId: 'record' })],
    ['a service entry', createDraft({ kind: 'repair', parentRecordId: 'record' })],
    ['a draft whose kind the user chose', createDraft({}, { isKindChosen: true })],
    ['a draft with a typed model', createDraft({ model: 'DW-450' })],
    ['a draft whose kind was read before', readFirstPhoto({ kind: 'appliance' })],
  ])('keeps the kind of %s', (_description, draft) => {
    expect(readFirstPhoto(RECEIPT_VALUES, draft).values.kind).toBe(draft.values.kind);
  });

  it('leaves the kind and the title to a label that has not been read yet', () => {
    const draft = createDraft({}, { photos: [NEW_PHOTO, { ...NEW_PHOTO, id: 'label' }] });

    const { values } = readFirstPhoto(RECEIPT_VALUES, draft);

    expect(values).toMatchObject({ kind: 'appliance', title: '', eventDate: '2025-01-18' });
  });
});

describe('contractor', () => {
  it.each([
    ['an invoice of an appliance', INVOICE_VALUES, 'appliance', ['Plumb Co', '555-0100']],
    ['a receipt of a repair', RECEIPT_VALUES, 'repair', ['Harbor Appliance', '555-0142']],
    ['a receipt of an appliance', RECEIPT_VALUES, 'appliance', ['', '']],
  ])('is applied only to an invoice or a repair: %s', (_description, reading, kind, expected) => {
    const { values } = readFirstPhoto(reading, createDraft({ kind }, { isKindChosen: true }));

    expect([values.contractorName, values.contractorPhone]).toEqual(expected);
  });

  it.each([
    [{ contractorName: 'PLUMB' }, { contractorPhone: '555-0100' }],
    [{ contractorPhone: '(212) 555 0100' }, { contractorName: 'Plumb Co' }],
    [{ contractorName: 'Volt Electric' }, { contractorPhone: '' }],
    [{ contractorPhone: '555-0199' }, { contractorName: '' }],
  ])('completes %j only from an invoice of the same contractor', (typedValues, expected) => {
    expect(readFirstPhoto(INVOICE_VALUES, createDraft(typedValues)).values).toMatchObject(expected);
  });
});

describe('cost', () => {
  it.each([
    [{ cost: '12.5' }, '12.50', 'USD'],
    [{ cost: '84000.00', currency: 'JPY' }, '84000', 'JPY'],
    [{ cost: '1.250', currency: 'KWD' }, '1.250', 'KWD'],
  ])('applies %j as %s %s', (reading, amount, currency) => {
    expect(readFirstPhoto(reading).values.cost).toEqual({ amount, currency });
  });

  it.each([
    [{ currency: 'EUR' }, { amount: '', currency: 'USD' }],
    [
      { cost: '9.99', currency: 'EUR' },
      { amount: '20', currency: 'USD' },
    ],
    [
      { cost: '9.99', currency: 'QQQ' },
      { amount: '', currency: 'USD' },
    ],
    [{ cost: '9.99' }, { amount: '', currency: 'JPY' }],
    [{ cost: '1.250' }, { amount: '', currency: 'JPY' }],
  ])('ignores %j when the form has %j', (reading, cost) => {
    expect(readFirstPhoto(reading, createDraft({ cost })).values.cost).toEqual(cost);
  });
});

describe('paint fields', () => {
  it('prefers the paint brand to the brand', () => {
    const { values } = readFirstPhoto({ ...PAINT_LID_VALUES, brand: LABEL_VALUES.brand });

    expect(values.brand).toBe('Southwick Paints');
  });

  it('are not applied to another kind', () => {
    const draft = createDraft({ title: 'Dishwasher' }, { recordId: 'record' });

    expect(readFirstPhoto(PAINT_LID_VALUES, draft).suggestions).toEqual([]);
  });

  it('are neither counted nor accepted after the user changes the kind', () => {
    const { values, suggestions } = readFirstPhoto({ kind: 'paint', colorCode: 'SW-7005' });
    const colorCode = suggestions.find(({ field }) => field === 'colorCode');

    expect(listPendingFieldNames([colorCode], 'other')).toEqual([]);
    expect(isSuggestionAccepted(colorCode, { ...values, kind: 'other' })).toBe(false);
  });
});

describe('any reading', () => {
  const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });
  const date = fc.constantFrom('2025-01-18', '2030-12-31');
  const readings = fc.record(
    {
      kind: fc.constantFrom(...RECORD_KINDS),
      title: text,
      brand: text,
      model: text,
      serial: text,
      paintBrand: text,
      colorName: text,
      colorCode: text,
      sheen: fc.constantFrom(...SHEENS),
      eventDate: date,
      warrantyExpires: date,
      cost: fc.stringMatching(/^\d{1,12}(\.\d{1,3})?$/),
      currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'QQQ'),
      contractorName: text,
      contractorPhone: fc.stringMatching(/^[\d +()-]{7,20}$/),
    },
    { requiredKeys: [] },
  );
  const typedEntries = Object.entries({
    title: 'Boiler',
    brand: 'Calder',
    model: 'F-96',
    colorName: 'Linen',
    sheen: 'satin',
    eventDate: '2020-02-29',
    cost: { amount: '1,200', currency: 'GBP' },
    contractorPhone: '555-0199',
  });
  const typedValues = fc.subarray(typedEntries).map(Object.fromEntries);
  const photos = fc
    .constantFrom(...PHOTO_ROLES)
    .map(role => [{ id: 'photo', role, defaultRole: role }]);

  it('keeps every typed value', () => {
    fc.assert(
      fc.property(readings, typedValues, (reading, values) => {
        expect(readFirstPhoto(reading, createDraft(values)).values).toMatchObject(values);
      }),
    );
  });

  it('fills in only values that Save accepts', () => {
    fc.assert(
      fc.property(readings, reading => {
        const { values } = readFirstPhoto(reading);

        const result = recordFormSchema.safeParse({ ...values, title: values.title || 'Boiler' });

        expect(result.error).toBeUndefined();
      }),
    );
  });

  it('is undone completely while it is unconfirmed', () => {
    fc.assert(
      fc.property(readings, typedValues, photos, (reading, values, draftPhotos) => {
        const draft = createDraft(values, { photos: draftPhotos });

        const filledDraft = readFirstPhoto({ ...reading, serial: 'SN88213' }, draft);

        expect(revertPendingSuggestions(filledDraft)).toEqual(draft);
      }),
    );
  });
});
