import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { ReminderTarget } from '../../domain/reminder';
import { useReminderPrompt, useReminderReconciliation } from '../../hooks/useReminders';
import type { RootRoutes } from '../../navigation/types';
import { ReminderPromptSheet } from './ReminderPromptSheet';

/** A push keeps the current screen, with any unsaved edits, beneath the target. */
function createPushAction(target: ReminderTarget) {
  if (target.type === 'task') {
    const params: RootRoutes['TaskDetail'] = { taskId: target.taskId };
    return StackActions.push('TaskDetail', params);
  }
  const params: RootRoutes['RecordDetail'] = { recordId: target.recordId, emphasis: 'warranty' };
  return StackActions.push('RecordDetail', params);
}

/**
 * Keeps reminders scheduled, opens a pressed one and asks for the permission. It must follow the
 * root navigator in the tree, so that the navigator is ready for the press that launched the app.
 */
export function ReminderCoordinator() {
  const navigation = useNavigation();
  const { notifications } = useDependencies();
  const { isOpen, closePrompt } = useReminderPrompt();
  useReminderReconciliation();

  useEffect(
    () => notifications.onPress(target => navigation.dispatch(createPushAction(target))),
    [navigation, notifications],
  );

  return isOpen ? <ReminderPromptSheet onClose={closePrompt} /> : null;
}
