import {routeBoardEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  closeRoute,
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  createReturnedStop,
  createShipment,
  createZone,
  leaveStopBehind,
  updateUser,
} from '../../support/builders.ts';

const LATER_DATE = '2099-01-01';

function getBoard({dispatcher}, query = {}) {
  return dispatcher.request(routeBoardEndpoints.get, {query});
}

function createDriverZone(company) {
  return createZone(company, {
    name: 'Centro',
    defaultDriverId: company.driver.user.id,
  });
}

test('totals the routable shipments by zone and type, with no zone last', async ({
  company,
}) => {
  await createDriverZone(company);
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
  await createDriverZone(company);
  await createReceivedShipment(company, {postalCode: '00901'});
  await updateUser(company, company.driver, {active: false});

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
  const zone = await createDriverZone(company);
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
  await allowOneAttempt(company);

  await createReturnedStop(company);

  expect((await getBoard(company)).zones).toEqual([]);
});

test('omits a shipment with a missing box', async ({company}) => {
  const route = await createDraftRoute(company);
  await leaveStopBehind(company, route.stops[0]);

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
