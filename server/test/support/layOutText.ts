import type { TextLine } from '../../src/recognition/TextRecognizer';

const CHARACTER_WIDTH = 18;
const ROW_HEIGHT = 48;
const HEADING_SCALE = 1.6;
export const TEXT_HEIGHT = 38;

/**
 * Positions `text` as on a monospaced page. Two spaces separate the lines of a row, and a line that
 * starts with "# " is a heading.
 */
export function layOutText(text: string): TextLine[] {
  return text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/(# )?(\S+(?: \S+)*)/g)].map(match => {
      const [, headingMarker, lineText = ''] = match;
      const scale = headingMarker ? HEADING_SCALE : 1;
      const left = match.index * CHARACTER_WIDTH;
      return {
        text: lineText,
        confidence: 0.98,
        characterConfidences: Array<number>(lineText.length).fill(0.98),
        left,
        right: left + lineText.length * CHARACTER_WIDTH * scale,
        centerY: (rowIndex + 1) * ROW_HEIGHT,
        height: TEXT_HEIGHT * scale,
      };
    }),
  );
}
