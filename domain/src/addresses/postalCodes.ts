import {foldText} from '../common/text.ts';
import {usesZipCodes} from '../settings/postalCodes.ts';
import type {Address} from '../shipments/getAddressKey.ts';

const POSTAL_CODE_LENGTH = 5;
const FIVE_DIGIT_PATTERN = /(?:\bc\.?p\.?:? ?)?\b(\d{5})(?:-\d{4})?\b/g;
const OTHER_NUMBER_LABEL_PATTERN =
  /(#|\b(box|apartado|buzon|no|num|apt|apto|suite|ste|unit))[\s.]*$/;

/** Removes a ZIP+4 extension, and restores the leading zeros that a spreadsheet drops. */
export function normalizePostalCode(text: string, country: string): string {
  const code = foldText(text).replace(/[^a-z0-9]/g, '');
  if (!usesZipCodes(country) && country !== 'ES') {
    return code;
  }
  const digits = /^(\d{3,5})(\d{4})?$/.exec(code)?.[1];
  return digits?.padStart(POSTAL_CODE_LENGTH, '0') ?? code;
}

/** Distinguishes a postal code from a five-digit house, box or unit number, by the text around it. */
function isPostalCode(
  {digits, before, after}: {digits: string; before: string; after: string},
  country: string,
): boolean {
  if (OTHER_NUMBER_LABEL_PATTERN.test(before)) {
    return false;
  }
  if (digits.startsWith('0') || !usesZipCodes(country)) {
    return true;
  }
  return /[\d,]/.test(before) && /^\W*(usa?|united states)?\W*$/.test(after);
}

/** Separates a five-digit postal code from `addressText`. The rest of the text is returned folded. */
export function extractPostalCode(
  addressText: string,
  country: string,
): Address {
  const text = foldText(addressText);
  const match = [...text.matchAll(FIVE_DIGIT_PATTERN)]
    .map(({0: matchedText, 1: digits = '', index}) => ({
      digits,
      before: text.slice(0, index),
      after: text.slice(index + matchedText.length),
    }))
    .reverse()
    .find(candidate => isPostalCode(candidate, country));
  return match
    ? {addressText: `${match.before},${match.after}`, postalCode: match.digits}
    : {addressText: text, postalCode: ''};
}

/** Returns `address` with its postal code normalized, and in `postalCode` only. */
export function normalizeAddress(address: Address, country: string): Address {
  const extracted = extractPostalCode(address.addressText, country);
  return {
    addressText: extracted.addressText,
    postalCode:
      normalizePostalCode(address.postalCode, country) || extracted.postalCode,
  };
}
