import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { PhotoImage } from '../../components/PhotoImage';
import { PhotoRoleChips } from '../../components/PhotoRoleChips';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Screen, ScreenContent } from '../../components/Screen';
import type { PhotoSource } from '../../domain/photo';
import type { DraftScreenProps } from '../../navigation/types';
import { RemovePhotoSheet } from '../photos/RemovePhotoSheet';
import { ReadingConsentSheet } from '../reading/ReadingConsentSheet';
import { useReadingRequest } from '../reading/useReadingRequest';
import { AddPhotoButton } from './AddPhotoButton';
import { useDraft } from './DraftContext';
import { PhotoAccessSheet } from './PhotoAccessNotice';
import { PhotoLimitNote } from './PhotoLimitNote';
import { AttachToRecordButton, PhotoReviewFooter } from './PhotoReviewActions';

export function PhotoReviewScreen({ navigation }: DraftScreenProps<'PhotoReview'>) {
  const draft = useDraft();
  const photos = draft.stagedPhotos;
  const { requestReading, consentSheetProps } = useReadingRequest();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const selectedIndex = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[selectedIndex];
  if (!photo) return null;

  async function addPhotos(source: PhotoSource) {
    const newPhotos = await draft.addPhotos(source);
    if (newPhotos.length > 0) setRequestedIndex(photos.length);
  }

  function removePhoto(photoId: string) {
    setIsConfirmingRemoval(false);
    draft.removePhoto(photoId);
    if (photos.length === 1) navigation.replace('Capture', { source: undefined });
  }

  return (
    <Screen>
      <NavigationBar
        title={photos.length === 1 ? 'Your photo' : 'Your photos'}
        leadingButton="close"
        onLeadingPress={draft.closeDraft}
      >
        <IconButton
          icon={Trash}
          label="Remove photo"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </NavigationBar>
      <ScreenContent hasFooter>
        <Pressable
          role="button"
          aria-label="View full screen"
          onPress={() => navigation.navigate('DraftPhotos', { photoId: photo.id })}
          className="min-h-28 grow active:opacity-90"
        >
          <PhotoImage
            path={photo.filePath}
            resizeMode="contain"
            className="grow rounded-panel bg-photo-backdrop"
          />
        </Pressable>
        <View className="-my-1 -ml-1 flex-row items-center">
          <PhotoStrip
            photos={photos}
            selectedIndex={selectedIndex}
            onSelect={(_photo, index) => setRequestedIndex(index)}
          />
          <AddPhotoButton icon={Plus} onSelectSource={source => void addPhotos(source)} />
          <View className="grow flex-row items-center justify-end gap-2.5 pl-2">
            <IconButton
              icon={RotateCw}
              label="Rotate"
              onPress={() => void draft.rotatePhoto(photo)}
            />
            <Button
              label="Retake"
              variant="text"
              size="inline"
              onPress={() => void draft.retakePhoto(photo)}
            />
          </View>
        </View>
        <PhotoLimitNote photoCount={draft.photos.length} />
        <PhotoRoleChips value={photo.role} onChange={role => draft.setPhotoRole(photo.id, role)} />
        {draft.isNewRecord && <AttachToRecordButton />}
      </ScreenContent>
      <PhotoReviewFooter
        onReadPhoto={() => requestReading(photo)}
        onOpenEditor={() => navigation.replace('RecordEditor')}
      />
      <PhotoAccessSheet />
      {consentSheetProps && <ReadingConsentSheet {...consentSheetProps} />}
      {isConfirmingRemoval && (
        <RemovePhotoSheet
          onConfirm={() => removePhoto(photo.id)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
