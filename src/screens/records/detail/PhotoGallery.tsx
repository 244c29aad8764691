import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PhotoImage } from '../../../components/PhotoImage';
import { useCanEdit } from '../../../contexts/EntitlementContext';
import { formatPhotoLabel, MAX_PHOTO_COUNT, type Photo } from '../../../domain/photo';
import type { RecordDetail } from '../../../domain/record';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { PhotoLimitNote } from '../../capture/PhotoLimitNote';

const PHOTO_GAP = 8;
const SINGLE_PHOTO_HEIGHT = 220;
const ROW_HEIGHT = 164;
const MAX_FITTED_PHOTO_COUNT = 2;

function getClampedAspectRatio({ width, height }: Photo): number {
  return Math.min(1.5, Math.max(0.65, width / height));
}

/** One or two photos fill `rowWidth`. More keep their proportions and scroll. */
function getPhotoSize(photo: Photo, photos: Photo[], rowWidth: number) {
  const height = photos.length === 1 ? SINGLE_PHOTO_HEIGHT : ROW_HEIGHT;
  const aspectRatio = getClampedAspectRatio(photo);
  if (photos.length > MAX_FITTED_PHOTO_COUNT) return { width: height * aspectRatio, height };

  const totalAspectRatio = photos.reduce((sum, other) => sum + getClampedAspectRatio(other), 0);
  const availableWidth = rowWidth - PHOTO_GAP * (photos.length - 1);
  return { width: (availableWidth * aspectRatio) / totalAspectRatio, height };
}

export function PhotoGallery({ record: { id, photos } }: { record: RecordDetail }) {
  const navigation = useNavigation();
  const rowWidth = useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter"
      >
        {photos.map(photo => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={formatPhotoLabel(photo, photos)}
            onPress={() => navigation.navigate('RecordPhotos', { recordId: id, photoId: photo.id })}
            className="active:opacity-80"
          >
            <PhotoImage
              path={photos.length > MAX_FITTED_PHOTO_COUNT ? photo.thumbnailPath : photo.filePath}
              className="rounded-panel"
              style={getPhotoSize(photo, photos, rowWidth)}
            />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

export function AddPhotoRow({ record: { id, photos } }: { record: RecordDetail }) {
  const navigation = useNavigation();
  if (!useCanEdit()) return null;
  if (photos.length >= MAX_PHOTO_COUNT) return <PhotoLimitNote photoCount={photos.length} />;
  return (
    <Card>
      <ListRow
        title="Add photo"
        subtitle="A label, receipt, invoice or paint lid"
        leading={<IconTile icon={Camera} />}
        onPress={() =>
          navigation.navigate('Draft', { origin: { type: 'attachment', recordId: id } })
        }
      />
    </Card>
  );
}
