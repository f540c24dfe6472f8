import {foldText} from '../common/text.ts';
import type {Shipment} from './shipment.ts';

export type Address = Pick<Shipment, 'addressText' | 'postalCode'>;

/**
 * Identifies an address, unit included, without regard to letter case, accents or punctuation.
 * The SQL function `get_address_key` returns the same key.
 */
export function getAddressKey({addressText, postalCode}: Address): string {
  return foldText(`${addressText} ${postalCode}`)
    .replace(/[\s.,;:#]+/g, ' ')
    .trim();
}
