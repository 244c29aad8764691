import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findCaptionedValue } from '../captions';
import { LEGAL_FORM, WEB_ADDRESS } from '../companyNames';
import { getTextBeforeProductType } from '../productTypes';
import { formatName, getLetters, joinPatterns } from '../text';
import { MODEL_CAPTION, SERIAL_CAPTION } from './identifiers';

const BRAND_CAPTION = /^(?:BRAND|MAKE|MANUFACTURER) ?(?::|$)/i;
const MAKER_PREFIX = /^.*\b(?:MANUFACTURED|MFD|MFG|MADE)\W*BY\W*/i;
const COMPANY_SUFFIX = joinPatterns(
  LEGAL_FORM,
  /\b(?:COMPANY|CO\.|ENTERPRISES|INDUSTRIES|MANUFACTURING|ELECTRONICS)/,
);
/** A logo's symbol reads as a single letter. */
const LOGO_SYMBOL = /^\p{L} (?=\p{L}{2})/u;
const NAME = /^\p{L}[\p{L}.'-]*(?: [\p{L}&][\p{L}.'-]*){0,2}$/u;

/** The vocabulary of rating plates, which is never a brand. */
const PLATE_TERM = joinPatterns(
  MODEL_CAPTION,
  SERIAL_CAPTION,
  WEB_ADDRESS,
  /WARNING|CAUTION|DANGER|NOTICE|ATTENTION|AVERTISSEMENT|IMPORTANT|INSTRUCTION|INSTALL|SHOCK/,
  /LISTED|CERTIFIED|VERIFIED|APPROVED|INTERTEK|ENERGY|PATENT|MADE ?IN|ASSEMBLED|FABRIQU|MANUFACT|MAS?CHINE/,
  /VOLTS|VOLTAGE|AMPS|PHASE|RATING|RATED|INPUT|OUTPUT|CAPACITY|PRESSURE|EFFICIENCY|FRAME|WEIGHT/,
  /HOUSEHOLD|AUTOMATIC|PORTABLE|RESIDENTIAL|COMMERCIAL|INDUSTRIAL|REFRIGERANT|NUMBER|SERIES|DUTY|THERMAL/,
  /\b(?:UL|US|USA|CE|CSA|ETL|FCC|NSF|AC|DC|HZ|HP|PH|RPM|MAX|MIN|TYPE?|CODE|DATE|PART|CLASS|NO)\b/,
  /\b(?:THE|THIS|FOR|NOT|AND|WITH|ONLY|USE|OF|TO|IN|OR)\b|^(?:ELECTRIC|GAS|WATER|WATTS|POWER)$/,
);

const SCORES = { company: 2.5, first: 2, largest: 2, large: 1, repeated: 1 };
const MIN_SCORE = 2;
/** Logos are stylized, so a middling confidence usually means a misspelling. */
const MIN_LINE_CONFIDENCE = 0.85;

function parseBrand(text: string): string | undefined {
  const [companyName = ''] = text.replace(MAKER_PREFIX, '').split(COMPANY_SUFFIX);
  const name = formatName(getTextBeforeProductType(companyName).replace(LOGO_SYMBOL, ''));
  return name.length >= 2 && NAME.test(name) && !PLATE_TERM.test(name) ? name : undefined;
}

/** A brand is a company's name, or is printed first, large or more than once. */
function scoreBrand(name: string, line: TextLine, lines: TextLine[]): number {
  const otherLines = lines.filter(other => other !== line);
  const smallerLines = otherLines.filter(other => other.height * 1.25 < line.height);
  const letters = getLetters(name);

  let score = 0;
  if (COMPANY_SUFFIX.test(line.text) || MAKER_PREFIX.test(line.text)) score += SCORES.company;
  if (otherLines.every(other => other.centerY > line.centerY - line.height / 2)) {
    score += SCORES.first;
  }
  if (smallerLines.length > otherLines.length / 2) {
    score += otherLines.every(other => other.height * 1.1 < line.height)
      ? SCORES.largest
      : SCORES.large;
  }
  if (letters.length > 3 && otherLines.some(other => getLetters(other.text).includes(letters))) {
    score += SCORES.repeated;
  }
  return score;
}

export function findBrand(lines: TextLine[]): Candidate | undefined {
  const captionedBrand = findCaptionedValue(lines, BRAND_CAPTION, parseBrand);
  if (captionedBrand) return captionedBrand;

  const [best] = lines
    .flatMap(line => {
      const name = parseBrand(line.text);
      return name ? [{ name, line, score: scoreBrand(name, line, lines) }] : [];
    })
    .filter(({ line, score }) => score >= MIN_SCORE && line.confidence >= MIN_LINE_CONFIDENCE)
    .sort((first, second) => second.score - first.score);
  return best && { value: best.name, confidence: best.line.confidence * 0.85 };
}
