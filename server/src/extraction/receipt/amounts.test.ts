import fc from 'fast-check';
import { parseAmount } from './amounts';

it.each(['en-US', 'de-DE', 'fr-FR'])('parses any amount as %s prints it', locale => {
  const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(fc.nat(999_999_999), hundredths => {
      const text = format.format(hundredths / 100).normalize('NFKC');

      expect(parseAmount(`TOTAL ${text}`)).toBe(hundredths);
    }),
  );
});

it.each([
  ['$1,450', 145_000],
  ['2 x 5.30 10.60', 1060],
  ['-$0.02', -2],
  ['$12.OO', 1200],
])('parses %s', (text, expectedHundredths) => {
  expect(parseAmount(text)).toBe(expectedHundredths);
});

it.each(['24.03.2025', '24.03.25', '8.25%', '312.555.0142', '14:07', '1450'])(
  'finds no amount in %s',
  text => {
    expect(parseAmount(text)).toBeUndefined();
  },
);
