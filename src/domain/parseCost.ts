import { CURRENCIES, getFractionDigitCount } from './currency';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';
import { normalizeNumericText } from './text';

const MAX_INPUT_LENGTH = 40;
const MAX_INTEGER_DIGIT_COUNT = 12;
const NOT_A_NUMBER = 'Enter the cost as a number, like 249.90.';

/** The currencies that each common upper-cased symbol can denote. */
const SYMBOL_CURRENCIES: Record<string, string[]> = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP'],
  US$: ['USD'],
  CA$: ['CAD'],
  C$: ['CAD'],
  A$: ['AUD'],
  NZ$: ['NZD'],
  HK$: ['HKD'],
  MX$: ['MXN'],
  NT$: ['TWD'],
  R$: ['BRL'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  'CN¥': ['CNY'],
  円: ['JPY'],
  元: ['CNY', 'TWD'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₪': ['ILS'],
  '₫': ['VND'],
  '₱': ['PHP'],
  '₺': ['TRY'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
  KČ: ['CZK'],
  ZŁ: ['PLN'],
  R: ['ZAR'],
  RM: ['MYR'],
};

/** An optional symbol, digits with separators, and an optional symbol. */
const AMOUNT = /^([^\d.,]*)([\d.,' ]*\d[.,]?)(\D*)$/;
/** Plain digits, or groups with one repeated separator; two-digit groups are Indian usage. */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/;

function getSymbolError(symbol: string, currency: string): string | null {
  if (symbol === '' || symbol === currency || SYMBOL_CURRENCIES[symbol]?.includes(currency)) {
    return null;
  }
  const isCurrency = symbol in SYMBOL_CURRENCIES || CURRENCIES.some(({ code }) => code === symbol);
  return isCurrency
    ? `This cost is in ${currency}. Change the currency, or remove “${symbol}”.`
    : NOT_A_NUMBER;
}

/** Splits `amount` at its decimal separator. Returns null when that separator is ambiguous. */
function splitAmount(amount: string, fractionDigitCount: number): [string, string] | null {
  const [, integerPart = '', separator, fractionPart = ''] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  if (!separator || integerPart.includes(separator)) return [amount, ''];

  const canBeGrouping = fractionPart.length === 3 && /^[1-9]\d{0,2}$/.test(integerPart);
  if (!canBeGrouping) return [integerPart, fractionPart];
  if (fractionDigitCount === 0) return [amount, ''];
  if (fractionDigitCount < 3) return separator === ',' ? [amount, ''] : null;
  return separator === '.' ? [integerPart, fractionPart] : null;
}

/** Parses a typed or pasted cost into minor units of `currency`. Empty `text` gives null. */
export function parseCost(text: string, currency: string): ParseResult<number | null> {
  const input = normalizeNumericText(text).replaceAll('’', "'").toUpperCase();
  if (input === '') return acceptInput(null);
  if (input.length > MAX_INPUT_LENGTH) return rejectInput(NOT_A_NUMBER);
  if (/^\D*[-−]\D*\d/.test(input)) return rejectInput('The cost can’t be less than zero.');

  const [, prefix = '', amount, suffix = ''] = AMOUNT.exec(input) ?? [];
  if (!amount) return rejectInput(NOT_A_NUMBER);
  const symbolError =
    getSymbolError(prefix.trim(), currency) ?? getSymbolError(suffix.trim(), currency);
  if (symbolError) return rejectInput(symbolError);

  const fractionDigitCount = getFractionDigitCount(currency);
  const parts = splitAmount(amount, fractionDigitCount);
  if (!parts) {
    return rejectInput(`“${amount}” can be read two ways. Leave out the thousands separator.`);
  }
  const [integerPart, fractionPart] = parts;
  if (!INTEGER_PART.test(integerPart)) return rejectInput(NOT_A_NUMBER);

  const integerDigits = integerPart.replace(/\D/g, '');
  const fractionDigits = fractionPart.replace(/0+$/, '');
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return rejectInput('That cost is too large.');
  if (fractionDigits.length > fractionDigitCount) {
    return rejectInput(
      fractionDigitCount === 0
        ? `${currency} amounts are whole numbers.`
        : `Use at most ${fractionDigitCount} decimal places.`,
    );
  }
  return acceptInput(Number(integerDigits + fractionDigits.padEnd(fractionDigitCount, '0')));
}
