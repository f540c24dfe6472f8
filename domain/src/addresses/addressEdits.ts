import type {Address} from '../shipments/getAddressKey.ts';
import {isPinDoubtful, type ShipmentLocation} from '../shipments/shipment.ts';
import {isSameBuilding} from './isSameBuilding.ts';
import {parseBuilding} from './parseBuilding.ts';
import {extractPostalCode, normalizePostalCode} from './postalCodes.ts';

function namesAnotherCity(
  formerAddress: Address,
  address: Address,
  country: string,
): boolean {
  const former = parseBuilding(formerAddress, country);
  const current = parseBuilding(address, country);
  return (
    [former, current].every(
      ({areas, requiredAreas}) => areas.length > requiredAreas.length,
    ) &&
    !current.areas.some(area => former.text.includes(area)) &&
    !former.areas.some(area => current.text.includes(area))
  );
}

/** An edit that leaves the postal code untouched does not keep it when the new text names another, or another city. */
export function getEditedAddress(
  formerAddress: Address,
  {addressText, postalCode}: Address,
  country: string,
): Address {
  const address = {addressText, postalCode};
  if (postalCode !== formerAddress.postalCode) {
    return address;
  }
  const typedCode = extractPostalCode(addressText, country).postalCode;
  if (typedCode === '') {
    return namesAnotherCity(formerAddress, address, country)
      ? {addressText, postalCode: ''}
      : address;
  }
  const formerCodes = [
    normalizePostalCode(postalCode, country),
    extractPostalCode(formerAddress.addressText, country).postalCode,
  ];
  return formerCodes.includes(typedCode)
    ? address
    : {addressText, postalCode: typedCode};
}

/** A precise pin is kept after an edit within the same building, such as an added apartment. */
export function keepsPinAfterEdit(
  shipment: Address & ShipmentLocation,
  address: Address,
  country: string,
): boolean {
  return !isPinDoubtful(shipment) && isSameBuilding(shipment, address, country);
}
