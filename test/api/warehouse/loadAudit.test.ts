import {routeEndpoints, warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  getRoute,
  getShipment,
  listBoxes,
  loadBoxes,
  scanAtReceiving,
} from '../../support/builders.ts';

const TWO_STOPS = {
  shipments: [{trackingCode: 'A1'}, {trackingCode: 'B2', boxCount: 2}],
};

function sendLoadScan(actor, route, code) {
  return actor.send(warehouseEndpoints.loadBox, {params: route, body: {code}});
}

function sendLeaveBehind(actor, route, stopIndex) {
  return actor.send(warehouseEndpoints.leaveStopBehind, {
    params: route,
    body: {stopId: route.stops[stopIndex].id},
  });
}

test('the audit lists the unloaded boxes, last stop first', async ({
  company,
}) => {
  const route = await createDraftRoute(company, TWO_STOPS);
  await sendLoadScan(company.driver, route, 'B2-1');

  const {missingBoxes} = await company.driver.request(
    warehouseEndpoints.getLoadAudit,
    {params: route},
  );

  expect(missingBoxes).toMatchObject([
    {seq: 2, barcode: 'B2-2'},
    {seq: 1, barcode: 'A1'},
  ]);
});

test('the audit is hidden from another driver', async ({company}) => {
  const route = await createDraftRoute(company, TWO_STOPS);
  const otherDriver = await company.createActor('driver');

  const responses = [
    await otherDriver.send(warehouseEndpoints.getLoadAudit, {params: route}),
    await sendLoadScan(otherDriver, route, 'A1'),
  ];

  expect(responses.map(response => response.status)).toEqual([404, 404]);
});

describe('a load scan', () => {
  test('counts a box once when two phones scan it together', async ({
    company,
  }) => {
    const route = await createDraftRoute(company, TWO_STOPS);

    const responses = await Promise.all(
      [company.driver, company.dispatcher].map(actor =>
        sendLoadScan(actor, route, 'A1'),
      ),
    );

    expect(
      responses.map(({body}) => [body.outcome, body.loadedBoxCount]).sort(),
    ).toEqual([
      ['already_loaded', 1],
      ['loaded', 1],
    ]);
  });

  test('names the route and the driver of a box that belongs elsewhere', async ({
    company,
  }) => {
    const route = await createDraftRoute(company);
    const otherRoute = await createDraftRoute(company, TWO_STOPS);

    const {body} = await sendLoadScan(company.dispatcher, route, 'A1');

    expect(body.error).toMatchObject({
      code: 'box_on_other_route',
      details: {routeNumber: otherRoute.number, driverName: 'Diego Driver'},
    });
  });

  test('refuses the tracking code of a shipment with several boxes', async ({
    company,
  }) => {
    const route = await createDraftRoute(company, TWO_STOPS);

    const {body} = await sendLoadScan(company.dispatcher, route, 'B2');

    expect(body.error.code).toBe('box_barcode_required');
  });
});

describe('leaving a stop behind', () => {
  /** Leaves B2 behind with its second box missing. */
  async function createRouteWithStopLeftBehind(company) {
    const route = await createDraftRoute(company, TWO_STOPS);
    await loadBoxes(company, route, listBoxes(route).slice(0, 2));
    await sendLeaveBehind(company.dispatcher, route, 1);
    return route;
  }

  test('lets the rest of the route dispatch', async ({company}) => {
    const route = await createRouteWithStopLeftBehind(company);

    const dispatchedRoute = await company.dispatcher.request(
      routeEndpoints.dispatch,
      {params: route},
    );

    expect(dispatchedRoute).toMatchObject({state: 'dispatched', stopCount: 1});
  });

  test('keeps its loaded box with the driver and marks the other as missing', async ({
    company,
  }) => {
    const route = await createRouteWithStopLeftBehind(company);

    const {boxes} = await getShipment(company, route.stops[1].shipment);

    expect(boxes.map(box => box.state)).toEqual(['on_vehicle', 'missing']);
  });

  test('is resolved when Receiving scans the missing box', async ({
    company,
  }) => {
    const route = await createRouteWithStopLeftBehind(company);

    const {kind} = await scanAtReceiving(company, 'B2-2');

    const {boxes} = await getShipment(company, route.stops[1].shipment);
    expect([kind, boxes[1].state]).toEqual(['found', 'in_warehouse']);
  });

  test('closes the gap in the stop numbers before the first load scan', async ({
    company,
  }) => {
    const route = await createDraftRoute(company, TWO_STOPS);

    await sendLeaveBehind(company.dispatcher, route, 0);

    expect((await getRoute(company, route)).stops).toMatchObject([{seq: 1}]);
  });

  test('is refused once all its boxes are loaded', async ({company}) => {
    const route = await createDraftRoute(company);
    await loadBoxes(company, route);

    const {body} = await sendLeaveBehind(company.dispatcher, route, 0);

    expect(body.error.code).toBe('stop_fully_loaded');
  });

  test('is refused after dispatch', async ({company}) => {
    const {body} = await sendLeaveBehind(
      company.dispatcher,
      await createDispatchedRoute(company),
      0,
    );

    expect(body.error.code).toBe('invalid_route_state');
  });
});

test('a received box that is on no route cannot be loaded', async ({
  company,
}) => {
  const route = await createDraftRoute(company);
  const {trackingCode} = await createReceivedShipment(company);

  const {body} = await sendLoadScan(company.dispatcher, route, trackingCode);

  expect(body.error.code).toBe('box_not_on_route');
});
