import fc from 'fast-check';
import { setTimeZoneForSuite } from '../../test/support/timeZone';
import { INTERVAL_UNITS } from './calendarDate';
import { getNextDueDate, getTaskGroup } from './task';

/** The reference arithmetic uses UTC, so it is independent of date-fns and of the time zone. */
const formatUtcDate = (year, monthIndex, day) =>
  new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);

function getExpectedDueDate(doneOn, { value, unit }) {
  const [year, month, day] = doneOn.split('-').map(Number);
  if (unit === 'day') return formatUtcDate(year, month - 1, day + value);
  if (unit === 'week') return formatUtcDate(year, month - 1, day + 7 * value);
  const monthIndex = month - 1 + (unit === 'year' ? 12 * value : value);
  const unclampedDate = formatUtcDate(year, monthIndex, day);
  const monthEnd = formatUtcDate(year, monthIndex + 1, 0);
  return unclampedDate < monthEnd ? unclampedDate : monthEnd;
}

/** Days -2 to 0 are the last three of the previous month, so half of the dates are month ends. */
const dates = fc
  .tuple(
    fc.integer({ min: 2020, max: 2040 }),
    fc.nat(11),
    fc.oneof(fc.integer({ min: -2, max: 0 }), fc.integer({ min: 1, max: 28 })),
  )
  .map(parts => formatUtcDate(...parts));
const intervals = fc.record({
  value: fc.integer({ min: 1, max: 999 }),
  unit: fc.constantFrom(...INTERVAL_UNITS),
});
const newTasks = fc.record({ interval: intervals, nextDue: dates, lastDoneOn: fc.constant(null) });

function applyCompletion(task, doneOn) {
  const lastDoneOn = task.lastDoneOn > doneOn ? task.lastDoneOn : doneOn;
  return { ...task, nextDue: getNextDueDate(task, doneOn), lastDoneOn };
}

describe('getNextDueDate', () => {
  it.each([
    ['2025-01-31', 3, 'month', '2025-04-30'],
    ['2027-01-31', 1, 'month', '2027-02-28'],
    ['2028-01-31', 1, 'month', '2028-02-29'],
    ['2028-02-29', 1, 'year', '2029-02-28'],
    ['2028-02-29', 4, 'year', '2032-02-29'],
    ['2028-02-28', 1, 'day', '2028-02-29'],
    ['2027-12-25', 2, 'week', '2028-01-08'],
  ])('advances %s by %i %s to %s', (doneOn, value, unit, expected) => {
    const task = { interval: { value, unit }, nextDue: '2020-01-01', lastDoneOn: null };

    expect(getNextDueDate(task, doneOn)).toBe(expected);
  });

  describe.each(['Pacific/Honolulu', 'America/Santiago', 'Pacific/Auckland'])('in %s', timeZone => {
    setTimeZoneForSuite(timeZone);

    it('adds the interval to the completion date, whatever the due date was', () => {
      fc.assert(
        fc.property(newTasks, dates, (task, doneOn) => {
          expect(getNextDueDate(task, doneOn)).toBe(getExpectedDueDate(doneOn, task.interval));
        }),
      );
    });
  });

  it('does not advance again for a second completion on the same date', () => {
    fc.assert(
      fc.property(newTasks, dates, (task, doneOn) => {
        const completedTask = applyCompletion(task, doneOn);

        expect(getNextDueDate(completedTask, doneOn)).toBe(completedTask.nextDue);
      }),
    );
  });

  it('follows the latest completion, in whatever order completions are logged', () => {
    fc.assert(
      fc.property(newTasks, fc.array(dates, { minLength: 1 }), (task, completionDates) => {
        const { nextDue } = completionDates.reduce(applyCompletion, task);

        expect(nextDue).toBe(getExpectedDueDate(completionDates.toSorted().at(-1), task.interval));
      }),
    );
  });
});

it.each([
  ['2027-01-07', 'overdue'],
  ['2027-01-08', 'thisMonth'],
  ['2027-01-31', 'thisMonth'],
  ['2027-02-01', 'later'],
  ['2028-01-15', 'later'],
])('on 2027-01-08, groups a task due %s as %s', (nextDue, expected) => {
  expect(getTaskGroup(nextDue, '2027-01-08')).toBe(expected);
});
