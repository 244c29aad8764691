import fc from 'fast-check';
import { readingResponseSchema } from '../../../contracts/reading';
import { INVOICE, PAINT_LID, RATING_PLATE, RECEIPT } from '../../test/support/documents';
import { extractValues } from '../../test/support/extractValues';
import { layOutText } from '../../test/support/layOutText';
import { filterFields } from '../reading/filterFields';
import { extractFields } from './extractFields';

const CONTEXT = { locale: 'en-US', now: new Date(2026, 5, 15) };
const DOCUMENTS = { INVOICE, PAINT_LID, RATING_PLATE, RECEIPT };

it('suggests nothing for text that is no known document', () => {
  expect(extractValues('# GARDEN PARTY\nSaturday 06/14/2025\nBring a chair')).toEqual({});
});

it.each(Object.entries(DOCUMENTS))('reads %s alike in any order of lines', (_, text) => {
  const lines = layOutText(text);
  const expectedFields = extractFields(lines, CONTEXT);
  fc.assert(
    fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), shuffledLines => {
      expect(extractFields(shuffledLines, CONTEXT)).toEqual(expectedFields);
    }),
    { numRuns: 20 },
  );
});

it('satisfies the contract for any text and any locale', () => {
  const words = Object.values(DOCUMENTS).join('').split(/\s+/);
  const token = fc.oneof(fc.constantFrom(...words), fc.constantFrom('\n', ' '), fc.string());
  fc.assert(
    fc.property(fc.array(token, { size: 'large' }), fc.string(), (tokens, locale) => {
      const candidates = extractFields(layOutText(tokens.join(' ')), { ...CONTEXT, locale });

      expect(() => readingResponseSchema.parse({ fields: filterFields(candidates) })).not.toThrow();
    }),
  );
});
