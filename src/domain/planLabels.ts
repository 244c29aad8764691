import { countDaysBetween, formatDate, toCalendarDate, type CalendarDate } from './calendarDate';
import type { Entitlement, ReadOnlyReason } from './entitlement';
import { BILLING_PERIODS, LIFETIME_ID, PLAN_NAMES, type Product } from './product';
import { formatCount, joinParts } from './text';

export interface PlanSummary {
  title: string;
  message: string;
}

export const READ_ONLY_SUMMARIES: Record<ReadOnlyReason, PlanSummary> = {
  neverStarted: { title: 'No plan yet', message: 'Start one to add records.' },
  ended: { title: 'Your plan has ended', message: 'Your records are all here.' },
  unverified: { title: 'Couldn’t verify your plan', message: 'Go online to edit again.' },
};

/** Returns text such as "Per year · 7 days free". */
export function describeBilling({ id, trialDayCount }: Product): string {
  if (id === LIFETIME_ID) return 'Pay once';
  const trial = trialDayCount !== null && `${formatCount(trialDayCount, 'day')} free`;
  return joinParts([`Per ${BILLING_PERIODS[id].unit}`, trial]);
}

export function getPurchaseLabel({ id, displayPrice, trialDayCount }: Product): string {
  if (id === LIFETIME_ID) return `Buy Lifetime for ${displayPrice}`;
  if (trialDayCount !== null) return `Start ${trialDayCount}-day free trial`;
  return `Subscribe for ${displayPrice} a ${BILLING_PERIODS[id].unit}`;
}

/** Returns the charge, renewal and cancellation terms that the stores require before a purchase. */
export function describeTerms({ id, displayPrice, trialDayCount }: Product): string {
  if (id === LIFETIME_ID) {
    return `One payment of ${displayPrice}, with nothing to renew. Add and edit for as long as you like.`;
  }
  const charge = `${displayPrice} a ${BILLING_PERIODS[id].unit}`;
  const terms = `${charge}, renewing automatically. Cancel in Settings. Your records stay yours.`;
  return trialDayCount === null ? terms : `Then ${terms}`;
}

/** Describes a plan that allows editing. An estimated or past date is never shown as a renewal. */
export function summarizePlan(entitlement: Entitlement, today: CalendarDate): PlanSummary {
  const { status, productId, expiresAt, isExpirationEstimated, willRenew } = entitlement;
  if (status === 'lifetime') return { title: 'Lifetime', message: 'Yours for good. Thank you.' };

  const title = productId ? `${PLAN_NAMES[productId]} plan` : 'Your plan';
  const endDate = expiresAt === null ? null : toCalendarDate(new Date(expiresAt));
  const isUpcoming = endDate !== null && endDate >= today;
  if (isUpcoming && status === 'trial') {
    const dayCount = countDaysBetween(today, endDate);
    const remaining = dayCount === 0 ? 'Ends today' : `${formatCount(dayCount, 'day')} left`;
    const nextPlan = willRenew && productId !== null && `then ${PLAN_NAMES[productId]}`;
    return { title: 'Free trial', message: joinParts([remaining, nextPlan], ', ') };
  }
  if (isUpcoming && !isExpirationEstimated) {
    return { title, message: `${willRenew ? 'Renews' : 'Ends'} ${formatDate(endDate)}` };
  }
  return { title, message: willRenew ? 'Renews automatically' : 'Won’t renew' };
}
