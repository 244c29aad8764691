import { setTimeZoneForSuite } from '../../test/support/timeZone';
import { computeReminders } from './reminder';

function computeTaskReminders(nextDue, time) {
  const task = { id: '1', title: 'Replace filter', recordTitle: 'Furnace', nextDue };
  return computeReminders({ tasks: [task], warranties: [] }, new Date(time));
}

it('names the task and its record', () => {
  expect(computeTaskReminders('2027-02-01', '2027-01-08T12:00')).toMatchObject([
    { title: 'Replace filter', body: 'Due today · Furnace', target: { type: 'task', taskId: '1' } },
  ]);
});

it('keeps only the 7-day reminder of a warranty that ends in 20 days', () => {
  const warranties = [{ id: '2', title: 'Dishwasher', warrantyExpires: '2027-01-28' }];

  expect(computeReminders({ tasks: [], warranties }, new Date('2027-01-08T12:00'))).toMatchObject([
    {
      title: 'Warranty ends in 7 days',
      body: 'Dishwasher is covered through Jan 28, 2027.',
      triggerTime: Date.parse('2027-01-21T09:00'),
      target: { type: 'warranty', recordId: '2' },
    },
  ]);
});

it.each([
  ['08:59', 1],
  ['09:00', 0],
])('at %s on the due date, the reminder count is %i', (time, expected) => {
  expect(computeTaskReminders('2027-01-08', `2027-01-08T${time}`)).toHaveLength(expected);
});

describe('in America/New_York', () => {
  setTimeZoneForSuite('America/New_York');

  it.each([
    ['2027-03-14', '2027-03-14T09:00-04:00'],
    ['2027-11-07', '2027-11-07T09:00-05:00'],
  ])('triggers at 9:00 on %s, when the UTC offset changes', (nextDue, expected) => {
    const [reminder] = computeTaskReminders(nextDue, '2027-01-08T12:00');

    expect(reminder.triggerTime).toBe(Date.parse(expected));
  });
});
