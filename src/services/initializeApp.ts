import type { Adapters, Dependencies } from '../adapters/Adapters';
import { migrateDatabase } from '../database/migrations/migrateDatabase';
import { initializeSettings } from '../database/settings';
import { FALLBACK_CURRENCY } from '../domain/currency';
import { drainDeletionQueue } from './files/fileTransaction';
import { getShareDirectory } from './files/paths';

/** Opens and migrates the database, and deletes the files that the last run left behind. */
export async function initializeApp(adapters: Adapters): Promise<Dependencies> {
  const { fileStore, locale } = adapters;
  const database = await adapters.openDatabase();
  try {
    await migrateDatabase(database);
    await initializeSettings(database, {
      aiAlwaysAllow: false,
      defaultCurrency: locale.getCurrency() ?? FALLBACK_CURRENCY,
      hasCompletedFirstLaunch: false,
      areRemindersEnabled: true,
      hasPromptedForReminders: false,
      lastExportSharedAt: null,
    });
  } catch (error) {
    await database.close();
    throw error;
  }

  const dependencies = { ...adapters, database };
  await Promise.allSettled([
    drainDeletionQueue(dependencies),
    fileStore.deletePath(getShareDirectory(fileStore)),
  ]);
  return dependencies;
}
