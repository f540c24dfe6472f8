import {
  addDays,
  getPendingStops,
  isStopAtDepot,
  notificationEndpoints,
  OPEN_STATES,
  ROUTABLE_STATES,
  routeEndpoints,
  SHIPMENT_TYPES,
  shipmentEndpoints,
  STOP_POSITIONS,
  UNDISPATCHED_STATES,
  warehouseEndpoints,
} from '@tramo/domain';
import {
  acknowledgeNotification,
  getRoute,
  listNotifications,
} from '../builders.ts';

async function addStop(scenario) {
  const {cacheStops, pickElement, pickRoute, pickShipment} = scenario;
  const route = await pickRoute(...OPEN_STATES);
  const type = pickElement(SHIPMENT_TYPES);
  const shipment = await pickShipment({type, state: ROUTABLE_STATES[type]});
  const body = {
    shipmentIds: [shipment.id],
    position: pickElement(STOP_POSITIONS),
  };
  cacheStops(await scenario.sendCommand(routeEndpoints.addStops, route, body));
}

async function removeStop({pickElement, pickRoute, sendCommand}) {
  const route = await pickRoute(...OPEN_STATES);
  const stop = pickElement(getPendingStops(route));
  await (stop
    ? sendCommand(routeEndpoints.removeStop, {id: route.id, stopId: stop.id})
    : sendCommand(routeEndpoints.delete, route));
}

async function loadAddedStops(scenario) {
  const {cacheStops, company, pickMost, pickRoute, sendCommand} = scenario;
  const route = await pickRoute('dispatched');
  if (!route.depotStopCount) {
    return;
  }
  const boxes = route.stops
    .filter(isStopAtDepot)
    .flatMap(stop => stop.shipment.boxes);
  for (const {barcode} of pickMost(boxes)) {
    await sendCommand(warehouseEndpoints.loadBox, route, {code: barcode});
  }
  cacheStops(await getRoute(company, route));
}

async function reverseStopOrder({pickRoute, sendCommand}) {
  const route = await pickRoute(...OPEN_STATES);
  const stopIds = getPendingStops(route)
    .map(stop => stop.id)
    .reverse();
  await sendCommand(routeEndpoints.reorder, route, {stopIds});
}

async function moveStop({pickElement, pickRoute, sendCommand}) {
  const source = await pickRoute(...UNDISPATCHED_STATES);
  const target = await pickRoute(...UNDISPATCHED_STATES);
  const stop = pickElement(getPendingStops(source));
  if (stop) {
    await sendCommand(routeEndpoints.moveStops, source, {
      stopIds: [stop.id],
      ...(target.id === source.id
        ? {driverId: target.driverId}
        : {targetRouteId: target.id}),
    });
  }
}

async function rescheduleShipment({
  company,
  pickElement,
  pickShipment,
  sendCommand,
}) {
  const shipment = await pickShipment();
  const endpoint = pickElement([
    shipmentEndpoints.reschedule,
    shipmentEndpoints.update,
  ]);
  const serviceDate = addDays(company.today, pickElement([0, 1, 2]));
  await sendCommand(endpoint, shipment, {serviceDate});
}

async function editAndAcknowledge({pickCachedStop, sendCommand}) {
  const {driver, stop} = await pickCachedStop();
  await sendCommand(shipmentEndpoints.update, stop.shipment, {
    windowEnd: '15:00',
  });
  for (const notification of await listNotifications(driver)) {
    await acknowledgeNotification(driver, notification);
  }
}

export const operations = [
  {runOperation: addStop, weight: 3, endpoints: [routeEndpoints.addStops]},
  {
    runOperation: removeStop,
    weight: 1,
    endpoints: [routeEndpoints.removeStop, routeEndpoints.delete],
  },
  {runOperation: loadAddedStops, weight: 2, endpoints: []},
  {
    runOperation: reverseStopOrder,
    weight: 1,
    endpoints: [routeEndpoints.reorder],
  },
  {runOperation: moveStop, weight: 1, endpoints: [routeEndpoints.moveStops]},
  {
    runOperation: rescheduleShipment,
    weight: 1,
    endpoints: [shipmentEndpoints.reschedule],
  },
  {
    runOperation: editAndAcknowledge,
    weight: 1,
    endpoints: [notificationEndpoints.acknowledge],
  },
];
