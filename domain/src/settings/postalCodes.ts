import {groupBy, getElement} from '../common/collections.ts';
import {DomainError} from '../errors/DomainError.ts';

const ZIP_PLUS_FOUR = /^(\d{5})\d{4}$/;
const NUMERIC_CODE = /^(\d{3,}(-\d+)?|\d+\*)$/;
/** A spreadsheet drops leading zeros. */
const ZIP_CODE = /^\d{3,5}([- ]?\d{4})?$/;

export function usesZipCodes(country: string): boolean {
  return country === 'US' || country === 'PR';
}

export function usesFiveDigitCodes(country: string): boolean {
  return usesZipCodes(country) || country === 'ES' || country === 'MX';
}

/** A shipment's postal code is optional, and only a ZIP code has a required form. */
export function isValidPostalCode(
  postalCode: string,
  country: string,
): boolean {
  return (
    postalCode === '' || !usesZipCodes(country) || ZIP_CODE.test(postalCode)
  );
}

export function assertPostalCodeIsValid(
  postalCode: string,
  country: string,
): void {
  if (!isValidPostalCode(postalCode, country)) {
    throw new DomainError(
      'invalid_postal_code',
      `postalCode=${postalCode} is not a ZIP code`,
      {fields: ['postalCode']},
    );
  }
}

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
    .replace(/ *[-–—] */g, '-')
    .split(/[,;\t\r\n]/)
    .flatMap(splitNumericCodes)
    .filter(postalCode => getPostalCodeKey(postalCode) !== '');
  return [...groupBy(postalCodes, getPostalCodeKey).values()].map(spellings =>
    getElement(spellings, 0),
  );
}
