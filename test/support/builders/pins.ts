import {recordProof} from './proofs.ts';
import {createDispatchedStop} from './routes.ts';

/** No address point has it, so its pin is the center of its postal code. */
export const LAS_LOMAS = {
  addressText: 'Urb. Las Lomas, Calle 31 A-17, San Juan',
  postalCode: '00921',
  lat: null,
  lng: null,
};
export const LAS_LOMAS_DOOR = {lat: 18.3985, lng: -66.0975};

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
