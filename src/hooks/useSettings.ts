import { useSuspenseQuery } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';
import { getSettings, updateSettings } from '../database/settings';
import type { Settings } from '../domain/settings';
import { queryKeys } from './queryKeys';
import { useWriteMutation } from './useWriteMutation';

/** Start-up caches the settings, so they are available on the first render. */
export function useSettings(): Settings {
  const { database } = useDependencies();
  return useSuspenseQuery({
    queryKey: queryKeys.settings,
    queryFn: () => getSettings(database),
    gcTime: Infinity,
  }).data;
}

export function useUpdateSettings() {
  return useWriteMutation(
    ({ database }, changes: Partial<Settings>) => updateSettings(database, changes),
    'Couldn’t save that setting. Try again.',
  );
}
