import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findCaptionedValue } from '../captions';
import { joinPatterns } from '../text';

const NUMBER_WORD = /(?:NUMBER|NUM[EÉ]RO|NUM\b|N[O0R]\b|NO(?=[A-Z]*\d)|N(?=\W+DE)|#)/.source;

/** Also consumes "No." and translations, as in "MODEL NO. / N° DE MODÈLE:". */
function createCaption(word: RegExp, abbreviation: RegExp): RegExp {
  const continuation = `\\W*(?:${NUMBER_WORD}|(?:N\\W?O?\\W*)?(?:DE ?)?(?:${word.source}))`;
  return new RegExp(`(?:${word.source}|${abbreviation.source})(?:${continuation})*`, 'i');
}

export const MODEL_CAPTION = createCaption(
  /M[O0]D[EÈÉ][L1I](?:(?:LO|[EOL])\b)?(?!S\b)/,
  /\b(?:MOD|MDL|M\/N|E-NR)\b/,
);
export const SERIAL_CAPTION = createCaption(
  /SER[I1L]A[L1I]|S[EÉ]RIE(?:N(?:NUMMER)?)?\b/,
  /\b(?:SER\b|S ?\/ ?N(?:O\b)?|S\.N\b|SN\b|MATRICOLA)|^S[I1]N\b/,
);
/** These identify the product on a plate without a model number. */
const CATALOG_CAPTION = createCaption(/CATAL[O0]G(?:UE)?/, /\bCAT(?=\W*(?:N[O0]|#))/);
const TYPE_CAPTION = createCaption(/\b(?:TYPE?|TIPO)\b/, /\bPRODUCT(?= ?(?:N[O0]|#))/);

/** Text that follows an identifier on its line: a caption, a rating or a manufacturing date. */
const IDENTIFIER_END = joinPatterns(
  /\s(?:SER|MOD|SN|TYPE?|MF[GD]|REV)\b|SERIAL|MODEL|\b[SPM]\/N|\s[A-Z.]+ ?:/,
  /(?:^|\s)\d{1,3}(?:[.,/-]\d+)* ?(?:V|VAC|VOLTS?|HZ|A|AMPS?|HP|PH|PSI|KG|LBS)(?![A-Z\d-])/,
  /\s\d+ ?(?:W|WATTS?|RPM|BTU)\b|\s(?:V|HZ|HP)\b|(?:^|\s)\S*\dHZ/,
  /(?:^|\s)\d\d?[./](?:\d\d?[./])?(?:19|20)\d\d\b/,
);
/** Groups of characters. A group after the first has a digit, or else is too short to be a word. */
const IDENTIFIER = /^[A-Z\d][A-Z\d./-]*(?: (?:[A-Z./-]*\d[A-Z\d./-]*|[A-Z-]{1,2}$))*/;
const LEADING_WORD = /^[A-Z]{5,}\W* /;

/** Manufacturers avoid the letters O and I among digits, and the recognizer confuses them. */
function restoreDigits(identifier: string): string {
  return identifier
    .replace(/(?<=\d)O+|(?<![A-Z]{2})O+(?=\d)|(?<=\d[A-Z]+)O$/g, run => '0'.repeat(run.length))
    .replace(/(?<=\d)I(?=\d)/g, '1');
}

function parseIdentifier(text: string, minLength: number): string | undefined {
  const [segment = ''] = text.toUpperCase().split(IDENTIFIER_END);
  const identifier = IDENTIFIER.exec(segment.trim())?.[0].replace(/\W+$/, '') ?? '';
  const isValid =
    /\d/.test(identifier) &&
    identifier.replace(/\W/g, '').length >= minLength &&
    !LEADING_WORD.test(identifier);
  return isValid ? restoreDigits(identifier) : undefined;
}

function parseModel(text: string): string | undefined {
  return text.search(SERIAL_CAPTION) === 0 ? undefined : parseIdentifier(text, 3);
}

function parseSerial(text: string): string | undefined {
  return text.search(MODEL_CAPTION) === 0 ? undefined : parseIdentifier(text, 5);
}

export function findModel(lines: TextLine[]): Candidate | undefined {
  return findCaptionedValue(lines, MODEL_CAPTION, parseModel);
}

export function findTypeDesignation(lines: TextLine[]): Candidate | undefined {
  return (
    findCaptionedValue(lines, CATALOG_CAPTION, parseModel) ??
    findCaptionedValue(lines, new RegExp(`^${TYPE_CAPTION.source}`, 'i'), parseModel)
  );
}

export function findSerial(lines: TextLine[]): Candidate | undefined {
  return findCaptionedValue(lines, SERIAL_CAPTION, parseSerial);
}
