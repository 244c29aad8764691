import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { formatPhotoLabel, type Photo } from '../domain/photo';
import { Icon, type IconSource } from './Icon';
import { PhotoImage } from './PhotoImage';

/** A thumbnail with its selection border. */
const ITEM_WIDTH = 64;

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 1 } });

interface PhotoStripProps {
  photos: Photo[];
  selectedIndex?: number;
  isOnDarkBackground?: boolean;
  onSelect: (photo: Photo, index: number) => void;
}

/** A horizontally scrolling row of thumbnails that keeps the selected one in view. */
export function PhotoStrip({
  photos,
  selectedIndex,
  isOnDarkBackground,
  onSelect,
}: PhotoStripProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedBorderClass = isOnDarkBackground ? 'border-on-photo' : 'border-primary';

  useEffect(() => {
    if (selectedIndex === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 0.5) * ITEM_WIDTH });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role={selectedIndex === undefined ? 'button' : 'radio'}
          aria-checked={selectedIndex === undefined ? undefined : index === selectedIndex}
          aria-label={formatPhotoLabel(photo, photos)}
          onPress={() => onSelect(photo, index)}
          className={clsx(
            'rounded-selection border-2 p-0.5 active:opacity-70',
            index === selectedIndex ? selectedBorderClass : 'border-transparent',
          )}
        >
          <PhotoImage
            isThumbnail
            path={photo.thumbnailPath}
            className="h-14 w-14 rounded-control"
          />
        </Pressable>
      ))}
    </ScrollView>
  );
}

interface AddPhotoTileProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

/** The dashed tile that follows a `PhotoStrip`. */
export function AddPhotoTile({ icon, label, onPress }: AddPhotoTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="m-1 h-14 w-14 items-center justify-center rounded-control border border-dashed border-border-strong active:bg-surface-muted"
    >
      <Icon icon={icon} />
    </Pressable>
  );
}
