import type { Dependencies } from '../adapters/Adapters';
import { hasPlan, mergeEntitlement, type Entitlement } from '../domain/entitlement';
import { cacheEntitlement } from './entitlement';

export interface EntitlementVerifier {
  /** Asks the store. Never rejects: after a failed or offline query the cache stays in force. */
  refreshEntitlement(): Promise<void>;
  /** Resolves to whether the store found a plan. Rejects when it could not be asked. */
  restorePurchases(): Promise<boolean>;
  /** Caches a change that the store pushed. Never rejects. */
  applyChange(reported: Entitlement): Promise<void>;
}

/** Decides which of the store's results are cached, and passes each one to `onCached`. */
export function createEntitlementVerifier(
  dependencies: Pick<Dependencies, 'billing' | 'clock' | 'connectivity' | 'database'>,
  initialEntitlement: Entitlement,
  onCached: (entitlement: Entitlement) => void,
): EntitlementVerifier {
  const { billing, connectivity } = dependencies;
  let entitlement = initialEntitlement;
  // Sequence numbers keep a slow query from overwriting a purchase that completed meanwhile.
  let nextSequenceNumber = 0;
  let cachedSequenceNumber = 0;

  async function cacheResult(reported: Entitlement, sequenceNumber: number): Promise<void> {
    if (sequenceNumber < cachedSequenceNumber) return;
    cachedSequenceNumber = sequenceNumber;
    entitlement = mergeEntitlement(entitlement, reported);
    onCached(await cacheEntitlement(dependencies, entitlement));
  }

  /** Offline, a store answers from its own cache, which proves only a Lifetime purchase. */
  function isVerified(reported: Entitlement): boolean {
    return connectivity.isOnline() || reported.status === 'lifetime';
  }

  async function queryStore(): Promise<void> {
    const sequenceNumber = nextSequenceNumber++;
    const reported = await billing.getEntitlement();
    if (isVerified(reported)) await cacheResult(reported, sequenceNumber);
  }

  return {
    refreshEntitlement: () => queryStore().catch(() => undefined),

    async restorePurchases() {
      const reported = await billing.restore();
      if (!isVerified(reported)) throw new Error('Purchases cannot be restored while offline');
      await cacheResult(reported, nextSequenceNumber++);
      return hasPlan(reported);
    },

    async applyChange(reported) {
      if (!hasPlan(reported) && !isVerified(reported)) return;
      // If the write fails, the next refresh repeats it.
      await cacheResult(reported, nextSequenceNumber++).catch(() => undefined);
    },
  };
}
