import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { View } from 'react-native';
import { PhotoStrip } from '../../../components/PhotoStrip';
import { Typography } from '../../../components/Typography';
import { useCanEdit } from '../../../contexts/EntitlementContext';
import { MAX_PHOTO_COUNT, type Photo, type PhotoSource } from '../../../domain/photo';
import { AddPhotoButton } from '../../capture/AddPhotoButton';
import { useDraft } from '../../capture/DraftContext';
import { PhotoAccessSheet } from '../../capture/PhotoAccessNotice';
import { PhotoLimitNote } from '../../capture/PhotoLimitNote';
import { EditorPhotoSheet } from './EditorPhotoSheet';

interface EditorPhotosProps {
  onViewPhoto: (photoId: string) => void;
  onReadPhoto: (photo: Photo) => void;
}

export function EditorPhotos({ onViewPhoto, onReadPhoto }: EditorPhotosProps) {
  const canEdit = useCanEdit();
  const { photos, addPhotos } = useDraft();
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const selectedPhoto = photos.find(photo => photo.id === selectedPhotoId);

  async function addAndReviewPhotos(source: PhotoSource) {
    const [firstPhoto] = await addPhotos(source);
    if (firstPhoto) setSelectedPhotoId(firstPhoto.id);
  }

  function viewPhoto(photoId: string) {
    setSelectedPhotoId(null);
    onViewPhoto(photoId);
  }

  function readPhoto(photo: Photo) {
    setSelectedPhotoId(null);
    onReadPhoto(photo);
  }

  return (
    <>
      <View className="-ml-1 flex-row items-center">
        <PhotoStrip
          photos={photos}
          onSelect={({ id }) => (canEdit ? setSelectedPhotoId(id) : viewPhoto(id))}
        />
        {canEdit && (
          <AddPhotoButton
            icon={Camera}
            onSelectSource={source => void addAndReviewPhotos(source)}
          />
        )}
        {photos.length === 0 ? (
          canEdit && (
            <Typography variant="caption" color="text-secondary" className="flex-1 pl-2">
              Add a label, receipt, invoice or paint lid.
            </Typography>
          )
        ) : (
          <Typography
            variant="caption"
            color="text-secondary"
            className="shrink-0 grow pl-2 text-right"
          >
            {photos.length} of {MAX_PHOTO_COUNT}
          </Typography>
        )}
      </View>
      <PhotoLimitNote photoCount={photos.length} />
      <PhotoAccessSheet />
      {selectedPhoto && (
        <EditorPhotoSheet
          photo={selectedPhoto}
          onView={() => viewPhoto(selectedPhoto.id)}
          onRead={() => readPhoto(selectedPhoto)}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
    </>
  );
}
