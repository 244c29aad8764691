import type { TextLine } from '../recognition/TextRecognizer';
import type { Candidate } from './Candidate';
import { findMatchingLine } from './layout';

/** In order of precedence: a product comes before the components that its label may list. */
const PRODUCT_PATTERNS = {
  Dishwasher: /DISH ?WASHER|LAVE.?VAISSELLE|LAVAVAJILLAS|GESCHIRRSP/i,
  'Pressure washer': /PRESSURE ?WASHER/i,
  'Washing machine': /WASHING ?MACHINE|\bWASHER\b|LAVEUSE|LAVADORA|WASCHMASCHINE/i,
  Dryer: /DRYER\b/i,
  Refrigerator: /R[EÉ]FRIG[EÉ]RA[TD](?:O|EU)R|\bFRIDGE\b/i,
  Freezer: /FREEZER/i,
  Microwave: /MICROWAVE/i,
  'Range hood': /(?:RANGE|COOKER) ?HOOD/i,
  Range: /(?:GAS|ELECTRIC|INDUCTION) ?RANGE/i,
  Cooktop: /COOKTOP|\bHOB\b/i,
  Oven: /\bOVEN\b/i,
  'Garbage disposal': /(?:GARBAGE|WASTE) ?DISPOS(?:AL|ER)/i,
  'Water heater': /WATER ?HEATER|CHAUFFE.?EAU/i,
  'Water softener': /SOFTENER/i,
  'Water filter': /WATER ?FILT(?:ER|RATION)/i,
  Furnace: /FURNACE/i,
  Boiler: /\bBOILER\b/i,
  'Heat pump': /HEAT ?PUMP/i,
  'Air conditioner': /AIR ?CONDITIONER|CONDENSING ?UNIT/i,
  'Air handler': /AIR ?HANDLER/i,
  Dehumidifier: /DEHUMIDIFIER/i,
  Humidifier: /HUMIDIFIER/i,
  'Garage door opener': /DOOR ?(?:OPENER|OPERATOR)/i,
  'Vacuum cleaner': /VACUUM ?CLEANER/i,
  'Coffee maker': /COFFEE ?(?:MAKER|MACHINE)/i,
  'Lawn mower': /MOWER\b/i,
  'Hot tub': /HOT ?TUB\b/i,
  Television: /TELEVISION|LED ?TV\b/i,
  Generator: /GENERATOR/i,
  Thermostat: /THERMOSTAT/i,
  Pump: /\bPUMP\b/i,
  Heater: /\bHEATER\b/i,
  Motor: /\bMOTOR\b/i,
};

export function findProductType(lines: TextLine[]): Candidate | undefined {
  for (const [value, pattern] of Object.entries(PRODUCT_PATTERNS)) {
    const line = findMatchingLine(lines, pattern);
    if (line) return { value, confidence: line.confidence * 0.9 };
  }
  return undefined;
}

export function getTextBeforeProductType(text: string): string {
  const indexes = Object.values(PRODUCT_PATTERNS).map(pattern => text.search(pattern));
  return text.slice(0, Math.min(...indexes.filter(index => index >= 0)));
}
