import type { TextLine } from '../recognition/TextRecognizer';
import { selectBestCandidate, type Candidate } from './Candidate';
import { findLineBefore, findLineBelow, findLineAfter } from './layout';

const PLACEMENT_WEIGHTS = { inline: 1, beside: 0.97, below: 0.9, farBeside: 0.85 };
/** In line heights. A more distant line may belong to another column. */
const MAX_NEAR_GAP = 4;
/** With more letters around it, a match is a word in a sentence and not a caption. */
const MAX_SURROUNDING_LENGTH = 14;

/** The part of `line` that `match` covers, assuming characters of equal width. */
function sliceLine(line: TextLine, match: RegExpExecArray): TextLine {
  const characterWidth = (line.right - line.left) / line.text.length;
  const left = line.left + match.index * characterWidth;
  return { ...line, text: match[0], left, right: left + match[0].length * characterWidth };
}

/** Looks past a barcode, and skips a line that follows its own caption in the same column. */
function findValueBelow(lines: TextLine[], caption: TextLine): TextLine | undefined {
  const { right, height } = caption;
  const captionWithBarcode = { ...caption, right: right + height * 4, height: height * 2 };
  const below = findLineBelow(lines, caption) ?? findLineBelow(lines, captionWithBarcode);
  const before = below && findLineBefore(lines, below);
  return before && before.right > caption.left && !/\d/.test(before.text) ? undefined : below;
}

function listPlacements(lines: TextLine[], captionLine: TextLine, match: RegExpExecArray) {
  const remainder = captionLine.text.slice(match.index + match[0].length);
  const inline = { line: { ...captionLine, text: remainder }, weight: PLACEMENT_WEIGHTS.inline };
  const isSentence = captionLine.text.length - match[0].length > MAX_SURROUNDING_LENGTH;
  if (isSentence || /\d|: ?\w/.test(remainder)) return [inline];

  const below = {
    line: findValueBelow(lines, sliceLine(captionLine, match)),
    weight: PLACEMENT_WEIGHTS.below,
  };
  const beside = findLineAfter(lines, captionLine);
  // A word after the caption is the next caption, and the line beside belongs to that one.
  if (!beside || /\w{3}/.test(remainder)) return [inline, below];

  const isNear = beside.left - captionLine.right < captionLine.height * MAX_NEAR_GAP;
  return [below, { line: beside, weight: PLACEMENT_WEIGHTS[isNear ? 'beside' : 'farBeside'] }];
}

/** Finds the text after, beside or below a match of `caption` that `parseValue` accepts. */
export function findCaptionedValue(
  lines: TextLine[],
  caption: RegExp,
  parseValue: (text: string) => string | undefined,
): Candidate | undefined {
  const placements = lines.flatMap(line => {
    const match = caption.exec(line.text);
    return match ? listPlacements(lines, line, match) : [];
  });
  return selectBestCandidate(
    placements.flatMap(({ line, weight }) => {
      const value = line && parseValue(line.text.replace(/^[^\p{L}\d(+]+/u, ''));
      return value ? [{ value, confidence: line.confidence * weight }] : [];
    }),
  );
}
