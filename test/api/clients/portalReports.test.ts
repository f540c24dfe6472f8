import {shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import yauzl from 'yauzl';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  buildManifest,
  buildRefusal,
  createClient,
  createClosedSettlement,
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  createReceivedShipment,
  deliverRoute,
  editShipment,
  getClientParty,
  getPastDate,
  handOverShipments,
  recordProof,
  saveBatch,
  scanAtReceiving,
  uploadFile,
} from '../../support/builders.ts';
import {openPortal} from '../../support/pages.ts';
import {DAY_MS} from '../../support/testClock.ts';

const test = apiTest
  .extend('portal', ({company}) => openPortal(company))
  .extend('otherClient', ({company}) => createClient(company));

async function listArchiveNames(bytes) {
  const names = [];
  for await (const entry of (
    await yauzl.fromBufferPromise(bytes)
  ).eachEntry()) {
    names.push(entry.fileName);
  }
  return names;
}

async function saveManifest(company, ...trackingCodes) {
  return saveBatch(
    company,
    await uploadFile(company, buildManifest(...trackingCodes)),
  );
}

test("a day's archive holds one PDF for each of the client's proofs and handovers", async ({
  company,
  portal,
  otherClient,
}) => {
  await deliverRoute(company, {
    shipments: [{trackingCode: '../A1'}, {clientId: otherClient.id}],
  });
  await handOverShipments(
    company,
    'customer',
    await createReceivedShipment(company, {trackingCode: 'B2'}),
  );

  const {bytes} = await portal.getPage(`/proofs/archive?date=${company.today}`);

  expect(await listArchiveNames(bytes)).toEqual(['1____A1.pdf', '2_B2.pdf']);
});

test("a day's proofs are those of the company's local day", async ({
  server,
  company,
  portal,
}) => {
  server.setTime(new Date('2026-03-10T23:50-04:00'));
  await deliverRoute(company);

  expect((await portal.getPage('/proofs?date=2026-03-10')).text).toContain(
    'Download all (1)',
  );
  expect((await portal.getPage('/proofs?date=2026-03-11')).text).toContain(
    'There is no proof',
  );
});

test('a closed pre-invoice is listed with its total', async ({
  company,
  portal,
}) => {
  await createRate(company, {
    ...getClientParty(company.client),
    amount: '6.50',
  });
  await deliverRoute(company);
  await createClosedSettlement(company, getClientParty(company.client));

  expect((await portal.getPage('/invoices')).text).toMatch(
    /2026-0001 .+ \$6\.50/,
  );
});

test("a draft and a driver's statement are absent", async ({
  company,
  portal,
}) => {
  await createRate(company);
  await deliverRoute(company);
  const settlements = [
    await createClosedSettlement(company),
    await createDraftSettlement(company, getClientParty(company.client)),
  ];

  expect((await portal.getPage('/invoices')).text).toContain(
    'will appear here',
  );
  for (const {id} of settlements) {
    expect((await portal.getPage(`/invoices/${id}/pdf`)).status).toBe(404);
  }
});

test("a manifest's report counts its boxes and names those that did not arrive", async ({
  company,
  portal,
}) => {
  const {id} = await saveManifest(company, 'AAA1', 'BBB2');
  await scanAtReceiving(company, 'AAA1');

  const {text} = await portal.getPage(
    `/manifests/report?date=${company.today}&importId=${id}`,
  );

  expect(text).toContain(
    '2 Boxes expected 1 Received 1 Not received Not received BBB2',
  );
});

test('a remainder stays in the manifest of its order', async ({
  server,
  company,
  portal,
}) => {
  server.advanceTime(-DAY_MS);
  const stop = await createDispatchedStop(company, {boxCount: 3});
  server.resetTime();
  await recordProof(company.driver, stop, buildRefusal(stop));

  const {html} = await portal.getPage('/manifests');

  expect(html.match(/report\?date=[\d-]+|Boxes received[^<]+/g)).toEqual([
    `report?date=${getPastDate(company, 1)}`,
    'Boxes received: 3 of 3',
  ]);
});

test("a shipment that came in another client's file does not name that file", async ({
  company,
  otherClient,
}) => {
  await saveManifest(company, 'AAA1');
  const {items} = await company.admin.request(shipmentEndpoints.list);
  await editShipment(company, items[0], {clientId: otherClient.id});

  const {text} = await (
    await openPortal(company, otherClient)
  ).getPage('/manifests');

  expect(text).toContain('Orders without a file');
});
