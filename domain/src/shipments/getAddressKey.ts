import {foldText} from '../common/text.ts';
import type {Shipment} from './shipment.ts';

/** Identifies a door, unit included, without regard to letter case, accents or punctuation. */
export function getAddressKey({
  addressText,
  postalCode,
}: Pick<Shipment, 'addressText' | 'postalCode'>): string {
  return foldText(`${addressText} ${postalCode}`)
    .replace(/[\s.,;:#]+/g, ' ')
    .trim();
}
