import {
  DEFAULT_TRAVEL_MODEL,
  getActiveStops,
  getPendingStops,
  getProofRules,
  isStopAtDepot,
  sumBy,
} from '@tramo/domain';

// The equivalents of the real server's joins.

export function buildStop(store, stop) {
  const shipment = store.shipments.getRecord(stop.shipmentId);
  const instructionId =
    shipment.instructionId ??
    store.clients.getRecord(shipment.clientId).defaultInstructionId;
  const instruction = store.instructions.findRecord(instructionId) ?? null;
  return {
    ...stop,
    shipment,
    visitOrder: stop.seq,
    visitedAt: null,
    hasProofInReview: store.proofs
      .listRecords()
      .some(
        proof => proof.stopId === stop.id && proof.status === 'pending_review',
      ),
    failureCause: stop.state === 'failed' ? 'attempt_failed' : null,
    earlierVisit: null,
    instructionLabel: instruction?.label ?? null,
    proofRules: getProofRules(shipment, instruction, store.company),
  };
}

export function buildRoute(store, routeId) {
  const route = store.routes.getRecord(routeId);
  const driver = store.users.getRecord(route.driverId);
  const stops = store.stops
    .listRecords()
    .filter(stop => stop.routeId === routeId)
    .sort((first, second) => first.seq - second.seq)
    .map(stop => buildStop(store, stop));
  const shipments = getActiveStops({stops}).map(stop => stop.shipment);
  const deliveries = shipments.filter(({type}) => type === 'delivery');
  const boxes = shipments.flatMap(shipment => shipment.boxes);
  return {
    ...route,
    stops,
    boxesToReturn: [],
    shiftStart: '08:00',
    travelModel: DEFAULT_TRAVEL_MODEL,
    driverName: driver.name,
    driverPhone: driver.phone,
    unseenNotificationCount: 0,
    zoneName: shipments.find(shipment => shipment.zoneName)?.zoneName ?? null,
    endPoint: driver.returnPoint ?? store.company.homeDepot,
    stopCount: shipments.length,
    doneStopCount: stops.filter(stop => stop.state === 'done').length,
    failedStopCount: stops.filter(stop => stop.state === 'failed').length,
    pickupStopCount: shipments.length - deliveries.length,
    depotStopCount: stops.filter(isStopAtDepot).length,
    undeliveredCount: deliveries.filter(
      ({state}) => state === 'out' || state === 'failed',
    ).length,
    failedDeliveryCount: deliveries.filter(({state}) => state === 'failed')
      .length,
    pendingWeightLb: sumBy(
      getPendingStops({stops}),
      stop => stop.shipment.weightLb,
    ),
    failedAttemptCount: stops.filter(stop => stop.failureCause).length,
    totalBoxCount: boxes.length,
    loadedBoxCount: boxes.filter(box => box.loadedAt).length,
    weightLb: sumBy(shipments, shipment => shipment.weightLb),
  };
}

export function listRoutes(store) {
  return store.routes.listRecords().map(route => buildRoute(store, route.id));
}

export function findPendingStop(store, shipmentId) {
  const stop = store.stops
    .listRecords()
    .find(
      candidate =>
        candidate.shipmentId === shipmentId && candidate.state === 'pending',
    );
  if (!stop) {
    return undefined;
  }
  const {number, driverId, driverName} = buildRoute(store, stop.routeId);
  return {...stop, routeNumber: number, driverId, driverName};
}
