import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findCaptionedValue } from '../captions';
import { groupRows } from '../layout';
import { joinPatterns } from '../text';
import { parseAmount } from './amounts';

const PHONE_CAPTION = /\b(?:T[EÉ][L1](?:EPHONE|EFON)?|PHONE|PH|CALL(?: ?US)?)(?:\W*NO)?(?![A-Z])/i;
const LEADING_NUMBER = /^\+?\(?\d+\)?(?:[ .-]{0,3}\(?\d{2,}\)?){0,4}/;

/** Formats that identify a phone number without a caption. */
export const PHONE_NUMBER = joinPatterns(
  // North American
  /(?<![\d-])(?:1[ .-])?(?:\(\d{3}\)[ -]*|\d{3}[ .-]{1,3})\d{3}[ .-]{0,3}\d{4}(?![\d-])/,
  /(?<![\w#-])[2-9]\d\d-\d{4}(?![\w-])/,
  // International
  /\+\d{1,3}(?:[ -]?\d){7,11}(?!\d)/,
  // National, with a trunk prefix
  /(?<![\w-])0[1-9]\d{0,3}[ -]\d{3,4} ?\d{3,4}(?![\w-])/,
);
const OTHER_NUMBER_CAPTION =
  /(?:FAX|\b(?:INVOICE|ORDER|RECEIPT|ACCOUNT|LIC(?:ENSE)?|REG|REF|VAT|GST|SKU|ITEM|MODEL|SERIAL)\b).*/i;

function formatPhone(text: string | undefined): string | undefined {
  const digitCount = text?.replace(/\D/g, '').length ?? 0;
  if (!text || digitCount < 7 || digitCount > 15) return undefined;
  return text.replace(/ ?[.-] ?/g, '-').replace(/^(\d+\))/, '($1');
}

function parseCaptionedPhone(text: string): string | undefined {
  const pattern = text.search(PHONE_NUMBER) === 0 ? PHONE_NUMBER : LEADING_NUMBER;
  return formatPhone(pattern.exec(text)?.[0]);
}

function findUncaptionedPhone(lines: TextLine[]): Candidate | undefined {
  for (const { text, confidence } of groupRows(lines)) {
    const value = formatPhone(PHONE_NUMBER.exec(text.replace(OTHER_NUMBER_CAPTION, ''))?.[0]);
    // A number beside a price is an item code.
    if (value && parseAmount(text) === undefined) return { value, confidence: confidence * 0.9 };
  }
  return undefined;
}

export function findPhone(lines: TextLine[]): Candidate | undefined {
  return (
    findCaptionedValue(lines, PHONE_CAPTION, parseCaptionedPhone) ?? findUncaptionedPhone(lines)
  );
}
