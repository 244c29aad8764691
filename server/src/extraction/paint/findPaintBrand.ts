import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findCaptionedValue } from '../captions';
import { formatName, getLetters } from '../text';
import { PAINT_WORD, PRODUCT_TERM } from './paintTerms';

/** A lid's sticker is often headed by the shop, so the position alone does not show the brand. */
const MAJOR_BRANDS = [
  'Behr',
  'Benjamin Moore',
  'Dulux',
  'Dunn-Edwards',
  'Dutch Boy',
  'Farrow & Ball',
  'Glidden',
  'Little Greene',
  'Rust-Oleum',
  'Sherwin-Williams',
  'Valspar',
];

const BRAND_CAPTION = /^(?:BRAND|MANUFACTURER)\b/i;
const NAME = /^\p{L}[\p{L}.'-]+(?: [\p{L}&.'-]+){0,3}$/u;

export function parsePaintBrand(text: string): string | undefined {
  const name = formatName(text);
  const isName = NAME.test(name) && !PRODUCT_TERM.test(name) && name.search(PAINT_WORD) !== 0;
  return isName ? name : undefined;
}

function findMajorBrand(lines: TextLine[]): Candidate | undefined {
  for (const { text, confidence } of lines) {
    const value = MAJOR_BRANDS.find(brand => getLetters(text).includes(getLetters(brand)));
    if (value) return { value, confidence };
  }
  return undefined;
}

function findPaintCompany(lines: TextLine[]): Candidate | undefined {
  for (const { text, confidence } of lines) {
    const value = PAINT_WORD.test(text) && parsePaintBrand(text);
    if (value) return { value, confidence: confidence * 0.9 };
  }
  return undefined;
}

export function findPaintBrand(lines: TextLine[]): Candidate | undefined {
  return (
    findCaptionedValue(lines, BRAND_CAPTION, parsePaintBrand) ??
    findMajorBrand(lines) ??
    findPaintCompany(lines)
  );
}
