import fc from 'fast-check';
import { acceptInput } from './parseResult';
import { getDialString, parsePhoneNumber } from './phoneNumber';

it.each([
  ['  ', null],
  ['555.010.0100', '555-010-0100'],
  ['\u202D+1\u00A0(555) 010\u20110100\u202C', '+1 (555) 010-0100'],
  ['０３－５５５５－０１００', '03-5555-0100'],
  ['tel:5550100', '5550100'],
])('normalizes %j', (text, expected) => {
  expect(parsePhoneNumber(text)).toEqual(acceptInput(expected));
});

it.each([
  ['555-01', /too short/],
  ['(--)---', /too short/],
  ['1'.repeat(21), /too long/],
  ['555-0100 ext 4', /only digits/],
])('refuses %j and names the cause', (text, expectedMessage) => {
  expect(parsePhoneNumber(text).message).toMatch(expectedMessage);
});

it('keeps every digit, whichever separators are used', () => {
  const digitGroups = fc.array(fc.stringMatching(/^\d{3,4}$/), { minLength: 3, maxLength: 4 });
  fc.assert(
    fc.property(
      digitGroups,
      fc.constantFrom('.', '/', '  ', '–', '\u200E', '\u00A0'),
      (groups, separator) => {
        expect(getDialString(parsePhoneNumber(groups.join(separator)).value)).toBe(groups.join(''));
      },
    ),
  );
});

it('drops the trunk prefix from an international dial string', () => {
  expect(getDialString('+44 (0)20 7946 0000')).toBe('+442079460000');
});
