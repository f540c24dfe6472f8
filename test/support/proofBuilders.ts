import {
  companyEndpoints,
  proofEndpoints,
  reviewEndpoints,
  routeEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {
  buildProof,
  createDispatchedRoute,
  getRoute,
  receiveBoxes,
  recordProof,
  uploadImage,
} from './builders.ts';

export const FAILURE = {kind: 'failed', reason: 'Nobody home'};

export function allowOneAttempt(company) {
  return company.admin.request(companyEndpoints.update, {
    body: {maxAttempts: 1},
  });
}

export async function createDispatchedStop(
  company,
  {type = 'delivery', ...fields} = {},
) {
  const route = await createDispatchedRoute(company, {
    type,
    shipments: [fields],
  });
  return route.stops[0];
}

export async function getStop(company, {id, routeId}) {
  const {stops} = await getRoute(company, {id: routeId});
  return stops.find(stop => stop.id === id);
}

export function sendProof(driver, stop, fields = {}) {
  return driver.send(proofEndpoints.create, {body: buildProof(stop, fields)});
}

/** Returns the fields that make `buildProof` a complete pickup proof. */
export async function uploadPickupEvidence(driver) {
  return {
    kind: 'picked',
    note: 'Counted with the sender',
    photoUrl: await uploadImage(driver),
    signatureUrl: await uploadImage(driver, 'signature.png'),
  };
}

export async function recordPickup(driver, stop, pickedBoxes) {
  return recordProof(driver, stop, {
    ...(await uploadPickupEvidence(driver)),
    pickedBoxes,
  });
}

export function buildPickedBoxes(boxes) {
  return boxes.map(box => ({boxId: box.id, code: box.barcode}));
}

export function closeRouteOfStop(company, stop) {
  return company.dispatcher.request(routeEndpoints.close, {
    params: {id: stop.routeId},
    body: {failPendingStops: true},
  });
}

/** Moves the stop's route to a new driver, and returns that driver with the new stop. */
export async function transferStop(company, stop) {
  const driver = await company.createActor('driver', {name: 'Tomás Relief'});
  const {stops} = await company.dispatcher.request(routeEndpoints.transfer, {
    params: {id: stop.routeId},
    body: {driverId: driver.user.id},
  });
  return {driver, stop: stops[0]};
}

export function cancelShipmentOfStop(company, stop) {
  return company.admin.request(shipmentEndpoints.cancel, {
    params: stop.shipment,
    body: {reason: 'withdrawn'},
  });
}

/** Returns a stop that failed and whose boxes are scanned back. */
export async function createReturnedStop(company) {
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop, FAILURE);
  await receiveBoxes(company, stop.shipment.boxes);
  return stop;
}

/** Returns two drivers' proofs of one delivery. */
export async function createConflictingProofs(company) {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);
  const appliedProof = await recordProof(target.driver, target.stop);
  const pendingProof = await recordProof(company.driver, stop, {
    receiverName: 'Nora Neighbor',
  });
  return {shipment: stop.shipment, appliedProof, pendingProof};
}

export async function listReviewTypes(company) {
  const {items} = await company.dispatcher.request(reviewEndpoints.list);
  return items.map(item => item.type);
}
