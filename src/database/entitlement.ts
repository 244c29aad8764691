import type { SqlExecutor } from '../adapters/Database';
import type { CachedEntitlement } from '../domain/entitlement';

export async function getCachedEntitlement(
  database: SqlExecutor,
): Promise<CachedEntitlement | null> {
  const [entitlement] = await database.query<CachedEntitlement>(
    `SELECT status, product_id AS productId, expires_at AS expiresAt, checked_at AS checkedAt
     FROM entitlement`,
  );
  return entitlement ?? null;
}

export function setCachedEntitlement(
  database: SqlExecutor,
  entitlement: CachedEntitlement,
): Promise<void> {
  return database.execute(
    `INSERT OR REPLACE INTO entitlement (id, status, product_id, expires_at, checked_at)
     VALUES (1, ?, ?, ?, ?)`,
    [entitlement.status, entitlement.productId, entitlement.expiresAt, entitlement.checkedAt],
  );
}
