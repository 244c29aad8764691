import type { Adapters } from '../Adapters';
import { systemClock } from '../Clock';
import { nativeArchiver } from './nativeArchiver';
import { nativeClipboard } from './nativeClipboard';
import { createNativeConnectivity } from './nativeConnectivity';
import { createNativeDatePicker } from './nativeDatePicker';
import { nativeDialer } from './nativeDialer';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeHaptics } from './nativeHaptics';
import { nativeImageResizer } from './nativeImageResizer';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeLocale } from './nativeLocale';
import { createNativeNotifications } from './nativeNotifications';
import { nativePermissions } from './nativePermissions';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeReadingEndpoint } from './nativeReadingEndpoint';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSplashScreen } from './nativeSplashScreen';
import { openNativeDatabase } from './openNativeDatabase';

/**
 * Call once, at the top level of an entry point. The call registers Notifee's background handler,
 * which Android can invoke without mounting a component.
 */
export function createNativeAdapters(): Omit<Adapters, 'billing'> {
  return {
    openDatabase: openNativeDatabase,
    archiver: nativeArchiver,
    clipboard: nativeClipboard,
    clock: systemClock,
    connectivity: createNativeConnectivity(),
    datePicker: createNativeDatePicker(),
    dialer: nativeDialer,
    documentPicker: nativeDocumentPicker,
    fileStore: nativeFileStore,
    haptics: nativeHaptics,
    imageResizer: nativeImageResizer,
    lifecycle: nativeLifecycle,
    locale: nativeLocale,
    notifications: createNativeNotifications(),
    permissions: nativePermissions,
    photoPicker: nativePhotoPicker,
    readingEndpoint: nativeReadingEndpoint,
    shareSheet: nativeShareSheet,
    splashScreen: nativeSplashScreen,
  };
}
