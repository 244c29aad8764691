import StoreBilling from 'store-billing';
import { createFakeClock } from '../../../dev/adapters/fakeDevice';
import { createMemoryFileStore } from '../../../dev/adapters/memoryFileStore';
import { createNativeBilling } from './nativeBilling';

jest.mock('store-billing', () => ({
  startObserving: jest.fn(),
  getOffers: jest.fn(),
  getPurchases: jest.fn(),
  restorePurchases: jest.fn(),
  purchaseProduct: jest.fn(),
  onPurchasesChanged: jest.fn(),
}));

const NOW = new Date('2027-01-08T12:00:00.000Z');
const FREE_PHASE = { displayPrice: 'Free', price: 0, period: 'P1W' };
const ANNUAL_PHASE = { displayPrice: '£18.00', price: 18, period: 'P1Y' };
const DISCOUNTED_PHASE = { displayPrice: '£9.00', price: 9, period: 'P1Y' };

const LIFETIME_OFFER = {
  productId: 'gable.lifetime',
  pricingPhases: [{ displayPrice: '£45.00', price: 45 }],
};

function buildAnnualOffer(offerToken, ...introductoryPhases) {
  return {
    productId: 'gable.annual',
    offerToken,
    pricingPhases: [...introductoryPhases, ANNUAL_PHASE],
  };
}

function buildPurchase(productId, fields = {}) {
  return { productId, state: 'owned', purchaseTime: NOW.getTime(), willRenew: true, ...fields };
}

const MONTHLY_PURCHASE = buildPurchase('gable.monthly', {
  purchaseTime: Date.parse('2026-12-01'),
  purchaseToken: 'monthly-token',
});

let adapters;
let billing;
let listener;

beforeEach(() => {
  jest.resetAllMocks();
  StoreBilling.getOffers.mockResolvedValue([
    LIFETIME_OFFER,
    buildAnnualOffer('base'),
    buildAnnualOffer('trial', FREE_PHASE),
  ]);
  StoreBilling.getPurchases.mockResolvedValue([]);
  StoreBilling.purchaseProduct.mockImplementation(async productId => ({
    outcome: 'purchased',
    purchase: buildPurchase(productId),
  }));
  adapters = { clock: createFakeClock(NOW), fileStore: createMemoryFileStore() };
  billing = createNativeBilling(adapters);
  listener = jest.fn();
  billing.onChange(listener);
});

describe('getProducts', () => {
  it('lists the products on sale in display order, at their regular price', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: 'gable.annual', displayPrice: '£18.00', price: 18, trialDayCount: 7 },
      { id: 'gable.lifetime', displayPrice: '£45.00', price: 45, trialDayCount: null },
    ]);
  });

  it.each([
    ['P7D', 7],
    ['P2W', 14],
    ['P1W3D', 10],
  ])('reads a trial of %s as %d days', async (period, trialDayCount) => {
    StoreBilling.getOffers.mockResolvedValue([
      buildAnnualOffer('trial', { ...FREE_PHASE, period }),
    ]);

    expect(await billing.getProducts()).toMatchObject([{ trialDayCount }]);
  });

  it('does not present a discount as a trial', async () => {
    StoreBilling.getOffers.mockResolvedValue([
      buildAnnualOffer('discount', DISCOUNTED_PHASE),
      buildAnnualOffer('base'),
    ]);

    expect(await billing.getProducts()).toMatchObject([{ price: 18, trialDayCount: null }]);
  });
});

describe('purchase', () => {
  it('buys the trial offer', async () => {
    await billing.purchase('gable.annual');

    expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith('gable.annual', 'trial', null, null);
  });

  it('replaces the other subscription', async () => {
    StoreBilling.getPurchases.mockResolvedValue([MONTHLY_PURCHASE]);
    StoreBilling.getOffers.mockResolvedValue([buildAnnualOffer('base')]);

    await billing.purchase('gable.annual');

    expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith(
      'gable.annual',
      'base',
      'gable.monthly',
      'monthly-token',
    );
    expect(listener.mock.calls).toMatchObject([[{ productId: 'gable.annual' }]]);
  });

  it('leaves a subscription renewing when it buys Lifetime', async () => {
    StoreBilling.getPurchases.mockResolvedValue([MONTHLY_PURCHASE]);

    await billing.purchase('gable.lifetime');

    expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith('gable.lifetime', null, null, null);
    expect(listener.mock.calls).toMatchObject([[{ status: 'lifetime', willRenew: true }]]);
  });

  it('counts a completed purchase that the store does not list, for one minute', async () => {
    await billing.purchase('gable.annual');
    expect(await billing.getEntitlement()).toMatchObject({ status: 'trial' });

    adapters.clock.setCurrentTime(new Date('2027-01-08T12:02:00.000Z'));

    expect(await billing.getEntitlement()).toMatchObject({ status: 'none' });
  });

  it('remembers a trial across a restart', async () => {
    await billing.purchase('gable.annual');
    StoreBilling.getPurchases.mockResolvedValue([buildPurchase('gable.annual')]);

    const entitlement = await createNativeBilling(adapters).getEntitlement();

    expect(entitlement).toMatchObject({ status: 'trial', expiresAt: '2027-01-15T12:00:00.000Z' });
  });

  it('grants the plan when the trial cannot be recorded', async () => {
    adapters.fileStore.setFreeByteCount(0);

    expect(await billing.purchase('gable.annual')).toBe('purchased');
    expect(listener.mock.calls).toMatchObject([[{ status: 'active' }]]);
  });

  it.each(['pending', 'cancelled', 'refused'])(
    'emits no change for the outcome %s',
    async outcome => {
      StoreBilling.purchaseProduct.mockResolvedValue({ outcome });

      expect(await billing.purchase('gable.annual')).toBe(outcome);
      expect(listener).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['purchased', [buildPurchase('gable.lifetime')]],
    ['pending', [buildPurchase('gable.lifetime', { state: 'pending' })]],
    ['refused', []],
  ])('resolves alreadyOwned to %s by querying again', async (expected, purchases) => {
    StoreBilling.purchaseProduct.mockResolvedValue({ outcome: 'alreadyOwned' });
    StoreBilling.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce(purchases);

    expect(await billing.purchase('gable.lifetime')).toBe(expected);
  });

  it('rejects a product that is not on sale', async () => {
    await expect(billing.purchase('gable.monthly')).rejects.toThrow('"gable.monthly"');
  });
});

it('rejects, instead of reporting no plan, when the query fails', async () => {
  StoreBilling.getPurchases.mockRejectedValue(new Error('responseCode 2'));

  await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
});

it('maps restored purchases', async () => {
  StoreBilling.restorePurchases.mockResolvedValue([buildPurchase('gable.lifetime')]);

  expect(await billing.restore()).toMatchObject({ status: 'lifetime' });
});

it('emits the entitlement when the store reports a change', async () => {
  const [emitPurchasesChanged] = StoreBilling.onPurchasesChanged.mock.lastCall;
  StoreBilling.getPurchases.mockResolvedValue([MONTHLY_PURCHASE]);

  await emitPurchasesChanged();

  expect(StoreBilling.startObserving).toHaveBeenCalledTimes(1);
  expect(listener.mock.calls).toMatchObject([[{ status: 'active' }]]);
});
