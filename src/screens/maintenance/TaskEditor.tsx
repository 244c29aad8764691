import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/fields/FormLayout';
import { NavigationBar } from '../../components/NavigationBar';
import { SaveErrorAlert } from '../../components/SaveErrorAlert';
import { Screen } from '../../components/Screen';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { taskFormSchema, type TaskFormValues } from '../../domain/taskForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveTask } from '../../hooks/useTaskMutations';
import { useSingleSubmit } from '../../hooks/useWriteMutation';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { TaskFields } from './TaskFields';
import { TaskTemplateList } from './TaskTemplateList';

interface TaskEditorProps {
  /** Absent for a new task. */
  taskId?: string;
  /** A change to these updates the fields that the user has not edited. */
  values: TaskFormValues;
  /** When given, the templates are listed until a field is edited. */
  onSelectTemplate?: (templateId: string) => void;
  onSaved: (taskId: string) => void;
}

export function TaskEditor({ taskId, values, onSelectTemplate, onSaved }: TaskEditorProps) {
  const { haptics } = useDependencies();
  const canEdit = useCanEdit();
  const mutation = useSaveTask();
  const submitOnce = useSingleSubmit(mutation);
  const form = useForm({
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    resolver: zodResolver(taskFormSchema, undefined, { raw: true }),
  });
  const { isDirty } = form.formState;
  const guard = useDiscardGuard(isDirty);

  const saveTask = form.handleSubmit(editedValues => {
    Keyboard.dismiss();
    submitOnce({ taskId, values: editedValues }, savedTaskId => {
      haptics.triggerLightImpact();
      guard.disableGuard();
      onSaved(savedTaskId);
    });
  });

  const saveControls = (
    <>
      <SaveErrorAlert error={mutation.error} />
      <Button label="Save" isLoading={mutation.isPending} onPress={() => void saveTask()} />
    </>
  );

  return (
    <Screen>
      <NavigationBar title={taskId ? 'Edit task' : 'New task'} leadingButton="close" />
      <FormLayout footer={canEdit ? saveControls : <ReadOnlyBanner />}>
        <FormProvider {...form}>
          <TaskFields isNewTask={!taskId} />
        </FormProvider>
        {onSelectTemplate && !isDirty && <TaskTemplateList onSelect={onSelectTemplate} />}
      </FormLayout>
      {guard.isConfirming && (
        <ConfirmationSheet
          isDestructive
          title="Discard changes?"
          message="What you entered hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.confirmDiscard}
          onClose={guard.cancelDiscard}
        />
      )}
    </Screen>
  );
}
