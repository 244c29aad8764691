import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { ViewfinderIllustration } from '../../components/artwork/ViewfinderIllustration';
import { Button } from '../../components/Button';
import { Card, CardList } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen, ScreenContent } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { PhotoSource } from '../../domain/photo';
import type { DraftScreenProps } from '../../navigation/types';
import { ReadingAvailabilityNote } from '../reading/ReadingAvailabilityNote';
import { useDraft } from './DraftContext';
import { PhotoAccessNotice } from './PhotoAccessNotice';

function CaptureHeading() {
  const { origin, getDraft } = useDraft();
  const isAttachment = origin.type === 'attachment';
  const attachmentTitle =
    isAttachment && origin.role === 'receipt' ? 'Add a receipt' : 'Add a photo';
  return (
    <View className="gap-0.5">
      <Typography variant="display" role="heading">
        {isAttachment ? attachmentTitle : 'Add a record'}
      </Typography>
      <Typography color="text-secondary">
        {isAttachment
          ? `For ${getDraft().values.title}`
          : 'A label, receipt, invoice or paint lid.'}
      </Typography>
    </View>
  );
}

function CameraPanel({ onPress }: { onPress: () => void }) {
  return (
    <View className="grow gap-4 rounded-panel bg-brand p-4">
      <View className="min-h-24 grow">
        <View className="absolute bottom-0 left-4 right-4 top-0">
          <ViewfinderIllustration />
        </View>
      </View>
      <Button label="Camera" icon={Camera} variant="onBrand" onPress={onPress} />
    </View>
  );
}

export function CaptureScreen({ navigation, route }: DraftScreenProps<'Capture'>) {
  const { origin, accessProblem, clearAccessProblem, addPhotos, closeDraft } = useDraft();
  const initialSource = route.params.source;

  function openSource(source: PhotoSource) {
    void addPhotos(source).then(photos => {
      if (photos.length > 0) navigation.replace('PhotoReview');
    });
  }

  function openEditor() {
    clearAccessProblem();
    navigation.replace('RecordEditor');
  }

  const openInitialSource = useEffectEvent(openSource);
  useEffect(() => {
    if (initialSource) openInitialSource(initialSource);
  }, [initialSource]);

  return (
    <Screen>
      <NavigationBar leadingButton="close" onLeadingPress={closeDraft} />
      <ScreenContent>
        <CaptureHeading />
        <ReadingAvailabilityNote />
        {accessProblem ? (
          <Card>
            <PhotoAccessNotice
              problem={accessProblem}
              onRetry={() => openSource(accessProblem.source)}
            />
          </Card>
        ) : (
          <CameraPanel onPress={() => openSource('camera')} />
        )}
        <CardList>
          {accessProblem?.source === 'library' ? (
            <ListRow
              title="Camera"
              subtitle="Take a new photo"
              leading={<IconTile icon={Camera} />}
              onPress={() => openSource('camera')}
            />
          ) : (
            <ListRow
              title="Photo library"
              subtitle="Use photos you already took"
              leading={<IconTile icon={Images} />}
              onPress={() => openSource('library')}
            />
          )}
          {origin.type !== 'attachment' && (
            <ListRow
              title="Enter without a photo"
              subtitle="You can add photos later"
              leading={<IconTile icon={PencilLine} />}
              onPress={openEditor}
            />
          )}
        </CardList>
        <Footnote
          icon={Lock}
          text="Photos are stored on this phone. Gable sends one only when you choose AI reading."
        />
      </ScreenContent>
    </Screen>
  );
}
