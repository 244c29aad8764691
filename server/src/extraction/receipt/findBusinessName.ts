import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { LEGAL_FORM, POSTAL_ADDRESS, restoreLegalForm, WEB_ADDRESS } from '../companyNames';
import { areAligned, findLineAbove, findLineBelow, findMatchingLine } from '../layout';
import { parseDates } from '../parseDates';
import { formatName, getLetters, joinPatterns } from '../text';
import { parseAmount } from './amounts';
import { PHONE_NUMBER } from './findPhone';

const MAX_HEADER_LINE_COUNT = 12;
const MIN_LINE_CONFIDENCE = 0.8;
/** A later line is the name only when it is this much taller than the first. */
const PROMINENT_HEIGHT_RATIO = 1.4;

const CONTACT_DETAIL = joinPatterns(POSTAL_ADDRESS, PHONE_NUMBER);
const NAME_PREFIX = /^.*(?:WELCOME ?TO|(?:SHOPPING|DINING) ?AT|CHOOSING|(?:OWNED|OPERATED) ?BY|:)/i;
/** A registration or store number. */
const NAME_SUFFIX = /[(<][^)]*\d{4}.*|(?:STORE ?)?# ?\d+.*|\s\d[\d-]+[A-Z]?$/i;
const DECORATION = /^[^\p{L}\d]+|[\s*=~-]+$/gu;
const BOILERPLATE = joinPatterns(
  CONTACT_DETAIL,
  WEB_ADDRESS,
  /RECEIPT|INV[O0]ICE|ESTIMATE|STATEMENT|FACTURE|RECHNUNG|WELCOME|THANK|DUPLICATE|REPRINT|SURVEY/,
  /!$|CUSTOMER|CASHIER|DESCRIPTION|FEEDBACK|\b(?:ORDER|COPY$|QTY|AMOUNT|^TOTAL)\b/,
  /^(?:TEL|PHONE|FAX|DATE|TIME|TABLE|SERVER|GUESTS?|CHECK|GST|VAT|TAX|REG|CASH|SALE|PAID|ITEM)\b/,
);
const CAPTION_OR_SLOGAN = /:|(?: [a-z]+){3}/;
const NAME_CONTINUATION = /^(?:&|AND\b|\(|(?:TRADING|ENTERPRISES?|COMPANY|SERVICES)$)/i;

function parseName(text: string): string | undefined {
  const legalForm = LEGAL_FORM.exec(text);
  if (!legalForm && CAPTION_OR_SLOGAN.test(text)) return undefined;

  const nameText = legalForm ? text.slice(0, legalForm.index + legalForm[0].length) : text;
  const name = nameText.replace(NAME_PREFIX, '').replace(NAME_SUFFIX, '').replace(DECORATION, '');
  const letterCount = getLetters(name).length;
  const isName =
    letterCount >= 3 && letterCount > name.replace(/\D/g, '').length && !BOILERPLATE.test(name);
  return isName && parseDates(text).length === 0 ? formatName(restoreLegalForm(name)) : undefined;
}

function listHeaderLines(lines: TextLine[]): TextLine[] {
  const header = lines.slice(0, MAX_HEADER_LINE_COUNT);
  const amountIndex = header.findIndex(
    ({ text }) => parseAmount(text) !== undefined && !POSTAL_ADDRESS.test(text),
  );
  return amountIndex < 0 ? header : header.slice(0, amountIndex);
}

/** The first or most prominent name that stands above the address and lines up with it. */
function findTradeNameLine(header: TextLine[], nameLines: TextLine[]): TextLine | undefined {
  const contact = findMatchingLine(header, CONTACT_DETAIL);
  const upperLines = nameLines.filter(
    line => !contact || line.centerY < contact.centerY + contact.height / 2,
  );
  const alignedLines = upperLines.filter(line => contact && areAligned(line, contact));
  const [first, ...others] = alignedLines.length > 0 ? alignedLines : upperLines;
  if (!first) return undefined;

  // The full name often follows a logo that shows a part of it.
  const fullName = others.find(line => getLetters(line.text).includes(getLetters(first.text)));
  return (
    fullName ?? others.find(line => line.height > first.height * PROMINENT_HEIGHT_RATIO) ?? first
  );
}

function isWrapped(upper: TextLine, lower: TextLine): boolean {
  return (
    upper.text.endsWith('&') ||
    NAME_CONTINUATION.test(lower.text) ||
    lower.text.search(LEGAL_FORM) === 0
  );
}

/** Joins a name that is printed on two lines. */
function unwrapName(line: TextLine, nameLines: TextLine[]): string {
  const above = findLineAbove(nameLines, line);
  const below = findLineBelow(nameLines, line);
  if (above && isWrapped(above, line)) return `${above.text} ${line.text}`;
  return below && isWrapped(line, below) ? `${line.text} ${below.text}` : line.text;
}

/** `lines` are in reading order. A registered company name takes precedence over a trade name. */
export function findBusinessName(lines: TextLine[]): Candidate | undefined {
  const header = listHeaderLines(lines);
  const nameLines = header.filter(
    ({ text, confidence }) => confidence >= MIN_LINE_CONFIDENCE && parseName(text),
  );
  const line = findMatchingLine(nameLines, LEGAL_FORM) ?? findTradeNameLine(header, nameLines);
  const value = line && parseName(unwrapName(line, nameLines));
  return value ? { value, confidence: line.confidence * 0.85 } : undefined;
}
