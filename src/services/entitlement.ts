import type { Dependencies } from '../adapters/Adapters';
import { setCachedEntitlement } from '../database/entitlement';
import type { CachedEntitlement, Entitlement } from '../domain/entitlement';

/** Caches an entitlement that the store has just verified. */
export async function cacheEntitlement(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  entitlement: Entitlement,
): Promise<CachedEntitlement> {
  const cachedEntitlement = { ...entitlement, checkedAt: clock.getCurrentTime().toISOString() };
  await setCachedEntitlement(database, cachedEntitlement);
  return cachedEntitlement;
}
