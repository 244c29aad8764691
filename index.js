// Must be the first import: uuid reads the global `crypto` that it defines.
import 'react-native-get-random-values';
import './global.css';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { createNativeBilling } from './src/adapters/native/nativeBilling';
import { PhoneRoot } from './src/PhoneRoot';

// createNativeAdapters also registers Notifee's background handler.
const nativeAdapters = createNativeAdapters();
const adapters = { ...nativeAdapters, billing: createNativeBilling(nativeAdapters) };

function ReleaseRoot() {
  return createElement(PhoneRoot, { adapters });
}

AppRegistry.registerComponent(appName, () => ReleaseRoot);
