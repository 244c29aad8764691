import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { hasPlan, NO_ENTITLEMENT } from '../../../domain/entitlement';
import { PRODUCT_IDS } from '../../../domain/product';
import { deriveEntitlement } from './deriveEntitlement';

const toTime = date => new Date(`${date}T12:00`).getTime();
const toTimestamp = date => new Date(toTime(date)).toISOString();

const NOW = new Date(toTime('2027-03-10'));

function buildPurchase(fields = {}) {
  return {
    productId: 'gable.monthly',
    state: 'owned',
    purchaseTime: toTime('2027-03-05'),
    willRenew: true,
    ...fields,
  };
}

const LIFETIME_PURCHASE = buildPurchase({ productId: 'gable.lifetime', willRenew: false });

describe('both stores', () => {
  it('maps no purchases to none', () => {
    expect(deriveEntitlement([], null, NOW)).toEqual(NO_ENTITLEMENT);
  });

  it.each([true, false])('prefers Lifetime to a subscription whose willRenew is %s', willRenew => {
    const purchases = [buildPurchase({ willRenew }), LIFETIME_PURCHASE];

    expect(deriveEntitlement(purchases, null, NOW)).toMatchObject({
      status: 'lifetime',
      productId: 'gable.lifetime',
      expiresAt: null,
      willRenew,
    });
  });

  it('grants a plan exactly when a known product is owned', () => {
    const purchaseArbitrary = fc
      .record({
        productId: fc.constantFrom(...PRODUCT_IDS, 'other.product'),
        state: fc.constantFrom('owned', 'pending', 'ended'),
        expirationTime: fc.constantFrom(undefined, toTime('2027-04-05')),
      })
      .map(buildPurchase);
    fc.assert(
      fc.property(fc.array(purchaseArbitrary, { maxLength: 4 }), purchases => {
        const expected = purchases.some(
          ({ productId, state }) => state === 'owned' && productId !== 'other.product',
        );

        expect(hasPlan(deriveEntitlement(purchases, null, NOW))).toBe(expected);
      }),
    );
  });
});

describe('App Store', () => {
  it.each([
    [true, 'trial'],
    [false, 'active'],
  ])('maps isTrial %s to %s, with the exact expiration', (isTrial, status) => {
    const purchase = buildPurchase({ isTrial, expirationTime: toTime('2027-03-12') });

    expect(deriveEntitlement([purchase], null, NOW)).toEqual({
      status,
      productId: 'gable.monthly',
      expiresAt: toTimestamp('2027-03-12'),
      isExpirationEstimated: false,
      willRenew: true,
    });
  });

  it('extends a subscription to the end of its billing grace period', () => {
    const purchase = buildPurchase({
      expirationTime: toTime('2027-03-06'),
      gracePeriodEndTime: toTime('2027-03-22'),
    });

    expect(deriveEntitlement([purchase], null, NOW)).toMatchObject({
      status: 'active',
      expiresAt: toTimestamp('2027-03-22'),
      isExpirationEstimated: true,
    });
  });

  it('maps a history to its newest subscription, expired', () => {
    const purchases = [
      buildPurchase({
        state: 'ended',
        productId: 'gable.annual',
        purchaseTime: toTime('2025-01-01'),
      }),
      buildPurchase({ state: 'ended', expirationTime: toTime('2027-03-08') }),
    ];

    expect(deriveEntitlement(purchases, null, NOW)).toMatchObject({
      status: 'expired',
      productId: 'gable.monthly',
      expiresAt: toTimestamp('2027-03-08'),
    });
  });

  it('maps a refunded Lifetime to expired', () => {
    const purchase = { ...LIFETIME_PURCHASE, state: 'ended' };

    expect(deriveEntitlement([purchase], null, NOW).status).toBe('expired');
  });
});

describe('Google Play', () => {
  const trial = { purchaseTime: toTime('2027-03-05'), endTime: toTime('2027-03-12') };

  it('maps a subscription within its recorded trial to trial', () => {
    expect(deriveEntitlement([buildPurchase()], trial, NOW)).toMatchObject({
      status: 'trial',
      expiresAt: toTimestamp('2027-03-12'),
    });
  });

  it('counts anniversaries from the end of the trial', () => {
    expect(deriveEntitlement([buildPurchase()], trial, new Date(trial.endTime))).toMatchObject({
      status: 'active',
      expiresAt: toTimestamp('2027-04-12'),
    });
  });

  it('ignores the trial of another purchase', () => {
    const purchase = buildPurchase({ purchaseTime: toTime('2027-03-07') });

    expect(deriveEntitlement([purchase], trial, NOW).status).toBe('active');
  });

  it.each([
    ['gable.monthly', '2027-03-05', '2027-04-05'],
    ['gable.monthly', '2026-12-31', '2027-03-31'],
    ['gable.annual', '2024-02-29', '2028-02-29'],
  ])('estimates that %s bought on %s next renews on %s', (productId, purchaseDate, expected) => {
    const purchase = buildPurchase({ productId, purchaseTime: toTime(purchaseDate) });

    expect(deriveEntitlement([purchase], null, NOW)).toMatchObject({
      status: 'active',
      expiresAt: toTimestamp(expected),
      isExpirationEstimated: true,
    });
  });

  it('estimates a monthly expiration within the coming month, at any age', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 3650 * millisecondsInDay }), ageMs => {
        const purchase = buildPurchase({ purchaseTime: NOW.getTime() - ageMs });

        const { expiresAt } = deriveEntitlement([purchase], null, NOW);

        const remainingMs = Date.parse(expiresAt) - NOW.getTime();
        expect(remainingMs).toBeGreaterThan(0);
        expect(remainingMs).toBeLessThan(32 * millisecondsInDay);
      }),
    );
  });

  it('maps a pending purchase to none', () => {
    expect(deriveEntitlement([buildPurchase({ state: 'pending' })], null, NOW)).toEqual(
      NO_ENTITLEMENT,
    );
  });
});
