import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './adapters/Adapters';
import { App } from './App';

/** The root component of both phone entry points, index.js and dev/phone.ts. */
export function PhoneRoot({ adapters }: { adapters: Adapters }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}
