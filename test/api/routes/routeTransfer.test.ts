import {routeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDraftRoute,
  getRoute,
  receiveBoxes,
  recordProof,
} from '../../support/builders.ts';
import {createTestCompany} from '../../support/testCompany.ts';

const test = apiTest.extend('driver', ({company}) =>
  company.createActor('driver'),
);

function sendTransfer(company, source, driver, fields = {}) {
  return company.dispatcher.send(routeEndpoints.transfer, {
    params: source,
    body: {driverId: driver.user.id, ...fields},
  });
}

test('moves the pending stops, loaded, to a new dispatched route', async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company, {shipments: [{}, {}]});
  await recordProof(company.driver, source.stops[0]);

  const {body} = await sendTransfer(company, source, driver);

  expect(body).toMatchObject({
    state: 'dispatched',
    driverId: driver.user.id,
    loadedBoxCount: 1,
    stops: [{seq: 1, formerSeq: 2, state: 'pending', shipment: {state: 'out'}}],
  });
});

test('refuses a route without a pending stop', async ({company, driver}) => {
  const source = await createDispatchedRoute(company);
  await recordProof(company.driver, source.stops[0]);

  const {body} = await sendTransfer(company, source, driver);

  expect(body.error.code).toBe('no_stops_to_transfer');
});

test('moves only the selected stops, in the order of the source', async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company, {
    shipments: [{}, {}, {}],
  });

  const {body} = await sendTransfer(company, source, driver, {
    stopIds: [source.stops[2].id, source.stops[0].id],
  });

  expect(body.stops.map(stop => stop.formerSeq)).toEqual([1, 3]);
  expect(
    (await getRoute(company, source)).stops.map(stop => stop.state),
  ).toEqual(['transferred', 'pending', 'transferred']);
});

test("appends to the driver's dispatched route", async ({company, driver}) => {
  const source = await createDispatchedRoute(company);
  const target = await createDispatchedRoute(company, {driver});

  const {body} = await sendTransfer(company, source, driver, {
    targetRouteId: target.id,
  });

  expect(body).toMatchObject({
    id: target.id,
    stops: [{formerSeq: null}, {seq: 2, formerSeq: 1}],
  });
});

test('lets the new driver deliver', async ({company, driver}) => {
  const {body} = await sendTransfer(
    company,
    await createDispatchedRoute(company),
    driver,
  );

  expect((await recordProof(driver, body.stops[0])).status).toBe('applied');
});

test('dates the new route today when the source is earlier', async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company, {date: '2020-01-01'});

  expect((await sendTransfer(company, source, driver)).body.date).toBe(
    company.today,
  );
});

test("keeps the source's date when it is later than today", async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company, {date: '2099-01-01'});

  expect((await sendTransfer(company, source, driver)).body.date).toBe(
    '2099-01-01',
  );
});

test('leaves a pickup that is already received with its driver', async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company, {
    type: 'pickup',
    shipments: [{}, {}],
  });
  await receiveBoxes(company, source.stops[0].shipment.boxes);

  expect(
    (await sendTransfer(company, source, driver)).body.stops,
  ).toMatchObject([{formerSeq: 2}]);
});

test.for([
  ['a draft', (company, driver) => createDraftRoute(company, {driver})],
  ["another driver's route", company => createDispatchedRoute(company)],
])('refuses %s as the target', async ([, createTarget], {company, driver}) => {
  const source = await createDispatchedRoute(company);
  const target = await createTarget(company, driver);

  const {body} = await sendTransfer(company, source, driver, {
    targetRouteId: target.id,
  });

  expect(body.error.code).toBe('invalid_transfer_target');
});

test('accepts a route of another type as the target', async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company);
  const target = await createDispatchedRoute(company, {driver, type: 'pickup'});

  const {body} = await sendTransfer(company, source, driver, {
    targetRouteId: target.id,
  });

  expect(body).toMatchObject({type: 'pickup', stopCount: 2});
});

test("refuses the source's own driver", async ({company}) => {
  const {body} = await sendTransfer(
    company,
    await createDispatchedRoute(company),
    company.driver,
  );

  expect(body.error.code).toBe('invalid_transfer_target');
});

test("reports another company's driver as absent", async ({
  server,
  company,
}) => {
  const {driver} = await createTestCompany(server);

  expect(
    (await sendTransfer(company, await createDispatchedRoute(company), driver))
      .status,
  ).toBe(404);
});

test('refuses a selection that holds a finished stop', async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company, {shipments: [{}, {}]});
  await recordProof(company.driver, source.stops[0]);

  const {body} = await sendTransfer(company, source, driver, {
    stopIds: source.stops.map(stop => stop.id),
  });

  expect(body.error.code).toBe('route_stops_changed');
});

test('applies only one of two concurrent transfers', async ({
  company,
  driver,
}) => {
  const source = await createDispatchedRoute(company);

  const responses = await Promise.all([
    sendTransfer(company, source, driver),
    sendTransfer(company, source, driver),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});
