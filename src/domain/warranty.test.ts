import fc from 'fast-check';
import { addInterval } from './calendarDate';
import { formatRemainingDays, getRemainingCoverage, getWarrantyStatus } from './warranty';

const TODAY = '2027-01-08';
const addDays = value => addInterval(TODAY, { value, unit: 'day' });

it('has no status without a date', () => {
  expect(getWarrantyStatus(null, TODAY)).toBe('none');
});

it.each([
  [-1, 'expired'],
  [0, 'expiringSoon'],
  [60, 'expiringSoon'],
  [61, 'active'],
])('classifies day %d as %s', (dayCount, expected) => {
  expect(getWarrantyStatus(addDays(dayCount), TODAY)).toBe(expected);
});

it.each([
  [-3, 'Expired 3 days ago'],
  [-1, 'Expired 1 day ago'],
  [0, 'Ends today'],
  [1, '1 day left'],
  [2831, '2,831 days left'],
])('formats day %d as %j', (dayCount, expected) => {
  expect(formatRemainingDays(addDays(dayCount), TODAY)).toBe(expected);
});

it('keeps the remaining coverage between 0 and 1 for dates in any order', () => {
  const dates = fc.integer({ min: -400, max: 400 }).map(addDays);
  fc.assert(
    fc.property(dates, dates, (startDate, expires) => {
      const coverage = getRemainingCoverage(startDate, expires, TODAY) ?? 0;

      expect(coverage >= 0 && coverage <= 1).toBe(true);
    }),
  );
});
