import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate, Candidates } from '../Candidate';
import type { CaptionedDate } from '../captionedDates';
import { findModel, findSerial } from '../label/identifiers';
import { findMatchingLine, type Row } from '../layout';
import { findProductType } from '../productTypes';
import { calculateExpiry, findPrintedExpiry } from '../warranty';
import { listAmountRows, type AmountRow } from './amountRows';
import { parseAmount } from './amounts';
import { findBusinessName } from './findBusinessName';
import { findCurrency } from './findCurrency';
import { findEventDate } from './findEventDate';
import { findPhone } from './findPhone';
import { findTotal } from './findTotal';
import { omitCustomerBlock } from './omitCustomerBlock';

const RECEIPT_TERM = /INV[O0]ICE|^\W*(?:SALES ?)?RECEIPT|SUB.?TOTAL|CASHIER|WORK ?ORDER/i;
/** These mark a receipt only together with an amount. */
const PAYMENT_TERM = /\b(?:CASH|CARD|VISA|PAID|TICKET|VAT|TAX)\b|THANK ?YOU/i;
const REPAIR_TERM =
  /\bLABOU?R\b|TECHNICIAN|DIAGNOS|SERVICE ?(?:CALL|DATE|INVOICE)|WORK ?(?:ORDER|PERFORMED)|CALL.?OUT|\bREPAIR(?:ED)?\b(?! ?KIT)|\bREPLACED\b/i;
/** A business that is named after a trade performs work, unless it sells that trade's supplies. */
const TRADE_NAME =
  /(?:PLUMB|HEATING|HVAC|ELECTRICIAN|ROOFING|LOCKSMITH|HANDYMAN|CONTRACT[IO]|LANDSCAPING)(?!.*(?:SUPPL|MERCHANT|STORE|CENT))/i;

function isReceipt(lines: TextLine[], amountRows: AmountRow[]): boolean {
  const hasTerm = (pattern: RegExp) => lines.some(({ text }) => pattern.test(text));
  return (
    hasTerm(RECEIPT_TERM) ||
    amountRows.some(({ role }) => role !== 'other') ||
    (amountRows.length > 0 && hasTerm(PAYMENT_TERM))
  );
}

function appendNoun(subject: Candidate | undefined, noun: string): Candidate | undefined {
  return subject && { ...subject, value: `${subject.value} ${noun}` };
}

function suggestKindAndTitle(lines: TextLine[], business: Candidate | undefined): Candidates {
  return findMatchingLine(lines, REPAIR_TERM) || TRADE_NAME.test(business?.value ?? '')
    ? {
        kind: { value: 'repair', confidence: 0.8 },
        title: appendNoun(findProductType(lines) ?? business, 'service'),
      }
    : { kind: { value: 'receipt', confidence: 0.9 }, title: appendNoun(business, 'receipt') };
}

/** Returns undefined when `rows` is neither a receipt nor an invoice. */
export function extractReceiptFields(
  rows: Row[],
  dates: CaptionedDate[],
  now: Date,
): Candidates | undefined {
  const lines = rows.flatMap(row => row.lines);
  const amountRows = listAmountRows(rows);
  if (!isReceipt(lines, amountRows)) return undefined;

  const issuerLines = omitCustomerBlock(lines);
  const contractorName = findBusinessName(issuerLines);
  const eventDate = findEventDate(dates, now);
  return {
    ...suggestKindAndTitle(lines, contractorName),
    model: findModel(lines),
    serial: findSerial(lines),
    eventDate,
    warrantyExpires: findPrintedExpiry(dates) ?? (eventDate && calculateExpiry(rows, eventDate)),
    cost: findTotal(amountRows),
    currency: findCurrency(rows.filter(({ text }) => parseAmount(text) !== undefined)),
    contractorName,
    contractorPhone: findPhone(issuerLines),
  };
}
