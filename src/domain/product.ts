export const SUBSCRIPTION_IDS = ['gable.annual', 'gable.monthly'] as const;
export const LIFETIME_ID = 'gable.lifetime';
/** In display order. */
export const PRODUCT_IDS = [...SUBSCRIPTION_IDS, LIFETIME_ID] as const;

export type SubscriptionId = (typeof SUBSCRIPTION_IDS)[number];
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PLAN_NAMES: Record<ProductId, string> = {
  'gable.annual': 'Annual',
  'gable.monthly': 'Monthly',
  'gable.lifetime': 'Lifetime',
};

export const BILLING_PERIODS: Record<SubscriptionId, { unit: string; monthCount: number }> = {
  'gable.annual': { unit: 'year', monthCount: 12 },
  'gable.monthly': { unit: 'month', monthCount: 1 },
};

export interface Product {
  id: ProductId;
  /** Localized by the store. */
  displayPrice: string;
  /** In major units of the store's currency. Only for comparing products. */
  price: number;
  /** Null when the product has no free trial or the user is not eligible for it. */
  trialDayCount: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

export function isSubscriptionId(productId: string): productId is SubscriptionId {
  return SUBSCRIPTION_IDS.some(subscriptionId => subscriptionId === productId);
}

/** Returns how much less Annual costs than a year of Monthly, rounded down, or null if nothing. */
export function getAnnualSavingPercentage(products: Product[]): number | null {
  const annual = products.find(({ id }) => id === 'gable.annual');
  const monthly = products.find(({ id }) => id === 'gable.monthly');
  if (!annual || !monthly) return null;
  const yearlyTotal = monthly.price * BILLING_PERIODS['gable.annual'].monthCount;
  const percentage = Math.floor((100 * (yearlyTotal - annual.price)) / yearlyTotal);
  return percentage > 0 ? percentage : null;
}
