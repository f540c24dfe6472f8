import {routeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDraftRoute,
  getRoute,
  listBoxes,
  loadBoxes,
} from '../../support/builders.ts';

const THREE_STOPS = {shipments: [{}, {}, {}]};

function sendMove(company, source, stops, target) {
  return company.dispatcher.send(routeEndpoints.moveStops, {
    params: source,
    body: {stopIds: stops.map(stop => stop.id), ...target},
  });
}

function listShipmentIds(stops) {
  return stops.map(stop => stop.shipmentId);
}

test('moves several stops to the end of another draft', async ({company}) => {
  const source = await createDraftRoute(company, THREE_STOPS);
  const target = await createDraftRoute(company);
  const movedStops = source.stops.slice(1);

  const {body} = await sendMove(company, source, movedStops, {
    targetRouteId: target.id,
  });

  expect(listShipmentIds(body.stops)).toEqual(
    listShipmentIds([...target.stops, ...movedStops]),
  );
  expect((await getRoute(company, source)).stopCount).toBe(1);
});

test("gives a driver a new draft with the source's date", async ({company}) => {
  const {user} = await company.createActor('driver');
  const source = await createDraftRoute(company, {date: '2099-01-01'});

  const {body} = await sendMove(company, source, source.stops, {
    driverId: user.id,
  });

  expect(body).toMatchObject({
    driverId: user.id,
    state: 'draft',
    date: '2099-01-01',
    stopCount: 1,
  });
});

test('moving the unloaded stops of a full van marks no box missing', async ({
  company,
}) => {
  const source = await createDraftRoute(company, THREE_STOPS);
  await loadBoxes(company, source, source.stops[2].shipment.boxes);

  const {body} = await sendMove(company, source, source.stops.slice(0, 2), {
    driverId: source.driverId,
  });

  expect(listBoxes(body).map(box => box.state)).toEqual([
    'in_warehouse',
    'in_warehouse',
  ]);
  expect(await getRoute(company, source)).toMatchObject({
    loadedBoxCount: 1,
    totalBoxCount: 1,
    stops: [{seq: 3}],
  });
});

test.for([
  ['the source', (company, source) => source],
  ['a dispatched route', company => createDispatchedRoute(company)],
])(
  'refuses %s as the target, and moves nothing',
  async ([, getTarget], {company}) => {
    const source = await createDraftRoute(company);
    const target = await getTarget(company, source);

    const {body} = await sendMove(company, source, source.stops, {
      targetRouteId: target.id,
    });

    expect(body.error.code).toBe('invalid_transfer_target');
    expect(await getRoute(company, source)).toEqual(source);
  },
);

test('refuses a dispatched source', async ({company}) => {
  const source = await createDispatchedRoute(company);

  const {body} = await sendMove(company, source, source.stops, {
    driverId: source.driverId,
  });

  expect(body.error.code).toBe('invalid_route_state');
});

test('refuses stops that were already moved', async ({company}) => {
  const source = await createDraftRoute(company);
  const target = {driverId: source.driverId};
  await sendMove(company, source, source.stops, target);

  const {body} = await sendMove(company, source, source.stops, target);

  expect(body.error.code).toBe('route_stops_changed');
});

test('refuses a move without a target', async ({company}) => {
  const source = await createDraftRoute(company);

  const response = await sendMove(company, source, source.stops, {});

  expect(response.status).toBe(400);
});
