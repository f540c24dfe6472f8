import {randomUUID} from 'node:crypto';
import {
  convertFromUnit,
  routeEndpoints,
  routePlanEndpoints,
} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDraftRoute,
  createShipment,
  createZone,
  DESTINATION,
  listItems,
  offsetNorth,
  updateCompany,
  updateUser,
} from '../../support/builders.ts';
import {
  getTomorrow,
  listArrivalTimes,
} from '../../support/builders/estimates.ts';
import {
  buildPlanRequest,
  createDueShipments,
  createPlan,
  listShipmentIds,
} from '../../support/builders/plans.ts';
import {testClock} from '../../support/testClock.ts';

describe('POST /route-plans', () => {
  test('needs no settings', async ({company}) => {
    const [shipment] = await createDueShipments(company, [{}]);

    const {routes, unassigned} = await createPlan(company);

    expect(unassigned).toEqual([]);
    expect(routes).toMatchObject([
      {
        driverId: company.driver.user.id,
        stops: [{shipmentId: shipment.id}],
        limits: {shiftStart: '08:00', shiftEnd: '17:00', maxWeightLb: null},
        exceededLimits: [],
      },
    ]);
    expect(listArrivalTimes(company, routes[0])).toEqual(['08:02']);
  });

  test('creates no route', async ({company}) => {
    await createDueShipments(company, [{}]);

    await createPlan(company);

    expect(await listItems(company, routeEndpoints.list)).toEqual([]);
  });

  test('leaves out a shipment that is due later', async ({company}) => {
    await createDueShipments(company, [{serviceDate: '2099-01-01'}]);

    expect(await createPlan(company)).toMatchObject({
      routes: [],
      unassigned: [],
    });
  });

  test("starts today's routes at the current time", async ({company}) => {
    await createDueShipments(company, [{}]);

    const {routes} = await createPlan(company, {date: company.today});

    expect(Date.parse(routes[0].stops[0].estimatedArrivalAt)).toBeGreaterThan(
      testClock.now().getTime(),
    );
  });

  test.for([
    ['weight', {maxWeightLb: 50}, {weightLb: 51}],
    ['volume', {maxVolumeFt3: 5}, {volumeFt3: 6}],
    ['shift', {shiftEnd: '08:05'}, {}],
    ['time_window', {}, {windowEnd: '07:00'}],
    ['no_location', {}, {lat: null, lng: null}],
  ])(
    'leaves out a stop for its %s',
    async ([reason, limits, fields], {company}) => {
      await updateUser(company, company.driver, limits);
      const [{id}] = await createDueShipments(company, [fields]);

      expect((await createPlan(company)).unassigned).toMatchObject([
        {shipmentId: id, reason},
      ]);
    },
  );

  test("counts a pickup's load for the whole day", async ({company}) => {
    await updateUser(company, company.driver, {maxWeightLb: 100});
    await createDueShipments(company, [{weightLb: 60}]);
    await createShipment(company, {type: 'pickup', weightLb: 60});

    expect((await createPlan(company)).unassigned).toMatchObject([
      {reason: 'weight'},
    ]);
  });

  test('fills a limit in kilograms exactly', async ({company}) => {
    await updateCompany(company, {unitSystem: 'metric'});
    await updateUser(company, company.driver, {
      maxWeightLb: convertFromUnit(4, 'kg'),
    });
    await createDueShipments(
      company,
      Array(4).fill({weightLb: convertFromUnit(1, 'kg')}),
    );

    expect(await createPlan(company)).toMatchObject({
      routes: [{exceededLimits: []}],
      unassigned: [],
    });
  });

  test('orders the stops by their windows', async ({company}) => {
    await createDueShipments(company, [
      {windowStart: '14:00', windowEnd: '15:00'},
      {windowStart: '09:00', windowEnd: '10:00'},
    ]);

    const {routes} = await createPlan(company);

    expect(listArrivalTimes(company, routes[0])).toEqual(['09:00', '14:00']);
  });

  test('visits an address once', async ({company}) => {
    const drivers = [company.driver, await company.createActor('driver')];
    const address = {...DESTINATION, addressText: '1 Plaza Mayor'};
    const [first, , second] = await createDueShipments(company, [
      address,
      {},
      address,
      {},
    ]);

    const stops = (await createPlan(company, {drivers})).routes.flatMap(route =>
      route.stops
        .filter(stop => [first.id, second.id].includes(stop.shipmentId))
        .map(stop => [route.driverId, stop.estimatedArrivalAt]),
    );

    expect(stops).toEqual([stops[0], stops[0]]);
  });

  test.for([
    [undefined, 2],
    ['fewest_drivers', 1],
  ])(
    'with objective=%s it uses %i of 2 drivers',
    async ([objective, expectedCount], {company}) => {
      const drivers = [company.driver, await company.createActor('driver')];
      await createDueShipments(company, [{}, {}, {}, {}]);

      const {routes, idleDrivers} = await createPlan(company, {
        drivers,
        objective,
      });

      expect([routes.length, idleDrivers.length]).toEqual([
        expectedCount,
        2 - expectedCount,
      ]);
    },
  );

  test('plans only the chosen zones', async ({company}) => {
    const zone = await createZone(company, {postalCodes: ['99999']});
    const [inZone, withoutZone] = await createDueShipments(company, [
      {zoneId: zone.id},
      {},
    ]);

    const zonePlan = await createPlan(company, {zoneIds: [zone.id]});
    const otherPlan = await createPlan(company, {zoneIds: [null]});

    expect(zonePlan.routes.map(listShipmentIds)).toEqual([[inZone.id]]);
    expect(otherPlan.routes.map(listShipmentIds)).toEqual([[withoutZone.id]]);
  });

  test("takes limits for this plan over the driver's own", async ({
    company,
  }) => {
    await updateUser(company, company.driver, {
      shiftStart: '09:00',
      maxWeightLb: 5,
    });
    await createDueShipments(company, [{weightLb: 50}]);

    const {routes} = await createPlan(company, {
      driverLimits: [{driverId: company.driver.user.id, maxWeightLb: null}],
    });

    expect(routes[0].limits).toMatchObject({
      shiftStart: '09:00',
      maxWeightLb: null,
    });
  });
});

