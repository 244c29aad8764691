import fc from 'fast-check';
import { taskFormSchema } from './taskForm';

const parseIntervalValue = text => taskFormSchema.shape.intervalValue.safeParse(text);

it('accepts exactly the integers from 1 to 999 as an interval', () => {
  fc.assert(
    fc.property(fc.integer({ min: -100, max: 2000 }), value => {
      const expected = value >= 1 && value <= 999 ? value : undefined;

      expect(parseIntervalValue(String(value)).data).toBe(expected);
    }),
  );
});

it.each([' 12 ', '012', '１２', '١٢', '\u200E12\n'])('parses the interval %j as 12', text => {
  expect(parseIntervalValue(text).data).toBe(12);
});

it.each(['', '0', '1000', '-1', '1.5', '1,5', '1 2', '1e2', '0x10', 'three', '3 months'])(
  'rejects the interval %j and states the rule',
  text => {
    expect(parseIntervalValue(text).error?.issues).toMatchObject([
      { message: 'Enter a whole number from 1 to 999.' },
    ]);
  },
);
