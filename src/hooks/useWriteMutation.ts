import {
  useMutation,
  useQueryClient,
  type MutationKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import type { Dependencies } from '../adapters/Adapters';
import { useDependencies } from '../contexts/DependenciesContext';
import { queryKeys } from './queryKeys';
import { useErrorToast } from './useErrorToast';

export const SAVE_MUTATION_KEY: MutationKey = ['save'];

type WriteService<Variables, Result> = (
  dependencies: Dependencies,
  variables: Variables,
) => Promise<Result>;

/**
 * Runs a service that changes the database, then refreshes every database query. With
 * `errorMessage`, a failure shows a toast; without it, the caller shows the mutation's `error`.
 */
export function useWriteMutation<Variables = void, Result = void>(
  write: WriteService<Variables, Result>,
  errorMessage?: string,
  mutationKey?: MutationKey,
) {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationKey,
    mutationFn: (variables: Variables) => write(dependencies, variables),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.database }),
    onError: error => errorMessage && showErrorToast(error, errorMessage),
  });
}

/** The write of an editor's Save button, which listeners select by `SAVE_MUTATION_KEY`. */
export function useSaveMutation<Variables, Result>(save: WriteService<Variables, Result>) {
  return useWriteMutation(save, undefined, SAVE_MUTATION_KEY);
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
