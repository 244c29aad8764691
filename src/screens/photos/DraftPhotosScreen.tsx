import type { DraftScreenProps } from '../../navigation/types';
import { useDraft } from '../capture/DraftContext';
import { PhotoViewer } from './PhotoViewer';

export function DraftPhotosScreen({ route }: DraftScreenProps<'DraftPhotos'>) {
  return <PhotoViewer photos={useDraft().photos} initialPhotoId={route.params.photoId} />;
}
