import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate, Candidates } from '../Candidate';
import type { CaptionedDate } from '../captionedDates';
import { findMatchingLine } from '../layout';
import { findProductType } from '../productTypes';
import { findPrintedExpiry } from '../warranty';
import { findBrand } from './findBrand';
import { findModel, findSerial, findTypeDesignation } from './identifiers';
import { findUncaptionedModel, findUncaptionedSerial } from './uncaptionedIdentifiers';

const ELECTRICAL_RATING = /\d ?(?:V|VAC|HZ)\b|\b(?:VOLTS|AMPS|HZ)\b/i;

function createTitle(brand?: Candidate, model?: Candidate): Candidate | undefined {
  if (!brand || !model) return undefined;
  return {
    value: `${brand.value} ${model.value}`,
    confidence: Math.min(brand.confidence, model.confidence),
  };
}

/** Returns undefined when `lines` has no model number, serial number or electrical rating. */
export function extractLabelFields(
  lines: TextLine[],
  dates: CaptionedDate[],
): Candidates | undefined {
  const model = findModel(lines) ?? findTypeDesignation(lines);
  const serial = findSerial(lines);
  if (!model && !serial && !findMatchingLine(lines, ELECTRICAL_RATING)) return undefined;

  const brand = findBrand(lines);
  return {
    kind: { value: 'appliance', confidence: 0.9 },
    title: findProductType(lines) ?? createTitle(brand, model),
    brand,
    model: model ?? findUncaptionedModel(lines),
    serial: serial ?? (model && findUncaptionedSerial(lines, model)),
    warrantyExpires: findPrintedExpiry(dates),
  };
}
