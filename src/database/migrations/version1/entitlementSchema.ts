export const entitlementSchema = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    status TEXT NOT NULL CHECK (status IN ('trial', 'active', 'lifetime', 'expired', 'none')),
    product_id TEXT,
    expires_at TEXT,
    is_expiration_estimated INTEGER NOT NULL CHECK (is_expiration_estimated IN (0, 1)),
    will_renew INTEGER NOT NULL CHECK (will_renew IN (0, 1)),
    checked_at TEXT NOT NULL
  ) STRICT`,
];
