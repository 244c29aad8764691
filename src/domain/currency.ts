import { data as iso4217Entries } from 'currency-codes';
import { getSortKey } from './text';

export const FALLBACK_CURRENCY = 'USD';

/** ISO 4217 codes for funds, metals and testing, in which nobody pays a bill. */
const NON_TENDER_CODES = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

export interface Currency {
  code: string;
  name: string;
  countries: string[];
}

export const CURRENCIES: Currency[] = iso4217Entries
  .filter(entry => !NON_TENDER_CODES.test(entry.code))
  .map(entry => ({ code: entry.code, name: entry.currency, countries: entry.countries }));

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];

/** Matches codes, names and countries. An exact code comes first, then `selectedCode`, then common ones. */
export function searchCurrencies(searchText: string, selectedCode: string): Currency[] {
  const searchKey = getSortKey(searchText);
  const leadingCodes = [searchKey.toUpperCase(), selectedCode, ...COMMON_CODES];
  const getRank = ({ code }: Currency) =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
  return CURRENCIES.filter(({ code, name, countries }) =>
    getSortKey([code, name, ...countries].join(' ')).includes(searchKey),
  ).sort((first, second) => getRank(first) - getRank(second));
}

const fractionDigitCounts = new Map(iso4217Entries.map(entry => [entry.code, entry.digits]));

/** Uses ISO 4217 instead of `Intl`, so a stored amount means the same on every phone. */
export function getFractionDigitCount(currency: string): number {
  return fractionDigitCounts.get(currency) ?? 2;
}

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string): Intl.NumberFormat {
  let formatter = formatters.get(currency);
  if (!formatter) {
    const digitCount = getFractionDigitCount(currency);
    formatter = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    formatters.set(currency, formatter);
  }
  return formatter;
}

/** Formats `minorUnits` for display, such as "$2,149.00". */
export function formatCost(minorUnits: number, currency: string): string {
  return getFormatter(currency).format(minorUnits / 10 ** getFractionDigitCount(currency));
}

/** Formats `minorUnits` for editing, such as "2149.00". */
export function formatCostInput(minorUnits: number, currency: string): string {
  const digitCount = getFractionDigitCount(currency);
  return (minorUnits / 10 ** digitCount).toFixed(digitCount);
}
