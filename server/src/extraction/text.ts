const ACRONYM = /^(?:[^AEIOUY]+|(?!CO|OF|MY)..|HVAC|DIY|USA)$/;

/** A case-insensitive pattern that matches any of `patterns`. */
export function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** The unaccented uppercase letters of `text`, for comparisons that ignore spaces. */
export function getLetters(text: string): string {
  return text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z]/g, '');
}

/** Replaces the digits that the recognizer confuses with letters inside a word. */
function restoreLetters(text: string): string {
  return text
    .replace(/(?<=[A-Z])0+(?=[A-Z])/g, zeros => 'O'.repeat(zeros.length))
    .replace(/(?<=[A-Z]\.?)1(?=\.?[A-Z])/g, 'I')
    .replace(/(?<=[a-z])1+(?=[a-z]|\b)/g, ones => 'l'.repeat(ones.length));
}

/** Trims decoration, and converts a name printed in capitals to title case, apart from acronyms. */
export function formatName(text: string): string {
  const name = restoreLetters(text).replace(/®| (?=[.,])|^[^\p{L}\d]+|[^\p{L}\d)]+$/gu, '');
  if (name.length <= 3 || /\p{Ll}{2}/u.test(name)) return name;
  return name.replace(/\p{L}[\p{L}']*/gu, word =>
    ACRONYM.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}
