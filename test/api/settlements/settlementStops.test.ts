import {settlementEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createClientDraft,
  createClientRate,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  createReceivedShipment,
  deliverRoute,
  getPastDate,
  handOverShipments,
} from '../../support/builders.ts';

function buildShipments(...trackingCodes) {
  return trackingCodes.map(trackingCode => ({trackingCode}));
}

/** Returns the tracking codes of each page of a settlement's stops. */
async function listPageCodes({admin}, {id}, query) {
  const pages = [];
  let cursor;
  do {
    const {items, nextCursor} = await admin.request(
      settlementEndpoints.listStops,
      {params: {id}, query: {...query, cursor}},
    );
    pages.push(items.map(stop => stop.trackingCode));
    cursor = nextCursor;
  } while (cursor);
  return pages;
}

test.for([
  ['draft', createDraftSettlement],
  ['closed', createClosedSettlement],
])(
  'pages through the stops behind one line of a %s settlement',
  async ([, createSettlement], {company}) => {
    await createRate(company, {effectiveTo: getPastDate(company, 1)});
    await createRate(company, {effectiveFrom: company.today});
    await deliverRoute(company, {date: getPastDate(company, 1)});
    await deliverRoute(company, {shipments: buildShipments('C3', 'A1', 'B2')});
    const settlement = await createSettlement(company);
    const {kind, dateFrom, dateTo} = settlement.lines[1];

    const pages = await listPageCodes(company, settlement, {
      kind,
      dateFrom,
      dateTo,
      limit: 2,
    });

    expect(pages).toEqual([['A1', 'B2'], ['C3']]);
  },
);

test('the pages continue from one date to the next', async ({company}) => {
  await createRate(company);
  await deliverRoute(company, {
    date: getPastDate(company, 1),
    shipments: buildShipments('C3', 'D4', 'E5'),
  });
  await deliverRoute(company, {shipments: buildShipments('A1', 'B2')});
  const draft = await createDraftSettlement(company);

  const pages = await listPageCodes(company, draft, {limit: 2});

  expect(pages).toEqual([['C3', 'D4'], ['E5', 'A1'], ['B2']]);
});

test('a page can end at a handover', async ({company}) => {
  await createClientRate(company);
  for (const fields of buildShipments('A1', 'B2')) {
    const shipment = await createReceivedShipment(company, fields);
    await handOverShipments(company, 'customer', shipment);
  }
  const draft = await createClientDraft(company);

  const pages = await listPageCodes(company, draft, {limit: 1});

  expect(pages).toEqual([['A1'], ['B2']]);
});
