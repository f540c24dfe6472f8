import {routeEndpoints, warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDraftRoute,
  createReceivedShipment,
  getRoute,
  getShipment,
  leaveStopBehind,
  listBoxes,
  listReviewTypes,
  loadBoxes,
  routeShipments,
  scanAtReceiving,
} from '../../support/builders.ts';

function getAudit(company, route) {
  return company.driver.request(warehouseEndpoints.getLoadAudit, {
    params: route,
  });
}

function sendCode(actor, endpointName, route, code) {
  return actor.send(warehouseEndpoints[endpointName], {
    params: route,
    body: {code},
  });
}

describe('a loaded box whose stop has left the route', () => {
  const STOP_REMOVALS = {
    canceled: (company, stop) => cancelShipment(company, stop.shipment),
    removed: (company, {id, routeId}) =>
      company.dispatcher.request(routeEndpoints.removeStop, {
        params: {id: routeId, stopId: id},
      }),
    async rerouted(company, stop) {
      await STOP_REMOVALS.removed(company, stop);
      await routeShipments(company, [stop.shipment]);
    },
  };

  /** Loads A1 and B2, and takes B2 off the route. */
  async function createRouteWithSurplusBox(company, removal = 'canceled') {
    const route = await createDraftRoute(company, {
      shipments: [{trackingCode: 'A1'}, {trackingCode: 'B2'}],
    });
    await loadBoxes(company, route);
    await STOP_REMOVALS[removal](company, route.stops[1]);
    return route;
  }

  test.for(Object.keys(STOP_REMOVALS))(
    'is listed by the audit when %s',
    async (removal, {company}) => {
      const route = await createRouteWithSurplusBox(company, removal);

      expect((await getAudit(company, route)).boxesToUnload).toMatchObject([
        {barcode: 'B2', formerSeq: 2},
      ]);
    },
  );

  test.for(Object.keys(STOP_REMOVALS))(
    'returns to the warehouse by an unload scan when %s',
    async (removal, {company}) => {
      const route = await createRouteWithSurplusBox(company, removal);

      const {body} = await sendCode(company.driver, 'unloadBox', route, 'B2');

      const {boxes} = await getShipment(company, route.stops[1].shipment);
      expect([body.boxesToUnload, boxes[0].state]).toEqual([
        [],
        'in_warehouse',
      ]);
    },
  );

  test('leaves the list when Receiving scans it', async ({company}) => {
    const route = await createRouteWithSurplusBox(company, 'removed');

    await scanAtReceiving(company, 'B2');

    expect((await getAudit(company, route)).boxesToUnload).toEqual([]);
  });

  test('is offered for unloading by a load scan', async ({company}) => {
    const route = await createRouteWithSurplusBox(company);

    const {body} = await sendCode(company.driver, 'loadBox', route, 'b2');

    expect(body.error).toMatchObject({
      code: 'box_not_on_route',
      details: {correction: 'unload', barcode: 'B2'},
    });
  });

  test('stays with a driver who departs with it', async ({company}) => {
    const route = await createRouteWithSurplusBox(company);
    await company.dispatcher.request(routeEndpoints.dispatch, {params: route});

    await sendCode(company.driver, 'unloadBox', route, 'B2');

    expect((await getRoute(company, route)).boxesToReturn).toMatchObject([
      {barcode: 'B2'},
    ]);
  });

  test('is the only kind that can be unloaded', async ({company}) => {
    const route = await createRouteWithSurplusBox(company);

    const {body} = await sendCode(company.driver, 'unloadBox', route, 'A1');

    expect(body.error.code).toBe('box_not_unloadable');
  });
});

describe('a stop that is left behind for one of its three boxes', () => {
  /** Loads stop 1, and leaves stop 2 behind for its box B2-2. */
  async function createShortRoute(company) {
    const route = await createDraftRoute(company, {
      shipments: [{}, {trackingCode: 'B2', boxCount: 3}],
    });
    const boxes = listBoxes(route);
    await loadBoxes(company, route, [boxes[0]]);
    await company.dispatcher.request(warehouseEndpoints.leaveStopBehind, {
      params: route,
      body: {stopId: route.stops[1].id, boxIds: [boxes[2].id]},
    });
    return route;
  }

  async function addStop(company, route) {
    const {id} = await createReceivedShipment(company);
    return company.dispatcher.request(routeEndpoints.addStops, {
      params: route,
      body: {shipmentIds: [id]},
    });
  }

  test('has only that box marked as missing', async ({company}) => {
    const route = await createShortRoute(company);

    const {boxes} = await getShipment(company, route.stops[1].shipment);

    expect(boxes.map(box => box.state)).toEqual([
      'in_warehouse',
      'missing',
      'in_warehouse',
    ]);
  });

  test('does not pass its number to the next stop', async ({company}) => {
    const {stops} = await addStop(company, await createShortRoute(company));

    expect(stops.map(stop => stop.seq).sort()).toEqual([1, 3]);
  });

  test.for([
    ['B2-2', 'put_back'],
    ['B2-1', undefined],
  ])(
    'answers a load scan of %s with the correction %s',
    async ([code, correction], {company}) => {
      const route = await createShortRoute(company);

      const {body} = await sendCode(company.dispatcher, 'loadBox', route, code);

      expect([body.error.code, body.error.details.correction]).toEqual([
        'box_not_on_route',
        correction,
      ]);
    },
  );

  test('is put back under its number, with the box loaded', async ({
    company,
  }) => {
    const route = await createShortRoute(company);
    await addStop(company, route);

    const {body} = await sendCode(
      company.dispatcher,
      'putStopBack',
      route,
      'B2-2',
    );

    expect(body).toMatchObject({
      outcome: 'loaded',
      seq: 2,
      loadedBoxCount: 2,
      totalBoxCount: 5,
    });
    expect(await listReviewTypes(company)).toEqual([]);
  });

  test('is not put back once it is canceled', async ({company}) => {
    const route = await createShortRoute(company);
    await cancelShipment(company, route.stops[1].shipment);

    const {body} = await sendCode(
      company.dispatcher,
      'putStopBack',
      route,
      'B2-2',
    );

    expect(body.error.code).toBe('shipment_not_routable');
  });
});

test('a stop that is put back has its former position in the visit order', async ({
  company,
}) => {
  const route = await createDraftRoute(company, {
    shipments: [{}, {trackingCode: 'B2'}, {}],
  });
  await loadBoxes(company, route, [listBoxes(route)[0]]);
  await leaveStopBehind(company, route.stops[1]);

  await sendCode(company.dispatcher, 'putStopBack', route, 'B2');

  const {stops} = await getRoute(company, route);
  expect(stops.map(stop => stop.seq)).toEqual([1, 2, 3]);
});

test('a load scan of a link that merely contains a short code asks first', async ({
  company,
}) => {
  const route = await createDraftRoute(company, {
    shipments: [{trackingCode: '2027'}],
  });

  const {body} = await sendCode(
    company.driver,
    'loadBox',
    route,
    'https://shop.example.com/promo/2027/winter',
  );

  expect(body.error.details).toEqual({correction: 'confirm', barcode: '2027'});
});
