import { openImage, renderImage, type RgbImage } from '../RgbImage';
import { getBoundingRegion, LINE_HEIGHT, measureQuad, type Quad } from './quads';

/** The pixels around one line, and the line's corners within them. */
export interface LineCrop {
  image: RgbImage;
  quad: Quad;
}

/** Large text is scaled down to `LINE_HEIGHT`, which keeps a crop cheap to send to a worker. */
export async function cropLine(image: RgbImage, quad: Quad): Promise<LineCrop> {
  const region = getBoundingRegion(quad);
  const scale = Math.min(1, LINE_HEIGHT / measureQuad(quad).thickness);
  const pipeline = openImage(image)
    .extract(region)
    .resize(Math.ceil(region.width * scale));
  return {
    image: await renderImage(pipeline),
    quad: quad.map(({ x, y }) => ({
      x: (x - region.left) * scale,
      y: (y - region.top) * scale,
    })) as Quad,
  };
}
