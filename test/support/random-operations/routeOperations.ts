import {
  getPendingStops,
  ROUTABLE_STATES,
  routeEndpoints,
  shipmentEndpoints,
  warehouseEndpoints,
} from '@tramo/domain';
import {closeRoute, createShipment, listItems} from '../builders.ts';

async function createRoute(scenario) {
  const {company, drivers, pickElement, pickMost, sendCommand} = scenario;
  const type = pickElement(['delivery', 'delivery', 'pickup']);
  const shipments = await listItems(company, shipmentEndpoints.list, {
    type,
    state: ROUTABLE_STATES[type],
  });
  if (type === 'pickup' && shipments.length === 0) {
    shipments.push(await createShipment(company, {type, boxCount: 2}));
  }
  const shipmentIds = pickMost(shipments).map(({id}) => id);
  if (shipmentIds.length > 0) {
    const driverId = pickElement(drivers).user.id;
    await sendCommand(
      routeEndpoints.create,
      {},
      {type, shipmentIds, driverId, date: company.today},
    );
  }
}

async function loadAndDispatchRoute(scenario) {
  const {cacheStops, getRandom, pickMost, pickRoute, sendCommand} = scenario;
  const route = await pickRoute('draft', 'loading');
  const deliveryStops = getPendingStops(route).filter(
    ({shipment}) => shipment.type === 'delivery',
  );
  for (const stop of deliveryStops) {
    const boxes = pickMost(stop.shipment.boxes);
    for (const {barcode, shipmentId} of boxes) {
      await sendCommand(warehouseEndpoints.loadBox, route, {
        code: barcode,
        shipmentId,
      });
    }
    if (boxes.length < stop.shipment.boxCount && getRandom() < 0.5) {
      await sendCommand(warehouseEndpoints.leaveStopBehind, route, {
        stopId: stop.id,
      });
    }
  }
  if (route.stopCount === 0) {
    await sendCommand(routeEndpoints.delete, route);
  } else {
    cacheStops(await sendCommand(routeEndpoints.dispatch, route));
  }
}

async function transferStops(scenario) {
  const {cacheStops, company, drivers, pickElement, sendCommand} = scenario;
  const {driver, stop} = await scenario.pickCachedStop();
  const driverId = drivers.find(other => other !== driver).user.id;
  const routes = await listItems(company, routeEndpoints.list);
  const targetRouteIds = routes
    .filter(
      route => route.state === 'dispatched' && route.driverId === driverId,
    )
    .map(route => route.id);
  const body = {
    driverId,
    targetRouteId: pickElement([undefined, ...targetRouteIds]),
  };
  cacheStops(
    await sendCommand(routeEndpoints.transfer, {id: stop.routeId}, body),
  );
}

async function closeDispatchedRoute({company, pickRoute}) {
  await closeRoute(company, await pickRoute('dispatched'), {
    failPendingStops: true,
  });
}

export const operations = [
  {runOperation: createRoute, weight: 3, endpoints: [routeEndpoints.create]},
  {
    runOperation: loadAndDispatchRoute,
    weight: 4,
    endpoints: [warehouseEndpoints.loadBox, routeEndpoints.dispatch],
  },
  {
    runOperation: transferStops,
    weight: 2,
    endpoints: [routeEndpoints.transfer],
  },
  {
    runOperation: closeDispatchedRoute,
    weight: 3,
    endpoints: [routeEndpoints.close],
  },
];
