import type { AmountRow } from './amountRows';

const LEGIBLE_CONFIDENCE = 0.7;
/** In hundredths. */
const MAX_ROUNDING = 10;

function isPayment({ role }: AmountRow): boolean {
  return role === 'tender' || role === 'change';
}

/** A photo that ends at the subtotal does not show the total. */
function isCutOff(rows: AmountRow[]): boolean {
  return rows.at(-1)?.role === 'subtotal';
}

/** The later row that equals `total` plus the tax, fees or rounding between the two. */
function findAdjustedTotal(total: AmountRow, rows: AmountRow[]): AmountRow | undefined {
  let adjustment = 0;
  for (const row of rows.slice(rows.indexOf(total) + 1)) {
    // The minus sign of a rounding is often lost.
    const isRoundedDown = adjustment <= MAX_ROUNDING && row.amount === total.amount - adjustment;
    const isAdjusted = adjustment >= -MAX_ROUNDING && row.amount === total.amount + adjustment;
    if (adjustment !== 0 && (isAdjusted || isRoundedDown)) return row;
    if (isPayment(row)) return undefined;
    adjustment += row.amount;
  }
  return undefined;
}

export function isSuperseded(row: AmountRow, rows: AmountRow[]): boolean {
  return row.role === 'total' && findAdjustedTotal(row, rows) !== undefined;
}

/** Later totals include discounts and rounding. A much smaller one sums something else, like tax. */
export function isFinalTotal(row: AmountRow, rows: AmountRow[]): boolean {
  const changeIndex = rows.findIndex(({ role }) => role === 'change');
  const totals = (changeIndex < 0 ? rows : rows.slice(0, changeIndex)).filter(
    ({ role }) => role === 'total',
  );
  const maxAmount = Math.max(...totals.map(({ amount }) => amount));
  const lastTotal = totals.findLast(({ amount }) => amount * 2 > maxAmount);
  return lastTotal !== undefined && row === (findAdjustedTotal(lastTotal, rows) ?? lastTotal);
}

/** Whether the amounts directly above add up to this one. The last may be an unsigned deduction. */
export function isSumOfPrecedingRows(row: AmountRow, rows: AmountRow[]): boolean {
  const [adjustment = 0, ...amounts] = rows
    .slice(0, rows.indexOf(row))
    .map(({ amount }) => amount)
    .filter(amount => amount !== 0)
    .reverse();
  let sum = 0;
  return amounts.some(amount => {
    sum += amount;
    return sum + adjustment === row.amount || sum - adjustment === row.amount;
  });
}

/** With or without a caption, the total stands between the subtotal and the payment. */
export function isLastCharge(row: AmountRow, rows: AmountRow[]): boolean {
  const paymentIndex = rows.findIndex(isPayment);
  const charges = paymentIndex < 0 ? rows : rows.slice(0, paymentIndex);
  return (
    row === charges.at(-1) && !isCutOff(rows) && charges.some(({ role }) => role === 'subtotal')
  );
}

/** Whether the amount is what was tendered less the change. */
export function isNetPayment({ amount }: AmountRow, rows: AmountRow[]): boolean {
  const change = rows.find(({ role }) => role === 'change');
  if (!change) return false;
  return rows.some(row => row.role === 'tender' && row.amount - Math.abs(change.amount) === amount);
}

export function isRepeated(row: AmountRow, rows: AmountRow[]): boolean {
  const isCaptioned = row.role !== 'other' && row.role !== 'subtotal';
  return isCaptioned && rows.some(other => other !== row && Math.abs(other.amount) === row.amount);
}

export function isOnlyAmount({ amount }: AmountRow, rows: AmountRow[]): boolean {
  return !isCutOff(rows) && rows.every(row => Math.abs(row.amount) === amount);
}

export function isIllegible({ confidence }: AmountRow): boolean {
  return confidence < LEGIBLE_CONFIDENCE;
}

/** What remains to pay after a deposit is less than the cost. */
export function isRemainingBalance({ role, amount }: AmountRow, rows: AmountRow[]): boolean {
  return (
    role === 'balance' &&
    rows.some(row => row.role === 'total' && row.amount > amount + MAX_ROUNDING)
  );
}
