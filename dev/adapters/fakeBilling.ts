import { addDays } from 'date-fns/addDays';
import type { Billing } from '../../src/adapters/Billing';
import type { Clock } from '../../src/adapters/Clock';
import {
  NO_ENTITLEMENT,
  type Entitlement,
  type EntitlementStatus,
  type Product,
  type ProductId,
} from '../../src/domain/entitlement';
import { createListenerSet } from './listenerSet';

const TRIAL_DAY_COUNT = 7;
const REMAINING_DAY_COUNTS = { trial: TRIAL_DAY_COUNT, active: 30, expired: -10 };

const PRODUCTS: Product[] = [
  { id: 'gable.annual', displayPrice: '$19.99', trialDayCount: TRIAL_DAY_COUNT },
  { id: 'gable.monthly', displayPrice: '$2.99', trialDayCount: TRIAL_DAY_COUNT },
  { id: 'gable.lifetime', displayPrice: '$49.99', trialDayCount: null },
];

export function createEntitlement(
  status: EntitlementStatus,
  now: Date,
  productId: ProductId = 'gable.annual',
): Entitlement {
  if (status === 'none') return NO_ENTITLEMENT;
  if (status === 'lifetime') return { ...NO_ENTITLEMENT, status, productId: 'gable.lifetime' };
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
}

interface FakeBillingOptions {
  clock: Clock;
  initialEntitlement?: Entitlement | Promise<Entitlement>;
}

export function createFakeBilling({
  clock,
  initialEntitlement = NO_ENTITLEMENT,
}: FakeBillingOptions): FakeBilling {
  const { addListener, notifyListeners } = createListenerSet<Entitlement>();
  let entitlement = initialEntitlement;

  function setStatus(status: EntitlementStatus, productId?: ProductId) {
    entitlement = createEntitlement(status, clock.getCurrentTime(), productId);
    notifyListeners(entitlement);
  }

  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      const subscriptionStatus = (await entitlement).status === 'none' ? 'trial' : 'active';
      setStatus(productId === 'gable.lifetime' ? 'lifetime' : subscriptionStatus, productId);
      return 'purchased';
    },
    restore: async () => entitlement,
    getEntitlement: async () => entitlement,
    onChange: addListener,
    setStatus,
  };
}
