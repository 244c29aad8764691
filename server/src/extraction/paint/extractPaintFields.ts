import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate, Candidates } from '../Candidate';
import { findModel, findSerial } from '../label/identifiers';
import { findMatchingLine } from '../layout';
import { getLetters } from '../text';
import { findColor } from './findColor';
import { findPaintBrand, parsePaintBrand } from './findPaintBrand';
import { SHEEN_PATTERNS } from './paintTerms';

const PAINT_EVIDENCE = /\bPAINT|LATEX|EMULSION|COLOU?RANT|COLOU?R ?(?:NAME|CODE)|\bTINT/i;
const SHOP_TERM = /\b(?:HARDWARE|STORE|DEPOT|SUPPLY|LUMBER|CENT(?:ER|RE))\b/i;

function findSheen(lines: TextLine[]): Candidate | undefined {
  for (const [value, pattern] of Object.entries(SHEEN_PATTERNS)) {
    const line = findMatchingLine(lines, pattern);
    if (line) return { value, confidence: line.confidence * 0.95 };
  }
  return undefined;
}

/** The heading is the brand, unless it names a shop or the color. */
function parseHeadingBrand(heading?: TextLine, colorName?: Candidate): Candidate | undefined {
  const value = heading && parsePaintBrand(heading.text);
  if (!value || !colorName || value === colorName.value || SHOP_TERM.test(value)) return undefined;
  return { value, confidence: heading.confidence * 0.8 };
}

/** `lines` are in reading order. Returns undefined when they are not from a paint lid or can. */
export function extractPaintFields(lines: TextLine[]): Candidates | undefined {
  const sheen = findSheen(lines);
  const brand = findPaintBrand(lines);
  const isPaint = sheen ?? findMatchingLine(lines, PAINT_EVIDENCE) ?? brand;
  if (!isPaint || findModel(lines) || findSerial(lines)) return undefined;

  const { colorName, colorCode } = findColor(
    lines.filter(({ text }) => !brand || !getLetters(text).includes(getLetters(brand.value))),
  );
  if (!colorName && !colorCode && !(sheen && brand)) return undefined;

  const color = colorName ?? colorCode;
  return {
    kind: { value: 'paint', confidence: 0.9 },
    title: color && { ...color, value: `${color.value} paint` },
    paintBrand: brand ?? parseHeadingBrand(lines[0], colorName),
    colorName,
    colorCode,
    sheen,
  };
}
