import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createElement } from 'react';
import { createEntitlement, createFakeBilling } from '../../dev/adapters/fakeBilling';
import {
  createFakeClock,
  createFakeConnectivity,
  createFakeLifecycle,
  createFakePermissions,
} from '../../dev/adapters/fakeDevice';
import { createFakeNotifications } from '../../dev/adapters/fakeNotifications';
import { createMemoryArchiver } from '../../dev/adapters/memoryArchiver';
import { createMemoryFileStore } from '../../dev/adapters/memoryFileStore';
import { createWasmConnection } from '../../dev/adapters/wasmConnection';
import type { Adapters } from '../../src/adapters/Adapters';
import { createDatabase } from '../../src/adapters/Database';
import { updateSettings } from '../../src/database/settings';
import type { EntitlementStatus } from '../../src/domain/entitlement';
import { cacheEntitlement } from '../../src/services/entitlement';
import { initializeApp } from '../../src/services/initializeApp';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createSharpImageResizer } from './images';
import { requireNodeModule } from './requireNodeModule';

export const sqlitePromise = requireNodeModule<{ default: typeof initializeSqlite }>(
  '@sqlite.org/sqlite-wasm',
)
  .default()
  .then(sqlite => {
    // SQLite logs a warning for each error that it also throws.
    Object.assign(sqlite.config, { warn: () => undefined });
    return sqlite;
  });

export const TEST_TODAY = '2027-01-08';

export interface TestDeviceOptions {
  plan?: EntitlementStatus;
  /** A local time, such as `2027-01-08T09:41`. */
  now?: string;
  currency?: string;
}

/** Returns the stand-ins of a phone on which the app has never run. Observe calls with `jest.spyOn`. */
export async function createTestAdapters({
  plan = 'trial',
  now = `${TEST_TODAY}T09:41`,
  currency = 'USD',
}: TestDeviceOptions = {}) {
  const wasmDatabase = new (await sqlitePromise).oo1.DB();
  const connection = createWasmConnection(wasmDatabase);
  const clock = createFakeClock(new Date(now));
  const fileStore = createMemoryFileStore();

  const adapters = {
    openDatabase: async () => createDatabase(connection),
    archiver: createMemoryArchiver(fileStore),
    billing: createFakeBilling({
      clock,
      initialEntitlement: createEntitlement(plan, new Date(now)),
    }),
    clipboard: { copyText: () => undefined },
    clock,
    connectivity: createFakeConnectivity(),
    datePicker: {
      presentation: 'dialog',
      Component: props => createElement('DatePicker', { testID: 'date-picker', ...props }),
    },
    dialer: { openDialer: async () => undefined },
    documentPicker: { selectZipFile: async () => null },
    fileStore,
    haptics: { triggerLightImpact: () => undefined },
    imageResizer: createSharpImageResizer(fileStore),
    lifecycle: createFakeLifecycle(),
    locale: { getLanguageTag: () => 'en-US', getCurrency: () => currency },
    notifications: createFakeNotifications(clock),
    permissions: createFakePermissions(),
    photoPicker: createFakePhotoPicker(fileStore),
    readingEndpoint: {
      baseUrl: null,
      createRequestBody: async path => fileStore.readBytes(path).slice().buffer,
    },
    shareSheet: { shareFiles: async () => 'shared' as const },
    splashScreen: { hide: async () => undefined },
  } satisfies Adapters;
  return { ...adapters, connection, wasmDatabase };
}

/**
 * Returns a phone past first launch, with its plan cached and notifications allowed. It serves as
 * both the `adapters` of `renderApp` and the `dependencies` of a service.
 */
export async function createTestDevice(options?: TestDeviceOptions) {
  const adapters = await createTestAdapters(options);
  const device = { ...adapters, database: (await initializeApp(adapters)).database };
  await cacheEntitlement(device, await device.billing.getEntitlement());
  await updateSettings(device.database, { hasCompletedFirstLaunch: true });
  device.notifications.setPermission('granted');
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Returns the sorted absolute paths of all files on the device. */
export function listFilePaths({ fileStore }: Pick<TestDevice, 'fileStore'>): string[] {
  return [...fileStore.entries].flatMap(([path, bytes]) => (bytes ? [path] : [])).sort();
}
