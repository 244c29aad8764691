import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import type { IconSource } from '../../components/Icon';
import { AddPhotoTile } from '../../components/PhotoStrip';
import { MenuSheet, type MenuAction } from '../../components/sheets/MenuSheet';
import { MAX_PHOTO_COUNT, type PhotoSource } from '../../domain/photo';
import { useDraft } from './DraftContext';

export function getPhotoSourceActions(onSelect: (source: PhotoSource) => void): MenuAction[] {
  return [
    { label: 'Camera', icon: Camera, onPress: () => onSelect('camera') },
    { label: 'Photo library', icon: Images, onPress: () => onSelect('library') },
  ];
}

interface AddPhotoButtonProps {
  icon: IconSource;
  onSelectSource: (source: PhotoSource) => void;
}

/** A tile that asks for a photo source. It is absent when the draft has no room for a photo. */
export function AddPhotoButton({ icon, onSelectSource }: AddPhotoButtonProps) {
  const { photos } = useDraft();
  const [isOpen, setIsOpen] = useState(false);
  if (photos.length >= MAX_PHOTO_COUNT) return null;
  return (
    <>
      <AddPhotoTile icon={icon} label="Add photo" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="Add a photo"
          actions={getPhotoSourceActions(onSelectSource)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
