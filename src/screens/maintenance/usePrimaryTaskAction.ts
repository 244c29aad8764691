import { useRef } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { useToday } from '../../contexts/TodayContext';
import type { MaintenanceTask } from '../../domain/task';
import { formatDueDate } from '../../domain/taskLabels';
import { useCompletionFeedback } from '../../hooks/useCompletionFeedback';
import { useMarkDone, useSetTaskActive } from '../../hooks/useTaskMutations';

/** The action moves a task's row, so the second tap of a double tap would reach another task. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

export function getPrimaryActionLabel(task: MaintenanceTask): string {
  return task.isActive ? 'Mark done' : 'Resume';
}

/** Returns a function that marks an active task done, or resumes a paused one. Rows share it. */
export function usePrimaryTaskAction() {
  const { clock } = useDependencies();
  const today = useToday();
  const { showToast } = useToast();
  const showCompletionFeedback = useCompletionFeedback();
  const completion = useMarkDone();
  const { mutate: setTaskActive } = useSetTaskActive();
  const lastTapTimeRef = useRef(-Infinity);

  return ({ id: taskId, isActive, nextDue }: MaintenanceTask) => {
    const tapTime = clock.getCurrentTime().getTime();
    const isDoubleTap = Math.abs(tapTime - lastTapTimeRef.current) < DOUBLE_TAP_TIMEOUT_MS;
    if (isDoubleTap || completion.isPending) return;
    lastTapTimeRef.current = tapTime;

    if (isActive) {
      completion.mutate({ taskId }, { onSuccess: showCompletionFeedback });
    } else {
      const message = `Resumed. ${formatDueDate(nextDue, today)}.`;
      setTaskActive({ taskId, isActive: true }, { onSuccess: () => showToast({ message }) });
    }
  };
}
