import type { TextLine } from '../../recognition/TextRecognizer';
import { selectBestCandidate, type Candidate } from '../Candidate';

const LOOKALIKE_DIGITS: Record<string, string> = { O: '0', Q: '0', I: '1', Z: '2', S: '5', B: '8' };
/** One wrong character makes an identifier useless. */
const MIN_CHARACTER_CONFIDENCE = 0.5;
/** `restoreDigits` decides between O and 0, and separators carry no information. */
const DECISIVE_CHARACTER = /[A-NP-Z1-9]/;
const TRAILING_DIGITS = /^ ?\d{1,4}$/;

function foldLookalikes(text: string): string {
  return text.toUpperCase().replace(/./g, character => LOOKALIKE_DIGITS[character] ?? character);
}

/** Manufacturers avoid the letters O and I among digits, and the recognizer confuses them. */
function restoreDigits(identifier: string): string {
  return identifier
    .replace(/(?<=\d)O+|(?<![A-Z]{2})O+(?=\d)|(?<=\d[A-Z]+)O$/g, run => '0'.repeat(run.length))
    .replace(/(?<=\d)I(?=\d)/g, '1');
}

/**
 * Plates often repeat an identifier, as below a barcode. Takes each character from its clearest copy,
 * and appends final digits that only one copy shows. Returns undefined if a character stays doubtful.
 */
export function reconcileIdentifier(
  { value, confidence }: Candidate,
  lines: TextLine[],
): Candidate | undefined {
  const copies = lines
    .map(line => ({ line, offset: foldLookalikes(line.text).indexOf(foldLookalikes(value)) }))
    .filter(({ offset }) => offset >= 0);

  let identifier = '';
  for (let index = 0; index < value.length; index++) {
    const character = selectBestCandidate(
      copies.map(({ line, offset }) => ({
        value: line.text.charAt(offset + index).toUpperCase(),
        confidence: line.characterConfidences[offset + index] ?? 0,
      })),
    );
    if (!character) return undefined;
    const isDoubtful = character.confidence < MIN_CHARACTER_CONFIDENCE;
    if (isDoubtful && DECISIVE_CHARACTER.test(character.value)) return undefined;
    identifier += character.value;
  }

  const suffix = copies
    .map(({ line, offset }) => line.text.slice(offset + value.length))
    .find(remainder => TRAILING_DIGITS.test(remainder));
  return { value: restoreDigits(identifier + (suffix ?? '')), confidence };
}
