import {
  PayloadTooLargeException,
  UnprocessableEntityException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import sharp from 'sharp';
import { renderImage, type RgbImage } from '../recognition/RgbImage';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_MEGAPIXELS = 25;
/** The size that the app sends. */
const MAX_EDGE_LENGTH = 2048;

// The operation cache would keep photos in memory after their response.
sharp.cache(false);

function throwCorruptJpeg(): never {
  throw new UnprocessableEntityException('The JPEG is corrupt or truncated.');
}

/** Reads only the header, so a refusal costs no decoding. */
export async function validateJpegHeader(jpeg: Buffer): Promise<void> {
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new UnsupportedMediaTypeException('The body is not a JPEG.');
  }
  const { width, height } = await sharp(jpeg, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptJpeg);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new PayloadTooLargeException(
      `The image is ${width} x ${height} pixels, which exceeds ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
}

/** Applies the EXIF orientation. `jpeg` must have passed `validateJpegHeader`. */
export function decodeJpeg(jpeg: Buffer): Promise<RgbImage> {
  const pipeline = sharp(jpeg)
    .autoOrient()
    .resize(MAX_EDGE_LENGTH, MAX_EDGE_LENGTH, { fit: 'inside', withoutEnlargement: true });
  return renderImage(pipeline).catch(throwCorruptJpeg);
}
