import {cashEndpoints, settlementEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildClose,
  closeRoute,
  createDispatchedRoute,
  createDraftSettlement,
  createRate,
  deliverForPayment,
  getCashBalance,
  getClientParty,
  getReport,
  recordDeposit,
  recordProof,
} from '../../support/builders.ts';

/** Returns the draft of a driver who earned 20.00 and is 5.50 short. */
async function createDraftWithShortage(company) {
  await createRate(company, {amount: '20.00'});
  await deliverForPayment(company);
  await recordDeposit(company, '40.00');
  return createDraftSettlement(company);
}

function sendDeduction(company, draft, amount) {
  return company.admin.send(cashEndpoints.deductShortage, {
    params: draft,
    body: {amount},
  });
}

function sendReversal(company, entry) {
  return company.admin.send(cashEndpoints.reverseEntry, {params: entry});
}

test("a route's money separates what is handed in from what was paid electronically", async ({
  company,
}) => {
  const methods = ['cash', 'check', 'card'];
  const route = await createDispatchedRoute(company, {
    shipments: methods.map(() => ({collectAmount: '10.10'})),
  });
  for (const [index, method] of methods.entries()) {
    await recordProof(company.driver, route.stops[index], {
      payment: {method, amount: '10.10'},
    });
  }

  expect(
    await company.dispatcher.request(cashEndpoints.getRouteMoney, {
      params: route,
    }),
  ).toMatchObject({
    balances: [{amount: '20.20'}],
    paymentTotals: [
      {isElectronic: false, count: 2, amount: '20.20'},
      {isElectronic: true, count: 1, amount: '10.10'},
    ],
  });
});

test('closing a route takes the amount handed in, and the shortage stays on the balance', async ({
  company,
}) => {
  const {stop} = await deliverForPayment(company);

  await closeRoute(company, {id: stop.routeId}, {deposits: [{amount: '40'}]});

  expect(await getCashBalance(company)).toBe('5.50');
});

test('a deposit can precede the upload of its proof', async ({company}) => {
  await recordDeposit(company, '45.50');

  await deliverForPayment(company);

  expect(await getCashBalance(company)).toBe('0.00');
});

test.for([
  {amount: '0'},
  {amount: '-5'},
  {amount: '1.005'},
  {amount: '5', currency: 'ZZZ'},
])('a deposit of %j is refused', async (fields, {company}) => {
  const {status} = await company.dispatcher.send(cashEndpoints.createDeposit, {
    body: {driverId: company.driver.user.id, ...fields},
  });

  expect(status).toBe(400);
});

test('a deposit is reversed once', async ({company}) => {
  await deliverForPayment(company);
  const deposit = await recordDeposit(company, '455.00');
  await sendReversal(company, deposit);

  const {body} = await sendReversal(company, deposit);

  expect(body.error.code).toBe('cash_entry_not_reversible');
  expect(await getCashBalance(company)).toBe('45.50');
});

test('cash on an open route is not a shortage until the route closes', async ({
  company,
}) => {
  const {stop} = await deliverForPayment(company);
  expect(await createDraftSettlement(company)).toMatchObject({
    cashShortage: null,
  });

  await closeRoute(company, {id: stop.routeId});

  expect(await createDraftSettlement(company)).toMatchObject({
    cashShortage: '45.50',
  });
});

test('a draft offers a shortage until it is deducted', async ({company}) => {
  const draft = await createDraftWithShortage(company);
  expect(draft).toMatchObject({total: '20.00', cashShortage: '5.50'});

  const {body} = await sendDeduction(company, draft, '5.50');

  expect(body).toMatchObject({total: '14.50', cashShortage: null});
});

test('a deduction leaves the balance when its settlement closes', async ({
  company,
}) => {
  const {body: draft} = await sendDeduction(
    company,
    await createDraftWithShortage(company),
    '5.50',
  );
  expect(await getCashBalance(company)).toBe('5.50');

  await company.admin.request(settlementEndpoints.close, buildClose(draft));

  expect(await getCashBalance(company)).toBe('0.00');
});

test('a deducted shortage lowers no driver pay in Reports', async ({
  company,
}) => {
  const draft = await createDraftWithShortage(company);

  const {body} = await sendDeduction(company, draft, '5.50');

  expect(body.total).toBe('14.50');
  expect((await getReport(company)).totals.driverPayAmount).toBe('20.00');
});

test('a shortage is not deducted twice', async ({company}) => {
  const draft = await createDraftWithShortage(company);
  await sendDeduction(company, draft, '5.50');

  const {body} = await sendDeduction(company, draft, '5.50');

  expect(body.error.code).toBe('cash_deduction_too_large');
});

test("a client's draft takes no deduction", async ({company}) => {
  await createDraftWithShortage(company);
  const draft = await createDraftSettlement(
    company,
    getClientParty(company.client),
  );

  const {body} = await sendDeduction(company, draft, '5.50');

  expect(body.error.code).toBe('cash_deduction_too_large');
});

test('a settlement does not close with a deduction that the driver has since handed in', async ({
  company,
}) => {
  const {body: draft} = await sendDeduction(
    company,
    await createDraftWithShortage(company),
    '5.50',
  );
  await recordDeposit(company, '5.50');

  const {body} = await company.admin.send(
    settlementEndpoints.close,
    buildClose(draft),
  );

  expect(body.error.code).toBe('cash_deduction_too_large');
});
