import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate, Candidates } from '../Candidate';
import { findCaptionedValue } from '../captions';
import { POSTAL_ADDRESS } from '../companyNames';
import {
  findLineAbove,
  findLineBefore,
  findLineBelow,
  findLineAfter,
  findMatchingLine,
  groupRows,
} from '../layout';
import { formatName, joinPatterns } from '../text';
import { PAINT_WORD, PRODUCT_TERM } from './paintTerms';

const CODE_CAPTION = /COLOU?R ?(?:CODE|NUMBER|NO\b|ID\b|#)|^CODE\b/i;
const NAME_CAPTION =
  /^(?:COLOU?R ?NAME|COLOU?R(?! ?(?:ANT|CODE|NUMBER|NO\b|ID\b|#|MATCH))|NAME\b)/i;

/** The shapes of fan deck codes: AB 1234, AB-12, ABC12-34, A123-4, 1234-56 and 123A-4. */
const COLOR_CODE =
  /(?<![\w/.#-])(?:[A-Z]{1,4}[ -]?\d{1,4}-\d\d?|(?:[A-Z]{2,3}-)?[A-Z]{2,3}(?:-\d{2,4}| ?\d{3,4})|\d{3,4}[A-Z]?-\d\d?[A-C]?)(?![\d/.-])/;
/** A plain number is a code only beside a name: "7029 Name", "Name (12)" or "Name No. 229". */
const PLAIN_CODE = /^\d{3,4}(?= \p{L})|(?<=\(|\bNO\.? ?)\d{1,4}(?=\)?$)/iu;
const CODE_DECORATION = /[()]|\bNO\.? ?$/gi;
/** Rows whose numbers resemble a color code. */
const UNRELATED_ROW = joinPatterns(
  POSTAL_ADDRESS,
  /\b(?:ORDER|STORE|BATCH|LOT|SKU|JOB|BASE|PRODUCT|TEL|OZ|ML|VOC)\b/,
);
const COLOR_NAME = /^\p{L}[\p{L}'&-]{2,}(?: [\p{L}'&-]+){0,3}$/u;

function parseCode(text: string): string | undefined {
  return (COLOR_CODE.exec(text) ?? PLAIN_CODE.exec(text))?.[0];
}

function parseCaptionedCode(text: string): string | undefined {
  return COLOR_CODE.exec(text)?.[0] ?? /^[A-Z-]*\d[A-Z\d/-]*/.exec(text)?.[0];
}

function parseColorName(text: string): string | undefined {
  const name = formatName(
    text.replace(COLOR_CODE, '').replace(PLAIN_CODE, '').replace(CODE_DECORATION, ''),
  );
  const isName = COLOR_NAME.test(name) && !PRODUCT_TERM.test(name) && !PAINT_WORD.test(name);
  return isName ? name : undefined;
}

/** A code on a row that describes the product is the product's, unless it comes with a name. */
function findCodeLine(lines: TextLine[]): TextLine | undefined {
  const rows = groupRows(lines).filter(row => !UNRELATED_ROW.test(row.text));
  const namedLines = rows.flatMap(row => row.lines).filter(({ text }) => parseColorName(text));
  const otherLines = rows.filter(row => !PRODUCT_TERM.test(row.text)).flatMap(row => row.lines);
  return (
    findMatchingLine(namedLines, COLOR_CODE) ??
    findMatchingLine(otherLines, COLOR_CODE) ??
    findMatchingLine(namedLines, PLAIN_CODE)
  );
}

function findNameNearCode(lines: TextLine[], codeLine: TextLine): Candidate | undefined {
  const neighbors = [findLineAfter, findLineBefore, findLineBelow, findLineAbove].map(findLine =>
    findLine(lines, codeLine),
  );
  for (const line of [codeLine, ...neighbors]) {
    const value = line && parseColorName(line.text);
    if (value) return { value, confidence: line.confidence * 0.85 };
  }
  return undefined;
}

/** Without captions, the code is found by its shape, and the name by its position near the code. */
export function findColor(lines: TextLine[]): Pick<Candidates, 'colorCode' | 'colorName'> {
  const colorName = findCaptionedValue(lines, NAME_CAPTION, parseColorName);
  const colorCode =
    findCaptionedValue(lines, CODE_CAPTION, parseCaptionedCode) ??
    findCaptionedValue(lines, NAME_CAPTION, parseCode);
  const codeLine = findCodeLine(lines);
  const code = codeLine && parseCode(codeLine.text);
  if (!code) return { colorCode, colorName };
  return {
    colorCode: colorCode ?? { value: code, confidence: codeLine.confidence * 0.85 },
    colorName: colorName ?? findNameNearCode(lines, codeLine),
  };
}
