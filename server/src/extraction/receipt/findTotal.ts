import type { Candidate } from '../Candidate';
import type { AmountRole, AmountRow } from './amountRows';
import { formatAmount } from './amounts';
import {
  isFinalTotal,
  isIllegible,
  isLastCharge,
  isNetPayment,
  isOnlyAmount,
  isRemainingBalance,
  isRepeated,
  isSumOfPrecedingRows,
  isSuperseded,
} from './totalEvidence';

const ROLE_SCORES: Record<AmountRole, number> = {
  total: 3,
  balance: 3,
  tender: 1,
  subtotal: 0,
  other: 0,
  change: -Infinity,
};
const EVIDENCE_SCORES: [(row: AmountRow, rows: AmountRow[]) => boolean, number][] = [
  [isNetPayment, 3],
  [isOnlyAmount, 3],
  [isSumOfPrecedingRows, 2],
  [isFinalTotal, 1.5],
  [isLastCharge, 1],
  [isRepeated, 1],
  [isIllegible, -1],
  [isSuperseded, -3],
  [isRemainingBalance, -Infinity],
];

const MIN_SCORE = 3;
/** The lead that the best amount needs over any other. */
const MIN_SCORE_MARGIN = 1;
/** A caption together with arithmetic that confirms it. */
const CONFIRMED_SCORE = 5;

function scoreRow(row: AmountRow, rows: AmountRow[]): number {
  return EVIDENCE_SCORES.filter(([hasEvidence]) => hasEvidence(row, rows)).reduce(
    (sum, [, score]) => sum + score,
    ROLE_SCORES[row.role],
  );
}

/** Weighs each amount's caption against the receipt's arithmetic. A near tie gives no total. */
export function findTotal(rows: AmountRow[]): Candidate | undefined {
  const [best, ...others] = rows
    .filter(row => row.amount > 0)
    .map(row => ({ ...row, score: scoreRow(row, rows) }))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_SCORE) return undefined;

  const runnerUp = others.find(({ amount }) => amount !== best.amount);
  if (runnerUp && best.score - runnerUp.score < MIN_SCORE_MARGIN) return undefined;

  const confidence = best.score >= CONFIRMED_SCORE ? 0.98 : best.confidence * 0.9;
  return { value: formatAmount(best.amount), confidence };
}
