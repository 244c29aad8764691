import { add } from 'date-fns/add';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { TextLine } from '../recognition/TextRecognizer';
import type { Candidate } from './Candidate';
import type { CaptionedDate } from './captionedDates';

const EXPIRY_CAPTION = /(?:WARRANTY|GUARANTEE).*(?:EXP|END|UNTIL|THROUGH|THRU|TO$)/;

const TERM = /(?<![\d.])(\d{1,3})[ -]?(Y(?:EA)?R|MO(?:NTH)?|DAY)S?/.source;
const TERM_PATTERNS = [
  `${TERM}\\.?(?: ?(?:LIMITED|EXTENDED|PARTS|LABOU?R|AND|&))* ?(?:WARRANTY|GUARANTEE)`,
  `(?:WARRANTY|GUARANTEE)(?: ?PERIOD)?\\W*${TERM}`,
].map(source => new RegExp(source, 'gi'));
const SALES_OFFER = /\b(?:ADD|ASK|BUY|GET|AVAILABLE|OPTIONAL|DECLINED|REGISTER)\b/i;

function addTerm(date: string, count: number, unit: string): string {
  const duration = {
    years: /^Y/i.test(unit) ? count : 0,
    months: /^M/i.test(unit) ? count : 0,
    days: /^D/i.test(unit) ? count : 0,
  };
  return lightFormat(add(parseISO(date), duration), 'yyyy-MM-dd');
}

export function findPrintedExpiry(dates: CaptionedDate[]): Candidate | undefined {
  return dates.find(({ caption }) => EXPIRY_CAPTION.test(caption));
}

/** Adds a term such as "2 YR WARRANTY" to `eventDate`. Conflicting terms give no date. */
export function calculateExpiry(lines: TextLine[], eventDate: Candidate): Candidate | undefined {
  const expiryDates = lines
    .filter(({ text }) => !SALES_OFFER.test(text))
    .flatMap(({ text }) => TERM_PATTERNS.flatMap(pattern => [...text.matchAll(pattern)]))
    .map(([, count, unit = '']) => addTerm(eventDate.value, Number(count), unit));
  const [value, conflictingValue] = new Set(expiryDates);
  return value && !conflictingValue ? { value, confidence: eventDate.confidence * 0.9 } : undefined;
}
