import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';
import type { DraftOrigin } from '../domain/recordDraft';
import { deleteDraft } from '../services/capture/draftStore';
import { openDraft } from '../services/capture/openDraft';
import { recoverDraft } from '../services/capture/recoverDraft';
import { queryKeys } from './queryKeys';

/** Loads the draft once for the route with `routeKey`. */
export function useInitialDraft(routeKey: string, origin: DraftOrigin) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: queryKeys.initialDraft(routeKey),
    queryFn: () => openDraft(dependencies, origin),
    gcTime: 0,
  });
}

/** Looks once per launch for a draft that a killed process left behind. */
export function useRecoveredDraft() {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: queryKeys.recoveredDraft,
    queryFn: () => recoverDraft(dependencies),
    gcTime: Infinity,
  });
  return {
    draft: data,
    dismissDraft: () => void queryClient.setQueryData(queryKeys.recoveredDraft, null),
  };
}

/** A draft that cannot be deleted is offered again on the next launch. */
export function useDeleteDraft() {
  const { fileStore } = useDependencies();
  return useMutation({ mutationFn: (draftId: string) => deleteDraft(fileStore, draftId) });
}
