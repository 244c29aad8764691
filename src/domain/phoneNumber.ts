import { acceptInput, rejectInput, type ParseResult } from './parseResult';
import { normalizeLine, normalizeNumericText } from './text';

const MIN_LENGTH = 7;
const MAX_LENGTH = 20;
const MIN_DIGIT_COUNT = 5;

/** Normalizes `text` to digits, spaces and `+ - ( )`. Empty `text` gives null. */
export function parsePhoneNumber(text: string): ParseResult<string | null> {
  const phoneNumber = normalizeLine(
    normalizeNumericText(text)
      .replace(/^tel:|\p{Cf}/giu, '')
      .replace(/[\p{Pd}−./·]/gu, '-'),
  );
  if (phoneNumber === '') return acceptInput(null);
  if (/[^\d +()-]/.test(phoneNumber)) return rejectInput('Use only digits, spaces and + - ( ).');
  if (phoneNumber.length < MIN_LENGTH || phoneNumber.replace(/\D/g, '').length < MIN_DIGIT_COUNT) {
    return rejectInput('That number looks too short.');
  }
  if (phoneNumber.length > MAX_LENGTH) return rejectInput('That number looks too long.');
  return acceptInput(phoneNumber);
}

/** Returns the digits to dial. An international number drops its "(0)" trunk prefix. */
export function getDialString(phoneNumber: string): string {
  const isInternational = /^\D*\+/.test(phoneNumber);
  return isInternational
    ? `+${phoneNumber.replace('(0)', '').replace(/\D/g, '')}`
    : phoneNumber.replace(/\D/g, '');
}
