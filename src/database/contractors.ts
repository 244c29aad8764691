import type { SqlExecutor } from '../adapters/Database';
import type { KnownContractor } from '../domain/contractor';

/** Returns each name and phone pair, most recently used first. A name with a phone is not listed without one. */
export async function listContractors(database: SqlExecutor): Promise<KnownContractor[]> {
  const contractors = await database.query<KnownContractor>(
    `SELECT contractor_name AS name, contractor_phone AS phone
     FROM records WHERE contractor_name IS NOT NULL
     GROUP BY contractor_name, contractor_phone
     ORDER BY max(updated_at) DESC`,
  );
  const namesWithPhone = new Set(contractors.filter(({ phone }) => phone).map(({ name }) => name));
  return contractors.filter(({ name, phone }) => phone !== null || !namesWithPhone.has(name));
}
