import { joinPatterns } from '../text';

/** In order of precedence, since "semi-gloss" contains "gloss". */
export const SHEEN_PATTERNS = {
  'semi-gloss': /SEMI\W*GL[O0]SS/i,
  eggshell: /EGG?\W?SHELL?/i,
  satin: /\bSATIN/i,
  matte: /\bMATTE?\b/i,
  flat: /\bFLAT\b/i,
  gloss: /GL[O0]SS\b/i,
  other: /\b(?:LOW|SOFT)\W?(?:SHEEN|LUST(?:RE|ER))|^(?:SHEEN\W*|FINISH\W*)(?:PEARL|SILK|VELVET)/i,
};

/** Words that describe the product, and so are neither its brand nor its color. */
export const PRODUCT_TERM = joinPatterns(
  ...Object.values(SHEEN_PATTERNS),
  /INTERIOR|EXTERIOR|LATEX|ACRYLIC|ENAMEL|EMULSION|PRIMER|COLOU?RANT|FORMULA/,
  /\b(?:BASE|TINT|GALLON|QUART|SHEEN|FINISH|COLOU?R)\b/,
);

export const PAINT_WORD = /\b(?:PAINTS?|COATINGS)\b/i;
