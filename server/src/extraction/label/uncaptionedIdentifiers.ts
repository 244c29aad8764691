import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findLineBefore, findLineBelow, findMatchingLine } from '../layout';
import { MODEL_CAPTION, SERIAL_CAPTION } from './identifiers';
import { reconcileIdentifier } from './reconcileIdentifier';

const MODEL_SHAPE = /^[A-Z]{2,5}-?\d{3,5}[A-Z\d-]{0,6}$/;
const SERIAL_SHAPE = /^(?=(?:\D*\d){6})[A-Z\d]{8,20}$/;

function getThickness({ left, right, height }: TextLine): number {
  return Math.min(right - left, height);
}

function parseWholeLine(line: TextLine | undefined, shape: RegExp, lines: TextLine[]) {
  if (!line || !shape.test(line.text)) return undefined;
  return reconcileIdentifier({ value: line.text, confidence: line.confidence * 0.8 }, lines);
}

/** On a plate without a model caption, a code in the largest type is the model. */
export function findUncaptionedModel(lines: TextLine[]): Candidate | undefined {
  if (findMatchingLine(lines, MODEL_CAPTION)) return undefined;
  const [largest] = lines.toSorted((first, second) => getThickness(second) - getThickness(first));
  return parseWholeLine(largest, MODEL_SHAPE, lines);
}

/** On a plate without a legible serial caption, a long code below the model is the serial. */
export function findUncaptionedSerial(lines: TextLine[], model: Candidate): Candidate | undefined {
  const modelLine = lines.find(({ text }) => text.includes(model.value));
  if (!modelLine || findMatchingLine(lines, SERIAL_CAPTION)) return undefined;
  const below = findLineBelow(lines, modelLine);
  if (!below || findLineBefore(lines, below) || below.text.includes(model.value)) return undefined;
  return parseWholeLine(below, SERIAL_SHAPE, lines);
}
