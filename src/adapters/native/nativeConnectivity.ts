import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

/** Call once: `NetInfo.configure` removes existing subscriptions. */
export function createNativeConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // By default NetInfo polls a Google server on iOS. Without polling, `isInternetReachable` is
  // always false there, so only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listeners.forEach(listener => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
