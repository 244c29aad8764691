import Info from 'lucide-react-native/icons/info';
import { Footnote } from '../../components/Footnote';
import { MAX_PHOTO_COUNT } from '../../domain/photo';

/** Says why no more photos fit, once `photoCount` is at the limit. */
export function PhotoLimitNote({ photoCount }: { photoCount: number }) {
  if (photoCount < MAX_PHOTO_COUNT) return null;
  return (
    <Footnote
      icon={Info}
      text={`A record holds up to ${MAX_PHOTO_COUNT} photos. Remove one to add another.`}
    />
  );
}
