import { matchMutation, useQueryClient, type MutationKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `listener` after each successful mutation in the app, or only those with `mutationKey`. */
export function useMutationSuccessListener(listener: () => void, mutationKey?: MutationKey): void {
  const mutationCache = useQueryClient().getMutationCache();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      mutationCache.subscribe(event => {
        const isSuccess = event.type === 'updated' && event.action.type === 'success';
        if (isSuccess && matchMutation({ mutationKey }, event.mutation)) notifyListener();
      }),
    [mutationCache, mutationKey],
  );
}
