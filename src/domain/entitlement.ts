import { millisecondsInDay } from 'date-fns/constants';
import type { ProductId } from './product';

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

/** How long a subscription that the store has not confirmed still allows editing past `expiresAt`. */
const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

/** True for a trial, a subscription and Lifetime, regardless of `expiresAt`. */
export function hasPlan({ status }: Entitlement): boolean {
  return status !== 'none' && status !== 'expired';
}

export function isSubscribed({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

/** Returns null when editing is allowed. */
export function getReadOnlyReason(
  entitlement: Entitlement | null,
  now: Date,
): ReadOnlyReason | null {
  if (entitlement === null || entitlement.status === 'none') return 'neverStarted';
  if (entitlement.status === 'expired') return 'ended';
  if (entitlement.status === 'lifetime' || entitlement.expiresAt === null) return null;
  return now.getTime() > Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS ? 'unverified' : null;
}

/** Returns the milliseconds until `expiresAt`, then until its grace period has passed, then null. */
export function getNextCheckDelay(entitlement: Entitlement, now: Date): number | null {
  if (!isSubscribed(entitlement) || entitlement.expiresAt === null) return null;
  const expirationDelay = Date.parse(entitlement.expiresAt) - now.getTime();
  return [expirationDelay, expirationDelay + OFFLINE_GRACE_MS + 1].find(delay => delay > 0) ?? null;
}

/** Google Play keeps no history, so only `cached` distinguishes an ended plan from none. */
export function mergeEntitlement(cached: Entitlement, reported: Entitlement): Entitlement {
  if (reported.status !== 'none' || cached.status === 'none') return reported;
  return { ...cached, status: 'expired', willRenew: false };
}
