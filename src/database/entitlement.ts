import type { SqlExecutor } from '../adapters/Database';
import type { CachedEntitlement } from '../domain/entitlement';

type BooleanColumn = 'isExpirationEstimated' | 'willRenew';
type EntitlementRow = Omit<CachedEntitlement, BooleanColumn> & Record<BooleanColumn, number>;

export async function getCachedEntitlement(
  database: SqlExecutor,
): Promise<CachedEntitlement | null> {
  const [row] = await database.query<EntitlementRow>(
    `SELECT status, product_id AS productId, expires_at AS expiresAt,
       is_expiration_estimated AS isExpirationEstimated, will_renew AS willRenew,
       checked_at AS checkedAt
     FROM entitlement`,
  );
  if (!row) return null;
  return {
    ...row,
    isExpirationEstimated: row.isExpirationEstimated === 1,
    willRenew: row.willRenew === 1,
  };
}

export function setCachedEntitlement(
  database: SqlExecutor,
  entitlement: CachedEntitlement,
): Promise<void> {
  return database.execute(
    `INSERT OR REPLACE INTO entitlement
       (id, status, product_id, expires_at, is_expiration_estimated, will_renew, checked_at)
     VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [
      entitlement.status,
      entitlement.productId,
      entitlement.expiresAt,
      entitlement.isExpirationEstimated ? 1 : 0,
      entitlement.willRenew ? 1 : 0,
      entitlement.checkedAt,
    ],
  );
}
