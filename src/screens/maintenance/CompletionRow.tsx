import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useToast } from '../../contexts/ToastContext';
import { formatDate } from '../../domain/calendarDate';
import type { TaskCompletion } from '../../domain/task';
import { useDeleteCompletion } from '../../hooks/useTaskMutations';

function RemoveCompletionButton({ completion }: { completion: TaskCompletion }) {
  const { hideToast } = useToast();
  const { mutate: deleteCompletion } = useDeleteCompletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = `Remove ${formatDate(completion.doneOn)}`;

  function requestRemoval() {
    hideToast();
    setIsConfirming(true);
  }

  function confirmRemoval() {
    setIsConfirming(false);
    deleteCompletion(completion.id);
  }

  return (
    <View className="-my-2 -mr-2">
      <IconButton icon={X} variant="plain" label={label} onPress={requestRemoval} />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={`${label}?`}
          message="This entry will be removed from the history. The next due date stays as it is."
          confirmLabel="Remove entry"
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export function CompletionRow({ completion }: { completion: TaskCompletion }) {
  const canEdit = useCanEdit();
  return (
    <ListRow
      title={formatDate(completion.doneOn)}
      subtitle={completion.note}
      leading={<Icon icon={CircleCheck} color="success" size={24} />}
      trailing={canEdit && <RemoveCompletionButton completion={completion} />}
    />
  );
}
