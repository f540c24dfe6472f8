import {reportEndpoints, translateFailureReason} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  createFailedRoute,
  createReturnedStop,
  createZone,
  deliverRoute,
  FAILURE,
  getPastDate,
  getReport,
  getReportPeriod,
  loadAndDispatchRoute,
  recordProof,
  routeShipments,
} from '../../support/builders.ts';

function listShipments(company, endpoint, query) {
  return company.admin.request(endpoint, {
    query: {...getReportPeriod(company), ...query},
  });
}

test('each day of the period has its completed and failed stops', async ({
  company,
}) => {
  const date = getPastDate(company, 6);
  await deliverRoute(company, {date: getPastDate(company, 7)});
  await deliverRoute(company, {date, shipments: [{}, {}]});
  await createFailedRoute(company);

  expect((await getReport(company)).days).toEqual([
    {date, completedStopCount: 2, failedStopCount: 0},
    {date: company.today, completedStopCount: 0, failedStopCount: 1},
  ]);
});

test('a delivery after a failure is not a first attempt', async ({company}) => {
  const {shipment} = await createReturnedStop(company);
  const {stops} = await loadAndDispatchRoute(
    company,
    await routeShipments(company, [shipment]),
  );
  await recordProof(company.driver, stops[0]);
  await deliverRoute(company);

  expect((await getReport(company)).totals.firstAttemptRate).toBe(0.5);
});

test('a delivery after its service date is not on time', async ({company}) => {
  await deliverRoute(company, {
    shipments: [{serviceDate: getPastDate(company, 1)}, {}],
  });

  expect((await getReport(company)).totals.onTimeRate).toBe(0.5);
});

test('a default reason in two languages is one row, with the shipments of both', async ({
  company,
}) => {
  await createFailedRoute(company);
  await recordProof(company.driver, await createDispatchedStop(company), {
    ...FAILURE,
    reason: translateFailureReason(FAILURE.reason, 'es'),
  });
  await deliverRoute(company);

  const {items} = await listShipments(
    company,
    reportEndpoints.listFailedShipments,
    {reason: FAILURE.reason},
  );

  expect((await getReport(company)).failureReasons).toEqual([
    {reason: FAILURE.reason, count: 2},
  ]);
  expect(items).toHaveLength(2);
});

test('a row lists only its own shipments', async ({company}) => {
  const zone = await createZone(company);
  await deliverRoute(company, {
    shipments: [
      {trackingCode: 'INSIDE', postalCode: '00901'},
      {trackingCode: 'OUTSIDE', postalCode: '00999'},
    ],
  });
  const endpoint = reportEndpoints.listGroupShipments;

  expect(
    await listShipments(company, endpoint, {groupBy: 'zone', groupId: zone.id}),
  ).toMatchObject({items: [{trackingCode: 'INSIDE'}]});
  expect(
    await listShipments(company, endpoint, {groupBy: 'zone'}),
  ).toMatchObject({items: [{trackingCode: 'OUTSIDE'}]});
});

test("a row's shipments are paged", async ({company}) => {
  const proofs = await deliverRoute(company, {shipments: [{}, {}, {}]});
  const endpoint = reportEndpoints.listGroupShipments;
  const query = {groupBy: 'driver', groupId: company.driver.user.id, limit: 2};

  const firstPage = await listShipments(company, endpoint, query);
  const lastPage = await listShipments(company, endpoint, {
    ...query,
    cursor: firstPage.nextCursor,
  });

  expect(
    [...firstPage.items, ...lastPage.items].map(({id}) => id).sort(),
  ).toEqual(proofs.map(proof => proof.shipmentId).sort());
});

test('a period that ends before it starts is refused', async ({company}) => {
  const response = await company.admin.send(reportEndpoints.getPerformance, {
    query: {dateFrom: company.today, dateTo: getPastDate(company, 1)},
  });

  expect(response.body.error.code).toBe('invalid_date_range');
});
