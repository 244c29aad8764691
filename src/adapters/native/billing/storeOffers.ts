import type { StoreOffer } from 'store-billing';
import { PRODUCT_IDS, type Product, type ProductId } from '../../../domain/product';

const DAY_COUNTS: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Returns the days of an ISO 8601 duration, such as `P1W` or `P1W3D`. */
function parseDayCount(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)]
    .map(([, count, unit = '']) => Number(count) * (DAY_COUNTS[unit] ?? 0))
    .reduce((total, dayCount) => total + dayCount, 0);
}

/** Returns null unless `offer` is a free period followed by the regular price. */
export function getTrialDayCount({ pricingPhases }: StoreOffer): number | null {
  const [firstPhase] = pricingPhases;
  if (pricingPhases.length !== 2 || firstPhase?.price !== 0 || !firstPhase.period) return null;
  return parseDayCount(firstPhase.period);
}

/** Prefers a free trial to the regular price. The app cannot state the terms of any other offer. */
export function selectOffer(offers: StoreOffer[], productId: ProductId): StoreOffer | undefined {
  const productOffers = offers.filter(offer => offer.productId === productId);
  return (
    productOffers.find(offer => getTrialDayCount(offer) !== null) ??
    productOffers.find(offer => offer.pricingPhases.length === 1)
  );
}

export function listProducts(offers: StoreOffer[]): Product[] {
  return PRODUCT_IDS.flatMap(id => {
    const offer = selectOffer(offers, id);
    const regularPhase = offer?.pricingPhases.at(-1);
    if (!offer || !regularPhase) return [];
    const { displayPrice, price } = regularPhase;
    return { id, displayPrice, price, trialDayCount: getTrialDayCount(offer) };
  });
}
