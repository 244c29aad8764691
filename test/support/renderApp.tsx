import { timeoutManager } from '@tanstack/react-query';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from '../../src/adapters/Adapters';
import { App } from '../../src/App';
import { injectNativeStyles } from './nativeStyles';

injectNativeStyles();
configure({ asyncUtilTimeout: 15_000 });

// Cache eviction timers run for minutes, and must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

interface RenderOptions {
  width?: number;
  fontScale?: number;
}

/** Launches the whole app on `adapters`, and waits for its first screen. */
export async function renderApp(
  adapters: Adapters,
  { width = 390, fontScale = 1 }: RenderOptions = {},
): Promise<void> {
  const frame = { x: 0, y: 0, width, height: 844 };
  Dimensions.set({ window: { ...frame, scale: 3, fontScale } });
  render(
    <SafeAreaProvider
      initialMetrics={{ frame, insets: { top: 47, bottom: 34, left: 0, right: 0 } }}
    >
      <App adapters={adapters} />
    </SafeAreaProvider>,
  );
  await waitFor(() => screen.getAllByRole('heading', { includeHiddenElements: true }));
}

/** Ends the app without any clean-up, as when the OS kills it, and launches it again. */
export async function restartApp(adapters: Adapters): Promise<void> {
  screen.unmount();
  await renderApp(adapters);
}
