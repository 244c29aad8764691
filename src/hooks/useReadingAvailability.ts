import { useSyncExternalStore } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { useCanEdit } from '../contexts/EntitlementContext';

/** `unconfigured` is a build without the address of a reading server. */
export type ReadingAvailability = 'available' | 'offline' | 'unconfigured';

export function useReadingAvailability(): ReadingAvailability {
  const { connectivity, readingEndpoint } = useDependencies();
  const isOnline = useSyncExternalStore(connectivity.onChange, connectivity.isOnline);
  if (readingEndpoint.baseUrl === null) return 'unconfigured';
  return isOnline ? 'available' : 'offline';
}

export function useCanReadPhotos(): boolean {
  const canEdit = useCanEdit();
  return useReadingAvailability() === 'available' && canEdit;
}
