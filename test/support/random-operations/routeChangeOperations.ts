import {
  getPendingStops,
  isStopAtDepot,
  OPEN_STATES,
  ROUTABLE_STATES,
  routeEndpoints,
  SHIPMENT_TYPES,
  shipmentEndpoints,
  STOP_POSITIONS,
  UNDISPATCHED_STATES,
  warehouseEndpoints,
} from '@tramo/domain';
import dayjs from 'dayjs';
import {
  acknowledgeNotification,
  getRoute,
  listItems,
  listNotifications,
} from '../builders.ts';

async function addStop(scenario) {
  const {cacheStops, company, pickElement, pickRoute, sendCommand} = scenario;
  const route = await pickRoute(...OPEN_STATES);
  const type = pickElement(SHIPMENT_TYPES);
  const shipment = pickElement(
    await listItems(company, shipmentEndpoints.list, {
      type,
      state: ROUTABLE_STATES[type],
    }),
  );
  if (route && shipment) {
    const body = {
      shipmentIds: [shipment.id],
      position: pickElement(STOP_POSITIONS),
    };
    cacheStops(await sendCommand(routeEndpoints.addStops, route, body));
  }
}

async function loadAddedStops(scenario) {
  const {cacheStops, company, pickMost, pickRoute, sendCommand} = scenario;
  const route = await pickRoute('dispatched');
  if (!route?.depotStopCount) {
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
  if (route) {
    const stopIds = getPendingStops(route)
      .map(stop => stop.id)
      .reverse();
    await sendCommand(routeEndpoints.reorder, route, {stopIds});
  }
}

async function moveStop({pickElement, pickRoute, sendCommand}) {
  const source = await pickRoute(...UNDISPATCHED_STATES);
  const target = await pickRoute(...UNDISPATCHED_STATES);
  const stop = source && pickElement(getPendingStops(source));
  if (stop) {
    await sendCommand(routeEndpoints.moveStops, source, {
      stopIds: [stop.id],
      ...(target.id === source.id
        ? {driverId: target.driverId}
        : {targetRouteId: target.id}),
    });
  }
}

async function transferToExistingRoute({cacheStops, pickRoute, sendCommand}) {
  const source = await pickRoute('dispatched');
  const target = await pickRoute('dispatched');
  if (source) {
    const body = {driverId: target.driverId, targetRouteId: target.id};
    cacheStops(await sendCommand(routeEndpoints.transfer, source, body));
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
  const serviceDate = dayjs(company.today)
    .add(pickElement([0, 1, 2]), 'day')
    .format('YYYY-MM-DD');
  if (shipment) {
    await sendCommand(endpoint, shipment, {serviceDate});
  }
}

async function acknowledgeNotifications({drivers, pickElement}) {
  const driver = pickElement(drivers);
  for (const notification of await listNotifications(driver)) {
    await acknowledgeNotification(driver, notification);
  }
}

export const operations = [
  {runOperation: addStop, weight: 2},
  {runOperation: loadAddedStops, weight: 2},
  {runOperation: reverseStopOrder, weight: 1},
  {runOperation: moveStop, weight: 1},
  {runOperation: transferToExistingRoute, weight: 1},
  {runOperation: rescheduleShipment, weight: 1},
  {runOperation: acknowledgeNotifications, weight: 1},
];
