import {
  listRateUnits,
  routeEndpoints,
  settlementEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addAdjustment,
  createDispatchedRoute,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getClientParty,
  getDriverParty,
  getPastDate,
  getPastPeriod,
  getSettlement,
  listBoxes,
  receiveBoxes,
  recordFailure,
  recordPickup,
  recordProof,
} from '../../support/builders.ts';

test.for([
  ['imperial', {lb: 0.3, ft3: 1.625}],
  ['metric', {kg: 0.136, m3: 0.0461}],
])(
  "computes each %s unit's quantity",
  async ([unitSystem, expectedMeasures], {company}) => {
    for (const unit of listRateUnits(unitSystem)) {
      await createRate(company, {unit});
    }
    await deliverRoute(company, {
      shipments: [
        {
          addressText: '10 Calle Loíza',
          boxCount: 3,
          weightLb: 0.1,
          volumeFt3: 1.125,
        },
        {addressText: '10 CALLE LOIZA.', weightLb: 0.2},
        {addressText: '12 Calle Loíza', volumeFt3: 0.5},
      ],
    });
    await deliverRoute(company, {shipments: [{addressText: '10 Calle Loíza'}]});
    await deliverRoute(company, {date: getPastDate(company, 1)});

    const {lines} = await createDraftSettlement(company);

    expect(Object.fromEntries(lines.map(({unit, qty}) => [unit, qty]))).toEqual(
      {
        package: 5,
        stop: 5,
        box: 7,
        address: 4,
        ...expectedMeasures,
        route: 3,
        day: 2,
      },
    );
  },
);

test('includes the first and the last date of the period, and no other', async ({
  company,
}) => {
  await createRate(company);
  for (const daysAgo of [4, 3, 2, 1]) {
    await deliverRoute(company, {date: getPastDate(company, daysAgo)});
  }

  const draft = await createDraftSettlement(
    company,
    getPastPeriod(company, 3, 2),
  );

  expect(draft.lines).toMatchObject([
    {qty: 2, dateFrom: draft.periodFrom, dateTo: draft.periodTo},
  ]);
});

test('a rate change inside the period gives one line per version', async ({
  company,
}) => {
  const yesterday = getPastDate(company, 1);
  await createRate(company, {amount: '2.00', effectiveTo: yesterday});
  await createRate(company, {amount: '2.50', effectiveFrom: company.today});
  await deliverRoute(company, {date: yesterday, shipments: [{}, {}]});
  await deliverRoute(company);

  expect(await createDraftSettlement(company)).toMatchObject({
    lines: [
      {desc: 'Stops', qty: 2, rate: '2.00', amount: '4.00'},
      {desc: 'Stops', qty: 1, rate: '2.50', amount: '2.50'},
    ],
    total: '6.50',
  });
});

test('the total is the sum of the rounded lines', async ({company}) => {
  await createRate(company, {unit: 'stop', amount: '1.005'});
  await createRate(company, {unit: 'day', amount: '1.005'});
  await deliverRoute(company);

  expect((await createDraftSettlement(company)).total).toBe('2.02');
});

test('pays nothing for a failed or a pending stop', async ({company}) => {
  await createRate(company, {unit: 'day'});
  const route = await createDispatchedRoute(company, {shipments: [{}, {}]});
  await recordFailure(company.driver, route.stops[0]);

  expect(await createDraftSettlement(company)).toMatchObject({
    lines: [],
    total: '0.00',
  });
});

test('pays a transferred stop to the driver who completed it', async ({
  company,
}) => {
  const relief = await company.createActor('driver');
  await createRate(company);
  await createRate(company, getDriverParty(relief));
  const route = await createDispatchedRoute(company, {shipments: [{}, {}, {}]});
  await recordProof(company.driver, route.stops[0]);
  const target = await company.dispatcher.request(routeEndpoints.transfer, {
    params: route,
    body: {driverId: relief.user.id},
  });

  for (const stop of target.stops) {
    await recordProof(relief, stop);
  }

  expect((await createDraftSettlement(company)).total).toBe('2.00');
  expect(
    (await createDraftSettlement(company, getDriverParty(relief))).total,
  ).toBe('4.00');
});

test('bills a picked stop after its shipment is received', async ({
  company,
}) => {
  const party = getClientParty(company.client);
  await createRate(company, party);
  const route = await createDispatchedRoute(company, {type: 'pickup'});
  await recordPickup(company.driver, route.stops[0]);

  await receiveBoxes(company, listBoxes(route));

  expect((await createDraftSettlement(company, party)).total).toBe('2.00');
});

test('recomputes a draft on each read', async ({company}) => {
  const draft = await createDraftSettlement(company);

  await createRate(company);
  await deliverRoute(company);

  expect((await getSettlement(company, draft)).total).toBe('2.00');
});

test('adds a signed adjustment to the total', async ({company}) => {
  await createRate(company);
  await deliverRoute(company);

  const draft = await addAdjustment(
    company,
    await createDraftSettlement(company),
    '-2.5',
  );

  expect(draft).toMatchObject({
    lines: [{amount: '2.00'}, {desc: 'Advance', amount: '-2.50'}],
    total: '-0.50',
  });
});

test('deletes only the named adjustment', async ({company}) => {
  const {id, lines} = await addAdjustment(
    company,
    await createDraftSettlement(company),
    '1',
  );
  await addAdjustment(company, {id}, '2');

  const draft = await company.admin.request(
    settlementEndpoints.deleteAdjustment,
    {params: {id, adjustmentId: lines[0].id}},
  );

  expect(draft.total).toBe('2.00');
});

test('warns both parties of an open route, a proof in review and a running period', async ({
  company,
}) => {
  const route = await createDispatchedRoute(company);
  await recordProof(company.driver, route.stops[0], {
    requestReview: true,
    lat: null,
    lng: null,
  });
  const expected = [
    {code: 'open_routes', count: 1},
    {code: 'proofs_pending_review', count: 1},
    {code: 'period_not_ended'},
  ];

  expect((await createDraftSettlement(company)).warnings).toEqual(expected);
  expect(
    (await createDraftSettlement(company, getClientParty(company.client)))
      .warnings,
  ).toEqual(expected);
});

test('warns of unsettled work before the period', async ({company}) => {
  await deliverRoute(company, {date: getPastDate(company, 8)});

  const draft = await createDraftSettlement(
    company,
    getPastPeriod(company, 7, 1),
  );

  expect(draft.warnings).toEqual([{code: 'earlier_work_unsettled'}]);
});

test('a deleted draft takes its adjustments with it', async ({company}) => {
  const draft = await createDraftSettlement(company);
  await addAdjustment(company, draft, '5.00');

  await company.admin.request(settlementEndpoints.delete, {params: draft});

  expect((await createDraftSettlement(company)).total).toBe('0.00');
});

test('a draft can change its period', async ({company}) => {
  const draft = await createDraftSettlement(company);
  const period = getPastPeriod(company, 9, 3);

  await company.admin.request(settlementEndpoints.update, {
    params: draft,
    body: period,
  });

  expect(await getSettlement(company, draft)).toMatchObject(period);
});
