import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { useToday } from '../contexts/TodayContext';
import { formatShortDate } from '../domain/taskLabels';
import { undoCompletion, type CompletionResult } from '../services/tasks/completeTask';
import { useWriteMutation } from './useWriteMutation';

/** Returns a function that confirms a completion with a haptic, the next due date and Undo. */
export function useCompletionFeedback() {
  const { haptics } = useDependencies();
  const { showToast } = useToast();
  const today = useToday();
  const undo = useWriteMutation(undoCompletion, 'Couldn’t undo. It’s still marked done.');

  return (result: CompletionResult) => {
    haptics.triggerLightImpact();
    showToast({
      message: `Done. Next due ${formatShortDate(result.nextDue, today)}.`,
      action: { label: 'Undo', onPress: () => undo.mutate(result) },
    });
  };
}
