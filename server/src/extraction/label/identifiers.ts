import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findCaptionedValue } from '../captions';
import { joinPatterns } from '../text';
import { reconcileIdentifier } from './reconcileIdentifier';

const NUMBER_WORD =
  /(?:NUMBER|NAME\b|CODE(?=\b|D[EU])|NUM[EÉ]RO|NUM\b|N[O0R]\b|NO(?=\d)|(?<=[A-Z])NO|N(?=\W+DE)|#)/
    .source;

/** Also consumes "No." and translations, as in "MODEL NO. / N° DE MODÈLE:". A slash may read as I. */
function createCaption(word: RegExp, abbreviation: RegExp): RegExp {
  const continuation = `\\W*(?:${NUMBER_WORD}|I?(?:N\\W?O?\\W*)?(?:D[EU] ?)?(?:${word.source}))`;
  return new RegExp(`(?:${word.source}|${abbreviation.source})(?:${continuation})*`, 'i');
}

export const MODEL_CAPTION = createCaption(
  /M[O0]D[EÈÉ][L1I](?:(?:LO|[EOL])\b)?(?!S\b)/,
  /\b(?:MOD|MDL|M\/N|E-NR)\b|^MOD(?=[A-Z]{0,4}\d)/,
);
export const SERIAL_CAPTION = createCaption(
  /SER[I1L]A[L1I]|S[EÉ]RIE(?:N(?:NUMMER)?)?\b/,
  /\b(?:SER\b|S ?\/ ?N(?:O\b)?|S\.N\b|SN\b|MATRICOLA)|^S[I1]N\b|^SER(?=[A-Z]{0,2}\d)/,
);
const CATALOG_CAPTION = createCaption(/CATAL[O0]G(?:UE)?/, /\bCAT(?=\W*(?:N[O0]|#))/);
/** Excludes captions such as "GAS TYPE", but tolerates a stray mark at the start of the line. */
const TYPE_CAPTION = createCaption(/(?<=^.{0,2}|\/)(?:TYPE?|TIPO)\b/, /\bPRODUCT(?= ?(?:N[O0]|#))/);
/** European plates often caption the serial number with a bare "No." or "Nr.". */
const NUMBER_CAPTION = /^(?:FABR\w*\W*)?N[OR][.:]/i;

/** Text that follows an identifier on its line: a caption, a rating or a manufacturing date. */
const IDENTIFIER_END = joinPatterns(
  /\s(?:SER|MOD|SN|TYPE?|MF[GD]|REV)\b|SERIAL|MODEL|\b[SPM]\/N|\s[A-Z.]+ ?:/,
  /(?:^|\s)(?:12|24|[1-4]\d\d)(?:[/-]\d+)* ?(?:V|V[AD]C|VOLTS?)(?![A-Z\d])/,
  /(?:^|\s)\d{1,2}(?:[.,/]\d+)* ?(?:A|AMPS?|HP|PH|KG|LBS)(?![A-Z\d-])/,
  /\s\d+ ?(?:W|WATTS?|RPM|BTU)\b|\s(?:V|HZ|HP)\b|(?:^|\s)\S*[56]0 ?HZ/,
  /(?:^|\s)\d\d?[./](?:\d\d?[./])?(?:19|20)\d\d\b/,
);
/** Groups of characters. A group after the first has a digit, or else is too short to be a word. */
const IDENTIFIER = /^[A-Z\d][A-Z\d./-]*(?: (?:[A-Z./-]*\d[A-Z\d./-]*|[A-Z-]{1,2}$))*/;
const LEADING_WORD = /^[A-Z]{5,}\W* /;
/** In "SN-44719", what resembles a caption is part of the value. */
const HYPHENATED_PREFIX = /^[A-Z]{2,3}-/;

const MIN_MODEL_LENGTH = 3;
const MIN_SERIAL_LENGTH = 5;

function parseIdentifier(text: string, minLength: number): string | undefined {
  const isCaption = [MODEL_CAPTION, SERIAL_CAPTION].some(caption => text.search(caption) === 0);
  if (isCaption && !HYPHENATED_PREFIX.test(text)) return undefined;

  const [segment = ''] = text.toUpperCase().split(IDENTIFIER_END);
  const identifier = IDENTIFIER.exec(segment.trim())?.[0].replace(/\W+$/, '') ?? '';
  const isValid =
    /\d/.test(identifier) &&
    identifier.replace(/\W/g, '').length >= minLength &&
    !LEADING_WORD.test(identifier);
  return isValid ? identifier : undefined;
}

function findIdentifier(lines: TextLine[], caption: RegExp, minLength: number) {
  const candidate = findCaptionedValue(lines, caption, text => parseIdentifier(text, minLength));
  return candidate && reconcileIdentifier(candidate, lines);
}

export function findModel(lines: TextLine[]): Candidate | undefined {
  return findIdentifier(lines, MODEL_CAPTION, MIN_MODEL_LENGTH);
}

/** What identifies the product on a plate without a model number. */
export function findTypeDesignation(lines: TextLine[]): Candidate | undefined {
  return (
    findIdentifier(lines, CATALOG_CAPTION, MIN_MODEL_LENGTH) ??
    findIdentifier(lines, TYPE_CAPTION, MIN_MODEL_LENGTH)
  );
}

export function findSerial(lines: TextLine[]): Candidate | undefined {
  return findIdentifier(lines, SERIAL_CAPTION, MIN_SERIAL_LENGTH);
}

export function findPlateNumber(lines: TextLine[]): Candidate | undefined {
  return findIdentifier(lines, NUMBER_CAPTION, MIN_SERIAL_LENGTH);
}
