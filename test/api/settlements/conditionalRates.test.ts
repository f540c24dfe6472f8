import {randomUUID} from 'node:crypto';
import {
  proofEndpoints,
  rateEndpoints,
  settlementEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildRate,
  createClientDraft,
  createClientRate,
  createClosedSettlement,
  createDispatchedStop,
  createDraftSettlement,
  createFailedRoute,
  createRate,
  createReceivedShipment,
  createZone,
  deliverRoute,
  getDriverParty,
  getPastDate,
  handOverShipments,
  recordFailure,
  voidHandover,
} from '../../support/builders.ts';

async function getDriverTotal(company) {
  return (await createDraftSettlement(company)).total;
}

test.for([
  [10, '2.00'],
  [10.001, '5.00'],
  [50, '5.00'],
  [50.001, '2.00'],
])(
  'with a band above 10 lb up to 50 lb, %d lb costs %s',
  async ([weightLb, expectedTotal], {company}) => {
    await createRate(company);
    await createRate(company, {amount: '5', minWeightLb: 10, maxWeightLb: 50});

    await deliverRoute(company, {shipments: [{weightLb}]});

    expect(await getDriverTotal(company)).toBe(expectedTotal);
  },
);

test('a zone takes precedence over a weight band', async ({company}) => {
  const zone = await createZone(company);
  await createRate(company, {amount: '9', minWeightLb: 50});
  await createRate(company, {amount: '3', zoneIds: [zone.id]});

  await deliverRoute(company, {shipments: [{weightLb: 60, zoneId: zone.id}]});

  expect(await getDriverTotal(company)).toBe('3.00');
});

test('a client takes precedence over a zone with a weight band', async ({
  company,
}) => {
  const zone = await createZone(company);
  await createRate(company, {amount: '9', zoneIds: [zone.id], minWeightLb: 50});
  await createRate(company, {amount: '3', clientId: company.client.id});

  await deliverRoute(company, {shipments: [{weightLb: 60, zoneId: zone.id}]});

  expect(await getDriverTotal(company)).toBe('3.00');
});

test('the included quantity is free in each shipment', async ({company}) => {
  await createRate(company, {unit: 'box', includedQuantity: 1});

  await deliverRoute(company, {shipments: [{boxCount: 1}, {boxCount: 3}]});

  expect(await getDriverTotal(company)).toBe('4.00');
});

test.for([
  [{minWeightLb: 50}, {minWeightLb: 100}, 409],
  [{maxWeightLb: 50}, {minWeightLb: 50}, 201],
  [{}, {outcomes: ['failed', 'picked']}, 409],
  [{}, {outcomes: ['failed']}, 201],
  [{}, {zoneIds: []}, 409],
  [{unit: 'lb'}, {unit: 'lb', includedQuantity: 10}, 409],
  [{unit: 'lb'}, {unit: 'kg'}, 409],
  [{unit: 'ft3'}, {unit: 'm3'}, 409],
])(
  'beside the rate %j, the rate %j gets %i',
  async ([first, second, expectedStatus], {company}) => {
    await createRate(company, first);

    const {status} = await company.admin.send(rateEndpoints.create, {
      body: buildRate(company, second),
    });

    expect(status).toBe(expectedStatus);
  },
);

test('a more specific rate per kilogram replaces the rate per pound', async ({
  company,
}) => {
  await createRate(company, {unit: 'lb'});
  await createRate(company, {unit: 'kg', amount: '1', minWeightLb: 20});

  await deliverRoute(company, {shipments: [{weightLb: 22.046}]});

  expect(await getDriverTotal(company)).toBe('10.00');
});

test.for([
  [
    'a weight band per day',
    {unit: 'day', minWeightLb: 5},
    'rate_condition_not_allowed',
  ],
  [
    'a zone per route',
    {unit: 'route', zoneIds: [randomUUID()]},
    'rate_condition_not_allowed',
  ],
  [
    'an empty weight band',
    {minWeightLb: 5, maxWeightLb: 5},
    'invalid_weight_band',
  ],
  ['an unknown zone', {zoneIds: [randomUUID()]}, 'not_found'],
  ['an unknown client', {clientId: randomUUID()}, 'not_found'],
])('refuses a rate with %s', async ([, fields, code], {company}) => {
  await expect(createRate(company, fields)).rejects.toThrow(code);
});

