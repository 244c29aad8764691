import type { Adapters } from '../../src/adapters/Adapters';
import { DATABASE_VERSION } from '../../src/database/migrations/migrateDatabase';
import { updateSettings } from '../../src/database/settings';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { cacheEntitlement } from '../../src/services/entitlement';
import { initializeApp } from '../../src/services/initializeApp';
import { createEntitlement } from '../adapters/fakeBilling';
import type { MemoryFileStore } from '../adapters/memoryFileStore';
import { generateHousehold } from '../sample/generateHousehold';
import { generateTasks } from '../sample/generateTasks';
import { loadSampleHousehold } from '../sample/loadSampleHousehold';
import { renderSvg } from './adapters/canvasImages';
import { createPlanEntitlement } from './adapters/previewBilling';
import { getOption } from './optionStore';

/** Fills empty storage as the `data` parameter asks. First launch remains only for empty data without a plan. */
export async function seedPreview(
  adapters: Adapters & { fileStore: MemoryFileStore },
  data: string,
): Promise<void> {
  const dependencies = await initializeApp(adapters);
  const { database } = dependencies;
  const now = adapters.clock.getCurrentTime();

  await cacheEntitlement(dependencies, createEntitlement('lifetime', now));
  if (data === 'sample') {
    await loadSampleHousehold(dependencies, svg => renderSvg(adapters.fileStore, svg));
  } else if (data === 'newerVersion') {
    await database.execute(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  } else if (data !== 'empty') {
    await generateHousehold(database, Number(data), toCalendarDate(now));
    await generateTasks(database, Number(data), toCalendarDate(now));
  }
  await cacheEntitlement(dependencies, createPlanEntitlement(now));
  await updateSettings(database, {
    hasCompletedFirstLaunch: data !== 'empty' || getOption('plan') !== 'none',
  });
}
