import { closest, distance } from 'fastest-levenshtein';
import type { TextLine } from '../../recognition/TextRecognizer';
import { findLineAbove, getDigitConfidence, type Row } from '../layout';
import { getLetters } from '../text';
import { parseAmount } from './amounts';

export type AmountRole = 'subtotal' | 'total' | 'balance' | 'tender' | 'change' | 'other';

export interface AmountRow {
  role: AmountRole;
  /** In hundredths. */
  amount: number;
  confidence: number;
}

const KEYWORDS = ['TOTAL', 'SUBTOTAL', 'CHARGE', 'CHANGE', 'AMOUNT', 'PAYABLE', 'BALANCE'];
const TOTAL_ABBREVIATION = /\bTT[L1I]\b/g;

/** Matched against the letters of a caption. The first match decides. */
const ROLE_PATTERNS: [AmountRole, RegExp][] = [
  ['subtotal', /UB.?TOTAL|SOUSTOTAL|ZWISCHENSUMME|TOTAL.*(?:(?<!AM)EX|BEFORE|HT$)/],
  ['change', /CHANGE|CHNG|^CG$/],
  ['other', /QTY|QUANTITY|SAVING|SAVED|POINTS|SUGGEST|DEPOSIT|^(?:TOTAL)?(?:DISC|TIP|ITEM)/],
  [
    'other',
    /^TOTAL(?:SALES|INCLUDES)?(?:TAX|GST|VAT|HST|TVA)(?!INC)|^(?:SALES)?(?:TAX|GST|VAT|HST)/,
  ],
  ['other', /TOTAL(?:PARTS|LABOU?R|MATERIAL)|(?:PARTS|LABOU?R|MATERIALS?|LINE)TOTAL/],
  ['tender', /TENDER|RECEIVED|TOTAL(?:PAID|PAYMENT)|^(?:CASH|CREDIT|CARD)TOTAL/],
  ['total', /TOTAL|PAYABLE|TOPAY|TOBEPAID|SUMME|GESAMT|APAYER|APAGAR/],
  ['balance', /BALANCE|DUE|^(?:NETT?)?AMOUNT|^FEE$/],
  ['tender', /CASH|PAID|PAYMENT|CREDIT|DEBIT|CARD|VISA|MASTER|AMEX|CHECK|CHEQUE/],
];

/** A rating plate has totals too, as in "TOTAL AMPS 9.60". */
const PHYSICAL_UNIT =
  /(?:\b|TOTAL)(?:AMP|WATT|VOLT|CURRENT(?! ?CH)|INPUT|VOLUME|CAPACITY|WEIGHT)|\d ?(?:HZ|KW|OZ|KG|LBS?)\b/i;
/** Longer than a currency sign or a tax code. */
const WORD = /[A-Z]{3}/i;
const TIP_SUGGESTION = /^\W*\d\d ?%/;
const ITEM_TABLE_HEADING = /QTY|PRICE|DESCRIPTION|ITEM/i;
const TAX_SUMMARY_HEADING = /(?:TAX|GST|VAT)(?:SU[MN]|ANALYSIS|BREAKDOWN)|^TAXCODE/;

/** Corrects one misread or missing letter. */
function correctKeyword(word: string): string {
  const keyword = closest(word, KEYWORDS);
  return distance(word, keyword) <= 1 ? keyword : word;
}

function classifyCaption(caption: string): AmountRole {
  if (PHYSICAL_UNIT.test(caption) || TIP_SUGGESTION.test(caption)) return 'other';
  const letters = getLetters(
    caption
      .toUpperCase()
      .replace(TOTAL_ABBREVIATION, 'TOTAL')
      .replace(/[A-Z][A-Z01]+/g, correctKeyword),
  );
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'other';
}

/** The text of the amount's own row, or else the text above it. */
function findCaption(amountLine: TextLine, row: Row, previousRow: Row | undefined): string {
  if (WORD.test(row.text) || !previousRow || parseAmount(previousRow.text) !== undefined) {
    return row.text;
  }
  if (previousRow.lines.length === 1) return previousRow.text;
  // The "Total" of a table's heading row captions one item, not the document.
  if (ITEM_TABLE_HEADING.test(previousRow.text)) return '';
  return findLineAbove(previousRow.lines, amountLine)?.text ?? '';
}

/** Takes the rightmost amount of `row`. */
function parseAmountRow(row: Row, previousRow: Row | undefined): AmountRow | undefined {
  for (const line of row.lines.toReversed()) {
    const amount = parseAmount(line.text);
    if (amount === undefined) continue;

    const role = classifyCaption(findCaption(line, row, previousRow));
    return { role, amount, confidence: getDigitConfidence(line) };
  }
  return undefined;
}

/** Stops at a tax summary after the total, because such a table has a total row of its own. */
export function listAmountRows(rows: Row[]): AmountRow[] {
  const amountRows: AmountRow[] = [];
  for (const [index, row] of rows.entries()) {
    const isTaxSummary = TAX_SUMMARY_HEADING.test(getLetters(row.text));
    if (isTaxSummary && amountRows.some(({ role }) => role === 'total' || role === 'tender')) break;
    const amountRow = parseAmountRow(row, rows[index - 1]);
    if (amountRow) amountRows.push(amountRow);
  }
  return amountRows;
}
