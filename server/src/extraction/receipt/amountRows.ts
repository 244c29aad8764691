import { findLineAbove, type Row } from '../layout';
import { getLetters } from '../text';
import { parseAmount } from './amounts';

export type AmountRole = 'subtotal' | 'total' | 'balance' | 'tender' | 'change' | 'other';

export interface AmountRow {
  role: AmountRole;
  /** In hundredths. */
  amount: number;
  confidence: number;
}

/** "TOTAL", its abbreviations and its usual misreadings. */
const TOTAL_VARIANT = /[TFI]OTA[LI]|TO[TFLI][AO][LI]|^OTAL|TOTA|TOTL|TTL/g;

/** Matched against the letters of a caption. The first match decides. */
const ROLE_PATTERNS: [AmountRole, RegExp][] = [
  ['subtotal', /UB.?TOTAL|SOUSTOTAL|ZWISCHENSUMME|TOTAL.*(?:EX|BEFORE|HT$)/],
  ['change', /CHANGE|CHNG|^CG$/],
  ['other', /QTY|QUANTITY|SAVING|SAVED|POINTS|SUGGEST|DEPOSIT|^(?:TOTAL)?(?:DISC|TIP|ITEM)/],
  [
    'other',
    /^TOTAL(?:SALES|INCLUDES)?(?:TAX|GST|VAT|HST|TVA)(?!INC)|^(?:SALES)?(?:TAX|GST|VAT|HST)/,
  ],
  ['other', /TOTAL(?:PARTS|LABOU?R|MATERIAL)|(?:PARTS|LABOU?R|MATERIALS?|LINE)TOTAL/],
  ['tender', /TENDER|RECEIVED|TOTAL(?:PAID|PAYMENT)/],
  ['total', /TOTAL|PAYABLE|TOPAY|TOBEPAID|SUMME|GESAMT|APAYER|APAGAR/],
  ['balance', /BALANCE|DUE|^(?:NETT?)?AMOUNT|^FEE$/],
  ['tender', /CASH|PAID|PAYMENT|CREDIT|DEBIT|CARD|VISA|MASTER|AMEX|CHECK|CHEQUE/],
];

/** A rating plate has totals too, as in "TOTAL AMPS 9.60". */
const PHYSICAL_UNIT =
  /(?:\b|TOTAL)(?:AMP|WATT|VOLT|CURRENT(?! ?CH)|INPUT|VOLUME|CAPACITY|WEIGHT)|\d ?(?:HZ|KW|OZ|KG|LBS?)\b/i;
const TIP_SUGGESTION = /^\W*\d\d ?%/;
const TAX_SUMMARY_HEADING = /(?:TAX|GST|VAT)(?:SU[MN]|ANALYSIS|BREAKDOWN)|^TAXCODE/;

function classifyCaption(caption: string): AmountRole {
  if (PHYSICAL_UNIT.test(caption) || TIP_SUGGESTION.test(caption)) return 'other';
  const letters = getLetters(caption.replace(/(?<=T)0/gi, 'O')).replace(TOTAL_VARIANT, 'TOTAL');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'other';
}

/** The rightmost amount of `row`. Its caption is the row's text, or else the line above it. */
function parseAmountRow(row: Row, previousRow: Row | undefined): AmountRow | undefined {
  for (const line of row.lines.toReversed()) {
    const amount = parseAmount(line.text);
    if (amount === undefined) continue;

    const hasCaptionAbove =
      getLetters(row.text).length < 2 && previousRow && parseAmount(previousRow.text) === undefined;
    const caption = hasCaptionAbove ? findLineAbove(previousRow.lines, line) : row;
    return { role: classifyCaption(caption?.text ?? ''), amount, confidence: line.confidence };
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
