import type { SqlExecutor } from '../adapters/Database';
import type { Settings } from '../domain/settings';

function encodeSettings(settings: Partial<Settings>): string {
  return JSON.stringify(
    Object.entries(settings).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}

const SETTING_ROWS = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';

/** Stores each of `defaults` that has no stored value yet. */
export function initializeSettings(database: SqlExecutor, defaults: Settings): Promise<void> {
  return database.execute(`INSERT OR IGNORE INTO settings ${SETTING_ROWS}`, [
    encodeSettings(defaults),
  ]);
}

export function updateSettings(database: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return database.execute(`INSERT OR REPLACE INTO settings ${SETTING_ROWS}`, [
    encodeSettings(changes),
  ]);
}

export async function getSettings(database: SqlExecutor): Promise<Settings> {
  const [row] = await database.query<{ settingsJson: string }>(
    'SELECT json_group_object(name, json(value)) AS settingsJson FROM settings',
  );
  return JSON.parse(row?.settingsJson ?? '{}') as Settings;
}
