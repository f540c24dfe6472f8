import {rateEndpoints, shipmentEndpoints} from '@tramo/domain';
import {
  storeCompanyPrices,
  storePricesJob,
} from '@tramo/server/billing/pricing/storeDayPrices.ts';
import {listUnpricedBatches} from '@tramo/server/billing/pricing/workDayQueries.ts';
import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  addCharge,
  closeClientSettlement,
  createClient,
  createClientDraft,
  createClientRate,
  deliverRoute,
  editShipment,
  FUEL,
  getClientParty,
  getPastPeriod,
  getReport,
  saveTerms,
  voidProof,
} from '../../support/builders.ts';
import {runQueuedJobs} from '../../support/runQueuedJobs.ts';

function storePrices({id, admin}) {
  return storeCompanyPrices(admin.server.dependencies.pool, id);
}

/** One box at 2.00, whose price is stored. */
const test = apiTest.extend('delivery', async ({company}) => {
  const rate = await createClientRate(company, {unit: 'box'});
  const [proof] = await deliverRoute(company);
  await storePrices(company);
  return {company, rate, proof, shipment: {id: proof.shipmentId}};
});

async function copyOtherRate({company}) {
  const otherParty = getClientParty(await createClient(company));
  await createClientRate(company, {...otherParty, amount: '7.00'});
  await company.admin.request(rateEndpoints.copy, {
    body: {...otherParty, targetPartyIds: [company.client.id]},
  });
}

const CHANGES = [
  ['no change', '2.00', () => undefined],
  ['another delivery', '4.00', ({company}) => deliverRoute(company)],
  ['a void', '0.00', ({company, proof}) => voidProof(company, proof)],
  [
    'a corrected box count',
    '6.00',
    ({company, shipment}) =>
      company.admin.request(shipmentEndpoints.update, {
        params: shipment,
        body: {boxCount: 3},
      }),
  ],
  [
    'a one-off charge',
    '7.00',
    ({company, shipment}) => addCharge(company, shipment.id),
  ],
  ['a new rate', '4.00', ({company}) => createClientRate(company)],
  [
    'an edited rate',
    '3.00',
    ({company, rate}) =>
      company.admin.request(rateEndpoints.update, {
        params: rate,
        body: {amount: '3.00'},
      }),
  ],
  [
    "a rate's new version",
    '5.00',
    ({company, rate}) =>
      company.admin.request(rateEndpoints.addVersion, {
        params: rate,
        body: {amount: '5.00', effectiveFrom: company.today},
      }),
  ],
  [
    'a deleted rate',
    '0.00',
    ({company, rate}) =>
      company.admin.request(rateEndpoints.delete, {params: rate}),
  ],
  ['copied rates', '7.00', copyOtherRate],
  [
    'new terms',
    '2.16',
    ({company}) => saveTerms(company, {percentageLines: [FUEL]}),
  ],
];

test.for(CHANGES)(
  'stored prices followed by %s give a draft and a report of %s',
  async ([, expectedTotal, applyChange], {company, delivery}) => {
    await applyChange(delivery);

    expect((await createClientDraft(company)).total).toBe(expectedTotal);
    expect((await getReport(company)).totals.billedAmount).toBe(expectedTotal);
  },
);

test('stored prices follow a shipment to another client', async ({
  company,
  delivery,
}) => {
  const otherClient = await createClient(company);
  await createClientRate(company, {
    ...getClientParty(otherClient),
    amount: '9.00',
  });

  await editShipment(company, delivery.shipment, {clientId: otherClient.id});

  expect((await createClientDraft(company)).total).toBe('0.00');
  expect((await getReport(company)).items).toMatchObject([
    {id: otherClient.id, billedAmount: '9.00'},
  ]);
});

test('late work on a settled day counts once beside the settled work', async ({
  delivery: {company},
}) => {
  await closeClientSettlement(company);
  await deliverRoute(company);

  await storePrices(company);

  expect(
    (await createClientDraft(company, getPastPeriod(company, -1, -1))).total,
  ).toBe('2.00');
  expect((await getReport(company)).totals).toMatchObject({
    completedStopCount: 2,
    billedAmount: '4.00',
  });
});

test('a day with stored prices is not priced again', async ({
  server,
  delivery,
}) => {
  const scope = {db: server.dependencies.pool, companyId: delivery.company.id};

  expect(await listUnpricedBatches(scope, {})).toEqual([]);
});

test('a price change enqueues the job that stores the new prices', async ({
  server,
  delivery: {company},
}) => {
  const scope = {db: server.dependencies.pool, companyId: company.id};
  await runQueuedJobs(server, company, storePricesJob);
  await saveTerms(company, {percentageLines: [FUEL]});

  await runQueuedJobs(server, company, storePricesJob);

  expect(await listUnpricedBatches(scope, {})).toEqual([]);
});

test('several price changes enqueue one run of the job', async ({
  server,
  delivery: {company},
}) => {
  await saveTerms(company, {percentageLines: [FUEL]});

  await createClientRate(company);

  expect(await runQueuedJobs(server, company, storePricesJob)).toBe(1);
});
