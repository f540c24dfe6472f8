import {settlementEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addAdjustment,
  buildBalanceClosing,
  closeClientSettlement,
  closeRouteOfStop,
  createClientRate,
  createClosedSettlement,
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getDriverParty,
  getPastDate,
  getPastPeriod,
  listItems,
  recordProof,
  saveTerms,
  setPaid,
  TAX,
} from '../../support/builders.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

async function completeRoute(company, options) {
  const [proof] = await deliverRoute(company, options);
  await closeRouteOfStop(company, proof);
}

function getBalance(company) {
  return company.admin.request(settlementEndpoints.getPreview, {
    query: {...getDriverParty(company.driver), ...getPastPeriod(company, 6, 0)},
  });
}

function sendClose(company, balance) {
  return company.admin.send(settlementEndpoints.closeBalance, {
    body: buildBalanceClosing(balance),
  });
}

async function exportWeek(company) {
  return readWorkbookRecords(
    await company.admin.request(settlementEndpoints.exportPeriod, {
      query: getPastPeriod(company, 6, 0),
    }),
  );
}

test("a balance closes in one request, with its draft's adjustments", async ({
  company,
}) => {
  await createRate(company);
  await completeRoute(company);
  const {id} = await addAdjustment(
    company,
    await createDraftSettlement(company),
    '5',
  );

  const response = await sendClose(company, await getBalance(company));

  expect(response.body).toMatchObject({id, state: 'closed', total: '7.00'});
});

test('a balance with a warning is not closed', async ({company}) => {
  await createRate(company);
  await createDispatchedStop(company);

  const response = await sendClose(company, await getBalance(company));

  expect(response.body.error).toMatchObject({
    code: 'settlement_has_warnings',
    details: {codes: ['open_routes']},
  });
});

test('a balance whose total changed is not closed, and leaves no draft', async ({
  company,
}) => {
  await createRate(company);
  const balance = await getBalance(company);
  await completeRoute(company);

  const response = await sendClose(company, balance);

  expect(response.body.error.code).toBe('settlement_total_changed');
  expect(await listItems(company, settlementEndpoints.list)).toEqual([]);
});

test('two closes of one balance make one settlement', async ({company}) => {
  await createRate(company);
  await completeRoute(company);
  const balance = await getBalance(company);

  await Promise.all([sendClose(company, balance), sendClose(company, balance)]);

  expect(await listItems(company, settlementEndpoints.list)).toHaveLength(1);
});

test('a paid settlement leaves the list of unpaid ones', async ({company}) => {
  const statement = await createClosedSettlement(company);
  const {id} = await closeClientSettlement(company);
  await createDraftSettlement(company);

  expect(await setPaid(company, statement)).toEqual({
    ...statement,
    paidOn: company.today,
  });
  expect(
    await listItems(company, settlementEndpoints.list, {
      paymentStatus: 'unpaid',
    }),
  ).toMatchObject([{id}]);
});

test('a paid mark can be removed', async ({company}) => {
  const statement = await createClosedSettlement(company);
  await setPaid(company, statement);

  expect(await setPaid(company, statement, false)).toEqual(statement);
});

test('a draft cannot be marked paid', async ({company}) => {
  const response = await company.admin.send(
    settlementEndpoints.setPaymentStatus,
    {
      params: await createDraftSettlement(company),
      body: {isPaid: true},
    },
  );

  expect(response.body.error.code).toBe('settlement_not_closed');
});

test("a driver's estimate has their own work since the last close, without the draft's adjustments", async ({
  company,
}) => {
  await createRate(company);
  await deliverRoute(company, {date: getPastDate(company, 4)});
  await createClosedSettlement(company, getPastPeriod(company, 6, 3));
  await deliverRoute(company, {shipments: [{}, {}]});
  await deliverRoute(company, {driver: await company.createActor('driver')});
  await addAdjustment(company, await createDraftSettlement(company), '-1');

  expect(
    await company.driver.request(settlementEndpoints.getEstimate),
  ).toMatchObject({...getPastPeriod(company, 2, 0), total: '4.00'});
});

test('one workbook holds the closed settlements that end in a period, and their lines', async ({
  company,
}) => {
  await createRate(company);
  await createClientRate(company, {amount: '10'});
  await saveTerms(company, {percentageLines: [TAX]});
  await createClosedSettlement(company, getPastPeriod(company, 13, 7));
  await deliverRoute(company);
  const {number} = await setPaid(
    company,
    await createClosedSettlement(company),
  );
  await closeClientSettlement(company);
  await createDraftSettlement(company);

  expect(await exportWeek(company)).toMatchObject({
    Settlements: [
      {Number: number, Name: 'Diego Driver', Total: 2, Paid: company.today},
      {Name: 'Acme', Subtotal: 10, Tax: 0.4, Total: 10.4},
    ],
    Lines: [
      {Number: number, Description: 'Stops', Quantity: 1, Rate: 2, Amount: 2},
      {Description: 'Packages', Amount: 10},
      {Description: 'IVU 4%', Amount: 0.4},
    ],
  });
});

test("a period's workbook has what was collected for each client, and the net", async ({
  company,
}) => {
  await createClientRate(company, {amount: '10'});
  const stop = await createDispatchedStop(company, {collectAmount: '45.50'});
  await recordProof(company.driver, stop, {
    payment: {method: 'cash', amount: '45.50'},
  });
  await closeClientSettlement(company);

  expect((await exportWeek(company)).Collections).toMatchObject([
    {Name: 'Acme', 'Net due from the client': -35.5},
  ]);
});
