import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RecordThumbnail } from '../../components/RecordThumbnail';
import { Sheet } from '../../components/sheets/Sheet';
import { Typography } from '../../components/Typography';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { formatCount, joinParts } from '../../domain/text';
import { useDeleteDraft, useRecoveredDraft } from '../../hooks/useDraftQueries';

/** Offers a draft that a killed process left behind. Dismissing keeps it for the next launch. */
export function DraftRecoverySheet() {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const { draft, dismissDraft } = useRecoveredDraft();
  const { mutate: deleteDraft } = useDeleteDraft();
  if (!draft || !canEdit) return null;
  const { id, values, photos } = draft;

  function continueDraft() {
    dismissDraft();
    navigation.navigate('Draft', { origin: { type: 'recovered', draftId: id } });
  }

  function discardDraft() {
    dismissDraft();
    deleteDraft(id);
  }

  return (
    <Sheet title="Pick up where you left off?" onClose={dismissDraft}>
      <Typography color="text-secondary">
        Gable closed before this was saved, so it kept a draft.
      </Typography>
      <View className="rounded-panel bg-background">
        <ListRow
          title={values.title.trim() || 'New record'}
          subtitle={joinParts(['Draft', photos.length > 0 && formatCount(photos.length, 'photo')])}
          leading={
            <RecordThumbnail
              kind={values.kind}
              thumbnailPath={photos.at(-1)?.thumbnailPath ?? null}
            />
          }
        />
      </View>
      <View>
        <Button label="Continue" onPress={continueDraft} />
        <Button label="Discard draft" variant="text" onPress={discardDraft} />
      </View>
    </Sheet>
  );
}
