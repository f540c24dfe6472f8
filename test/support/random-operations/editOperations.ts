import {
  clientEndpoints,
  companyEndpoints,
  instructionEndpoints,
  locationEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {
  DESTINATION,
  fetchStop,
  listItems,
  offsetNorth,
  PONCE,
} from '../builders.ts';

const EDITS = [
  {addressText: PONCE.addressText},
  {addressText: '254 Calle Luna, San Juan'},
  {recipientName: 'Nora New', postalCode: '00901'},
  {notes: 'Blue gate', phone: '787-555-0100'},
];

const CANCELLATIONS = [
  {reason: 'withdrawn'},
  {reason: 'returned_to_client', receiverName: 'Carla Client'},
];

/** Prefers a shipment that a phone holds, since those are the edits that can race with a proof. */
function pickCachedShipment({cachedStops, pickElement, pickShipment}) {
  return pickElement(cachedStops.slice(-6))?.stop.shipment ?? pickShipment();
}

async function sendShipmentCommand(scenario, endpoint, bodies) {
  const shipment = await pickCachedShipment(scenario);
  if (shipment) {
    await scenario.sendCommand(
      endpoint,
      shipment,
      scenario.pickElement(bodies),
    );
  }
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

async function changeSettings({company, pickElement, sendCommand}) {
  const instruction =
    pickElement(await listItems(company, instructionEndpoints.list)) ??
    (await sendCommand(instructionEndpoints.create, {}, {label: 'Knock'}));
  const rules = {
    distanceMode: pickElement(['warn', 'block']),
    distanceLimitM: pickElement([50, 200, 1000]),
    maxAttempts: pickElement([1, 1, 2]),
  };
  await sendCommand(
    ...pickElement([
      [companyEndpoints.update, {}, rules],
      [
        clientEndpoints.update,
        company.client,
        {defaultInstructionId: instruction.id},
      ],
      [
        instructionEndpoints.update,
        instruction,
        {label: pickElement(['Ring twice', 'Call first'])},
      ],
      [instructionEndpoints.delete, instruction],
    ]),
  );
}

/** A phone that has signal replaces its copy of a stop. */
async function refreshCachedStop({cachedStops, pickElement}) {
  const entry = pickElement(cachedStops.slice(-6));
  if (entry) {
    const stop = await fetchStop(entry.driver, entry.stop);
    entry.stop = stop?.state === 'pending' ? stop : entry.stop;
  }
}

export const operations = [
  {runOperation: editShipment, weight: 1},
  {runOperation: correctLocation, weight: 1},
  {runOperation: cancelShipment, weight: 1},
  {runOperation: changeSettings, weight: 1},
  {runOperation: refreshCachedStop, weight: 1},
];
