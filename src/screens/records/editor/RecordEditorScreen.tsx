import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { FormLayout } from '../../../components/fields/FormLayout';
import { NavigationBar } from '../../../components/NavigationBar';
import { SaveErrorAlert } from '../../../components/SaveErrorAlert';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useCanEdit } from '../../../contexts/EntitlementContext';
import type { RecordFormValues } from '../../../domain/recordForm';
import { useSaveRecord } from '../../../hooks/useRecordMutations';
import { useSingleSubmit } from '../../../hooks/useWriteMutation';
import type { DraftScreenProps } from '../../../navigation/types';
import { useDraft } from '../../capture/DraftContext';
import { ReadOnlyBanner } from '../../plans/ReadOnlyBanner';
import { ReadingConsentSheet } from '../../reading/ReadingConsentSheet';
import { ReadingProblemAlert } from '../../reading/ReadingProblemAlert';
import { ReadNextPhotoButton } from '../../reading/ReadNextPhotoButton';
import { SuggestionBanner } from '../../reading/SuggestionBanner';
import { useReadingRequest } from '../../reading/useReadingRequest';
import { ContractorFields } from './ContractorFields';
import { EditorPhotos } from './EditorPhotos';
import { MainFields } from './MainFields';
import { RecordTextField } from './RecordFormFields';
import { TagsField } from './TagsField';
import { WarrantyFields } from './WarrantyFields';

function SaveButton() {
  const { handleSubmit } = useFormContext<RecordFormValues>();
  const { getDraft, completeDraft } = useDraft();
  const mutation = useSaveRecord();
  const submitOnce = useSingleSubmit(mutation);

  const saveDraft = handleSubmit(() => {
    Keyboard.dismiss();
    submitOnce(getDraft(), completeDraft);
  });

  return (
    <>
      <SaveErrorAlert error={mutation.error} />
      <Button label="Save" isLoading={mutation.isPending} onPress={() => void saveDraft()} />
    </>
  );
}

export function RecordEditorScreen({ navigation }: DraftScreenProps<'RecordEditor'>) {
  const canEdit = useCanEdit();
  const { isNewRecord, origin, closeDraft } = useDraft();
  const { requestReading, consentSheetProps } = useReadingRequest();
  const newRecordTitle = origin.type === 'serviceEntry' ? 'New service entry' : 'New record';
  return (
    <Screen>
      <NavigationBar
        title={isNewRecord ? newRecordTitle : 'Edit record'}
        leadingButton="close"
        onLeadingPress={closeDraft}
      />
      <FormLayout footer={canEdit ? <SaveButton /> : <ReadOnlyBanner />}>
        <EditorPhotos
          onViewPhoto={photoId => navigation.navigate('DraftPhotos', { photoId })}
          onReadPhoto={requestReading}
        />
        <ReadingProblemAlert onRetry={requestReading} />
        <ReadNextPhotoButton onPress={requestReading} />
        <SuggestionBanner />
        <MainFields />
        <Section title="Warranty">
          <WarrantyFields />
        </Section>
        <Section title="Contractor">
          <ContractorFields />
        </Section>
        <Section title="Tags and notes">
          <TagsField />
          <RecordTextField name="notes" label="Notes" multiline scrollEnabled={false} />
        </Section>
      </FormLayout>
      {consentSheetProps && <ReadingConsentSheet {...consentSheetProps} />}
    </Screen>
  );
}
