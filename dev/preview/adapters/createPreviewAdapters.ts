import type { Adapters } from '../../../src/adapters/Adapters';
import {
  createFakeClock,
  createFakeConnectivity,
  createFakeLifecycle,
  createFakePermissions,
} from '../../adapters/fakeDevice';
import { createFakeNotifications } from '../../adapters/fakeNotifications';
import { createMemoryArchiver } from '../../adapters/memoryArchiver';
import { DEFAULT_FREE_BYTE_COUNT } from '../../adapters/memoryFileStore';
import { getOption, storeOption } from '../optionStore';
import type { OptionName, PreviewControls } from '../previewOptions';
import { browserDatePicker } from './browserDatePicker';
import { openBrowserDatabase, openBrowserFileStore } from './browserStorage';
import { createCanvasImageResizer } from './canvasImages';
import {
  createBrowserDocumentPicker,
  createBrowserPhotoPicker,
  createBrowserShareSheet,
} from './fileDialogs';
import { createPreviewBilling } from './previewBilling';
import { createPreviewReadingEndpoint } from './previewReadingEndpoint';

export async function createPreviewAdapters(startTime: Date) {
  const clock = createFakeClock(startTime);
  const fileStore = await openBrowserFileStore();
  const database = await openBrowserDatabase(fileStore);
  const { billing, optionHandlers: billingHandlers } = createPreviewBilling(clock);

  const adapters = {
    openDatabase: async () => database,
    archiver: createMemoryArchiver(fileStore),
    billing,
    clipboard: { copyText: text => void navigator.clipboard.writeText(text) },
    clock,
    connectivity: createFakeConnectivity(),
    datePicker: browserDatePicker,
    dialer: { openDialer: () => Promise.reject(new Error('The browser preview has no dialer')) },
    documentPicker: createBrowserDocumentPicker(fileStore),
    fileStore,
    haptics: { triggerLightImpact: () => undefined },
    imageResizer: createCanvasImageResizer(fileStore),
    lifecycle: createFakeLifecycle(),
    locale: { getLanguageTag: () => navigator.language, getCurrency: () => 'USD' },
    notifications: createFakeNotifications(clock),
    permissions: createFakePermissions(),
    photoPicker: createBrowserPhotoPicker(fileStore),
    readingEndpoint: createPreviewReadingEndpoint(fileStore),
    shareSheet: createBrowserShareSheet(fileStore),
    splashScreen: { hide: async () => document.getElementById('splash')?.remove() },
  } satisfies Adapters;

  const deviceHandlers = {
    network: () => adapters.connectivity.setOnline(getOption('network') === 'online'),
    camera: () => adapters.permissions.setStatus('camera', getOption('camera')),
    library: () => adapters.permissions.setStatus('library', getOption('library')),
    notifications: () => adapters.notifications.setPermission(getOption('notifications')),
    storage: () =>
      fileStore.setFreeByteCount(getOption('storage') === 'full' ? 0 : DEFAULT_FREE_BYTE_COUNT),
  };
  Object.values(deviceHandlers).forEach(applyOption => applyOption());

  const optionHandlers: Record<OptionName, () => void> = { ...deviceHandlers, ...billingHandlers };
  const controls: PreviewControls = {
    setOption(name, value) {
      storeOption(name, value);
      optionHandlers[name]();
      // On a phone, these conditions change while the app is in the background.
      adapters.lifecycle.emitForeground();
    },
  };
  return { adapters, controls };
}
