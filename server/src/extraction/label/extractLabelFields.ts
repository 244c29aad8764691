import type { TextLine } from '../../recognition/TextRecognizer';
import type { Candidate, Candidates } from '../Candidate';
import type { CaptionedDate } from '../captionedDates';
import { findMatchingLine } from '../layout';
import { findProductType } from '../productTypes';
import { findPrintedExpiry } from '../warranty';
import { findBrand } from './findBrand';
import { findModel, findSerial, findTypeDesignation } from './identifiers';
import { findUncaptionedModel, findUncaptionedSerial } from './uncaptionedIdentifiers';

const PLATE_EVIDENCE =
  /\d ?(?:V|VAC|HZ|KW|PSI|BTU)\b|\b(?:VOLTS|AMPS|HZ|LISTED|WARNING|MADE IN)\b/i;

function createTitle(brand?: Candidate, model?: Candidate): Candidate | undefined {
  if (!brand || !model) return undefined;
  return {
    value: `${brand.value} ${model.value}`,
    confidence: Math.min(brand.confidence, model.confidence),
  };
}

/** Returns undefined when `lines` has no identifier, rating or other sign of a product label. */
export function extractLabelFields(
  lines: TextLine[],
  dates: CaptionedDate[],
): Candidates | undefined {
  const captionedModel = findModel(lines) ?? findTypeDesignation(lines);
  const serial = findSerial(lines);
  if (!captionedModel && !serial && !findMatchingLine(lines, PLATE_EVIDENCE)) return undefined;

  const brand = findBrand(lines);
  const model = captionedModel ?? findUncaptionedModel(lines);
  return {
    kind: { value: 'appliance', confidence: 0.9 },
    title: findProductType(lines) ?? createTitle(brand, model),
    brand,
    model,
    serial: serial ?? (captionedModel && findUncaptionedSerial(lines, captionedModel)),
    warrantyExpires: findPrintedExpiry(dates),
  };
}
