import sharp, { type Sharp } from 'sharp';

export interface RgbImage {
  width: number;
  height: number;
  /** Three bytes per pixel, in row-major order. */
  data: Uint8Array;
}

export function openImage({ width, height, data }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function renderImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}
