import { joinPatterns } from './text';

/** Malaysia's "Ltd". The recognizer confuses D with O. */
const SDN_BHD_VARIANT = /S[DO0]N\W{0,2}BH[DO0]\b|\bBHD\b/;

/** The legal form at the end of a company's name. */
export const LEGAL_FORM = joinPatterns(
  /\b(?:INC(?:ORPORATED)?|CORP(?:ORATION)?|L\.?L\.?C|LLP|PLC|GMBH|S\.P\.A|S\/B)\b/,
  /\b(?:(?:CO|PTY|PTE|PVT)\W{0,3})?(?:LTD|LIMITED(?! ?WARRANTY))\b/,
  SDN_BHD_VARIANT,
);

export function restoreLegalForm(name: string): string {
  return name.replace(SDN_BHD_VARIANT, form => form.replace(/[O0]/g, 'D'));
}

export const WEB_ADDRESS = /WWW|HTTP|\w@\w|\. ?(?:COM|NET|ORG)\b/i;

export const POSTAL_ADDRESS = joinPatterns(
  /\d.*\b(?:STREET|ST|ROAD|RD|AVENUE|AVE|BOULEVARD|BLVD|DRIVE|DR|LANE|LN|WAY|HWY|HIGHWAY|PKWY)\b/,
  /\b(?:SUITE|UNITS?|LEVEL|LOT|P\.? ?O\.? ?BOX)\W{0,2}[A-Z]?\d|^NO\W{0,2}\d|\b(?:JALAN|RUE|CALLE)\b/,
  /[ ,.][A-Z]{2}\.? ?\d{5}\b|^\d{5},? ?[A-Z]{3}|^\S*\d[A-Z]?, ?[A-Z]{2}/,
);
