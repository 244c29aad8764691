import { isExists } from 'date-fns/isExists';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** One printed date, as `YYYY-MM-DD` under each order in which it exists. */
export interface DateMatch extends Partial<Record<DateOrder, string>> {
  startIndex: number;
  endIndex: number;
}

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const MONTH_NAME = `(?<month>${MONTHS.join('|')})(?:[A-Z]{0,3}(?:ARY|BER)|CH|IL|E|Y|UST|T)?`;
const DAY = /(?<day>\d\d?)(?:ST|ND|RD|TH)?/.source;
const START = /(?<![\d#]|\d[/.-])/.source;
/** The recognizer may drop the space between a date and its time. */
const END = /(?=-?\d\d?:\d\d|(?![\d:]|[/.'-]\d))/.source;
/** The recognizer may put a space inside a year. */
const FULL_YEAR = /(?<year>(?:19|20)\d ?\d|20 \d\d(?![\d:]))/.source;
const SHORT_YEAR = /(?<year>(?!20 \d\d(?![\d:]))\d\d)/.source;
const YEAR = `(?<year>(?:19|20)\\d\\d|\\d\\d)${END}`;

/** `first` and `second` are a day and a month in unknown order. */
const DATE_PATTERNS = [
  `${START}${FULL_YEAR}[/.-](?<month>\\d\\d?)[/.-]${DAY}${END}`,
  `${START}(?<first>\\d\\d?) ?([/.-]) ?(?<second>\\d\\d?) ?\\2 ?${SHORT_YEAR}${END}`,
  // A four-digit year is distinctive enough to tolerate a misread separator.
  `${START}(?<first>\\d\\d?)[ /.:-]{1,3}(?<second>\\d\\d?) ?[/.-][ .:]?${FULL_YEAR}${END}`,
  `${START}${DAY}[ /.-]{0,2}${MONTH_NAME}[ /.,'-]{0,2}${YEAR}`,
  `${MONTH_NAME}[ .-]{0,2}${DAY}(?:[ .,'-]{1,3}|(?=20\\d\\d))${YEAR}`,
].map(source => new RegExp(source, 'gi'));

function formatDate(yearText = '', monthText = '', dayText = ''): string | undefined {
  const year = Number(yearText.replace(' ', '').padStart(4, Number(yearText) < 80 ? '20' : '19'));
  const month = Number(monthText) || MONTHS.indexOf(monthText.toUpperCase()) + 1;
  if (!isExists(year, month - 1, Number(dayText))) return undefined;
  return `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

/** Corrects a zero read as O, and one slash of a date read as 1, 7 or I. Keeps the length. */
function correctMisreadings(text: string): string {
  return text
    .replace(/(?<=[\d/])O(?![A-Z])|(?<![A-Z])O(?=\d)/gi, '0')
    .replace(/(?<=\b\d\d)[17IL](?=\d\d\/20\d\d\b)|(?<=\b\d\d\/\d\d)[17IL](?=20\d\d\b)/gi, '/');
}

/** Returns the dates in `text` from left to right. */
export function parseDates(text: string): DateMatch[] {
  return DATE_PATTERNS.flatMap(pattern => [...correctMisreadings(text).matchAll(pattern)])
    .map(match => {
      const { year, month, day, first, second } = match.groups ?? {};
      return {
        startIndex: match.index,
        endIndex: match.index + match[0].length,
        dayFirst: formatDate(year, month ?? second, day ?? first),
        monthFirst: formatDate(year, month ?? first, day ?? second),
      };
    })
    .filter(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst)
    .sort((first, second) => first.startIndex - second.startIndex);
}

/** Returns undefined when `locale` is malformed or unknown. */
export function getLocaleDateOrder(locale: string): DateOrder | undefined {
  try {
    if (Intl.DateTimeFormat.supportedLocalesOf(locale).length === 0) return undefined;
  } catch {
    return undefined;
  }
  const partTypes = new Intl.DateTimeFormat(locale).formatToParts(0).map(({ type }) => type);
  return partTypes.indexOf('day') < partTypes.indexOf('month') ? 'dayFirst' : 'monthFirst';
}

/** The order that the dates themselves prove, as 25/03/2025 does. */
export function inferDateOrder(matches: DateMatch[]): DateOrder | undefined {
  const isDayFirst = matches.some(({ monthFirst }) => !monthFirst);
  const isMonthFirst = matches.some(({ dayFirst }) => !dayFirst);
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns undefined when the date is ambiguous and `order` is unknown. */
export function resolveDate(match: DateMatch, order: DateOrder | undefined): string | undefined {
  const { dayFirst, monthFirst } = match;
  const isAmbiguous = dayFirst && monthFirst && dayFirst !== monthFirst;
  return isAmbiguous ? order && match[order] : (dayFirst ?? monthFirst);
}
