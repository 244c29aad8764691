import type { TextLine } from '../../recognition/TextRecognizer';
import { findLineBelow, findLineAfter } from '../layout';

const CUSTOMER_CAPTION =
  /^(?:(?:BILL(?:ED)?|SOLD|SHIP|INVOICE) ?TO\b|(?:TO|CUSTOMER|CLIENT|JOB ?SITE)(?: ?(?:NAME|PHONE|TEL))? ?(?::|$))/i;
/** A name, two address lines and a phone number. */
const MAX_BLOCK_LINE_COUNT = 4;

function listColumnLines(lines: TextLine[], firstLine: TextLine | undefined): TextLine[] {
  const column: TextLine[] = [];
  let line = firstLine;
  while (line && column.length <= MAX_BLOCK_LINE_COUNT) {
    column.push(line);
    line = findLineBelow(lines, line);
  }
  return column;
}

/** Removes the "Bill to" block, whose name and phone number are not the issuer's. */
export function omitCustomerBlock(lines: TextLine[]): TextLine[] {
  const customerLines = lines
    .filter(({ text }) => CUSTOMER_CAPTION.test(text))
    .flatMap(caption => listColumnLines(lines, caption))
    .flatMap(line => (line.text.endsWith(':') ? [line, findLineAfter(lines, line)] : [line]));
  return lines.filter(line => !customerLines.includes(line));
}
