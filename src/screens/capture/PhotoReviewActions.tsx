import clsx from 'clsx';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useToast } from '../../contexts/ToastContext';
import { getKindForPhotos } from '../../domain/photoKinds';
import { isKindFinal } from '../../domain/recordDraft';
import type { RecordFormValues } from '../../domain/recordForm';
import { formatCount } from '../../domain/text';
import { useCanReadPhotos } from '../../hooks/useReadingAvailability';
import { useAttachPhotos } from '../../hooks/useRecordMutations';
import { useSingleSubmit } from '../../hooks/useWriteMutation';
import { useIsShortScreen } from '../../theme/layout';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { ReadingAvailabilityNote } from '../reading/ReadingAvailabilityNote';
import { ReadWithAiButton } from '../reading/ReadWithAiButton';
import { RecordPickerSheet } from '../records/RecordPickerSheet';
import { useDraft } from './DraftContext';

const SIDE_BY_SIDE_BUTTON_PROPS = { size: 'small', icon: undefined, className: 'grow' } as const;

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

interface PhotoReviewFooterProps {
  onReadPhoto: () => void;
  onOpenEditor: () => void;
}

export function PhotoReviewFooter({ onReadPhoto, onOpenEditor }: PhotoReviewFooterProps) {
  const canEdit = useCanEdit();
  const canReadPhotos = useCanReadPhotos();
  const isShortScreen = useIsShortScreen();
  const layoutProps = isShortScreen ? SIDE_BY_SIDE_BUTTON_PROPS : {};
  const { origin, photos, getDraft } = useDraft();
  const { getValues, setValue } = useFormContext<RecordFormValues>();
  const { attachToRecord, isPending } = useAttachment();

  function finishReview(openNextStep: () => void) {
    if (!isKindFinal(getDraft())) setValue('kind', getKindForPhotos(photos));
    openNextStep();
  }

  if (!canEdit)
    return (
      <ScreenFooter>
        <ReadOnlyBanner />
      </ScreenFooter>
    );
  return (
    <ScreenFooter className="items-center">
      <ReadingAvailabilityNote />
      <View className={clsx('gap-2 self-stretch', isShortScreen && 'flex-row flex-wrap')}>
        <ReadWithAiButton
          variant={origin.type === 'attachment' ? 'secondary' : 'primary'}
          onPress={() => finishReview(onReadPhoto)}
          {...layoutProps}
        />
        {origin.type === 'attachment' ? (
          <Button
            label={`Add to ${getValues('title')}`}
            isLoading={isPending}
            onPress={() => attachToRecord(origin.recordId)}
            {...layoutProps}
          />
        ) : (
          <Button
            label="Fill in myself"
            variant={canReadPhotos ? 'secondary' : 'primary'}
            onPress={() => finishReview(onOpenEditor)}
            {...layoutProps}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
