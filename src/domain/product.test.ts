import { getAnnualSavingPercentage } from './product';

it.each([
  [19.99, 2.99, 44],
  [2400, 400, 50],
  [24.01, 4, 49],
  [48, 4, null],
  [60, 4, null],
])(
  'computes the saving of %d a year over %d a month as %s',
  (annualPrice, monthlyPrice, expected) => {
    const products = [
      { id: 'gable.annual', price: annualPrice },
      { id: 'gable.monthly', price: monthlyPrice },
    ];

    expect(getAnnualSavingPercentage(products)).toBe(expected);
  },
);

it('computes no saving when Monthly is not on sale', () => {
  expect(getAnnualSavingPercentage([{ id: 'gable.annual', price: 19.99 }])).toBeNull();
});
