import type { DecodedText } from './ctcDecoder';
import { isHorizontal, isVertical, measureQuad, type Quad } from './quads';

const SAMPLE_LINE_COUNT = 5;
/** About two words, which is enough to show a direction and quick to recognize. */
const SAMPLE_ELONGATION = 6;
/** Upside-down text does not reach this mean confidence. */
const CONCLUSIVE_CONFIDENCE = 0.95;

function sumLengths(quads: Quad[]): number {
  return quads.reduce((sum, quad) => sum + measureQuad(quad).length, 0);
}

function selectSamples(quads: Quad[]): Quad[] {
  const getDeviation = (quad: Quad) =>
    Math.abs(Math.log(measureQuad(quad).elongation / SAMPLE_ELONGATION));
  return quads
    .toSorted((first, second) => getDeviation(first) - getDeviation(second))
    .slice(0, SAMPLE_LINE_COUNT);
}

/**
 * Returns the clockwise rotation in degrees that makes the text upright. The shape of the lines gives
 * the axis. The direction is the one in which a few of them are recognized more confidently.
 */
export async function findUprightRotation(
  quads: Quad[],
  recognizeLine: (quad: Quad, isFlipped: boolean) => Promise<DecodedText>,
): Promise<number> {
  const isSideways = sumLengths(quads.filter(isVertical)) > sumLengths(quads.filter(isHorizontal));
  const samples = selectSamples(quads.filter(isSideways ? isVertical : isHorizontal));
  if (samples.length === 0) return 0;

  async function getMeanConfidence(isFlipped: boolean) {
    const results = await Promise.all(samples.map(quad => recognizeLine(quad, isFlipped)));
    return results.reduce((sum, { confidence }) => sum + confidence, 0) / results.length;
  }

  const confidence = await getMeanConfidence(false);
  const isFlipped =
    confidence < CONCLUSIVE_CONFIDENCE && (await getMeanConfidence(true)) > confidence;
  if (isSideways) return isFlipped ? 90 : 270;
  return isFlipped ? 180 : 0;
}
