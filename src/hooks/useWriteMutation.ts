import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Dependencies } from '../adapters/Adapters';
import { useDependencies } from '../contexts/DependenciesContext';
import { queryKeys } from './queryKeys';
import { useErrorToast } from './useErrorToast';

/**
 * Runs a service that changes the database, then refreshes every database query. With
 * `errorMessage`, a failure shows a toast; without it, the caller shows the mutation's `error`.
 */
export function useWriteMutation<Variables = void, Result = void>(
  write: (dependencies: Dependencies, variables: Variables) => Promise<Result>,
  errorMessage?: string,
) {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (variables: Variables) => write(dependencies, variables),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.database }),
    onError: error => errorMessage && showErrorToast(error, errorMessage),
  });
}

/** Returns a `mutate` that ignores further calls until it fails, so a double tap submits once. */
export function useSingleSubmit<Variables, Result>({
  mutate,
}: UseMutationResult<Result, Error, Variables>) {
  const hasSubmittedRef = useRef(false);
  return (variables: Variables, onSuccess: (result: Result) => void) => {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    mutate(variables, { onSuccess, onError: () => (hasSubmittedRef.current = false) });
  };
}
