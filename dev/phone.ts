// Must be the first import: uuid reads the global `crypto` that it defines.
import 'react-native-get-random-values';
import '../global.css';
import { Mutex } from 'async-mutex';
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../app.json';
import type { Adapters } from '../src/adapters/Adapters';
import type { Billing } from '../src/adapters/Billing';
import { createNativeAdapters } from '../src/adapters/native/createNativeAdapters';
import { NO_ENTITLEMENT, type Entitlement } from '../src/domain/entitlement';
import { PhoneRoot } from '../src/PhoneRoot';
import { createFakeBilling } from './adapters/fakeBilling';

const READING_SERVER_PORT = 8787;

// createNativeAdapters also registers Notifee's background handler.
const nativeAdapters = createNativeAdapters();

/** Returns a fake `Billing` whose entitlement survives a reload. */
function createPersistentBilling(): Billing {
  const { clock, fileStore } = nativeAdapters;
  const path = `${fileStore.documentsDirectory}/fake-entitlement.json`;
  const initialEntitlement = fileStore
    .readText(path)
    .then(json => JSON.parse(json) as Entitlement)
    .catch(() => NO_ENTITLEMENT);

  const billing = createFakeBilling({ clock, initialEntitlement });
  const writeMutex = new Mutex();
  billing.onChange(entitlement => {
    void writeMutex.runExclusive(() => fileStore.writeText(path, JSON.stringify(entitlement)));
  });
  return billing;
}

function getMetroHostname(): string {
  const sourceCode = NativeModules.SourceCode as { getConstants(): { scriptURL: string } };
  // The hostname is empty when an iPhone runs its embedded debug bundle without Metro.
  return new URL(sourceCode.getConstants().scriptURL).hostname || 'localhost';
}

const adapters: Adapters = {
  ...nativeAdapters,
  billing: createPersistentBilling(),
  readingEndpoint: {
    ...nativeAdapters.readingEndpoint,
    baseUrl: `http://${getMetroHostname()}:${READING_SERVER_PORT}`,
  },
};

function DebugRoot() {
  return createElement(PhoneRoot, { adapters });
}

AppRegistry.registerComponent(appName, () => DebugRoot);
