import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { createReminderReconciler } from '../services/reminders/reminderReconciler';
import {
  getReminderStatus,
  setRemindersEnabled,
  shouldPromptForReminders,
  unblockReminders,
} from '../services/reminders/reminderStatus';
import { queryKeys } from './queryKeys';
import { useMutationSuccessListener } from './useMutationSuccessListener';
import { SAVE_MUTATION_KEY, useWriteMutation } from './useWriteMutation';

/** Reconciles the pending reminders at launch, on foreground and after each write. */
export function useReminderReconciliation(): void {
  const dependencies = useDependencies();
  const startReconciliation = useMemo(() => {
    const reconcileReminders = createReminderReconciler(dependencies);
    // The next write or foreground retries a failed run.
    return () => void reconcileReminders().catch(() => undefined);
  }, [dependencies]);

  useMutationSuccessListener(startReconciliation);
  useEffect(() => {
    startReconciliation();
    return dependencies.lifecycle.onForeground(startReconciliation);
  }, [dependencies, startReconciliation]);
}

/** Opens after the first save that leaves a deadline to remind the user of, until the user decides. */
export function useReminderPrompt() {
  const dependencies = useDependencies();
  const status = useReminderStatus();
  const [isRequested, setIsRequested] = useState(false);
  useMutationSuccessListener(() => {
    // The next save retries a failed check.
    shouldPromptForReminders(dependencies).then(setIsRequested, () => undefined);
  }, SAVE_MUTATION_KEY);
  return {
    isOpen: isRequested && status === 'undetermined',
    closePrompt: () => setIsRequested(false),
  };
}

/** Refetches on foreground, because the permission changes in the system settings. */
export function useReminderStatus() {
  const dependencies = useDependencies();
  const { data, refetch } = useQuery({
    queryKey: queryKeys.reminders,
    queryFn: () => getReminderStatus(dependencies),
  });
  useEffect(
    () => dependencies.lifecycle.onForeground(() => void refetch()),
    [dependencies, refetch],
  );
  return data;
}

export function useSetRemindersEnabled() {
  return useWriteMutation(setRemindersEnabled, 'Couldn’t change reminders. Try again in Settings.');
}

export function useUnblockReminders() {
  return useWriteMutation(unblockReminders, 'Couldn’t open your phone’s settings.');
}
