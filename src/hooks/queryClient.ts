import { QueryClient } from '@tanstack/react-query';

/** Local data needs no network, and changes only through `useWriteMutation`, which invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
