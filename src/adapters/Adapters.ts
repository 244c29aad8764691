import type { Archiver } from './Archiver';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { Database } from './Database';
import type { DatePicker } from './DatePicker';
import type { Dialer } from './Dialer';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImageResizer } from './ImageResizer';
import type { Lifecycle } from './Lifecycle';
import type { Locale } from './Locale';
import type { Notifications } from './Notifications';
import type { Permissions } from './Permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { ReadingEndpoint } from './ReadingEndpoint';
import type { ShareSheet } from './ShareSheet';
import type { SplashScreen } from './SplashScreen';

/** Everything that an entry point passes to `App`. */
export interface Adapters {
  openDatabase: () => Promise<Database>;
  archiver: Archiver;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  datePicker: DatePicker;
  dialer: Dialer;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  imageResizer: ImageResizer;
  lifecycle: Lifecycle;
  locale: Locale;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  readingEndpoint: ReadingEndpoint;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
}

/** The adapters with the open, migrated database. Each service picks the members that it needs. */
export interface Dependencies extends Adapters {
  database: Database;
}
