import type { ReadingFieldName } from '../../../contracts/reading';

/** A value that an extractor proposes. `filterFields` decides whether the client receives it. */
export interface Candidate {
  value: string;
  /** From 0 to 1. */
  confidence: number;
}

export type Candidates = Partial<Record<ReadingFieldName, Candidate>>;

/** Of equally confident candidates, the first wins. */
export function selectBestCandidate(candidates: Candidate[]): Candidate | undefined {
  return candidates.toSorted((first, second) => second.confidence - first.confidence)[0];
}
