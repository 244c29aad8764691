import type Sharp from 'sharp';
import { v4 as createUuid } from 'uuid';
import type { Bytes, MemoryFileStore } from '../../dev/adapters/memoryFileStore';
import type { ImageResizer } from '../../src/adapters/ImageResizer';
import { requireNodeModule } from './requireNodeModule';

const sharp = requireNodeModule<typeof Sharp>('sharp');

interface JpegOptions {
  width?: number;
  height?: number;
  color?: string;
  /** The EXIF orientation. */
  orientation?: number;
}

/** Returns a JPEG with GPS metadata, as a camera would. */
export async function createJpeg({
  width = 80,
  height = 60,
  color = 'gray',
  orientation = 1,
}: JpegOptions = {}): Promise<Bytes> {
  const buffer = await sharp({ create: { width, height, channels: 3, background: color } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  return new Uint8Array(buffer);
}

export function readImageMetadata(bytes: Bytes) {
  return sharp(Buffer.from(bytes)).metadata();
}

export function createSharpImageResizer(fileStore: MemoryFileStore): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdgeLength, quality, rotationDegrees }) {
      const { data, info } = await sharp(Buffer.from(fileStore.readBytes(sourcePath)))
        .autoOrient()
        .rotate(rotationDegrees)
        .resize(maxEdgeLength, maxEdgeLength, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: quality * 100 })
        .toBuffer({ resolveWithObject: true });
      const path = `${fileStore.cacheDirectory}/${createUuid()}.jpg`;
      fileStore.writeBytes(path, new Uint8Array(data));
      return { path, width: info.width, height: info.height };
    },
  };
}
