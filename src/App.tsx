import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Adapters } from './adapters/Adapters';
import { SheetHost } from './components/sheets/SheetHost';
import { Toast } from './components/Toast';
import { DependenciesContext } from './contexts/DependenciesContext';
import { EntitlementProvider } from './contexts/EntitlementContext';
import { ToastProvider } from './contexts/ToastContext';
import { TodayProvider } from './contexts/TodayContext';
import { createQueryClient } from './hooks/queryClient';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorScreen, StartupErrorScreen } from './screens/startup/RecoveryScreens';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  adapters: Adapters;
}

function AppContent({ adapters }: AppProps) {
  const startup = useStartup(adapters);
  if (startup.isError) {
    return <StartupErrorScreen error={startup.error} onRetry={() => void startup.refetch()} />;
  }
  if (!startup.data) return null;

  return (
    <DependenciesContext value={startup.data.dependencies}>
      <TodayProvider>
        <EntitlementProvider initialEntitlement={startup.data.entitlement}>
          <ToastProvider>
            <SheetHost>
              <RootNavigator />
            </SheetHost>
            <Toast />
          </ToastProvider>
        </EntitlementProvider>
      </TodayProvider>
    </DependenciesContext>
  );
}

/** The entry point supplies `adapters` and the safe area contexts. */
export function App({ adapters }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary FallbackComponent={RenderErrorScreen}>
              <AppContent adapters={adapters} />
            </ErrorBoundary>
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
