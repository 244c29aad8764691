import { extractValues } from '../../../test/support/extractValues';

it('reads captioned values', () => {
  const text = 'Brand: Marlow\nColor name: Harbor Mist\nColor code: 274\nSheen: Satin';

  expect(extractValues(text)).toEqual({
    kind: 'paint',
    title: 'Harbor Mist paint',
    paintBrand: 'Marlow',
    colorName: 'Harbor Mist',
    colorCode: '274',
    sheen: 'satin',
  });
});

it.each(['MP 6204', 'HC-17', 'PPU18-06', 'N520-1', '2121-70', '790C-3'])(
  'finds the uncaptioned code %s and the name beside it',
  colorCode => {
    const values = extractValues(`INTERIOR FLAT\nHARBOR MIST (${colorCode})`);

    expect(values).toMatchObject({ colorCode, colorName: 'Harbor Mist' });
  },
);

it.each([
  ['below', 'MP-6204\nHARBOR MIST'],
  ['above', 'HARBOR MIST\nMP-6204\nDEEP BASE'],
  ['to the left of', 'HARBOR MIST    MP-6204'],
])('finds the name %s the code', (_, text) => {
  expect(extractValues(`INTERIOR FLAT\n${text}`).colorName).toBe('Harbor Mist');
});

it.each([
  ['SEMI GLOSS', 'semi-gloss'],
  ['High Gloss', 'gloss'],
  ['EG-SHEL', 'eggshell'],
  ['Matt emulsion', 'matte'],
  ['LOW LUSTRE', 'other'],
])('maps %s to the sheen %s', (text, expectedSheen) => {
  expect(extractValues(`${text}\nMP-6204`).sheen).toBe(expectedSheen);
});

it.each([
  '6204 HARBOR MIST',
  'Harbor Mist (6204)',
  'Harbor Mist No. 6204',
  'Color: 6204 Harbor Mist',
])('splits %s into a name and a code', text => {
  expect(extractValues(`SATIN\n${text}`)).toMatchObject({
    colorCode: '6204',
    colorName: 'Harbor Mist',
  });
});

it("does not take the product's code as the color's", () => {
  expect(extractValues('EGGSHELL    N549-1\nMP-62\nHarbor Mist').colorCode).toBe('MP-62');
});

it('does not take the shop that mixed the paint as its brand', () => {
  const values = extractValues('LARKFIELD HARDWARE\nSATIN\nMP-6204 HARBOR MIST');

  expect(values.paintBrand).toBeUndefined();
});

it('treats a plate that lists a finish as an appliance', () => {
  expect(extractValues('MODEL HD-620\nCOLOR: MATTE BLACK').kind).toBe('appliance');
});
