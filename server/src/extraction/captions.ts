import type { TextLine } from '../recognition/TextRecognizer';
import { selectBestCandidate, type Candidate } from './Candidate';
import { findLineBelow, findLineBeside } from './layout';

const PLACEMENT_WEIGHTS = { inline: 1, beside: 0.97, below: 0.9, farBeside: 0.85 };
/** In line heights. A more distant line may belong to another column. */
const MAX_NEAR_GAP = 4;

type ValueParser = (text: string) => string | undefined;

function listPlacements(lines: TextLine[], captionLine: TextLine, remainder: string) {
  const inline = { line: { ...captionLine, text: remainder }, weight: PLACEMENT_WEIGHTS.inline };
  // Text after the caption is either the value or a sentence that merely contains the caption.
  if (/\d|\p{L}{3}/u.test(remainder)) return [inline];

  const beside = findLineBeside(lines, captionLine);
  const isNear = beside && beside.left - captionLine.right < captionLine.height * MAX_NEAR_GAP;
  return [
    { line: beside, weight: isNear ? PLACEMENT_WEIGHTS.beside : PLACEMENT_WEIGHTS.farBeside },
    { line: findLineBelow(lines, captionLine), weight: PLACEMENT_WEIGHTS.below },
  ];
}

/** Finds the text after, beside or below a match of `caption` that `parseValue` accepts. */
export function findCaptionedValue(
  lines: TextLine[],
  caption: RegExp,
  parseValue: ValueParser,
): Candidate | undefined {
  const placements = lines.flatMap(line => {
    const match = caption.exec(line.text);
    return match ? listPlacements(lines, line, line.text.slice(match.index + match[0].length)) : [];
  });
  return selectBestCandidate(
    placements.flatMap(({ line, weight }) => {
      const value = line && parseValue(line.text.replace(/^[^\p{L}\d(+]+/u, ''));
      return value ? [{ value, confidence: line.confidence * weight }] : [];
    }),
  );
}
