import type { TextLine } from '../recognition/TextRecognizer';

/** Lines that share a baseline, such as a caption and its amount, joined from left to right. */
export interface Row extends TextLine {
  lines: TextLine[];
}

function getHorizontalOverlap(first: TextLine, second: TextLine): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

function getVerticalDistance(first: TextLine, second: TextLine): number {
  return Math.abs(first.centerY - second.centerY);
}

function areSideBySide(first: TextLine, second: TextLine): boolean {
  const minHeight = Math.min(first.height, second.height);
  return (
    getVerticalDistance(first, second) < minHeight * 0.7 &&
    getHorizontalOverlap(first, second) < minHeight
  );
}

function joinLines(lines: TextLine[]): TextLine {
  return {
    text: lines.map(line => line.text).join(' '),
    confidence: Math.min(...lines.map(line => line.confidence)),
    // The spaces between the lines are certain.
    characterConfidences: lines.flatMap(line => [1, ...line.characterConfidences]).slice(1),
    left: Math.min(...lines.map(line => line.left)),
    right: Math.max(...lines.map(line => line.right)),
    centerY: lines.reduce((sum, line) => sum + line.centerY, 0) / lines.length,
    height: Math.max(...lines.map(line => line.height)),
  };
}

/** The detector sometimes splits a phrase at a space. */
function areOnePhrase(first: TextLine, second: TextLine): boolean {
  const minHeight = Math.min(first.height, second.height);
  return (
    second.left - first.right < minHeight * 0.35 &&
    Math.abs(first.height - second.height) < minHeight * 0.25
  );
}

function createRow(fragments: TextLine[]): Row {
  const lines: TextLine[] = [];
  for (const fragment of fragments.toSorted((first, second) => first.left - second.left)) {
    const previous = lines.at(-1);
    if (previous && areOnePhrase(previous, fragment)) {
      lines[lines.length - 1] = joinLines([previous, fragment]);
    } else {
      lines.push(fragment);
    }
  }
  return { ...joinLines(lines), lines };
}

/** Returns rows from top to bottom. The best aligned pairs join first, so curled paper holds up. */
export function groupRows(lines: TextLine[]): Row[] {
  const pairs = lines
    .flatMap((first, index) =>
      lines
        .slice(index + 1)
        .filter(second => areSideBySide(first, second))
        .map(second => [first, second] as const),
    )
    .sort((first, second) => getVerticalDistance(...first) - getVerticalDistance(...second));

  const groupByLine = new Map(lines.map(line => [line, [line]]));
  for (const pair of pairs) {
    const [firstGroup = [], secondGroup = []] = pair.map(line => groupByLine.get(line));
    const canJoin =
      firstGroup !== secondGroup &&
      firstGroup.every(first => secondGroup.every(second => areSideBySide(first, second)));
    if (!canJoin) continue;
    const group = [...firstGroup, ...secondGroup];
    group.forEach(line => groupByLine.set(line, group));
  }
  return [...new Set(groupByLine.values())]
    .map(createRow)
    .sort((first, second) => first.centerY - second.centerY);
}

/** Whether two lines share their left edge, their right edge or their center. */
export function areAligned(first: TextLine, second: TextLine): boolean {
  const leftOffset = first.left - second.left;
  const rightOffset = first.right - second.right;
  const tolerance = Math.min(first.height, second.height) * 2;
  return [leftOffset, rightOffset, (leftOffset + rightOffset) / 2].some(
    offset => Math.abs(offset) < tolerance,
  );
}

export function findLineAfter(lines: TextLine[], origin: TextLine): TextLine | undefined {
  return lines
    .filter(line => line.left > origin.left && areSideBySide(origin, line))
    .sort((first, second) => first.left - second.left)[0];
}

export function findLineBefore(lines: TextLine[], origin: TextLine): TextLine | undefined {
  return lines
    .filter(line => line.left < origin.left && areSideBySide(origin, line))
    .sort((first, second) => second.right - first.right)[0];
}

function findNearestInColumn(lines: TextLine[], origin: TextLine): TextLine | undefined {
  return lines
    .filter(
      line =>
        getHorizontalOverlap(origin, line) > 0 &&
        !areSideBySide(origin, line) &&
        getVerticalDistance(origin, line) < (origin.height + line.height) * 1.5,
    )
    .sort(
      (first, second) => getVerticalDistance(origin, first) - getVerticalDistance(origin, second),
    )[0];
}

export function findLineBelow(lines: TextLine[], origin: TextLine): TextLine | undefined {
  const lowerLines = lines.filter(line => line.centerY > origin.centerY);
  return findNearestInColumn(lowerLines, origin);
}

export function findLineAbove(lines: TextLine[], origin: TextLine): TextLine | undefined {
  const higherLines = lines.filter(line => line.centerY < origin.centerY);
  return findNearestInColumn(higherLines, origin);
}

export function findMatchingLine(lines: TextLine[], pattern: RegExp): TextLine | undefined {
  return lines.find(({ text }) => pattern.test(text));
}

/** The confidence of the least certain digit of `line`, optionally within a range of its text. */
export function getDigitConfidence(line: TextLine, startIndex = 0, endIndex = Infinity): number {
  const confidences = line.characterConfidences.filter(
    (_, index) => index >= startIndex && index < endIndex && /\d/.test(line.text.charAt(index)),
  );
  return Math.min(1, ...confidences);
}
