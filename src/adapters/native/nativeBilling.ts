import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import StoreBilling, { type StoreOffer, type StorePurchase } from 'store-billing';
import type { Entitlement } from '../../domain/entitlement';
import {
  isSubscriptionId,
  LIFETIME_ID,
  SUBSCRIPTION_IDS,
  type ProductId,
  type PurchaseOutcome,
} from '../../domain/product';
import type { Adapters } from '../Adapters';
import type { Billing } from '../Billing';
import { deriveEntitlement } from './billing/deriveEntitlement';
import { getTrialDayCount, listProducts, selectOffer } from './billing/storeOffers';
import { readTrialRecord, writeTrialRecord } from './billing/trialRecord';

/** A completed purchase counts for this long even if the store's cache does not list it yet. */
const RECENT_PURCHASE_TTL_MS = millisecondsInMinute;

function getOffers(): Promise<StoreOffer[]> {
  return StoreBilling.getOffers([...SUBSCRIPTION_IDS], [LIFETIME_ID]);
}

/** Returns the subscription that buying `productId` replaces. Lifetime cannot replace one. */
function findReplacedPurchase(
  purchases: StorePurchase[],
  productId: ProductId,
): StorePurchase | undefined {
  if (productId === LIFETIME_ID) return undefined;
  return purchases.find(
    purchase =>
      purchase.state === 'owned' &&
      isSubscriptionId(purchase.productId) &&
      purchase.productId !== productId,
  );
}

/** Call once, at launch, so that transactions completed while the app was closed are finished. */
export function createNativeBilling({
  clock,
  fileStore,
}: Pick<Adapters, 'clock' | 'fileStore'>): Billing {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let recentPurchase: { purchase: StorePurchase; completionTime: number } | null = null;

  function includeRecentPurchase(purchases: StorePurchase[]): StorePurchase[] {
    if (!recentPurchase) return purchases;
    const { purchase, completionTime } = recentPurchase;
    const ageMs = clock.getCurrentTime().getTime() - completionTime;
    const isListed = purchases.some(
      ({ productId, state }) => productId === purchase.productId && state === 'owned',
    );
    return isListed || ageMs > RECENT_PURCHASE_TTL_MS ? purchases : [...purchases, purchase];
  }

  async function resolveEntitlement(purchases: StorePurchase[]): Promise<Entitlement> {
    const trial = await readTrialRecord(fileStore);
    return deriveEntitlement(includeRecentPurchase(purchases), trial, clock.getCurrentTime());
  }

  async function emitChange(purchases: StorePurchase[]): Promise<void> {
    const entitlement = await resolveEntitlement(purchases);
    listeners.forEach(listener => listener(entitlement));
  }

  async function recordPurchase(purchase: StorePurchase, offer: StoreOffer): Promise<void> {
    recentPurchase = { purchase, completionTime: clock.getCurrentTime().getTime() };
    const trialDayCount = getTrialDayCount(offer);
    if (trialDayCount === null) return;
    const { purchaseTime } = purchase;
    const endTime = purchaseTime + trialDayCount * millisecondsInDay;
    await writeTrialRecord(fileStore, { purchaseTime, endTime });
  }

  async function resolveExistingPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    const purchases = await StoreBilling.getPurchases();
    const state = purchases.find(purchase => purchase.productId === productId)?.state;
    if (state === 'pending') return 'pending';
    if (state !== 'owned') return 'refused';
    await emitChange(purchases);
    return 'purchased';
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const [offers, purchases] = await Promise.all([getOffers(), StoreBilling.getPurchases()]);
    const offer = selectOffer(offers, productId);
    if (!offer) throw new Error(`The store has no offer for productId "${productId}"`);

    const replacedPurchase = findReplacedPurchase(purchases, productId);
    const { outcome, purchase } = await StoreBilling.purchaseProduct(
      productId,
      offer.offerToken ?? null,
      replacedPurchase?.productId ?? null,
      replacedPurchase?.purchaseToken ?? null,
    );
    if (outcome === 'alreadyOwned') return resolveExistingPurchase(productId);
    if (purchase) {
      await recordPurchase(purchase, offer);
      await emitChange(purchases);
    }
    return outcome;
  }

  StoreBilling.onPurchasesChanged(() =>
    // After a failure, the app's next `getEntitlement` call reports the change.
    StoreBilling.getPurchases().then(emitChange, () => undefined),
  );
  StoreBilling.startObserving();

  return {
    getProducts: async () => listProducts(await getOffers()),
    purchase: purchaseProduct,
    restore: async () => resolveEntitlement(await StoreBilling.restorePurchases()),
    getEntitlement: async () => resolveEntitlement(await StoreBilling.getPurchases()),
    openSubscriptionManagement: () => StoreBilling.openSubscriptionManagement(),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
