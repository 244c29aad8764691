import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../components/Button';
import type { Photo } from '../../domain/photo';
import { useCanReadPhotos } from '../../hooks/useReadingAvailability';
import { useDraft } from '../capture/DraftContext';

/** After one photo has been read, offers the next new photo that has not. */
export function ReadNextPhotoButton({ onPress }: { onPress: (photo: Photo) => void }) {
  const canReadPhotos = useCanReadPhotos();
  const { photos, stagedPhotos, readPhotoIds } = useDraft();
  const photo = stagedPhotos.find(({ id }) => !readPhotoIds.includes(id));
  if (!photo || readPhotoIds.length === 0 || !canReadPhotos) return null;
  return (
    <Button
      label={`Read photo ${photos.indexOf(photo) + 1} too`}
      icon={Sparkles}
      variant="secondary"
      size="small"
      onPress={() => onPress(photo)}
    />
  );
}
