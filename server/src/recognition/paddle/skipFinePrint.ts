import { measureQuad, type Quad } from './quads';

/** A longer line, of more than about 100 characters, is part of a paragraph. */
const MAX_LINE_ELONGATION = 40;
/** Recognition time is proportional to elongation. This total is about 2,000 characters. */
const MAX_TOTAL_ELONGATION = 800;

/**
 * Bounds the work for a dense page by dropping its most elongated lines. Those are paragraphs of
 * fine print, whereas captions and values are short.
 */
export function skipFinePrint(quads: Quad[]): Quad[] {
  let totalElongation = 0;
  return quads
    .filter(quad => measureQuad(quad).elongation <= MAX_LINE_ELONGATION)
    .toSorted((first, second) => measureQuad(first).elongation - measureQuad(second).elongation)
    .filter(quad => {
      totalElongation += measureQuad(quad).elongation;
      return totalElongation <= MAX_TOTAL_ELONGATION;
    });
}
