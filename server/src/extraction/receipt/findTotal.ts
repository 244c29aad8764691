import type { Candidate } from '../Candidate';
import type { AmountRole, AmountRow } from './amountRows';
import { formatAmount } from './amounts';

const ROLE_SCORES: Record<AmountRole, number> = {
  total: 3,
  balance: 3,
  tender: 1,
  subtotal: 0,
  other: 0,
  change: -Infinity,
};
const EVIDENCE_SCORES = { lastTotal: 1.5, lastCharge: 1, sum: 2, netPayment: 3, tender: 1 };
const MIN_SCORE = 3;
/** A caption together with arithmetic that confirms it. */
const CONFIRMED_SCORE = 5;

/** Whether the amounts directly above add up to this one. The last may be an unsigned deduction. */
function isSumOfPrecedingRows(row: AmountRow, rows: AmountRow[]): boolean {
  const [adjustment = 0, ...amounts] = rows
    .slice(0, rows.indexOf(row))
    .map(({ amount }) => amount)
    .reverse();
  let sum = 0;
  return amounts.some(amount => {
    sum += amount;
    return sum + adjustment === row.amount || sum - adjustment === row.amount;
  });
}

/** With or without a caption, the total stands between the subtotal and the payment. */
function isLastCharge(row: AmountRow, rows: AmountRow[]): boolean {
  const paymentIndex = rows.findIndex(({ role }) => role === 'tender' || role === 'change');
  const charges = paymentIndex < 0 ? rows : rows.slice(0, paymentIndex);
  // A photo that ends at the subtotal may have cut off the total.
  const isCutOff = paymentIndex < 0 && row.role === 'subtotal';
  return row === charges.at(-1) && !isCutOff && charges.some(({ role }) => role === 'subtotal');
}

function scoreRow(row: AmountRow, rows: AmountRow[]): number {
  const tenders = rows.filter(other => other.role === 'tender');
  const change = rows.find(other => other.role === 'change');

  let score = ROLE_SCORES[row.role];
  if (row === rows.findLast(other => other.role === 'total')) score += EVIDENCE_SCORES.lastTotal;
  if (isLastCharge(row, rows)) score += EVIDENCE_SCORES.lastCharge;
  if (isSumOfPrecedingRows(row, rows)) score += EVIDENCE_SCORES.sum;
  if (change && tenders.some(({ amount }) => amount - Math.abs(change.amount) === row.amount)) {
    score += EVIDENCE_SCORES.netPayment;
  } else if (tenders.some(tender => tender !== row && Math.abs(tender.amount) === row.amount)) {
    score += EVIDENCE_SCORES.tender;
  }
  return score;
}

/** What remains to pay after a deposit is less than the cost. */
function isRemainingBalance(row: AmountRow, rows: AmountRow[]): boolean {
  return (
    row.role === 'balance' &&
    rows.some(other => other.role === 'total' && other.amount > row.amount)
  );
}

/** Weighs each amount's caption against the receipt's arithmetic. A tie gives no total. */
export function findTotal(rows: AmountRow[]): Candidate | undefined {
  const [best, ...others] = rows
    .filter(row => row.amount > 0 && !isRemainingBalance(row, rows))
    .map(row => ({ ...row, score: scoreRow(row, rows) }))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_SCORE) return undefined;
  if (others.some(({ amount, score }) => score === best.score && amount !== best.amount)) {
    return undefined;
  }
  const confidence = best.score >= CONFIRMED_SCORE ? 0.98 : best.confidence * 0.9;
  return { value: formatAmount(best.amount), confidence };
}
