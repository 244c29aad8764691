import { readFileSync } from 'node:fs';
import type { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { requireNodeModule } from './requireNodeModule';

const compiler = requireNodeModule<{ cssToReactNativeRuntime: typeof cssToReactNativeRuntime }>(
  'react-native-css-interop/dist/css-to-rn',
);

/** The app's classes as NativeWind compiles them for a phone. */
export const nativeStyles = compiler.cssToReactNativeRuntime(
  readFileSync('output/test/native.css'),
  { inlineRem: 16 },
);

/** Makes `className` resolve in Jest through the phone's style runtime. Metro passes it as JSON too. */
export function injectNativeStyles(): void {
  injectData(JSON.parse(JSON.stringify(nativeStyles)) as typeof nativeStyles);
}
