import {
  clientEndpoints,
  instructionEndpoints,
  locationEndpoints,
  routeEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';

export const PONCE = {
  addressText: '80 Calle Reina, Ponce',
  pin: {lat: 18.011, lng: -66.614},
};

export function editShipment(company, {id}, body) {
  return company.dispatcher.request(shipmentEndpoints.update, {
    params: {id},
    body,
  });
}

export function correctLocation(company, {id}, body) {
  return company.admin.request(locationEndpoints.correct, {params: {id}, body});
}

/** Gives the shipment another address, with its pin. */
export async function moveShipment(company, shipment, {addressText, pin}) {
  await editShipment(company, shipment, {addressText});
  await correctLocation(company, shipment, pin);
}

/** Creates an instruction, and makes it the default of the company's client. */
export async function setDefaultInstruction({admin, client}, label) {
  const instruction = await admin.request(instructionEndpoints.create, {
    body: {label},
  });
  await admin.request(clientEndpoints.update, {
    params: client,
    body: {defaultInstructionId: instruction.id},
  });
  return instruction;
}

/** Fetches the driver's routes as their phone does, and returns the stop from them. */
export async function fetchStop(driver, {id}) {
  const {items} = await driver.request(routeEndpoints.listAssigned);
  return items.flatMap(route => route.stops).find(stop => stop.id === id);
}

export function sendEdit({dispatcher}, shipment, body) {
  return dispatcher.send(shipmentEndpoints.update, {params: shipment, body});
}
