import {routeEndpoints, warehouseEndpoints} from '@tramo/domain';
import {createShipment, receiveBoxes} from './shipments.ts';

export function getRoute(company, {id}) {
  return company.dispatcher.request(routeEndpoints.get, {params: {id}});
}

export async function getStop(company, {id, routeId}) {
  const {stops} = await getRoute(company, {id: routeId});
  return stops.find(stop => stop.id === id);
}

export function listBoxes(route) {
  return route.stops.flatMap(stop => stop.shipment.boxes);
}

/** Creates a draft route for shipments that exist already. */
export function routeShipments(
  company,
  shipments,
  {driver = company.driver, type = 'delivery', date = company.today} = {},
) {
  const shipmentIds = shipments.map(shipment => shipment.id);
  return company.dispatcher.request(routeEndpoints.create, {
    body: {driverId: driver.user.id, date, type, shipmentIds},
  });
}

/** `shipments` holds the field overrides of each new shipment. */
export async function createDraftRoute(
  company,
  {shipments = [{}], type = 'delivery', ...options} = {},
) {
  const routableShipments = [];
  for (const fields of shipments) {
    const shipment = await createShipment(company, {type, ...fields});
    if (type === 'delivery') {
      await receiveBoxes(company, shipment.boxes, {confirmed: true});
    }
    routableShipments.push(shipment);
  }
  return routeShipments(company, routableShipments, {type, ...options});
}

export async function loadBoxes(company, route, boxes = listBoxes(route)) {
  for (const box of boxes) {
    await company.dispatcher.request(warehouseEndpoints.loadBox, {
      params: route,
      body: {code: box.barcode, shipmentId: box.shipmentId},
    });
  }
}

export function leaveStopBehind(company, {id, routeId}) {
  return company.dispatcher.request(warehouseEndpoints.leaveStopBehind, {
    params: {id: routeId},
    body: {stopId: id},
  });
}

/** Keeps the route's date, so that a test can arrange past work. */
export async function loadAndDispatchRoute(company, route) {
  if (route.type === 'delivery') {
    await loadBoxes(company, route);
  }
  return company.dispatcher.request(routeEndpoints.dispatch, {
    params: route,
    body: {keepDate: true},
  });
}

export async function createDispatchedRoute(company, options = {}) {
  return loadAndDispatchRoute(
    company,
    await createDraftRoute(company, options),
  );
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

/** Moves the stop's route to a new driver, and returns that driver with the new stop. */
export async function transferStop(company, stop) {
  const driver = await company.createActor('driver', {name: 'Tomás Relief'});
  const {stops} = await company.dispatcher.request(routeEndpoints.transfer, {
    params: {id: stop.routeId},
    body: {driverId: driver.user.id},
  });
  return {driver, stop: stops[0]};
}

export function closeRoute(company, route, body = {}) {
  return company.dispatcher.request(routeEndpoints.close, {
    params: route,
    body,
  });
}

export function closeRouteOfStop(company, {routeId}) {
  return closeRoute(company, {id: routeId}, {failPendingStops: true});
}
