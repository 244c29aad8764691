export const entitlementSchema = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    status TEXT NOT NULL CHECK (status IN ('trial', 'active', 'lifetime', 'expired', 'none')),
    product_id TEXT,
    expires_at TEXT,
    checked_at TEXT NOT NULL
  ) STRICT`,
];
