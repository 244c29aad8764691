import type { RgbImage } from './RgbImage';

/** A run of text. Its bounds are pixels in a frame where the text is upright and level. */
export interface TextLine {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** One entry for each index of `text`. */
  characterConfidences: number[];
  left: number;
  right: number;
  centerY: number;
  height: number;
}

export interface TextRecognizer {
  /** `image` may be sideways or upside down. The order of the lines is unspecified. */
  recognizeText(image: RgbImage): Promise<TextLine[]>;
}

export const TEXT_RECOGNIZER = Symbol('TextRecognizer');
