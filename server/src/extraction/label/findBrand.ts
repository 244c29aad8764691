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
const NAME = /^\p{L}[\p{L}.'-]*(?: [\p{L}&][\p{L}.'-]*){0,2}$/u;

/** The vocabulary of rating plates, which is never a brand. */
const PLATE_TERM = joinPatterns(
  MODEL_CAPTION,
  SERIAL_CAPTION,
  WEB_ADDRESS,
  /WARNING|CAUTION|DANGER|NOTICE|ATTENTION|AVERTISSEMENT|IMPORTANT|INSTRUCTION|INSTALL|SHOCK/,
  /LISTED|CERTIFIED|VERIFIED|APPROVED|INTERTEK|ENERGY|PATENT|MADE ?IN|ASSEMBLED|FABRIQU/,
  /VOLTS|VOLTAGE|AMPS|PHASE|RATING|RATED|INPUT|OUTPUT|CAPACITY|PRESSURE|EFFICIENCY|FRAME|WEIGHT/,
  /HOUSEHOLD|AUTOMATIC|PORTABLE|RESIDENTIAL|COMMERCIAL|INDUSTRIAL|REFRIGERANT|NUMBER|DUTY|THERMAL/,
  /\b(?:UL|US|USA|CE|CSA|ETL|FCC|NSF|AC|DC|HZ|HP|PH|RPM|MAX|MIN|TYPE?|CODE|DATE|PART|CLASS|NO)\b/,
  /\b(?:THE|THIS|FOR|NOT|AND|WITH|ONLY|USE|OF|TO|IN|OR)\b|^(?:ELECTRIC|GAS|WATER|WATTS|POWER)$/,
);

const MIN_SCORE = 2;

function parseBrand(text: string): string | undefined {
  const [companyName = ''] = text.replace(MAKER_PREFIX, '').split(COMPANY_SUFFIX);
  const name = formatName(getTextBeforeProductType(companyName));
  return name.length >= 2 && NAME.test(name) && !PLATE_TERM.test(name) ? name : undefined;
}

/** A brand is a company's name, or is printed first, large or more than once. */
function scoreBrand(name: string, line: TextLine, lines: TextLine[]): number {
  const otherLines = lines.filter(other => other !== line);
  const isCompany = COMPANY_SUFFIX.test(line.text) || MAKER_PREFIX.test(line.text);
  const isFirst = otherLines.every(other => other.centerY > line.centerY - line.height / 2);
  const smallerLines = otherLines.filter(other => other.height * 1.25 < line.height);
  const isLarge = smallerLines.length > otherLines.length / 2;
  const isRepeated =
    name.length > 3 && otherLines.some(other => getLetters(other.text).includes(getLetters(name)));
  return (isCompany ? 2.5 : 0) + (isFirst ? 2 : 0) + (isLarge ? 1 : 0) + (isRepeated ? 1 : 0);
}

export function findBrand(lines: TextLine[]): Candidate | undefined {
  const captionedBrand = findCaptionedValue(lines, BRAND_CAPTION, parseBrand);
  if (captionedBrand) return captionedBrand;

  const [best] = lines
    .flatMap(line => {
      const name = parseBrand(line.text);
      return name ? [{ name, line, score: scoreBrand(name, line, lines) }] : [];
    })
    .filter(({ line, score }) => score >= MIN_SCORE && line.confidence >= 0.85)
    .sort((first, second) => second.score - first.score);
  return best && { value: best.name, confidence: best.line.confidence * 0.85 };
}
