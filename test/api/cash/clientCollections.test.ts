import {
  cashEndpoints,
  proofEndpoints,
  settlementEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  correctPayment,
  createClient,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverForPayment,
  editShipment,
  getClientParty,
  getPastDate,
  getPastPeriod,
  getSettlement,
  updateCompany,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

async function createRatedClient(company, amount = '6.50') {
  const party = getClientParty(company.client);
  await createRate(company, {...party, amount});
  return party;
}

async function listCollections(company, settlement) {
  const {items} = await company.admin.request(cashEndpoints.listCollections, {
    params: settlement,
  });
  return items.map(({trackingCode, amount}) => [trackingCode, amount]);
}

/** Settles a payment of three days ago, and returns the terms of the client's next period. */
async function settlePastPayment(company) {
  const party = await createRatedClient(company);
  const {proof} = await deliverForPayment(
    company,
    {},
    {date: getPastDate(company, 3)},
  );
  const settlement = await createClosedSettlement(company, {
    ...party,
    ...getPastPeriod(company, 6, 2),
  });
  return {
    proof,
    settlement,
    nextTerms: {...party, ...getPastPeriod(company, 1, 0)},
  };
}

test.for([
  ['6.50', '-39.00'],
  ['50.00', '4.50'],
])(
  'fees of %s stay the total, with a net of %s',
  async ([fee, netDue], {company}) => {
    const party = await createRatedClient(company, fee);
    await deliverForPayment(company, {
      payment: {method: 'card', amount: '45.50'},
    });

    expect(await createClosedSettlement(company, party)).toMatchObject({
      total: fee,
      collectionTotals: [{count: 1, amount: '45.50', netDue}],
    });
  },
);

test('fees do not offset collections in another currency', async ({
  company,
}) => {
  const party = await createRatedClient(company);
  await updateCompany(company, {currency: 'EUR'});
  await deliverForPayment(company);

  expect(await createDraftSettlement(company, party)).toMatchObject({
    currency: 'USD',
    collectionTotals: [{currency: 'EUR', netDue: '-45.50'}],
  });
});

test('a payment that arrives after its period closed is in the next settlement only', async ({
  company,
}) => {
  const {settlement, nextTerms} = await settlePastPayment(company);

  await deliverForPayment(
    company,
    {},
    {trackingCode: 'LATE', date: getPastDate(company, 3)},
  );

  expect(await listCollections(company, settlement)).toEqual([['A1', '45.50']]);
  expect(
    await listCollections(
      company,
      await createDraftSettlement(company, nextTerms),
    ),
  ).toEqual([['LATE', '45.50']]);
});

test('the refund of a settled payment is in the next settlement', async ({
  company,
}) => {
  const {proof, settlement, nextTerms} = await settlePastPayment(company);

  await correctPayment(company, proof, null);

  expect(await getSettlement(company, settlement)).toEqual(settlement);
  expect(
    await listCollections(
      company,
      await createClosedSettlement(company, nextTerms),
    ),
  ).toEqual([['A1', '-45.50']]);
});

test('a payment that is corrected before its settlement is listed once', async ({
  company,
}) => {
  const party = await createRatedClient(company);
  const {proof} = await deliverForPayment(company);

  await correctPayment(company, proof, {method: 'cash', amount: '40'});

  expect(
    await listCollections(
      company,
      await createClosedSettlement(company, party),
    ),
  ).toEqual([['A1', '40.00']]);
});

test("a client's balance reaches back to a payment without billed work", async ({
  company,
}) => {
  const {proof} = await deliverForPayment(
    company,
    {requestReview: true},
    {date: getPastDate(company, 3)},
  );
  await company.admin.request(proofEndpoints.reject, {params: proof});

  const {items} = await company.admin.request(settlementEndpoints.listBalances);

  expect(items.find(item => item.partyType === 'client')).toMatchObject({
    total: '0.00',
    collectionTotals: [{amount: '45.50'}],
  });
});

test('an unsettled payment follows its shipment to another client', async ({
  company,
}) => {
  const {shipment} = await deliverForPayment(company);
  const client = await createClient(company, {name: 'Other'});

  await editShipment(company, shipment, {clientId: client.id});

  expect(
    await listCollections(
      company,
      await createDraftSettlement(company, getClientParty(client)),
    ),
  ).toEqual([['A1', '45.50']]);
});

test('a close is refused when the collections differ from those confirmed', async ({
  company,
}) => {
  const party = await createRatedClient(company);
  const {proof} = await deliverForPayment(company);
  const draft = await createDraftSettlement(company, party);
  await correctPayment(company, proof, null);

  const {body} = await company.admin.send(settlementEndpoints.close, {
    params: draft,
    body: {expectedTotal: draft.total, expectedCollectedAmount: '45.50'},
  });

  expect(body.error.code).toBe('settlement_collections_changed');
});

test('the pre-invoice lists the collections and the net', async ({company}) => {
  const {settlement} = await settlePastPayment(company);

  const text = await extractPdfText(
    await company.admin.request(settlementEndpoints.getPdf, {
      params: settlement,
    }),
  );

  expect(text).toContain('Net due to the client (USD): $39.00');
  expect(text).toContain('A1 Cash $45.50');
});

test('the workbook has a sheet of collections', async ({company}) => {
  const {settlement} = await settlePastPayment(company);

  const workbook = readWorkbookRecords(
    await company.admin.request(settlementEndpoints.getXlsx, {
      params: settlement,
    }),
  );

  expect(workbook.Collections).toMatchObject([
    {'Tracking code': 'A1', Method: 'Cash', Amount: 45.5},
  ]);
});
