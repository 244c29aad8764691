import { filterFields } from './filterFields';

it('normalizes whitespace and rounds the confidence', () => {
  expect(filterFields({ model: { value: ' HD  62 ', confidence: 0.987 } })).toEqual([
    { field: 'model', value: 'HD 62', confidence: 0.99 },
  ]);
});

it('omits a doubtful candidate', () => {
  expect(filterFields({ model: { value: 'HD-62', confidence: 0.6 } })).toEqual([]);
});

it('omits a candidate that violates the contract', () => {
  expect(filterFields({ title: { value: 'a'.repeat(121), confidence: 1 } })).toEqual([]);
});
