import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { InlineAlert } from '../../components/InlineAlert';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Photo } from '../../domain/photo';
import { useCanReadPhotos } from '../../hooks/useReadingAvailability';
import { useDraft } from '../capture/DraftContext';

const ALERTS = {
  failed: {
    tone: 'warning',
    icon: CircleAlert,
    message: 'Couldn’t read the photo; fill in yourself',
  },
  noFields: {
    tone: 'info',
    icon: Info,
    message: 'No details found in this photo. Try a closer, sharper one, or fill in yourself.',
  },
  noNewFields: {
    tone: 'info',
    icon: Info,
    message: 'Nothing new in this photo. Reading fills only the fields that are still empty.',
  },
} as const;

const RETRY_BUTTON_PROPS = {
  label: 'Try again',
  variant: 'text',
  size: 'inline',
  className: '-my-2',
} as const;

/** Says why the latest reading filled in nothing, for as long as the draft has its photo. */
export function ReadingProblemAlert({ onRetry }: { onRetry: (photo: Photo) => void }) {
  const canReadPhotos = useCanReadPhotos();
  const { photos, readingProblem } = useDraft();
  const photo = photos.find(({ id }) => id === readingProblem?.photoId);
  useAnnouncement(readingProblem ? ALERTS[readingProblem.reason].message : undefined);
  if (!readingProblem || !photo) return null;

  const canRetry = readingProblem.reason === 'failed' && canReadPhotos;
  const action = canRetry ? { ...RETRY_BUTTON_PROPS, onPress: () => onRetry(photo) } : undefined;
  return <InlineAlert {...ALERTS[readingProblem.reason]} action={action} />;
}
