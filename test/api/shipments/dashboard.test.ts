import {dashboardEndpoints, shipmentEndpoints} from '@tramo/domain';
import {signAccessToken} from '@tramo/server/accounts/sessions/accessTokens.ts';
import {expect} from 'vitest';
import {createHttpClient} from '../../../dev/http/createHttpClient.ts';
import {test} from '../../support/apiTest.ts';
import {
  closeRouteOfStop,
  createDispatchedRoute,
  createDispatchedStop,
  createReceivedShipment,
  createShipment,
  recordFailure,
  recordProof,
} from '../../support/builders.ts';
import {DAY_MS} from '../../support/testClock.ts';

/** Signs a new token, because a test may have moved the clock past the session's. */
function getDashboard({dispatcher: {server, user}}) {
  return createHttpClient(server.url, () =>
    signAccessToken(server.dependencies, {userId: user.id, passwordVersion: 0}),
  ).request(dashboardEndpoints.get);
}

test('each shipment count equals the length of the list behind it', async ({
  company,
}) => {
  await createShipment(company);
  await createShipment(company, {serviceDate: '2099-01-01'});
  const {stops} = await createDispatchedRoute(company, {
    shipments: [{}, {}, {}],
  });
  await recordProof(company.driver, stops[0]);

  const {shipmentCounts} = await getDashboard(company);

  expect(shipmentCounts).toMatchObject({manifested: 1, out: 2, delivered: 1});
  for (const [state, count] of Object.entries(shipmentCounts)) {
    expect(
      (
        await company.dispatcher.request(shipmentEndpoints.list, {
          query: {state, scope: 'today'},
        })
      ).items,
    ).toHaveLength(count);
  }
});

test("the next day keeps open work and drops yesterday's deliveries", async ({
  server,
  company,
}) => {
  const {stops} = await createDispatchedRoute(company, {shipments: [{}, {}]});
  await recordProof(company.driver, stops[0]);

  server.advanceTime(DAY_MS);

  expect(await getDashboard(company)).toMatchObject({
    shipmentCounts: {out: 1, delivered: 0},
    routeCounts: {dispatched: 1},
  });
});

test("a delivery that is closed as not attempted stays in the day's total", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);

  await closeRouteOfStop(company, stop);

  expect((await getDashboard(company)).routes).toMatchObject([
    {undeliveredCount: 1, failedDeliveryCount: 0},
  ]);
});

test('lists a failed delivery with its reason and driver', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);

  await recordFailure(company.driver, stop);

  expect((await getDashboard(company)).failedDeliveries).toMatchObject([
    {
      shipmentId: stop.shipmentId,
      reason: 'Nobody home',
      driverName: 'Diego Driver',
    },
  ]);
});

test('counts scans per hour, with zero for an idle hour', async ({
  server,
  company,
}) => {
  for (const time of ['10:05', '10:55', '12:30']) {
    server.setTime(new Date(`2026-03-02T${time}:00Z`));
    await createReceivedShipment(company);
  }

  expect((await getDashboard(company)).scansByHour).toEqual([
    {hour: '2026-03-02T10:00:00.000Z', scanCount: 2},
    {hour: '2026-03-02T11:00:00.000Z', scanCount: 0},
    {hour: '2026-03-02T12:00:00.000Z', scanCount: 1},
  ]);
});
