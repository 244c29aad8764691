import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate } from '../Candidate';
import { findLineBefore, findLineBelow, findMatchingLine } from '../layout';
import { findPlateNumber, MODEL_CAPTION, SERIAL_CAPTION } from './identifiers';
import { reconcileIdentifier } from './reconcileIdentifier';

const MODEL_SHAPE = /^[A-Z]{2,5}-?\d{3,5}[A-Z\d-]{0,6}$/;
const SERIAL_SHAPE = /^(?=(?:\D*\d){6})[A-Z\d]{8,20}$/;
const PROMINENT_THICKNESS_RATIO = 0.75;

function getThickness({ left, right, height }: TextLine): number {
  return Math.min(right - left, height);
}

function createCandidate(line: TextLine, lines: TextLine[]): Candidate | undefined {
  return reconcileIdentifier({ value: line.text, confidence: line.confidence * 0.8 }, lines);
}

/** On a plate without a model caption, a code in prominent type is the model. */
export function findUncaptionedModel(lines: TextLine[]): Candidate | undefined {
  if (findMatchingLine(lines, MODEL_CAPTION)) return undefined;
  const minThickness = Math.max(...lines.map(getThickness)) * PROMINENT_THICKNESS_RATIO;
  const prominentLines = lines.filter(line => getThickness(line) >= minThickness);
  const line = findMatchingLine(prominentLines, MODEL_SHAPE);
  return line && createCandidate(line, lines);
}

function findCodeBelowModel(lines: TextLine[], model: Candidate): Candidate | undefined {
  const modelLine = lines.find(({ text }) => text.includes(model.value));
  const below = modelLine && findLineBelow(lines, modelLine);
  if (!below || findLineBefore(lines, below) || below.text.includes(model.value)) return undefined;
  return SERIAL_SHAPE.test(below.text) ? createCandidate(below, lines) : undefined;
}

/** Without a legible serial caption, the serial is a bare "No." or a long code below the model. */
export function findUncaptionedSerial(lines: TextLine[], model: Candidate): Candidate | undefined {
  if (findMatchingLine(lines, SERIAL_CAPTION)) return undefined;
  const serial = findPlateNumber(lines) ?? findCodeBelowModel(lines, model);
  return serial?.value === model.value ? undefined : serial;
}
