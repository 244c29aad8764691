import { addMonths } from 'date-fns/addMonths';
import type { StorePurchase } from 'store-billing';
import { NO_ENTITLEMENT, type Entitlement } from '../../../domain/entitlement';
import {
  BILLING_PERIODS,
  isSubscriptionId,
  LIFETIME_ID,
  type SubscriptionId,
} from '../../../domain/product';
import type { TrialRecord } from './trialRecord';

type Subscription = StorePurchase & { productId: SubscriptionId };

function isSubscription(purchase: StorePurchase): purchase is Subscription {
  return isSubscriptionId(purchase.productId);
}

function mapAppStoreSubscription(subscription: Subscription, expirationTime: number): Entitlement {
  const { productId, isTrial, gracePeriodEndTime = 0, willRenew } = subscription;
  return {
    status: isTrial ? 'trial' : 'active',
    productId,
    expiresAt: new Date(Math.max(expirationTime, gracePeriodEndTime)).toISOString(),
    isExpirationEstimated: gracePeriodEndTime > expirationTime,
    willRenew,
  };
}

function getNextAnniversary(startTime: number, periodMonthCount: number, now: Date): Date {
  let monthCount = periodMonthCount;
  while (addMonths(startTime, monthCount) <= now) monthCount += periodMonthCount;
  return addMonths(startTime, monthCount);
}

/** Google Play reports no trial phase or expiration, and `purchaseTime` ignores renewals. */
function mapPlaySubscription(
  { productId, purchaseTime, willRenew }: Subscription,
  trial: TrialRecord | null,
  now: Date,
): Entitlement {
  const estimate = { productId, willRenew, isExpirationEstimated: true };
  const trialEndTime = trial?.purchaseTime === purchaseTime ? trial.endTime : null;
  if (trialEndTime !== null && now.getTime() < trialEndTime) {
    return { ...estimate, status: 'trial', expiresAt: new Date(trialEndTime).toISOString() };
  }
  const { monthCount } = BILLING_PERIODS[productId];
  const anniversary = getNextAnniversary(trialEndTime ?? purchaseTime, monthCount, now);
  return { ...estimate, status: 'active', expiresAt: anniversary.toISOString() };
}

function mapHistory(endedPurchases: StorePurchase[]): Entitlement {
  const subscription = endedPurchases.find(isSubscription);
  if (subscription) {
    const { productId, expirationTime } = subscription;
    const expiresAt = expirationTime === undefined ? null : new Date(expirationTime).toISOString();
    return { ...NO_ENTITLEMENT, status: 'expired', productId, expiresAt };
  }
  const isLifetimeRefunded = endedPurchases.some(({ productId }) => productId === LIFETIME_ID);
  if (isLifetimeRefunded) return { ...NO_ENTITLEMENT, status: 'expired', productId: LIFETIME_ID };
  return NO_ENTITLEMENT;
}

/** Lifetime takes precedence, then the newest owned subscription, then the history. */
export function deriveEntitlement(
  purchases: StorePurchase[],
  trial: TrialRecord | null,
  now: Date,
): Entitlement {
  const sortedPurchases = [...purchases].sort(
    (first, second) => second.purchaseTime - first.purchaseTime,
  );
  const ownedPurchases = sortedPurchases.filter(({ state }) => state === 'owned');
  const subscriptions = ownedPurchases.filter(isSubscription);

  if (ownedPurchases.some(({ productId }) => productId === LIFETIME_ID)) {
    const willRenew = subscriptions.some(subscription => subscription.willRenew);
    return { ...NO_ENTITLEMENT, status: 'lifetime', productId: LIFETIME_ID, willRenew };
  }

  const [subscription] = subscriptions;
  if (!subscription) return mapHistory(sortedPurchases.filter(({ state }) => state === 'ended'));
  return subscription.expirationTime === undefined
    ? mapPlaySubscription(subscription, trial, now)
    : mapAppStoreSubscription(subscription, subscription.expirationTime);
}
