import {routeEndpoints, warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  closeRoute,
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  createShipment,
  getRoute,
  getShipment,
  listNotifications,
  listNotificationTypes,
  loadAndDispatchRoute,
  loadBoxes,
  recordFailure,
  recordPickup,
  recordProof,
  sendProof,
  transferStop,
} from '../../support/builders.ts';

function sendStop(company, route, shipment) {
  return company.dispatcher.send(routeEndpoints.addStops, {
    params: route,
    body: {shipmentIds: [shipment.id]},
  });
}

async function addStop(company, route, shipment) {
  const {body} = await sendStop(company, route, shipment);
  return body.stops.find(stop => stop.shipmentId === shipment.id);
}

async function addPickup(company, route) {
  return addStop(
    company,
    route,
    await createShipment(company, {type: 'pickup'}),
  );
}

async function addDelivery(company, route) {
  return addStop(
    company,
    route,
    await createReceivedShipment(company, {boxCount: 2}),
  );
}

describe('a pickup on a dispatched delivery route', () => {
  test('takes the next number and is out at once', async ({company}) => {
    const stop = await addPickup(company, await createDispatchedRoute(company));

    expect(stop).toMatchObject({seq: 2, shipment: {state: 'out'}});
    expect(await listNotificationTypes(company.driver)).toEqual([
      'stops_added',
    ]);
  });

  test("is collected without changing the route's type", async ({company}) => {
    const route = await createDispatchedRoute(company);

    await recordPickup(company.driver, await addPickup(company, route));

    expect(await getRoute(company, route)).toMatchObject({
      type: 'delivery',
      doneStopCount: 1,
    });
  });

  test('follows its own type when the route closes', async ({company}) => {
    const route = await createDispatchedRoute(company);
    const stops = [route.stops[0], await addPickup(company, route)];
    for (const stop of stops) {
      await recordFailure(company.driver, stop);
    }

    await closeRoute(company, route);

    expect(
      await Promise.all(stops.map(stop => getShipment(company, stop.shipment))),
    ).toMatchObject([
      {state: 'returned', attempts: 0},
      {state: 'manifested', attempts: 1},
    ]);
  });
});

describe('a pickup on a draft delivery route', () => {
  test('needs no load scan', async ({company}) => {
    const route = await createDraftRoute(company);
    await addPickup(company, route);

    const {stops} = await loadAndDispatchRoute(company, route);

    expect(stops.map(stop => stop.shipment.state)).toEqual(['out', 'out']);
  });

  test('cannot be loaded', async ({company}) => {
    const route = await createDraftRoute(company);
    const {shipment} = await addPickup(company, route);

    const {body} = await company.dispatcher.send(warehouseEndpoints.loadBox, {
      params: route,
      body: {code: shipment.trackingCode},
    });

    expect(body.error.code).toBe('box_not_on_route');
  });

  test('waits for a route again once it is removed', async ({company}) => {
    const route = await createDraftRoute(company);
    const {shipment} = await addPickup(company, route);

    await company.dispatcher.request(routeEndpoints.delete, {params: route});

    expect((await getShipment(company, shipment)).state).toBe('manifested');
  });
});

test('a delivery keeps a pickup route from departing until it is loaded', async ({
  company,
}) => {
  const route = await createDraftRoute(company, {type: 'pickup'});
  await addDelivery(company, route);

  const {body} = await company.dispatcher.send(routeEndpoints.dispatch, {
    params: route,
  });

  expect(body.error).toMatchObject({
    code: 'route_not_fully_loaded',
    details: {count: 2},
  });
});

describe('a delivery on a dispatched route', () => {
  test('tells the driver that its boxes are at the depot', async ({
    company,
  }) => {
    await addDelivery(company, await createDispatchedRoute(company));

    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'stops_added', stops: [{seq: 2, depotBoxCount: 2}]},
    ]);
  });

  test('takes no proof before its last box is loaded', async ({company}) => {
    const route = await createDispatchedRoute(company);
    const stop = await addDelivery(company, route);
    await loadBoxes(company, route, [stop.shipment.boxes[0]]);

    const {body} = await sendProof(company.driver, stop);

    expect(body.error.code).toBe('stop_not_open');
  });

  test.for(['delivery', 'pickup'])(
    'is delivered on a %s route once it is loaded',
    async (type, {company}) => {
      const route = await createDispatchedRoute(company, {type});
      const stop = await addDelivery(company, route);
      await loadBoxes(company, route, stop.shipment.boxes);

      await recordProof(company.driver, stop);

      const {events} = await getShipment(company, stop.shipment);
      expect(events.slice(-4).map(event => event.type)).toEqual([
        'routed',
        'loaded',
        'out',
        'delivered',
      ]);
    },
  );

  test('still awaits its load scan after a transfer', async ({company}) => {
    const stop = await addDelivery(
      company,
      await createDispatchedRoute(company),
    );

    const target = await transferStop(company, stop);

    expect(await getRoute(company, {id: target.stop.routeId})).toMatchObject({
      stopCount: 2,
      depotStopCount: 1,
    });
  });

  test('can be removed before it is loaded', async ({company}) => {
    const stop = await addDelivery(
      company,
      await createDispatchedRoute(company),
    );

    await company.dispatcher.request(routeEndpoints.removeStop, {
      params: {id: stop.routeId, stopId: stop.id},
    });

    expect((await getShipment(company, stop.shipment)).state).toBe('received');
    expect(await listNotificationTypes(company.driver)).toEqual([
      'stops_added',
      'stop_canceled',
    ]);
  });

  test('is routable again, not failed, when the route closes without it', async ({
    company,
  }) => {
    const route = await createDispatchedRoute(company);
    const {shipment} = await addDelivery(company, route);

    await closeRoute(company, route, {failPendingStops: true});

    expect(await getShipment(company, shipment)).toMatchObject({
      state: 'received',
      attempts: 0,
    });
  });
});

test('a closed route takes no stop', async ({company}) => {
  const route = await createDispatchedRoute(company);
  await closeRoute(company, route, {failPendingStops: true});

  const {body} = await sendStop(
    company,
    route,
    await createReceivedShipment(company),
  );

  expect(body.error.code).toBe('invalid_route_state');
});
