import pluralize from 'pluralize';

/** Direction marks and zero-width spaces. Joiners stay, because emoji and several scripts use them. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Removes invisible characters, collapses whitespace and control characters, and trims. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Like `normalizeLine`, and converts full-width forms and Arabic-script digits to ASCII. */
export function normalizeNumericText(text: string): string {
  return normalizeLine(text.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.');
}

/** Returns the same key for names that differ only in case or spacing, in any script. */
export function getNameKey(name: string): string {
  // The round trip through upper case also folds ß and the Greek final sigma.
  return normalizeLine(name.normalize('NFKC'))
    .replaceAll('İ', 'i')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase();
}

/** Returns a key that sorts text regardless of case and accents. */
export function getSortKey(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats a count with its noun, such as "1 day" or "2,831 days". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralize(noun, count)}`;
}

/** Joins the non-empty `parts`. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
