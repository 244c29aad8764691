import clsx from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { useDocumentUri } from '../contexts/DependenciesContext';
import { Icon } from './Icon';
import { Typography } from './Typography';

const MISSING_PHOTO_TEXT = 'Photo isn’t on this phone';

interface PhotoImageProps extends Pick<ViewProps, 'className' | 'style'> {
  /** Relative to the documents directory. */
  path: string;
  resizeMode?: 'cover' | 'contain';
  /** Leaves the explanation out of the placeholder for a missing file. */
  isThumbnail?: boolean;
  /** Decodes every pixel. Android otherwise downsamples a local file to the size of the view. */
  isZoomable?: boolean;
}

/** A stored photo, or a placeholder when its file is missing. The parent supplies the label. */
export function PhotoImage({
  path,
  resizeMode = 'cover',
  isThumbnail,
  isZoomable,
  className,
  style,
}: PhotoImageProps) {
  const uri = useDocumentUri(path);
  // A URI instead of a flag, because list rows are recycled.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View
      className={clsx('overflow-hidden', resizeMode === 'cover' && 'bg-surface-muted', className)}
      style={style}
    >
      {failedUri === uri ? (
        <View
          accessible
          role="img"
          aria-label={MISSING_PHOTO_TEXT}
          className="flex-1 items-center justify-center gap-2 bg-surface-muted p-2"
        >
          <Icon icon={ImageOff} color="text-secondary" size={isThumbnail ? 20 : 28} />
          {!isThumbnail && (
            <Typography variant="caption" color="text-secondary" className="text-center">
              {MISSING_PHOTO_TEXT}
            </Typography>
          )}
        </View>
      ) : (
        <Image
          testID="photo"
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod={isZoomable ? 'none' : 'resize'}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
