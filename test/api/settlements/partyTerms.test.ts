import {
  activityEndpoints,
  priceListEndpoints,
  settlementEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addAdjustment,
  closeClientSettlement,
  createClientDraft,
  createClientRate,
  createFailedRoute,
  createZone,
  deliverRoute,
  deliverTwoOfThree,
  FUEL,
  getPastPeriod,
  handOverShipments,
  listLineAmounts,
  receiveBoxes,
  saveTerms,
  TAX,
  voidProof,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

async function createPriceList(company) {
  for (const fields of [
    {amount: '6.50'},
    {amount: '14.00', minWeightLb: 50},
    {amount: '3.25', outcomes: ['failed']},
    {amount: '0.12', unit: 'lb', includedQuantity: 100},
  ]) {
    await createClientRate(company, fields);
  }
  await saveTerms(company, {
    minimumPerShipment: '8.00',
    percentageLines: [TAX, FUEL],
  });
}

/** Returns the proofs of the deliveries of 10 lb and 120 lb. */
async function createPricedWork(company) {
  await createPriceList(company);
  const {id: zoneId} = await createZone(company, {
    name: 'Caguas',
    postalCodes: ['00725'],
  });
  await createFailedRoute(company, {shipments: [{trackingCode: 'C', zoneId}]});
  return deliverRoute(company, {
    shipments: [
      {trackingCode: 'A', weightLb: 10, zoneId},
      {trackingCode: 'B', weightLb: 120, zoneId},
    ],
  });
}

function createNextDraft(company) {
  return createClientDraft(company, getPastPeriod(company, -1, -1));
}

test('bills the work, then the minimum, the surcharge and the tax', async ({
  company,
}) => {
  await createPricedWork(company);

  const {lines, total} = await createClientDraft(company);

  expect(
    Object.fromEntries(lines.map(({desc, amount}) => [desc, amount])),
  ).toEqual({
    Packages: '6.50',
    'Packages · Over 50\u00a0lb': '14.00',
    'Packages · Failed attempt': '3.25',
    'Weight (lb) · After the first 100\u00a0lb': '2.40',
    'Minimum per shipment': '1.50',
    'Fuel 8%': '2.21',
    'IVU 4%': '1.19',
  });
  expect(total).toBe('31.05');
});

test('no percentage applies to an adjustment', async ({company}) => {
  await createPricedWork(company);

  const draft = await addAdjustment(
    company,
    await createClientDraft(company),
    '100',
  );

  expect(draft.total).toBe('131.05');
});

test("a route's amount does not count toward the minimum", async ({
  company,
}) => {
  await createClientRate(company, {unit: 'route', amount: '50'});
  await saveTerms(company, {minimumPerShipment: '8'});

  await deliverRoute(company);

  expect((await createClientDraft(company)).total).toBe('58.00');
});

test('a remainder gets no second minimum', async ({company}) => {
  await createPriceList(company);
  const {remainder} = await deliverTwoOfThree(company);
  await receiveBoxes(company, remainder.boxes);

  await handOverShipments(company, 'customer', remainder);

  expect(listLineAmounts(await createClientDraft(company))).toContainEqual([
    'minimum',
    '1.50',
  ]);
});

test('a reversal credits the minimum and the percentages that were charged', async ({
  company,
}) => {
  const [lightProof] = await createPricedWork(company);
  await closeClientSettlement(company);
  await saveTerms(company, {
    minimumPerShipment: '20',
    percentageLines: [{...FUEL, percent: '50'}],
  });

  await voidProof(company, lightProof);

  expect(listLineAmounts(await createNextDraft(company))).toEqual([
    ['reversal', '-6.50'],
    ['minimum', '-1.50'],
    ['surcharge', '-0.64'],
    ['tax', '-0.35'],
  ]);
});

test('a settled weight that is corrected moves to its band, and out of the minimum', async ({
  company,
}) => {
  const [lightProof] = await createPricedWork(company);
  await closeClientSettlement(company);

  await company.admin.request(shipmentEndpoints.update, {
    params: {id: lightProof.shipmentId},
    body: {weightLb: 110},
  });

  expect(listLineAmounts(await createNextDraft(company))).toEqual([
    ['correction', '14.00'],
    ['correction', '-6.50'],
    ['correction', '1.20'],
    ['minimum', '-1.50'],
    ['surcharge', '0.58'],
    ['tax', '0.31'],
  ]);
});

test("each stop's row in the workbook has its zone, outcome and settled price", async ({
  company,
}) => {
  await createPricedWork(company);
  const params = await closeClientSettlement(company);
  await saveTerms(company, {minimumPerShipment: '99'});

  const bytes = await company.admin.request(settlementEndpoints.getXlsx, {
    params,
  });

  expect(readWorkbookRecords(bytes).Stops).toMatchObject([
    {Zone: 'Caguas', Outcome: 'Delivered', Price: 8},
    {Zone: 'Caguas', Outcome: 'Delivered', Price: 16.4},
    {Zone: 'Caguas', Outcome: 'Failed attempt', Price: 3.25},
  ]);
});

test('the pre-invoice shows each percentage with its base', async ({
  company,
}) => {
  await createPricedWork(company);

  const pdf = await company.admin.request(settlementEndpoints.getPdf, {
    params: await closeClientSettlement(company),
  });

  expect(await extractPdfText(pdf)).toContain(
    'Fuel 8% $27.65 8% $2.21 IVU 4% $29.86 4% $1.19',
  );
});

test.for([10, 120])(
  'a quote for %i lb has the lines of its settlement',
  async (weightLb, {company}) => {
    await createPriceList(company);
    await deliverRoute(company, {shipments: [{weightLb}]});
    const {lines, total} = await createClientDraft(company);

    const quote = await company.admin.request(priceListEndpoints.getQuote, {
      params: company.client,
      query: {weightLb},
    });

    expect(quote).toMatchObject({lines, total, isUnrated: false});
  },
);

test.for([
  {minimumPerShipment: '-1'},
  {percentageLines: [{...FUEL, percent: '101'}]},
  {percentageLines: [{...FUEL, percent: 8}]},
  {percentageLines: [{...FUEL, label: ' '}]},
])('refuses the terms %j', async (terms, {company}) => {
  await expect(saveTerms(company, terms)).rejects.toThrow('invalid_request');
});

test('Activity records a change of terms', async ({company}) => {
  await saveTerms(company, {minimumPerShipment: '8'});
  await saveTerms(company, {minimumPerShipment: '9'});

  const {items} = await company.admin.request(activityEndpoints.list, {
    query: {recordType: 'terms'},
  });

  expect(items[0]).toMatchObject({
    recordName: company.client.name,
    rate: {currency: 'USD'},
    changes: [{field: 'minimumPerShipment', oldValue: 8, newValue: 9}],
  });
});
