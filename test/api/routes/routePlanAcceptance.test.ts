import {routeEndpoints, routePlanEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDraftRoute,
  createShipment,
  editShipment,
  getRoute,
  getShipment,
  listItems,
  routeShipments,
  updateUser,
} from '../../support/builders.ts';
import {
  getRouteEstimate,
  getTomorrow,
  listArrivalTimes,
} from '../../support/builders/estimates.ts';
import {
  acceptPlan,
  createDueShipments,
  createPlan,
  listShipmentIds,
} from '../../support/builders/plans.ts';

function sendAcceptance(company, {id}) {
  return company.dispatcher.send(routePlanEndpoints.accept, {params: {id}});
}

describe('POST /route-plans/:id/accept', () => {
  test('creates a draft with the deliveries and the due pickups', async ({
    company,
  }) => {
    const [delivery] = await createDueShipments(company, [{}]);
    await createShipment(company, {type: 'pickup'});

    const routes = await acceptPlan(company, await createPlan(company));

    expect(routes).toMatchObject([
      {
        state: 'draft',
        type: 'delivery',
        date: getTomorrow(company),
        stopCount: 2,
        pickupStopCount: 1,
      },
    ]);
    expect((await getShipment(company, delivery)).state).toBe('routed');
  });

  test('numbers the stops in the proposed order', async ({company}) => {
    await createDueShipments(company, [
      {windowStart: '15:00'},
      {},
      {windowEnd: '08:10'},
    ]);
    const plan = await createPlan(company);

    const [route] = await acceptPlan(company, plan);

    expect(listShipmentIds(await getRoute(company, route))).toEqual(
      listShipmentIds(plan.routes[0]),
    );
  });

  test("keeps the plan's shift start for the route's estimates", async ({
    company,
  }) => {
    await createDueShipments(company, [{}]);
    const plan = await createPlan(company, {
      driverLimits: [{driverId: company.driver.user.id, shiftStart: '13:00'}],
    });

    const [route] = await acceptPlan(company, plan);

    expect(
      listArrivalTimes(company, await getRouteEstimate(company, route)),
    ).toEqual(['13:02']);
  });

  test.for([
    [
      'a shipment was canceled',
      (company, shipment) => cancelShipment(company, shipment),
    ],
    [
      'a shipment became heavier',
      (company, shipment) => editShipment(company, shipment, {weightLb: 900}),
    ],
    [
      'a shipment got a window',
      (company, shipment) =>
        editShipment(company, shipment, {windowEnd: '09:00'}),
    ],
    [
      'a shipment was postponed',
      (company, shipment) =>
        editShipment(company, shipment, {serviceDate: '2099-01-01'}),
    ],
    [
      'a shipment was routed by hand',
      (company, shipment) => routeShipments(company, [shipment]),
    ],
    [
      'the driver was disabled',
      company => updateUser(company, company.driver, {active: false}),
    ],
    [
      'the driver got another route',
      company => createDraftRoute(company, {date: getTomorrow(company)}),
    ],
  ])('creates nothing after %s', async ([, makeChange], {company}) => {
    const [first, second] = await createDueShipments(company, [{}, {}]);
    const plan = await createPlan(company, {
      drivers: [company.driver, await company.createActor('driver')],
    });
    await makeChange(company, second);

    const response = await sendAcceptance(company, plan);

    expect(response).toMatchObject({
      status: 409,
      body: {error: {code: 'route_plan_stale'}},
    });
    expect((await getShipment(company, first)).state).toBe('received');
  });

  test('ignores a new shipment and a changed note', async ({company}) => {
    const [shipment] = await createDueShipments(company, [{}]);
    const plan = await createPlan(company);
    await createDueShipments(company, [{}]);
    await editShipment(company, shipment, {notes: 'Ring twice'});

    expect(await acceptPlan(company, plan)).toMatchObject([{stopCount: 1}]);
  });

  test('creates the routes once when two users accept together', async ({
    company,
  }) => {
    await createDueShipments(company, [{}]);
    const plan = await createPlan(company);

    const responses = await Promise.all([
      sendAcceptance(company, plan),
      sendAcceptance(company, plan),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
    expect(await listItems(company, routeEndpoints.list)).toHaveLength(1);
  });
});

describe('POST /route-plans/:id/stops', () => {
  async function addOverweightStop(company) {
    await updateUser(company, company.driver, {maxWeightLb: 50});
    const [, heavy] = await createDueShipments(company, [
      {weightLb: 5},
      {weightLb: 80},
    ]);
    const request = {
      params: {id: (await createPlan(company)).id},
      body: {shipmentId: heavy.id, driverId: company.driver.user.id},
    };
    return {
      request,
      plan: await company.dispatcher.request(
        routePlanEndpoints.addStop,
        request,
      ),
    };
  }

  test('names the limit that the stop exceeds', async ({company}) => {
    const {plan} = await addOverweightStop(company);

    expect(plan).toMatchObject({
      routes: [{weightLb: 85, exceededLimits: ['weight']}],
      unassigned: [],
    });
  });

  test('puts the stop on the accepted route', async ({company}) => {
    const {plan} = await addOverweightStop(company);

    expect(await acceptPlan(company, plan)).toMatchObject([{stopCount: 2}]);
  });

  test('refuses a shipment that has a driver', async ({company}) => {
    const {request} = await addOverweightStop(company);

    expect(
      (await company.dispatcher.send(routePlanEndpoints.addStop, request))
        .status,
    ).toBe(404);
  });
});
