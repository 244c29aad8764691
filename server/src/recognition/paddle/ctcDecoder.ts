import type { TextLine } from '../TextRecognizer';

export type DecodedText = Pick<TextLine, 'text' | 'confidence' | 'characterConfidences'>;

interface Glyph {
  character: string;
  probability: number;
  /** The count of time steps since the previous glyph. */
  advance: number;
  /** The highest probability of a space since the previous glyph. */
  spaceProbability: number;
}

/** Matches the CTC blank too. The extractors read Latin script only. */
const SUPPORTED_CHARACTER = /^[!-~\p{Script=Latin}\p{Currency_Symbol}®]?$/u;
/** Below this, the model's best class is a space or an unsupported character. */
const MIN_CHARACTER_PROBABILITY = 0.15;
const SPACE = { character: ' ', probability: 1 };

/**
 * The model was trained mostly on Chinese and underrates spaces, so a wide advance lowers the
 * probability that a space needs.
 */
function isAfterSpace({ advance, spaceProbability }: Glyph, medianAdvance: number): boolean {
  return spaceProbability >= (advance > medianAdvance * 1.3 ? 0.02 : 0.2);
}

function joinGlyphs(glyphs: Glyph[]): DecodedText {
  const advances = glyphs.map(({ advance }) => advance).sort((first, second) => first - second);
  const medianAdvance = advances[Math.floor(advances.length / 2)] ?? 0;
  const spacedGlyphs = glyphs.flatMap((glyph, index) =>
    index > 0 && isAfterSpace(glyph, medianAdvance) ? [SPACE, glyph] : [glyph],
  );
  const probabilitySum = glyphs.reduce((sum, { probability }) => sum + probability, 0);
  return {
    text: spacedGlyphs.map(({ character }) => character).join(''),
    characterConfidences: spacedGlyphs.map(({ probability }) => probability),
    confidence: probabilitySum / Math.max(glyphs.length, 1),
  };
}

/**
 * Returns a greedy CTC decoder for a matrix with one row per time step and one column per entry of
 * `alphabet`.
 */
export function createCtcDecoder(alphabet: string[]) {
  const spaceIndex = alphabet.lastIndexOf(' ');
  const classes = alphabet
    .map((character, index) => ({ character: character.normalize('NFKC'), index }))
    .filter(({ character }) => SUPPORTED_CHARACTER.test(character));

  function findBestClass(step: Float32Array) {
    let best = { character: '', probability: MIN_CHARACTER_PROBABILITY };
    for (const { character, index } of classes) {
      const probability = step[index] ?? 0;
      if (probability > best.probability) best = { character, probability };
    }
    return best;
  }

  return function decodeText(matrix: Float32Array): DecodedText {
    const glyphs: Glyph[] = [];
    let previousCharacter = '';
    let gap = { advance: 0, spaceProbability: 0 };
    for (let offset = 0; offset < matrix.length; offset += alphabet.length) {
      const step = matrix.subarray(offset, offset + alphabet.length);
      const { character, probability } = findBestClass(step);
      gap.advance++;
      gap.spaceProbability = Math.max(gap.spaceProbability, step[spaceIndex] ?? 0);
      if (character !== '' && character !== previousCharacter) {
        glyphs.push({ character, probability, ...gap });
        gap = { advance: 0, spaceProbability: 0 };
      }
      previousCharacter = character;
    }
    return joinGlyphs(glyphs);
  };
}
