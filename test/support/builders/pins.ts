import {recordProof} from './proofs.ts';
import {createDispatchedStop} from './routes.ts';
import {createShipment, offsetNorth} from './shipments.ts';

/** No address point has it, so its pin is the center of its postal code. */
export const LAS_LOMAS = {
  addressText: 'Urb. Las Lomas, Calle 31 A-17, San Juan',
  postalCode: '00921',
  lat: null,
  lng: null,
};
export const LAS_LOMAS_DOOR = {lat: 18.3985, lng: -66.0975};
export const LEARNED_PIN = {...LAS_LOMAS_DOOR, precision: 'street'};
export const WRONG_DOOR = offsetNorth(LAS_LOMAS_DOOR, 900);
export const CORRECTED_PIN = {...LAS_LOMAS_DOOR, precision: 'manual'};
export const APARTMENT = {
  ...LAS_LOMAS,
  addressText: 'Urb. Las Lomas, Calle 31 A-17 Apto 2, San Juan',
};
export const CALLE_LUNA = {
  addressText: 'Calle Luna, San Juan',
  postalCode: '00901',
  lat: null,
  lng: null,
};

/** Records a delivery with a good GPS fix, confirmed beyond the distance limit. */
export function recordDoorProof(driver, stop, fields = {}) {
  return recordProof(driver, stop, {
    ...LAS_LOMAS_DOOR,
    accuracyM: 5,
    overridden: true,
    stopVersion: stop.version,
    ...fields,
  });
}

/** Delivers a new shipment to Las Lomas on a route of its own, and returns the proof. */
export async function deliverToLasLomas(
  company,
  proofFields = {},
  shipmentFields = {},
) {
  const stop = await createDispatchedStop(company, {
    ...LAS_LOMAS,
    ...shipmentFields,
  });
  return recordDoorProof(company.driver, stop, proofFields);
}

/** Returns the pin precision of a new shipment to Las Lomas. */
export async function getNextPrecision(company) {
  return (await createShipment(company, LAS_LOMAS)).precision;
}
