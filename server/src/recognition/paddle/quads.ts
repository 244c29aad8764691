import type { Region } from 'sharp';
import type { TextLine } from '../TextRecognizer';

export interface Point {
  x: number;
  y: number;
}

/** The corners of a detected line, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/** The input height of the recognition model, in pixels. */
export const LINE_HEIGHT = 48;

/** A shorter box has no reliable direction. */
const MIN_ELONGATION = 2;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function measureQuad([topLeft, topRight, , bottomLeft]: Quad) {
  const width = getDistance(topLeft, topRight);
  const height = getDistance(topLeft, bottomLeft);
  const [thickness, length] = [Math.min(width, height), Math.max(width, height)];
  return { width, height, thickness, length, elongation: length / thickness };
}

export function getBoundingRegion(points: Point[]): Region {
  const left = Math.min(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const width = Math.max(...points.map(({ x }) => x)) - left + 1;
  const height = Math.max(...points.map(({ y }) => y)) - top + 1;
  return { left, top, width, height };
}

export function isVertical(quad: Quad): boolean {
  const { width, height } = measureQuad(quad);
  return height >= width * MIN_ELONGATION;
}

export function isHorizontal(quad: Quad): boolean {
  const { width, height } = measureQuad(quad);
  return width >= height * MIN_ELONGATION;
}

/** The median slope of the horizontal lines, in radians. */
export function getSkewAngle(quads: Quad[]): number {
  const angles = quads
    .filter(isHorizontal)
    .map(([topLeft, topRight]) => Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x))
    .sort((first, second) => first - second);
  return angles[Math.floor(angles.length / 2)] ?? 0;
}

/** The bounds of `quad` after rotating the image by `-skewAngle`. */
export function getLevelBounds(
  quad: Quad,
  skewAngle: number,
): Pick<TextLine, 'left' | 'right' | 'centerY' | 'height'> {
  const { width, height } = measureQuad(quad);
  const x = (quad[0].x + quad[2].x) / 2;
  const y = (quad[0].y + quad[2].y) / 2;
  const centerX = x * Math.cos(skewAngle) + y * Math.sin(skewAngle);
  const centerY = y * Math.cos(skewAngle) - x * Math.sin(skewAngle);
  return { left: centerX - width / 2, right: centerX + width / 2, centerY, height };
}
