import { createEntitlement } from '../../dev/adapters/fakeBilling';
import { createTestDevice } from '../../test/support/testDevice';
import { getCachedEntitlement } from '../database/entitlement';
import { createEntitlementVerifier } from './entitlementVerifier';

const NOW = new Date('2027-01-20T12:00:00.000Z');

let device;
let verifier;
let initialCache;
let onCached;

const readCache = () => getCachedEntitlement(device.database);
const setStorePlan = status => device.billing.setEntitlement(createEntitlement(status, NOW));

beforeEach(async () => {
  device = await createTestDevice({ plan: 'active' });
  initialCache = await readCache();
  onCached = jest.fn();
  verifier = createEntitlementVerifier(device, initialCache, onCached);
  jest.spyOn(device.clock, 'getCurrentTime').mockReturnValue(NOW);
});

it('caches every field of a verified result, with checkedAt', async () => {
  const entitlement = {
    ...createEntitlement('active', NOW, 'gable.monthly'),
    isExpirationEstimated: true,
    willRenew: false,
  };
  device.billing.setEntitlement(entitlement);

  await verifier.refreshEntitlement();

  expect(await readCache()).toEqual({ ...entitlement, checkedAt: NOW.toISOString() });
});

it('keeps the cache when the query fails', async () => {
  device.billing.setBehavior('unreachable');

  await verifier.refreshEntitlement();

  expect(await readCache()).toEqual(initialCache);
});

it('caches a plan that the store no longer lists as expired', async () => {
  setStorePlan('none');

  await verifier.refreshEntitlement();

  expect(await readCache()).toMatchObject({
    status: 'expired',
    productId: initialCache.productId,
    expiresAt: initialCache.expiresAt,
  });
});

it('discards a query that started before a purchase', async () => {
  let resolveQuery;
  jest
    .spyOn(device.billing, 'getEntitlement')
    .mockReturnValue(new Promise(resolve => (resolveQuery = resolve)));
  const refresh = verifier.refreshEntitlement();
  await verifier.applyChange(createEntitlement('lifetime', NOW));

  resolveQuery(createEntitlement('expired', NOW));
  await refresh;

  expect(await readCache()).toMatchObject({ status: 'lifetime' });
});

it('reports a change only after it is cached', async () => {
  jest.spyOn(device.database, 'execute').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await verifier.applyChange(createEntitlement('lifetime', NOW));

  expect(onCached).not.toHaveBeenCalled();
});

describe('offline', () => {
  beforeEach(() => device.connectivity.setOnline(false));

  it.each(['none', 'expired', 'trial', 'active'])('ignores a query result of %s', async status => {
    setStorePlan(status);

    await verifier.refreshEntitlement();

    expect(await readCache()).toEqual(initialCache);
  });

  it('accepts an owned Lifetime', async () => {
    setStorePlan('lifetime');

    await verifier.refreshEntitlement();

    expect(await readCache()).toMatchObject({ status: 'lifetime' });
  });

  it('accepts a completed purchase', async () => {
    await verifier.applyChange(createEntitlement('active', NOW, 'gable.monthly'));

    expect(await readCache()).toMatchObject({ productId: 'gable.monthly' });
  });

  it('ignores a change that would end the plan', async () => {
    await verifier.applyChange(createEntitlement('expired', NOW));

    expect(await readCache()).toEqual(initialCache);
  });

  it('does not extend a subscription through a restore', async () => {
    setStorePlan('active');

    await expect(verifier.restorePurchases()).rejects.toThrow('offline');

    expect(await readCache()).toEqual(initialCache);
  });
});
