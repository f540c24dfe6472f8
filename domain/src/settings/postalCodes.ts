import {groupBy, getElement} from '../common/collections.ts';

const ZIP_PLUS_FOUR = /^(\d{5})\d{4}$/;
const NUMERIC_CODE = /^\d{3,}(-\d+)?$/;

/**
 * Returns the form in which postal codes are compared. It ignores letter case, separators,
 * a ZIP+4 suffix, and the leading zeros that spreadsheets drop.
 */
export function getPostalCodeKey(postalCode: string): string {
  return postalCode
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(ZIP_PLUS_FOUR, '$1')
    .replace(/^0+(?=\d)/, '');
}

/** A space separates numeric codes, but is part of a code such as `SW1A 1AA`. */
function splitNumericCodes(entry: string): string[] {
  const tokens = entry.trim().split(/\s+/);
  return tokens.every(token => NUMERIC_CODE.test(token))
    ? tokens
    : [tokens.join(' ')];
}

/** Splits typed or pasted text into distinct postal codes. */
export function parsePostalCodes(text: string): string[] {
  const postalCodes = text
    .toUpperCase()
    .split(/[,;\t\r\n]/)
    .flatMap(splitNumericCodes)
    .filter(postalCode => getPostalCodeKey(postalCode) !== '');
  return [...groupBy(postalCodes, getPostalCodeKey).values()].map(spellings =>
    getElement(spellings, 0),
  );
}
