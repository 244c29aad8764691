/** Digits in groups of three, or ungrouped. A space groups digits only before a decimal comma. */
const INTEGER_PART = /\d{1,3}(?:[,.'] ?\d{3})+|\d{1,3}(?: \d{3})+(?=,)|\d{1,9}/.source;
/** The recognizer may put a space on either side of the decimal separator. */
const DECIMAL_AMOUNT = new RegExp(
  `(?<!\\d[.,/:]?)(${INTEGER_PART}) ?[.,] ?(\\d ?\\d)(?!\\d|[.,/]\\d| ?%)`,
  'g',
);
const WHOLE_AMOUNT = new RegExp(`[$£€¥] ?(${INTEGER_PART})$`, 'g');
const NEGATIVE_PREFIX = /(?:^|\s)[-(](?:[$£€]|[A-Z]{2})?$/;

/** Returns the last amount of money in `text`, in hundredths. */
export function parseAmount(text: string): number | undefined {
  // Restores a zero that was read as the letter O, or is omitted as in ".75".
  const digitText = text.replace(/O(?=[.,]\d)|(?<=\d[.,]?O?)O|^(?=\.\d)/g, '0');
  const match =
    [...digitText.matchAll(DECIMAL_AMOUNT)].at(-1) ?? [...digitText.matchAll(WHOLE_AMOUNT)].at(-1);
  if (!match) return undefined;

  const [, integerPart, fraction = '00'] = match;
  const hundredths = Number(`${integerPart}${fraction}`.replace(/\D/g, ''));
  return NEGATIVE_PREFIX.test(digitText.slice(0, match.index)) ? -hundredths : hundredths;
}

export function formatAmount(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}
