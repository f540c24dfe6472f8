import {locationEndpoints, shipmentEndpoints} from '@tramo/domain';
import {DESTINATION, fetchStop, offsetNorth, PONCE} from '../builders.ts';

const EDITS = [
  {addressText: PONCE.addressText},
  {addressText: '254 Calle Luna, San Juan'},
  {recipientName: 'Nora New', postalCode: '00901'},
  {notes: 'Blue gate', phone: '787-555-0100'},
];

const CANCELLATIONS = [
  {reason: 'withdrawn'},
  {reason: 'lost'},
  {reason: 'returned_to_client', receiverName: 'Carla Client'},
];

/** Half of the commands go to a shipment that a phone holds, since those can race with a proof. */
async function sendShipmentCommand(scenario, endpoint, bodies) {
  const {getRandom, pickCachedStop, pickElement, pickShipment} = scenario;
  const shipment =
    getRandom() < 0.5
      ? (await pickCachedStop()).stop.shipment
      : await pickShipment();
  return scenario.sendCommand(endpoint, shipment, pickElement(bodies));
}

function editShipment(scenario) {
  return sendShipmentCommand(scenario, shipmentEndpoints.update, EDITS);
}

function correctLocation(scenario) {
  return sendShipmentCommand(scenario, locationEndpoints.correct, [
    offsetNorth(DESTINATION, 30),
    offsetNorth(DESTINATION, 900),
    PONCE.pin,
  ]);
}

function cancelShipment(scenario) {
  return sendShipmentCommand(scenario, shipmentEndpoints.cancel, CANCELLATIONS);
}

async function restoreShipment(scenario) {
  const shipment =
    (await scenario.pickItem(shipmentEndpoints.list, {state: 'canceled'})) ??
    (await cancelShipment(scenario));
  if (shipment) {
    await scenario.sendCommand(shipmentEndpoints.restore, shipment);
  }
}

/** A phone that has signal replaces its copy of a stop. */
async function refreshCachedStop({pickCachedStop}) {
  const entry = await pickCachedStop();
  const stop = await fetchStop(entry.driver, entry.stop);
  entry.stop = stop?.state === 'pending' ? stop : entry.stop;
}

export const operations = [
  {
    runOperation: editShipment,
    weight: 2,
    endpoints: [shipmentEndpoints.update],
  },
  {
    runOperation: correctLocation,
    weight: 1,
    endpoints: [locationEndpoints.correct],
  },
  {
    runOperation: cancelShipment,
    weight: 3,
    endpoints: [shipmentEndpoints.cancel],
  },
  {
    runOperation: restoreShipment,
    weight: 2,
    endpoints: [shipmentEndpoints.restore],
  },
  {runOperation: refreshCachedStop, weight: 1, endpoints: []},
];