describe("a driver's existing route", () => {
  /** It is back at 08:36. */
  function createExistingRoute(company, date = getTomorrow(company)) {
    return createDraftRoute(company, {
      date,
      shipments: [offsetNorth(company.homeDepot, 10_000)],
    });
  }

  test('delays the new one', async ({company}) => {
    await createExistingRoute(company);
    await createDueShipments(company, [{}]);

    expect(
      listArrivalTimes(company, (await createPlan(company)).routes[0]),
    ).toEqual(['08:39']);
  });

  test.for([
    ['shift', {shiftEnd: '08:30'}],
    ['stop_count', {maxStopCount: 1}],
  ])('counts against the %s', async ([reason, limits], {company}) => {
    await updateUser(company, company.driver, limits);
    await createExistingRoute(company);
    await createDueShipments(company, [{}]);

    expect((await createPlan(company)).unassigned).toMatchObject([{reason}]);
  });

  test('does not count on another date', async ({company}) => {
    await createExistingRoute(company, company.today);
    await createDueShipments(company, [{}]);

    expect(
      listArrivalTimes(company, (await createPlan(company)).routes[0]),
    ).toEqual(['08:02']);
  });
});

describe('POST /route-plans refuses', () => {
  async function getErrorCode(company, fields) {
    const {body} = await company.dispatcher.send(routePlanEndpoints.create, {
      body: buildPlanRequest(company, fields),
    });
    return body.error.code;
  }

  test('a past date', async ({company}) => {
    expect(await getErrorCode(company, {date: '2020-01-01'})).toBe(
      'service_date_in_past',
    );
  });

  test('a user who is no driver', async ({company}) => {
    expect(await getErrorCode(company, {drivers: [company.admin]})).toBe(
      'driver_not_available',
    );
  });

  test('101 drivers', async ({company}) => {
    const driverIds = Array.from({length: 101}, () => randomUUID());

    expect(await getErrorCode(company, {driverIds})).toBe(
      'route_plan_too_large',
    );
  });
});

test('the options mark the drivers of the last working day', async ({
  company,
}) => {
  await company.createActor('driver', {name: 'Olga Off'});
  await createDraftRoute(company);

  const {drivers} = await company.dispatcher.request(
    routePlanEndpoints.getOptions,
    {query: {date: getTomorrow(company)}},
  );

  expect(drivers).toMatchObject([
    {name: 'Diego Driver', hasWorkedRecently: true},
    {name: 'Olga Off', hasWorkedRecently: false},
  ]);
});
