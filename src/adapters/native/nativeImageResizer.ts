import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../ImageResizer';
import { toFileUri } from './fileUri';

/** Null selects the cache directory. The platforms interpret any other value differently. */
const OUTPUT_DIRECTORY = null;
/** Source metadata can include the GPS position of the user's home. */
const KEEP_METADATA = false;

export const nativeImageResizer: ImageResizer = {
  async resizeImage(sourcePath, { maxEdgeLength, quality, rotationDegrees }) {
    const qualityPercentage = Math.round(quality * 100);
    const { path, width, height } = await Resizer.createResizedImage(
      toFileUri(sourcePath),
      maxEdgeLength,
      maxEdgeLength,
      'JPEG',
      qualityPercentage,
      rotationDegrees,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height };
  },
};
