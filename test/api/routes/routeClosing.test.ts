import {routeEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  closeRoute,
  createDispatchedRoute,
  createDraftRoute,
  createFailedRoute,
  getShipment,
  listBoxes,
  loadAndDispatchRoute,
  receiveBoxes,
  recordFailure,
  routeShipments,
} from '../../support/builders.ts';

test('returns a failed delivery', async ({company}) => {
  const route = await closeRoute(company, await createFailedRoute(company));

  expect(route).toMatchObject({
    state: 'closed',
    stops: [{state: 'failed', shipment: {state: 'returned', attempts: 0}}],
  });
});

test('reschedules a failed pickup and counts the attempt', async ({
  company,
}) => {
  const route = await closeRoute(
    company,
    await createFailedRoute(company, {type: 'pickup'}),
  );

  const {state, attempts, events} = await getShipment(
    company,
    route.stops[0].shipment,
  );
  expect([state, attempts, events.at(-1).type]).toEqual([
    'manifested',
    1,
    'pickup_rescheduled',
  ]);
});

test('refuses a route that is not dispatched', async ({company}) => {
  const response = await company.dispatcher.send(routeEndpoints.close, {
    params: await createDraftRoute(company),
  });

  expect(response.body.error.code).toBe('invalid_route_state');
});

describe('with pending stops', () => {
  test('is refused with their count', async ({company}) => {
    const route = await createDispatchedRoute(company, {shipments: [{}, {}]});

    const response = await company.dispatcher.send(routeEndpoints.close, {
      params: route,
    });

    expect(response).toMatchObject({
      status: 409,
      body: {error: {code: 'route_has_pending_stops', details: {count: 2}}},
    });
  });

  test.for([
    ['delivery', 'returned'],
    ['pickup', 'manifested'],
  ])(
    'failPendingStops makes a %s %s without an attempt',
    async ([type, state], {company}) => {
      const route = await createDispatchedRoute(company, {type});

      const {stops} = await closeRoute(company, route, {
        failPendingStops: true,
      });

      expect(stops).toMatchObject([
        {state: 'failed', shipment: {state, attempts: 0}},
      ]);
    },
  );
});

describe('does not touch', () => {
  test('a delivery that was scanned back', async ({company}) => {
    const route = await createFailedRoute(company);
    await receiveBoxes(company, listBoxes(route));

    expect((await closeRoute(company, route)).stops[0].shipment.state).toBe(
      'received',
    );
  });

  test('a canceled shipment', async ({company}) => {
    const route = await createFailedRoute(company);
    await cancelShipment(company, route.stops[0].shipment);

    expect((await closeRoute(company, route)).stops[0].shipment.state).toBe(
      'canceled',
    );
  });

  test('a delivery that failed again on a later route', async ({company}) => {
    const route = await createFailedRoute(company);
    await receiveBoxes(company, listBoxes(route));
    const laterRoute = await loadAndDispatchRoute(
      company,
      await routeShipments(company, [route.stops[0].shipment]),
    );
    await recordFailure(company.driver, laterRoute.stops[0]);

    expect((await closeRoute(company, route)).stops[0].shipment.state).toBe(
      'failed',
    );
  });

  test('a pickup that was received before its proof', async ({company}) => {
    const route = await createDispatchedRoute(company, {type: 'pickup'});
    await receiveBoxes(company, listBoxes(route));

    const {stops} = await closeRoute(company, route, {failPendingStops: true});

    expect(stops[0].shipment.state).toBe('received');
  });
});
