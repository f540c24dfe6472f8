import {locationEndpoints, pinEndpoints} from '@tramo/domain';
import {createReceivedShipment, offsetNorth} from '../builders.ts';
import {LAS_LOMAS, LAS_LOMAS_DOOR} from '../builders/pins.ts';

const ADDRESS_TEXTS = [
  LAS_LOMAS.addressText,
  'Urb Las Lomas C/ 31 A17 Apto 2, San Juan, PR',
  'Camino Los Romero, San Juan',
];

function receiveDoubtfulShipment({company, pickElement}) {
  return createReceivedShipment(company, {
    ...LAS_LOMAS,
    addressText: pickElement(ADDRESS_TEXTS),
  });
}

async function deliverAwayFromPin({dispatchStop, pickElement, uploadProof}) {
  const entry = await dispatchStop({
    ...LAS_LOMAS,
    addressText: pickElement(ADDRESS_TEXTS),
  });
  await uploadProof(entry, {
    ...offsetNorth(LAS_LOMAS_DOOR, pickElement([0, 20, 900])),
    accuracyM: 5,
    overridden: true,
    requestReview: entry.stop.proofRules.distanceMode === 'block',
  });
}

async function fixDoubtfulPin({company, pickElement, sendCommand}) {
  const {items} = await company.admin.request(pinEndpoints.listDoubtful);
  const pin = pickElement(items);
  if (pin) {
    await sendCommand(
      locationEndpoints.correct,
      {id: pin.shipmentId},
      LAS_LOMAS_DOOR,
    );
  }
}

export const operations = [
  {runOperation: receiveDoubtfulShipment, weight: 2, endpoints: []},
  {runOperation: deliverAwayFromPin, weight: 2, endpoints: []},
  {runOperation: fixDoubtfulPin, weight: 1, endpoints: []},
];
