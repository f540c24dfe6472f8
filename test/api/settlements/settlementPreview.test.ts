import {settlementEndpoints} from '@tramo/domain';
import {previewSettlement} from '@tramo/server/billing/settlements/readSettlements.ts';
import {mapSettlementStops} from '@tramo/server/billing/settlements/listSettlementStops.ts';
import {readSnapshot} from '@tramo/server/platform/db/readSnapshot.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addAdjustment,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getDriverParty,
  getPastDate,
  getPastPeriod,
  listItems,
} from '../../support/builders.ts';
import {createRequestContext} from '../../support/createRequestContext.ts';
import {extractPdfText} from '../../support/readPdf.ts';

function buildQuery(company) {
  return {...getDriverParty(company.driver), ...getPastPeriod(company, 9, 0)};
}

function getPreview(company, endpoint = settlementEndpoints.getPreview) {
  return company.admin.request(endpoint, {query: buildQuery(company)});
}

test('a preview stores no draft', async ({company}) => {
  await createRate(company);
  await deliverRoute(company);

  expect(await getPreview(company)).toMatchObject({id: null, total: '2.00'});
  expect(await listItems(company, settlementEndpoints.list)).toEqual([]);
});

test("a preview has the adjustments of the party's draft, and leaves that draft unchanged", async ({
  company,
}) => {
  const draft = await addAdjustment(
    company,
    await createDraftSettlement(company),
    '14.50',
  );

  expect(await getPreview(company)).toMatchObject({
    ...buildQuery(company),
    id: draft.id,
    total: '14.50',
  });
  expect(await listItems(company, settlementEndpoints.list)).toEqual([draft]);
});

test('a preview lists the stops of its period', async ({company}) => {
  await deliverRoute(company, {date: getPastDate(company, 10)});
  const [{id}] = await deliverRoute(company);

  const {items} = await getPreview(
    company,
    settlementEndpoints.listPreviewStops,
  );

  expect(items).toMatchObject([{id, kind: 'period'}]);
});

test("a preview's PDF has its total", async ({company}) => {
  await createRate(company, {amount: '7.25'});
  await deliverRoute(company, {shipments: [{}, {}]});

  const bytes = await getPreview(company, settlementEndpoints.getPreviewPdf);

  expect(await extractPdfText(bytes)).toContain('$14.50');
});

test('warns of the stops between two versions of a rate', async ({company}) => {
  await createRate(company, {unit: 'day'});
  await createRate(company, {effectiveTo: getPastDate(company, 8)});
  await createRate(company, {effectiveFrom: getPastDate(company, 3)});
  await deliverRoute(company, {
    date: getPastDate(company, 5),
    shipments: [{}, {}],
  });
  await deliverRoute(company);

  expect((await getPreview(company)).warnings).toContainEqual({
    code: 'rate_gap',
    count: 2,
    gap: {
      unit: 'stop',
      dateFrom: getPastDate(company, 7),
      dateTo: getPastDate(company, 4),
    },
  });
});

test('a proof that arrives while a draft is read is in neither its lines nor its stops', async ({
  server,
  company,
}) => {
  await createRate(company);
  await deliverRoute(company);

  const draft = await readSnapshot(
    createRequestContext(server, company),
    async snapshot => {
      const preview = await previewSettlement(snapshot, buildQuery(company));
      await deliverRoute(company);
      return {
        ...preview,
        stops: await mapSettlementStops(snapshot, preview, stop => stop),
      };
    },
  );

  expect(draft).toMatchObject({lines: [{qty: 1}], stops: [{boxCount: 1}]});
});
