import type { LastContractor } from '../contractor';
import type { HomeRecord } from '../record';
import type { RecordFact } from '../recordFacts';
import type { MatchExcerpt } from './matchExcerpt';
import type { SearchableRecord } from './searchableRecord';

/** What a "Something broke?" card shows. */
export interface ProblemMatch extends SearchableRecord, Pick<HomeRecord, 'id' | 'warrantyExpires'> {
  thumbnailPath: string | null;
  lastContractor: LastContractor | null;
  excerpt: MatchExcerpt | null;
}

export interface ProblemSearchResult {
  /** Best first. */
  matches: ProblemMatch[];
  hasMoreMatches: boolean;
  /** The words that replaced misspelled ones. */
  corrections: string[];
}

/** Returns the non-empty values that a contractor or a paint shop asks for. */
export function listMatchFacts(match: ProblemMatch): RecordFact[] {
  const facts = [
    { label: 'Color', value: match.colorName ?? '' },
    { label: 'Color code', value: match.colorCode ?? '', isIdentifier: true },
    { label: 'Model', value: match.model ?? '', isIdentifier: true },
    { label: 'Serial', value: match.serial ?? '', isIdentifier: true },
  ];
  return facts.filter(fact => fact.value !== '');
}
