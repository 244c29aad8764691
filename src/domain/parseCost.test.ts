import fc from 'fast-check';
import { formatCost, formatCostInput } from './currency';
import { parseCost } from './parseCost';
import { acceptInput } from './parseResult';

it.each([
  ['', 'USD', null],
  ['0', 'USD', 0],
  ['.5', 'USD', 50],
  ['12.', 'USD', 1200],
  ['1,234', 'USD', 123400],
  [' usd 19.99 ', 'USD', 1999],
  ['249,90', 'EUR', 24990],
  ['1.234,56 €', 'EUR', 123456],
  ['1\u202F234,5', 'EUR', 123450],
  ['1’234.50', 'CHF', 123450],
  ['₹1,23,456', 'INR', 12345600],
  ['￥８４，０００', 'JPY', 84000],
  ['84.000', 'JPY', 84000],
  ['1.250', 'KWD', 1250],
  ['٢٤٩٫٩', 'SAR', 24990],
])('parses %j in %s as %s', (text, currency, expected) => {
  expect(parseCost(text, currency)).toEqual(acceptInput(expected));
});

it.each([
  ['abc', 'USD', /as a number/],
  ['1e5', 'USD', /as a number/],
  ['2k', 'USD', /as a number/],
  ['12 50', 'USD', /as a number/],
  ['1.2.3', 'USD', /as a number/],
  ['-$5', 'USD', /less than zero/],
  ['1.234', 'USD', /two ways/],
  ['0.005', 'USD', /2 decimal places/],
  ['10.5', 'JPY', /whole numbers/],
  ['€50', 'USD', /is in USD/],
  ['9'.repeat(13), 'USD', /too large/],
])('refuses %j in %s and names the cause', (text, currency, expectedMessage) => {
  expect(parseCost(text, currency).message).toMatch(expectedMessage);
});

it.each([
  ['formatCost', formatCost],
  ['formatCostInput', formatCostInput],
])('inverts %s', (_name, formatAmount) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10 ** 11 }),
      fc.constantFrom('USD', 'EUR', 'GBP', 'CAD', 'CHF', 'JPY', 'KWD'),
      (minorUnits, currency) => {
        expect(parseCost(formatAmount(minorUnits, currency), currency)).toEqual(
          acceptInput(minorUnits),
        );
      },
    ),
  );
});

it('accepts only text that gives a non-negative safe integer', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d.,$ -]{0,20}$/), text => {
      const minorUnits = parseCost(text, 'USD').value ?? 0;

      expect(Number.isSafeInteger(minorUnits) && minorUnits >= 0).toBe(true);
    }),
  );
});
