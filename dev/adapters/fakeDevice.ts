import type { Clock } from '../../src/adapters/Clock';
import type { Connectivity } from '../../src/adapters/Connectivity';
import type { Lifecycle } from '../../src/adapters/Lifecycle';
import type { Permissions } from '../../src/adapters/Permissions';
import type { PermissionStatus, PhotoSource } from '../../src/domain/photo';
import { createListenerSet } from './listenerSet';

/** A clock that runs on from `startTime`. */
export function createFakeClock(startTime: Date): Clock & { setCurrentTime(time: Date): void } {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}

export function createFakeLifecycle(): Lifecycle & { emitForeground: () => void } {
  const { addListener, notifyListeners } = createListenerSet();
  return { onForeground: addListener, emitForeground: () => notifyListeners() };
}

export function createFakeConnectivity(): Connectivity & { setOnline(isOnline: boolean): void } {
  const { addListener, notifyListeners } = createListenerSet<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    onChange: addListener,
    setOnline(value) {
      isOnline = value;
      notifyListeners(value);
    },
  };
}

export function createFakePermissions(): Permissions & {
  setStatus(source: PhotoSource, status: PermissionStatus): void;
} {
  const statuses: Record<PhotoSource, PermissionStatus> = { camera: 'granted', library: 'granted' };
  return {
    checkPermission: async source => statuses[source],
    requestPermission: async source => statuses[source],
    openSettings: async () => undefined,
    setStatus(source, status) {
      statuses[source] = status;
    },
  };
}
