import {listRemainingStops, routeEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDraftRoute,
  createShipment,
  createZone,
  getRoute,
  listNotificationTypes,
  loadBoxes,
  offsetNorth,
  recordProof,
} from '../../support/builders.ts';

/** Returns a route of three stops, 1, 2 and 3 km north of the depot, whose driver returns further north. */
async function createNorthboundRoute(company, fields = {}) {
  const driver = await company.createActor('driver', {
    returnPoint: offsetNorth(company.homeDepot, 5000),
  });
  const shipments = [1000, 2000, 3000].map(distanceM => ({
    ...offsetNorth(company.homeDepot, distanceM),
    ...fields,
  }));
  return {
    driver,
    route: await createDispatchedRoute(company, {driver, shipments}),
  };
}

async function addPickup(company, route, distanceM, position) {
  const {id} = await createShipment(company, {
    type: 'pickup',
    ...offsetNorth(company.homeDepot, distanceM),
  });
  return company.dispatcher.request(routeEndpoints.addStops, {
    params: route,
    body: {shipmentIds: [id], position},
  });
}

async function transferNewStop(company, target, fields, position) {
  return company.dispatcher.request(routeEndpoints.transfer, {
    params: await createDispatchedRoute(company, {shipments: fields}),
    body: {driverId: target.driverId, targetRouteId: target.id, position},
  });
}

function reorderRoute(company, route, stopNumbers) {
  const stopIds = stopNumbers.map(
    seq => route.stops.find(stop => stop.seq === seq).id,
  );
  return company.dispatcher.request(routeEndpoints.reorder, {
    params: route,
    body: {stopIds},
  });
}

function listNumbers(stops) {
  return stops.map(stop => stop.seq);
}

describe.for([
  ['cheapest', [1, 2, 4, 3]],
  ['next', [1, 4, 2, 3]],
])('with position=%s', ([position, expectedNumbers]) => {
  test('an added stop is placed among the pending ones', async ({company}) => {
    const {driver, route} = await createNorthboundRoute(company);
    await recordProof(driver, route.stops[0]);

    const {stops} = await addPickup(company, route, 2500, position);

    expect(listNumbers(stops)).toEqual(expectedNumbers);
    expect(stops.map(stop => stop.visitOrder)).toEqual([1, 2, 3, 4]);
  });

  test('a transferred stop is placed the same way', async ({company}) => {
    const {driver, route} = await createNorthboundRoute(company);
    await recordProof(driver, route.stops[0]);

    const {stops} = await transferNewStop(
      company,
      route,
      [offsetNorth(company.homeDepot, 2500)],
      position,
    );

    expect(listNumbers(stops)).toEqual(expectedNumbers);
  });
});

test('a stop added as next stays next when the driver finishes the one they were at', async ({
  company,
}) => {
  const {driver, route} = await createNorthboundRoute(company);
  await addPickup(company, route, 2500, 'next');

  await recordProof(driver, route.stops[0]);

  expect(
    listNumbers(listRemainingStops(await getRoute(company, route))),
  ).toEqual([4, 2, 3]);
});

test("a transfer keeps the target route's name", async ({company}) => {
  const driver = await company.createActor('driver');
  const ownZone = await createZone(company, {
    name: 'Santurce',
    postalCodes: ['00907'],
  });
  const otherZone = await createZone(company, {
    name: 'Condado',
    postalCodes: ['00911'],
  });
  const route = await createDispatchedRoute(company, {
    driver,
    shipments: [{zoneId: ownZone.id}],
  });

  const target = await transferNewStop(
    company,
    route,
    Array(2).fill({zoneId: otherZone.id}),
  );

  expect(target.zoneName).toBe('Santurce');
});

describe('reordering a loaded route', () => {
  async function createReorderedRoute(company) {
    const route = await createDraftRoute(company, {shipments: [{}, {}, {}]});
    await loadBoxes(company, route);
    return reorderRoute(company, route, [3, 1, 2]);
  }

  test('keeps the numbers and the load scans', async ({company}) => {
    const route = await createReorderedRoute(company);

    expect(listNumbers(route.stops)).toEqual([3, 1, 2]);
    expect(route).toMatchObject({state: 'loading', loadedBoxCount: 3});
  });

  test('decides the numbers once loading restarts', async ({company}) => {
    const route = await createReorderedRoute(company);

    const {stops} = await company.dispatcher.request(
      routeEndpoints.restartLoading,
      {params: route},
    );

    expect(stops).toMatchObject(
      route.stops.map(({id}, index) => ({id, seq: index + 1})),
    );
  });
});

describe('reordering a dispatched route', () => {
  test('puts the pending stops after the finished ones', async ({company}) => {
    const {driver, route} = await createNorthboundRoute(company);
    await recordProof(driver, route.stops[1]);

    const {stops} = await reorderRoute(company, route, [1, 3]);

    expect(listNumbers(stops)).toEqual([2, 1, 3]);
  });

  test('twice leaves the driver one notification', async ({company}) => {
    const {driver, route} = await createNorthboundRoute(company);

    await reorderRoute(company, route, [3, 1, 2]);
    await reorderRoute(company, route, [3, 2, 1]);

    expect(await listNotificationTypes(driver)).toEqual(['stops_reordered']);
  });

  test('into the order that it has notifies nobody', async ({company}) => {
    const {driver, route} = await createNorthboundRoute(company);

    await reorderRoute(company, route, [1, 2, 3]);

    expect(await listNotificationTypes(driver)).toEqual([]);
  });
});
