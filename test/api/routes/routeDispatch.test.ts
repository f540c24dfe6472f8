import {addDays, dashboardEndpoints, routeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDispatchedRoute,
  createDraftRoute,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getPastDate,
  getRoute,
  loadBoxes,
  recordProof,
} from '../../support/builders.ts';

async function dispatchDatedRoute(company, date, body) {
  const draft = await createDraftRoute(company, {date});
  await loadBoxes(company, draft);
  return company.dispatcher.request(routeEndpoints.dispatch, {
    params: draft,
    body,
  });
}

test('a dispatch responds with the route as it is stored', async ({
  company,
}) => {
  const draft = await createDraftRoute(company, {shipments: [{}, {}]});
  await loadBoxes(company, draft);
  await cancelShipment(company, draft.stops[0].shipment);

  const route = await company.dispatcher.request(routeEndpoints.dispatch, {
    params: draft,
  });

  expect(route).toEqual(await getRoute(company, draft));
});

test.for([
  ['moves a past date to today', -1, undefined, 0],
  ['keeps a past date with keepDate', -1, {keepDate: true}, -1],
  ['keeps a later date', 3, undefined, 3],
])('a dispatch %s', async ([, dayOffset, body, expectedOffset], {company}) => {
  const {date} = await dispatchDatedRoute(
    company,
    addDays(company.today, dayOffset),
    body,
  );

  expect(date).toBe(addDays(company.today, expectedOffset));
});

test("yesterday's draft, dispatched today, pays today's day rate", async ({
  company,
}) => {
  const yesterday = getPastDate(company, 1);
  await createRate(company, {unit: 'day', amount: '45'});
  await deliverRoute(company, {date: yesterday});

  const {stops} = await dispatchDatedRoute(company, yesterday);
  await recordProof(company.driver, stops[0]);

  expect((await createDraftSettlement(company)).total).toBe('90.00');
});

test('the Dashboard shows a dispatched route of a later date, and its shipments', async ({
  company,
}) => {
  const date = addDays(company.today, 5);
  const {id} = await createDispatchedRoute(company, {
    date,
    shipments: [{serviceDate: date}],
  });

  expect(
    await company.dispatcher.request(dashboardEndpoints.get),
  ).toMatchObject({
    routes: [{id}],
    shipmentCounts: {out: 1},
  });
});
