import fc from 'fast-check';
import { listKeywords, MAX_KEYWORD_COUNT, MAX_QUERY_LENGTH, tokenizeQuery } from './query';

it.each([
  ['The OVEN’s door won’t shut!', ['oven', 'door', 'shut']],
  ['ＫＭ－２０', ['km', '20']],
  ['Vexley™ drill', ['vexley', 'drill']],
  ['dish\u200Bwasher', ['dishwasher']],
  ['冷蔵庫', ['冷蔵', '蔵庫']],
  ['drip drip drip', ['drip']],
])('finds the keywords of "%s"', (searchText, expectedKeywords) => {
  expect(listKeywords(tokenizeQuery(searchText))).toEqual(expectedKeywords);
});

it('ignores text past the length limit', () => {
  expect(tokenizeQuery('z'.repeat(1_000_000))).toEqual(['z'.repeat(MAX_QUERY_LENGTH)]);
});

it('ignores keywords past the count limit', () => {
  const searchText = Array.from({ length: 30 }, (_value, index) => index).join(' ');

  expect(tokenizeQuery(searchText)).toHaveLength(MAX_KEYWORD_COUNT);
});

it('gives the same tokens regardless of case, spacing and Unicode composition', () => {
  const words = fc.array(fc.stringMatching(/^[a-zéüñøß0-9]{1,8}$/), { maxLength: 5 });
  fc.assert(
    fc.property(words, list => {
      const pastedText = `\t${list.join(' \u00A0').toUpperCase().normalize('NFD')}\n`;

      expect(tokenizeQuery(pastedText)).toEqual(tokenizeQuery(list.join(' ')));
    }),
    { seed: 5 },
  );
});

it('never leaves ASCII punctuation or spaces in a token', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, searchText => {
      expect(tokenizeQuery(searchText).join('')).toMatch(/^[a-z0-9\u0080-\uFFFF]*$/);
    }),
    { seed: 5, numRuns: 500 },
  );
});
