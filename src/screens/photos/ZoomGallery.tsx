import { useState, type Ref } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { PhotoImage } from '../../components/PhotoImage';
import type { Photo } from '../../domain/photo';

const CLOSE_DISTANCE = 100;
const PHOTO_GAP = 16;

interface ZoomGalleryProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

/** Pinch, double-tap, pan and swipe gestures over full-size photos. */
export function ZoomGallery({ photos, onSwipeDown, ...galleryProps }: ZoomGalleryProps) {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const pullDistance = useSharedValue(0);

  function handleVerticalPull({ translateY, released }: VerticalPullOptions) {
    'worklet';
    if (released && pullDistance.get() > CLOSE_DISTANCE) scheduleOnRN(onSwipeDown);
    // `released` stays true for every frame of the return animation, and must close only once.
    pullDistance.set(released ? 0 : translateY);
  }

  return (
    <View
      testID="zoom-gallery"
      className="flex-1"
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {layout && (
        <Gallery
          data={photos}
          keyExtractor={photo => photo.id}
          renderItem={photo => (
            <PhotoImage
              isZoomable
              path={photo.filePath}
              resizeMode="contain"
              style={fitContainer(photo.width / photo.height, layout)}
            />
          )}
          windowSize={3}
          gap={PHOTO_GAP}
          tapOnEdgeToItem={false}
          onVerticalPull={handleVerticalPull}
          {...galleryProps}
        />
      )}
    </View>
  );
}