test("a client's rate takes no client condition", async ({company}) => {
  await expect(
    createClientRate(company, {clientId: company.client.id}),
  ).rejects.toThrow('rate_condition_not_allowed');
});

test('a day rate can cover a day on which every stop failed', async ({
  company,
}) => {
  await createRate(company, {unit: 'day', outcomes: ['delivered', 'failed']});

  await createFailedRoute(company);

  expect(await getDriverTotal(company)).toBe('2.00');
});

test('a day with both outcomes is paid once, as completed', async ({
  company,
}) => {
  await createRate(company, {unit: 'day', amount: '80'});
  await createRate(company, {unit: 'day', amount: '30', outcomes: ['failed']});

  await createFailedRoute(company);
  await deliverRoute(company);

  expect(await getDriverTotal(company)).toBe('80.00');
});

test('a failed visit without a rate is free, and does not block a close', async ({
  company,
}) => {
  await createFailedRoute(company);

  expect(await createClosedSettlement(company)).toMatchObject({total: '0.00'});
});

test('a free failed visit is not unsettled earlier work', async ({company}) => {
  await createFailedRoute(company, {date: getPastDate(company, 10)});

  expect((await createDraftSettlement(company)).earlierWorkPeriod).toBeNull();
});

test('an undone failure is not paid', async ({company}) => {
  await createRate(company, {outcomes: ['failed']});
  const stop = await createDispatchedStop(company);

  await company.driver.request(proofEndpoints.undo, {
    params: await recordFailure(company.driver, stop),
  });

  expect(await getDriverTotal(company)).toBe('0.00');
});

async function returnRatedShipment(company) {
  await createClientRate(company, {outcomes: ['returned']});
  const shipment = await createReceivedShipment(company);
  return handOverShipments(company, 'client', shipment);
}

test('a return is billed at its rate', async ({company}) => {
  await returnRatedShipment(company);

  expect((await createClientDraft(company)).total).toBe('2.00');
});

test('a voided return is not billed', async ({company}) => {
  await voidHandover(company, await returnRatedShipment(company));

  expect((await createClientDraft(company)).lines).toEqual([]);
});

test('a line lists only the stops of its rate', async ({company}) => {
  await createRate(company);
  const heavyRate = await createRate(company, {minWeightLb: 50});
  await deliverRoute(company, {shipments: [{weightLb: 1}, {weightLb: 60}]});

  const {items} = await company.admin.request(settlementEndpoints.listStops, {
    params: await createClosedSettlement(company),
    query: {rateId: heavyRate.id},
  });

  expect(items).toMatchObject([{weightLb: 60}]);
});

test('a new version keeps the conditions', async ({company}) => {
  const version = await company.admin.request(rateEndpoints.addVersion, {
    params: await createRate(company, {outcomes: ['failed'], minWeightLb: 5}),
    body: {amount: '3', effectiveFrom: company.today},
  });

  expect(version).toMatchObject({outcomes: ['failed'], minWeightLb: 5});
});

test('a copy keeps the conditions', async ({company}) => {
  const conditions = {outcomes: ['failed'], clientId: company.client.id};
  await createRate(company, conditions);
  const {user} = await company.createActor('driver');

  const {items} = await company.admin.request(rateEndpoints.copy, {
    body: {...getDriverParty(company.driver), targetPartyIds: [user.id]},
  });

  expect(items).toMatchObject([conditions]);
});

test('a zone that a rate names is deactivated, not deleted', async ({
  company,
}) => {
  const zone = await createZone(company);
  await createRate(company, {zoneIds: [zone.id]});

  expect(
    await company.admin.request(zoneEndpoints.delete, {params: zone}),
  ).toMatchObject({deleted: false, active: false});
});
