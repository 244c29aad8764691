import { addDays } from 'date-fns/addDays';
import type { Billing } from '../../src/adapters/Billing';
import type { Clock } from '../../src/adapters/Clock';
import {
  NO_ENTITLEMENT,
  type Entitlement,
  type EntitlementStatus,
} from '../../src/domain/entitlement';
import { LIFETIME_ID, type Product, type ProductId } from '../../src/domain/product';
import { createListenerSet } from './listenerSet';

/**
 * `slow` holds every call until the behavior changes, and `unreachable` rejects it. The last three
 * are the outcome of each purchase.
 */
export const STORE_BEHAVIORS = [
  'normal',
  'slow',
  'unreachable',
  'pending',
  'cancelled',
  'refused',
] as const;
type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const TRIAL_DAY_COUNT = 7;
const REMAINING_DAY_COUNTS = { trial: TRIAL_DAY_COUNT, active: 30, expired: -10 };

const PRODUCTS: Product[] = [
  { id: 'gable.annual', displayPrice: '$19.99', price: 19.99, trialDayCount: TRIAL_DAY_COUNT },
  { id: 'gable.monthly', displayPrice: '$2.99', price: 2.99, trialDayCount: TRIAL_DAY_COUNT },
  { id: 'gable.lifetime', displayPrice: '$49.99', price: 49.99, trialDayCount: null },
];

export function createEntitlement(
  status: EntitlementStatus,
  now: Date,
  productId: ProductId = 'gable.annual',
): Entitlement {
  if (status === 'none') return NO_ENTITLEMENT;
  if (status === 'lifetime') return { ...NO_ENTITLEMENT, status, productId: LIFETIME_ID };
  return {
    status,
    productId,
    expiresAt: addDays(now, REMAINING_DAY_COUNTS[status]).toISOString(),
    isExpirationEstimated: false,
    willRenew: status !== 'expired',
  };
}

export interface FakeBilling extends Billing {
  /** Changes what the store reports, and fires `onChange`. */
  setStatus(status: EntitlementStatus): void;
  /** Changes what the store reports without an event, as an expiration or a cancellation does. */
  setEntitlement(entitlement: Entitlement): void;
  setBehavior(behavior: StoreBehavior): void;
}

interface FakeBillingOptions {
  clock: Clock;
  initialEntitlement?: Entitlement | Promise<Entitlement>;
}

/** Only a user who never had a plan is eligible for the trial. */
export function createFakeBilling({
  clock,
  initialEntitlement = NO_ENTITLEMENT,
}: FakeBillingOptions): FakeBilling {
  const { addListener, notifyListeners } = createListenerSet<Entitlement>();
  const suspendedCalls: (() => void)[] = [];
  let entitlement = initialEntitlement;
  let behavior: StoreBehavior = 'normal';

  async function getEntitlement(): Promise<Entitlement> {
    while (behavior === 'slow') await new Promise<void>(resolve => suspendedCalls.push(resolve));
    if (behavior === 'unreachable') throw new Error('The fake store is unreachable');
    return entitlement;
  }

  function emitChange(nextEntitlement: Entitlement) {
    entitlement = nextEntitlement;
    notifyListeners(nextEntitlement);
  }

  return {
    async getProducts() {
      const { status } = await getEntitlement();
      return status === 'none'
        ? PRODUCTS
        : PRODUCTS.map(product => ({ ...product, trialDayCount: null }));
    },
    async purchase(productId) {
      const { status, willRenew } = await getEntitlement();
      if (behavior === 'pending' || behavior === 'cancelled' || behavior === 'refused') {
        return behavior;
      }
      const now = clock.getCurrentTime();
      emitChange(
        productId === LIFETIME_ID
          ? { ...createEntitlement('lifetime', now), willRenew }
          : createEntitlement(status === 'none' ? 'trial' : 'active', now, productId),
      );
      return 'purchased';
    },
    restore: getEntitlement,
    getEntitlement,
    /** Acts as a user who cancels the subscription on the store's page. */
    async openSubscriptionManagement() {
      emitChange({ ...(await getEntitlement()), willRenew: false });
    },
    onChange: addListener,
    setStatus: status => emitChange(createEntitlement(status, clock.getCurrentTime())),
    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
      suspendedCalls.splice(0).forEach(resumeCall => resumeCall());
    },
  };
}
