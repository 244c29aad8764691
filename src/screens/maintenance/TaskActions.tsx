import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useToast } from '../../contexts/ToastContext';
import type { MaintenanceTask } from '../../domain/task';
import { useDeleteTask, useSetTaskActive } from '../../hooks/useTaskMutations';

/** The task detail's Edit and More buttons, with their sheets. */
export function TaskActions({ task }: { task: MaintenanceTask }) {
  const navigation = useNavigation();
  const { showToast, hideToast } = useToast();
  const { mutate: setTaskActive } = useSetTaskActive();
  const deletion = useDeleteTask();
  const [sheet, setSheet] = useState<'menu' | 'deletion' | null>(null);
  const taskId = task.id;

  function openMenu() {
    hideToast();
    setSheet('menu');
  }

  function handleDeleted() {
    navigation.goBack();
    showToast({ message: 'Task deleted' });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('TaskEditor', { taskId })}
      />
      <IconButton icon={Ellipsis} label="More" onPress={openMenu} />
      {sheet === 'menu' && (
        <MenuSheet
          title={task.title}
          actions={[
            task.isActive && {
              label: 'Pause',
              icon: Pause,
              onPress: () => setTaskActive({ taskId, isActive: false }),
            },
            {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => setSheet('deletion'),
            },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'deletion' && (
        <ConfirmationSheet
          isDestructive
          title={`Delete “${task.title}”?`}
          message="This task and its history will be deleted for good."
          confirmLabel="Delete task"
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate(taskId, { onSuccess: handleDeleted })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
