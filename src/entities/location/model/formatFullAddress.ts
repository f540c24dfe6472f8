import type {Shipment} from '@tramo/domain';

/** Appends the postal code, unless the address already has it. */
export function formatFullAddress({
  addressText,
  postalCode,
}: Pick<Shipment, 'addressText' | 'postalCode'>): string {
  return addressText.includes(postalCode)
    ? addressText
    : `${addressText} ${postalCode}`;
}
