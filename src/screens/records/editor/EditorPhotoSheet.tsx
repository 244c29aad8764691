import clsx from 'clsx';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PhotoRoleChips } from '../../../components/PhotoRoleChips';
import { Sheet } from '../../../components/sheets/Sheet';
import { Typography } from '../../../components/Typography';
import type { Photo } from '../../../domain/photo';
import { useIsShortScreen } from '../../../theme/layout';
import { useDraft } from '../../capture/DraftContext';
import { ZoomButton } from '../../photos/ZoomButton';
import { ReadingAvailabilityNote } from '../../reading/ReadingAvailabilityNote';
import { ReadWithAiButton } from '../../reading/ReadWithAiButton';

interface EditorPhotoSheetProps {
  photo: Photo;
  onView: () => void;
  onRead: () => void;
  onClose: () => void;
}

export function EditorPhotoSheet({ photo, onView, onRead, onClose }: EditorPhotoSheetProps) {
  const { photos, rotatePhoto, removePhoto, setPhotoRole } = useDraft();
  const isShortScreen = useIsShortScreen();
  const title = `Photo ${photos.indexOf(photo) + 1} of ${photos.length}`;
  return (
    <Sheet isTitleHidden title={title} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <Typography variant="heading" role="heading" className="flex-1">
          {title}
        </Typography>
        <IconButton icon={RotateCw} label="Rotate" onPress={() => void rotatePhoto(photo)} />
        <IconButton icon={Trash} label="Remove photo" onPress={() => removePhoto(photo.id)} />
      </View>
      <ZoomButton
        photo={photo}
        label="View full screen"
        resizeMode="contain"
        onPress={onView}
        className={clsx('bg-photo-backdrop', isShortScreen ? 'h-32' : 'h-60')}
      />
      <PhotoRoleChips value={photo.role} onChange={role => setPhotoRole(photo.id, role)} />
      <ReadingAvailabilityNote />
      <ReadWithAiButton variant="secondary" onPress={onRead} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
