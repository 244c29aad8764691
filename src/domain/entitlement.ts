import { millisecondsInDay } from 'date-fns/constants';

export const PRODUCT_IDS = ['gable.annual', 'gable.monthly', 'gable.lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** Localized by the store. */
  displayPrice: string;
  /** Null when the product has no free trial or the user is not eligible for it. */
  trialDayCount: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

export type EntitlementStatus = 'trial' | 'active' | 'lifetime' | 'expired' | 'none';

export interface Entitlement {
  status: EntitlementStatus;
  productId: ProductId | null;
  /** An ISO 8601 timestamp. */
  expiresAt: string | null;
  /** True when `expiresAt` is not a billing date from the store, so it must not be shown as one. */
  isExpirationEstimated: boolean;
  /** True while a subscription is set to renew, which it can be alongside Lifetime. */
  willRenew: boolean;
}

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  productId: null,
  expiresAt: null,
  isExpirationEstimated: false,
  willRenew: false,
};

export interface CachedEntitlement extends Entitlement {
  /** An ISO 8601 timestamp of the last verification by the store. */
  checkedAt: string;
}

export type ReadOnlyReason = 'neverStarted' | 'ended' | 'unverified';

const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

/** Returns null when editing is allowed. */
export function getReadOnlyReason(
  entitlement: CachedEntitlement | null,
  now: Date,
): ReadOnlyReason | null {
  if (entitlement === null || entitlement.status === 'none') return 'neverStarted';
  if (entitlement.status === 'expired') return 'ended';
  if (entitlement.status === 'lifetime' || entitlement.expiresAt === null) return null;
  return now.getTime() > Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS ? 'unverified' : null;
}
