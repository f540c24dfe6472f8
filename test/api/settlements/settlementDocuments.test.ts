import {read, utils} from '@e965/xlsx';
import {addDays, settlementEndpoints} from '@tramo/domain';
import {renderSettlementPdf} from '@tramo/server/billing/settlements/documents/renderSettlementPdf.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverRoute,
  getClientParty,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

async function exportWorksheets(company, shipments) {
  await createRate(company);
  await deliverRoute(company, {shipments});
  const bytes = await company.admin.request(settlementEndpoints.getXlsx, {
    params: await createClosedSettlement(company),
  });
  return read(bytes).Sheets;
}

test('a statement shows the company, the driver, the number, the lines and the total', async ({
  company,
}) => {
  await createRate(company, {amount: '1.005'});
  await deliverRoute(company, {date: '2026-03-03'});
  const settlement = await createClosedSettlement(company, {
    periodFrom: '2026-03-02',
    periodTo: '2026-03-08',
  });

  const pdf = await company.driver.request(settlementEndpoints.getPdf, {
    params: settlement,
  });

  const text = await extractPdfText(pdf);
  expect(text).toContain(`Test Courier Driver statement ${settlement.number}`);
  expect(text).toContain('Diego Driver PERIOD Mar 2 – 8, 2026');
  expect(text).toContain(
    'Stops Mar 3, 2026 1 $1.005 $1.01 Total to pay (USD) $1.01',
  );
});

test('a draft pre-invoice is marked as a draft in the requested language', async ({
  company,
}) => {
  const pdf = await company.admin.request(settlementEndpoints.getPdf, {
    params: await createDraftSettlement(
      company,
      getClientParty(company.client),
    ),
    query: {locale: 'es'},
  });

  expect(await extractPdfText(pdf)).toContain('Prefactura Borrador');
});

test('a second page repeats the table header and has its page number', async ({
  company,
}) => {
  const days = Array.from({length: 40}, (_, index) => ({
    kind: 'period',
    date: addDays(company.today, index),
    routeCount: 1,
    stopCount: 1,
    boxCount: 1,
    weightLb: 1,
    volumeFt3: 1,
  }));

  const pdf = await renderSettlementPdf({
    unitSystem: 'imperial',
    collections: [],
    settlement: await createDraftSettlement(company),
    days,
    locale: 'en',
    country: 'US',
  });

  expect(await extractPdfText(pdf, 2)).toMatch(
    /^Date Routes Stops .* Page 2 of 2/,
  );
});

test('the workbook has the lines as numbers and one row per stop', async ({
  company,
}) => {
  const worksheets = await exportWorksheets(company, [
    {trackingCode: '007', weightLb: 1.5},
    {trackingCode: 'B2', boxCount: 2},
  ]);

  expect(utils.sheet_to_json(worksheets.Summary).slice(0, 2)).toMatchObject([
    {Description: 'Stops', Quantity: 2, Rate: 2, Amount: 4},
    {Description: 'Total to pay', Amount: 4},
  ]);
  expect(utils.sheet_to_json(worksheets.Stops)).toMatchObject([
    {'Tracking code': '007', 'Weight (lb)': 1.5},
    {'Tracking code': 'B2', Boxes: 2},
  ]);
});

test("a user's text in the workbook is never a formula", async ({company}) => {
  const worksheets = await exportWorksheets(company, [{recipientName: '=1+1'}]);

  expect(worksheets.Stops.D2).toMatchObject({t: 's', v: '=1+1'});
  expect(worksheets.Stops.D2).not.toHaveProperty('f');
});
