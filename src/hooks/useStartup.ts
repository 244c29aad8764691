import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Adapters } from '../adapters/Adapters';
import { getCachedEntitlement } from '../database/entitlement';
import { getSettings } from '../database/settings';
import { initializeApp } from '../services/initializeApp';
import { queryKeys } from './queryKeys';

/** Initializes the app behind the splash screen, and hides it on success or failure. */
export function useStartup(adapters: Adapters) {
  const startup = useQuery({
    queryKey: queryKeys.startup,
    queryFn: async ({ client }) => {
      const dependencies = await initializeApp(adapters);
      client.setQueryData(queryKeys.settings, await getSettings(dependencies.database));
      return { dependencies, entitlement: await getCachedEntitlement(dependencies.database) };
    },
    gcTime: Infinity,
    structuralSharing: false,
  });

  useEffect(() => {
    if (!startup.isPending) void adapters.splashScreen.hide();
  }, [adapters, startup.isPending]);

  return startup;
}
