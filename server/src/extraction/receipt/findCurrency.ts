import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findMatchingLine } from '../layout';

/** A bare $ or ¥ belongs to several currencies, so neither is listed. */
const CURRENCY_PATTERNS = {
  USD: /\bUSD(?![A-Z])|\bUS ?\$/,
  CAD: /\bCAD(?![A-Z])|\bCA?\$/,
  AUD: /\bAUD(?![A-Z])|\bAU\$/,
  NZD: /\bNZD(?![A-Z])|\bNZ\$/,
  EUR: /\bEUR(?![A-Z])|€/,
  GBP: /\bGBP(?![A-Z])|£/,
  CHF: /\bCHF(?![A-Z])/,
  INR: /\bINR(?![A-Z])/,
  JPY: /\bJPY(?![A-Z])/,
  MXN: /\bMXN(?![A-Z])/,
  SGD: /\bSGD(?![A-Z])/,
  MYR: /\bMYR(?![A-Z])|\(RM\)|\bRM ?\d+\.\d\d/,
};

/** `lines` are those with amounts. More than one currency among them gives none. */
export function findCurrency(lines: TextLine[]): Candidate | undefined {
  const candidates = Object.entries(CURRENCY_PATTERNS).flatMap(([value, pattern]) => {
    const line = findMatchingLine(lines, pattern);
    return line ? [{ value, confidence: line.confidence * 0.9 }] : [];
  });
  return candidates.length === 1 ? candidates[0] : undefined;
}
