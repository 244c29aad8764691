import fc from 'fast-check';
import { setTimeZoneForSuite } from '../../test/support/timeZone';
import { addInterval, countDaysBetween, toCalendarDate, toLocalTime } from './calendarDate';

const calendarDates = fc
  .date({ min: new Date('2015-01-01'), max: new Date('2060-01-01'), noInvalidDate: true })
  .map(time => time.toISOString().slice(0, 10));

describe.each([
  ['Pacific/Honolulu', 600],
  ['America/New_York', 300],
  ['America/Santiago', 180],
  ['Europe/Berlin', -60],
  ['Pacific/Auckland', -780],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  setTimeZoneForSuite(timeZone);

  it('parses a date as local time', () => {
    expect(toLocalTime('2027-01-08').getTime() - Date.parse('2027-01-08')).toBe(
      januaryOffsetMinutes * 60_000,
    );
  });

  it('round-trips a date through local time', () => {
    fc.assert(
      fc.property(calendarDates, date => {
        expect(toCalendarDate(toLocalTime(date))).toBe(date);
      }),
    );
  });

  it('advances one day at a time through both daylight-saving changes of a year', () => {
    for (let dayCount = 0; dayCount <= 365; dayCount++) {
      const expectedDate = new Date(Date.UTC(2026, 0, 1 + dayCount)).toISOString().slice(0, 10);

      expect(addInterval('2026-01-01', { value: dayCount, unit: 'day' })).toBe(expectedDate);
      expect(countDaysBetween('2026-01-01', expectedDate)).toBe(dayCount);
    }
  });
});
