import type { Region } from 'sharp';
import type { RgbImage } from '../RgbImage';
import { getBoundingRegion, isHorizontal, isVertical, measureQuad, type Quad } from './quads';

// Both are fractions of the image's long edge.
const SMALL_TEXT_THICKNESS = 0.025;
const MARGIN = 0.06;
const MIN_ZOOM_FACTOR = 1.5;

/** Returns the region around the text when the text is small and fills little of the image. */
export function findZoomRegion(
  image: Pick<RgbImage, 'width' | 'height'>,
  quads: Quad[],
): Region | undefined {
  const longEdge = Math.max(image.width, image.height);
  const smallQuads = quads.filter(
    quad => measureQuad(quad).thickness < longEdge * SMALL_TEXT_THICKNESS,
  );
  if (smallQuads.length <= quads.length / 2) return undefined;

  // A small, short box far from the text is usually a speck.
  const textQuads = quads.filter(
    quad => !smallQuads.includes(quad) || isHorizontal(quad) || isVertical(quad),
  );
  if (textQuads.length === 0) return undefined;

  const bounds = getBoundingRegion(textQuads.flat());
  const margin = Math.round(longEdge * MARGIN);
  const left = Math.max(bounds.left - margin, 0);
  const top = Math.max(bounds.top - margin, 0);
  const width = Math.min(bounds.left + bounds.width + margin, image.width) - left;
  const height = Math.min(bounds.top + bounds.height + margin, image.height) - top;
  const zoomFactor = longEdge / Math.max(width, height);
  return zoomFactor >= MIN_ZOOM_FACTOR ? { left, top, width, height } : undefined;
}
