import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useToast } from '../../contexts/ToastContext';
import { getKindForPhotos } from '../../domain/photoKinds';
import type { RecordFormValues } from '../../domain/recordForm';
import { formatCount } from '../../domain/text';
import { useAttachPhotos } from '../../hooks/useRecordMutations';
import { useSingleSubmit } from '../../hooks/useWriteMutation';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { RecordPickerSheet } from '../records/RecordPickerSheet';
import { useDraft } from './DraftContext';

function useAttachment() {
  const { stagedPhotos, getDraft, completeDraft } = useDraft();
  const { showToast } = useToast();
  const mutation = useAttachPhotos();
  const submitOnce = useSingleSubmit(mutation);

  function attachToRecord(recordId: string) {
    submitOnce({ recordId, draft: getDraft() }, () => {
      showToast({ message: `${formatCount(stagedPhotos.length, 'photo')} added` });
      completeDraft(recordId);
    });
  }
  return { attachToRecord, isPending: mutation.isPending };
}

export function AttachToRecordButton() {
  const canEdit = useCanEdit();
  const { attachToRecord, isPending } = useAttachment();
  const [isOpen, setIsOpen] = useState(false);
  if (!canEdit) return null;
  return (
    <>
      <Button
        label="Add to an existing record"
        icon={Paperclip}
        variant="text"
        size="inline"
        isLoading={isPending}
        onPress={() => setIsOpen(true)}
        className="-my-2 self-start"
      />
      {isOpen && (
        <RecordPickerSheet
          title="Add to which record?"
          onSelect={attachToRecord}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PhotoReviewFooter({ onOpenEditor }: { onOpenEditor: () => void }) {
  const canEdit = useCanEdit();
  const { origin, photos } = useDraft();
  const { getValues, setValue } = useFormContext<RecordFormValues>();
  const { attachToRecord, isPending } = useAttachment();

  function openEditor() {
    // A recovered service entry stays a repair.
    if (getValues('parentRecordId') === null) setValue('kind', getKindForPhotos(photos));
    onOpenEditor();
  }

  if (!canEdit)
    return (
      <ScreenFooter>
        <ReadOnlyBanner />
      </ScreenFooter>
    );
  return (
    <ScreenFooter>
      {origin.type === 'attachment' ? (
        <Button
          label={`Add to ${getValues('title')}`}
          isLoading={isPending}
          onPress={() => attachToRecord(origin.recordId)}
        />
      ) : (
        <Button label="Fill in myself" onPress={openEditor} />
      )}
    </ScreenFooter>
  );
}
