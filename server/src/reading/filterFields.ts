import { readingFieldSchema, type ReadingField } from '../../../contracts/reading';
import type { Candidates } from '../extraction/Candidate';

const MIN_CONFIDENCE = 0.7;

/** Omits candidates that are doubtful or violate the contract: an empty field beats a wrong one. */
export function filterFields(candidates: Candidates): ReadingField[] {
  return Object.entries(candidates).flatMap(([field, candidate]) => {
    if (!candidate || candidate.confidence < MIN_CONFIDENCE) return [];
    const result = readingFieldSchema.safeParse({
      field,
      value: candidate.value.replace(/\s+/g, ' ').trim(),
      confidence: Number(candidate.confidence.toFixed(2)),
    });
    return result.success ? [result.data] : [];
  });
}
