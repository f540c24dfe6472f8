import {
  companyEndpoints,
  routeBoardEndpoints,
  userEndpoints,
  warehouseEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  createShipment,
  listBoxes,
  receiveBoxes,
} from '../support/builders.ts';
import {closeRoute, failStop} from '../support/routeCommands.ts';

const LATER_DATE = '2099-01-01';

function getBoard({dispatcher}, query = {}) {
  return dispatcher.request(routeBoardEndpoints.get, {query});
}

function createZone({admin, driver}) {
  return admin.request(zoneEndpoints.create, {
    body: {
      name: 'Centro',
      postalCodes: ['00901'],
      defaultDriverId: driver.user.id,
    },
  });
}

test('totals the routable shipments by zone and type, with no zone last', async ({
  company,
}) => {
  await createZone(company);
  await createShipment(company, {type: 'pickup'});
  await createShipment(company, {postalCode: '00901'});
  await createReceivedShipment(company, {
    postalCode: '00901',
    boxCount: 2,
    weightLb: 4.5,
  });
  await createReceivedShipment(company, {postalCode: '00901', weightLb: 1});

  expect((await getBoard(company)).zones).toMatchObject([
    {
      type: 'delivery',
      zoneName: 'Centro',
      defaultDriverId: company.driver.user.id,
      shipmentCount: 2,
      boxCount: 3,
      weightLb: 5.5,
    },
    {type: 'pickup', zoneName: null, shipmentCount: 1},
  ]);
});

test('proposes no default driver who is inactive', async ({company}) => {
  await createZone(company);
  await createReceivedShipment(company, {postalCode: '00901'});
  await company.admin.request(userEndpoints.update, {
    params: company.driver.user,
    body: {active: false},
  });

  expect((await getBoard(company)).zones).toMatchObject([
    {defaultDriverId: null},
  ]);
});

test('counts a shipment from its service date', async ({company}) => {
  await createReceivedShipment(company, {serviceDate: LATER_DATE});

  expect((await getBoard(company)).zones).toMatchObject([
    {shipmentCount: 0, notDueCount: 1},
  ]);
  expect((await getBoard(company, {date: LATER_DATE})).zones).toMatchObject([
    {shipmentCount: 1, notDueCount: 0},
  ]);
});

test("a zone's parts hold only its own due shipments", async ({company}) => {
  const zone = await createZone(company);
  const {id} = await createReceivedShipment(company, {postalCode: '00901'});
  await createReceivedShipment(company, {
    postalCode: '00901',
    serviceDate: LATER_DATE,
  });
  await createReceivedShipment(company);

  const {parts} = await company.dispatcher.request(
    routeBoardEndpoints.splitZone,
    {query: {type: 'delivery', zoneId: zone.id}},
  );

  expect(parts).toMatchObject([[{id}]]);
});

test('omits a shipment at its maximum attempts', async ({company}) => {
  await company.admin.request(companyEndpoints.update, {
    body: {maxAttempts: 1},
  });
  const route = await createDispatchedRoute(company);
  await failStop(company.driver, route.stops[0]);
  await receiveBoxes(company, listBoxes(route));

  expect((await getBoard(company)).zones).toEqual([]);
});

test('omits a shipment with a missing box', async ({company}) => {
  const route = await createDraftRoute(company);
  await company.dispatcher.request(warehouseEndpoints.leaveStopBehind, {
    params: route,
    body: {stopId: route.stops[0].id},
  });

  expect((await getBoard(company)).zones).toEqual([]);
});

test('counts a return that awaits its scan outside the zones', async ({
  company,
}) => {
  await closeRoute(company, await createDispatchedRoute(company), {
    failPendingStops: true,
  });

  expect(await getBoard(company)).toEqual({zones: [], returnedCount: 1});
});

test("pages through a zone's shipments by service date", async ({company}) => {
  const laterShipment = await createReceivedShipment(company, {
    serviceDate: LATER_DATE,
  });
  await createReceivedShipment(company);
  const query = {type: 'delivery', limit: 1};
  const {nextCursor} = await company.dispatcher.request(
    routeBoardEndpoints.listShipments,
    {query},
  );

  const secondPage = await company.dispatcher.request(
    routeBoardEndpoints.listShipments,
    {query: {...query, cursor: nextCursor}},
  );

  expect(secondPage).toMatchObject({
    items: [{id: laterShipment.id}],
    nextCursor: null,
  });
});
