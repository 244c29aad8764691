import { useIsFocused, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/IconButton';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Typography } from '../../components/Typography';
import { formatDate, toCalendarDate } from '../../domain/calendarDate';
import { PHOTO_ROLE_LABELS, type Photo } from '../../domain/photo';
import { joinParts } from '../../domain/text';
import { useSharePhoto } from '../../hooks/useSharing';
import { useBottomInset } from '../../theme/layout';
import { ZoomGallery } from './ZoomGallery';

interface PhotoViewerProps {
  photos: Photo[];
  initialPhotoId: string;
  /** Adds a button for the visible photo's options. */
  onOpenOptions?: (photo: Photo) => void;
}

/** The full-screen viewer. It is dark in both themes. */
export function PhotoViewer({ photos, initialPhotoId, onOpenOptions }: PhotoViewerProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  const { mutate: sharePhoto } = useSharePhoto();
  const galleryRef = useRef<GalleryRefType>(null);
  const [requestedIndex, setRequestedIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === initialPhotoId),
    ),
  );
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;

  const closeViewer = () => navigation.goBack();
  const addedDate = formatDate(toCalendarDate(new Date(photo.createdAt)));

  return (
    <View className="flex-1 bg-photo-backdrop" style={padding}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View className="flex-row items-center px-gutter pb-3 pt-2">
        <View className="flex-1">
          <IconButton icon={X} variant="onPhoto" label="Close" onPress={closeViewer} />
        </View>
        <Typography variant="heading" role="heading" color="on-photo" maxFontSizeMultiplier={1.2}>
          {PHOTO_ROLE_LABELS[photo.role]}
        </Typography>
        <View className="flex-1 flex-row justify-end gap-2">
          <IconButton
            icon={Share}
            variant="onPhoto"
            label="Share photo"
            onPress={() => sharePhoto(photo)}
          />
          {onOpenOptions && (
            <IconButton
              icon={Ellipsis}
              variant="onPhoto"
              label="Photo options"
              onPress={() => onOpenOptions(photo)}
            />
          )}
        </View>
      </View>
      <ZoomGallery
        key={photos.length}
        ref={galleryRef}
        photos={photos}
        initialIndex={index}
        onIndexChange={setRequestedIndex}
        onSwipeDown={closeViewer}
      />
      <View className="items-center gap-1.5 px-gutter pt-3">
        {photos.length > 1 && (
          <PhotoStrip
            isOnDarkBackground
            photos={photos}
            selectedIndex={index}
            onSelect={(_photo, newIndex) => galleryRef.current?.setIndex(newIndex)}
          />
        )}
        <Typography variant="caption" color="on-photo-secondary">
          {joinParts([
            photos.length > 1 && `${index + 1} of ${photos.length}`,
            `Added ${addedDate}`,
          ])}
        </Typography>
      </View>
    </View>
  );
}
