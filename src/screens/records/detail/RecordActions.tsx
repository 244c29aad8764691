import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useCanEdit } from '../../../contexts/EntitlementContext';
import { useToast } from '../../../contexts/ToastContext';
import { formatClaimSummary } from '../../../domain/claimSummary';
import { MAX_PHOTO_COUNT } from '../../../domain/photo';
import type { RecordDetail } from '../../../domain/record';
import { formatCount, joinParts } from '../../../domain/text';
import { useDeleteRecord } from '../../../hooks/useRecordMutations';
import { useCopyText, useShareClaim } from '../../../hooks/useSharing';

function formatDeletionMessage({ photos, serviceEntries, taskCount }: RecordDetail): string {
  const deletedItems = joinParts(
    ['This record', photos.length > 0 && `its ${formatCount(photos.length, 'photo')}`],
    ' and ',
  );
  const keptItems = joinParts(
    [
      serviceEntries.length > 0 && formatCount(serviceEntries.length, 'repair'),
      taskCount > 0 && formatCount(taskCount, 'task'),
    ],
    ' and ',
  );
  return joinParts(
    [
      `${deletedItems} will be deleted for good.`,
      keptItems && `Its ${keptItems} will stay, no longer linked to it.`,
    ],
    ' ',
  );
}

/** The navigation bar's Edit and More buttons, with their sheets. */
export function RecordActions({ record }: { record: RecordDetail }) {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const { showToast } = useToast();
  const copyText = useCopyText();
  const { mutate: shareClaim } = useShareClaim();
  const deletion = useDeleteRecord();
  const [sheet, setSheet] = useState<'menu' | 'deletion' | null>(null);

  const openDraft = (type: 'edit' | 'attachment') =>
    navigation.navigate('Draft', { origin: { type, recordId: record.id } });

  function handleDeleted() {
    navigation.goBack();
    showToast({ message: 'Record deleted' });
  }

  return (
    <>
      {canEdit && <IconButton icon={Pencil} label="Edit" onPress={() => openDraft('edit')} />}
      <IconButton icon={Ellipsis} label="More" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <MenuSheet
          title={record.title}
          actions={[
            canEdit &&
              record.photos.length < MAX_PHOTO_COUNT && {
                label: 'Add photo',
                icon: Camera,
                onPress: () => openDraft('attachment'),
              },
            record.warrantyExpires !== null && {
              label: 'Share for a claim',
              icon: Share,
              onPress: () => shareClaim(record),
            },
            {
              label: 'Copy details',
              icon: Copy,
              onPress: () => copyText('Details', formatClaimSummary(record)),
            },
            canEdit && {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => setSheet('deletion'),
            },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'deletion' && canEdit && (
        <ConfirmationSheet
          isDestructive
          title={`Delete “${record.title}”?`}
          message={formatDeletionMessage(record)}
          confirmLabel="Delete record"
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate(record.id, { onSuccess: handleDeleted })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
