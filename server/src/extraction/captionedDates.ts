import type { TextLine } from '../recognition/TextRecognizer';
import type { Candidate } from './Candidate';
import { findLineAbove, getDigitConfidence, type Row } from './layout';
import { getLocaleDateOrder, inferDateOrder, parseDates, resolveDate } from './parseDates';
import { getLetters } from './text';

export interface CaptionedDate extends Candidate {
  /** The letters of the text that introduces the date. */
  caption: string;
}

/** The line to the left of `line`, or else above it, unless that line has a value of its own. */
function findOuterCaption(line: TextLine, row: Row, lines: TextLine[]): string {
  const neighbors = [row.lines[row.lines.indexOf(line) - 1], findLineAbove(lines, line)];
  return neighbors.find(neighbor => neighbor && !/\d/.test(neighbor.text))?.text ?? '';
}

/** `locale` settles the day and month order only when no date in `rows` does. */
export function listCaptionedDates(rows: Row[], locale: string): CaptionedDate[] {
  const lines = rows.flatMap(row => row.lines);
  const entries = rows.flatMap(row =>
    row.lines.flatMap(line =>
      parseDates(line.text).map((match, index, matches) => {
        const prefix = line.text.slice(matches[index - 1]?.endIndex ?? 0, match.startIndex);
        const caption = getLetters(prefix) || getLetters(findOuterCaption(line, row, lines));
        const digitConfidence = getDigitConfidence(line, match.startIndex, match.endIndex);
        return { match, caption, confidence: (line.confidence * 2 + digitConfidence) / 3 };
      }),
    ),
  );
  const order = inferDateOrder(entries.map(({ match }) => match)) ?? getLocaleDateOrder(locale);
  return entries.flatMap(({ match, caption, confidence }) => {
    const value = resolveDate(match, order);
    return value ? [{ value, caption, confidence }] : [];
  });
}
