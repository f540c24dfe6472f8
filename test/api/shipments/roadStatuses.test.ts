import {dashboardEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDispatchedStop,
  DESTINATION,
  offsetNorth,
  recordFailure,
  recordProof,
} from '../../support/builders.ts';

function getDashboard(company) {
  return company.dispatcher.request(dashboardEndpoints.get, {});
}

test('the route with late stops comes first', async ({company}) => {
  const punctualRoute = await createDispatchedRoute(company);
  const lateRoute = await createDispatchedRoute(company, {
    driver: await company.createActor('driver'),
    shipments: [{windowEnd: '09:00'}],
  });

  expect((await getDashboard(company)).roadStatuses).toMatchObject([
    {routeId: lateRoute.id, lateStopCount: 1},
    {routeId: punctualRoute.id, lateStopCount: 0},
  ]);
});

test('a van is at the position of its last proof', async ({company}) => {
  const point = offsetNorth(DESTINATION, 50);
  await recordProof(company.driver, await createDispatchedStop(company), point);

  expect((await getDashboard(company)).roadStatuses).toMatchObject([
    {lastProof: {point}, estimatedFinishAt: null},
  ]);
});

test('a failure has its client and the phone to call', async ({company}) => {
  await recordFailure(
    company.driver,
    await createDispatchedStop(company, {phone: '787-555-0100'}),
  );

  expect((await getDashboard(company)).failedDeliveries).toMatchObject([
    {clientName: 'Acme', phone: '787-555-0100'},
  ]);
});
