import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDependencies } from '../../contexts/DependenciesContext';
import { getDefaultPhotoRole } from '../../domain/photoKinds';
import type { DraftOrigin, RecordDraft } from '../../domain/recordDraft';
import { recordFormSchema } from '../../domain/recordForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { useDeleteDraft } from '../../hooks/useDraftQueries';
import { useDraftReading } from '../../hooks/useDraftReading';
import { useDraftSuggestions } from '../../hooks/useDraftSuggestions';
import { DraftContext, type DraftController } from './DraftContext';
import { StagingOverlay } from './StagingOverlay';

/** These drafts open above the screen that shows their result. */
const ORIGINS_THAT_GO_BACK: DraftOrigin['type'][] = ['edit', 'attachment', 'serviceEntry'];

function getDiscardMessage(stagedPhotoCount: number): string {
  if (stagedPhotoCount === 0) return 'What you entered hasn’t been saved.';
  const subject = stagedPhotoCount === 1 ? 'Your new photo' : `Your ${stagedPhotoCount} new photos`;
  return `${subject} and anything you entered will be lost.`;
}

interface DraftProviderProps {
  origin: DraftOrigin;
  initialDraft: RecordDraft;
}

/** Holds one draft across the capture screens and the editor. */
export function DraftProvider({
  origin,
  initialDraft,
  children,
}: PropsWithChildren<DraftProviderProps>) {
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(recordFormSchema, undefined, { raw: true }),
  });
  const draftSuggestions = useDraftSuggestions(initialDraft, form);
  const draftPhotos = useDraftPhotos(initialDraft, draftSuggestions.getDraftFields);
  const draftReading = useDraftReading(draftPhotos, draftSuggestions);
  const { photos, stagedPhotos, progress } = draftPhotos;
  const { mutate: deleteDraft } = useDeleteDraft();

  const hasChanges =
    form.formState.isDirty ||
    origin.type === 'recovered' ||
    progress !== null ||
    JSON.stringify(photos) !== JSON.stringify(initialDraft.photos);
  const guard = useDiscardGuard(hasChanges);

  useEffect(() => {
    if (hasChanges) return;
    return navigation.addListener('beforeRemove', () => deleteDraft(initialDraft.id));
  }, [navigation, hasChanges, deleteDraft, initialDraft.id]);

  const controller: DraftController = {
    ...draftPhotos,
    ...draftSuggestions,
    ...draftReading,
    origin,
    isNewRecord: initialDraft.recordId === null,
    addPhotos: source => {
      const requestedRole = 'role' in origin ? origin.role : undefined;
      return draftPhotos.addPhotos(
        source,
        requestedRole ?? getDefaultPhotoRole(form.getValues('kind')),
      );
    },
    closeDraft: () => navigation.goBack(),
    completeDraft: recordId => {
      haptics.triggerLightImpact();
      guard.disableGuard();
      if (ORIGINS_THAT_GO_BACK.includes(origin.type)) navigation.goBack();
      else navigation.dispatch(StackActions.replace('RecordDetail', { recordId }));
    },
  };

  function discardDraft() {
    deleteDraft(initialDraft.id);
    guard.confirmDiscard();
  }

  return (
    <DraftContext value={controller}>
      <FormProvider {...form}>{children}</FormProvider>
      {progress && <StagingOverlay {...progress} />}
      {guard.isConfirming && !progress && (
        <ConfirmationSheet
          isDestructive
          title="Discard changes?"
          message={getDiscardMessage(stagedPhotos.length)}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discardDraft}
          onClose={guard.cancelDiscard}
        />
      )}
    </DraftContext>
  );
}
