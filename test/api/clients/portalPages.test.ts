import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  createClient,
  createDispatchedRoute,
  createDispatchedStop,
  createReceivedShipment,
  createReturnedStop,
  createShipment,
  editShipment,
  handOverShipments,
  recordProof,
  uploadImage,
  voidProof,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';
import {openPortal} from '../../support/pages.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

const test = apiTest
  .extend('portal', ({company}) => openPortal(company))
  .extend('otherClient', ({company}) => createClient(company));

test("the list counts the client's shipments by status", async ({
  company,
  portal,
  otherClient,
}) => {
  await createReturnedStop(company);
  await createReceivedShipment(company);
  await createReceivedShipment(company, {clientId: otherClient.id});

  expect((await portal.getPage()).text).toContain(
    '2 All 1 In our warehouse 1 Failed attempt',
  );
});

test('a count lists its shipments', async ({company, portal}) => {
  const {shipment} = await createReturnedStop(company);
  await createReceivedShipment(company, {trackingCode: 'ON-SHELF'});

  const {text} = await portal.getPage('?status=attempt_failed');

  expect(text).toContain(shipment.trackingCode);
  expect(text).not.toContain('ON-SHELF');
});

test.for([
  ['', ['NEW-1']],
  ['?dateFrom=&dateTo=2026-01-31', ['OLD-1']],
  ['?search=old', ['OLD-1']],
])(
  'the list at "%s" has %j',
  async ([query, expectedCodes], {company, portal}) => {
    await createShipment(company, {
      trackingCode: 'OLD-1',
      serviceDate: '2026-01-15',
    });
    await createShipment(company, {trackingCode: 'NEW-1'});

    expect((await portal.getPage(query)).text.match(/(OLD|NEW)-1/g)).toEqual(
      expectedCodes,
    );
  },
);

test("a search does not find another client's code", async ({
  company,
  portal,
  otherClient,
}) => {
  await createShipment(company, {
    trackingCode: 'RIVAL1',
    clientId: otherClient.id,
  });

  expect((await portal.getPage('?search=RIVAL1')).text).toContain(
    'No shipment matches',
  );
});

test('a date that is not valid gets an error page', async ({portal}) => {
  expect(await portal.getPage('?dateFrom=tomorrow')).toMatchObject({
    status: 400,
    text: expect.stringContaining('not valid'),
  });
});

test("the export holds only the client's shipments, whatever it asks for", async ({
  company,
  portal,
  otherClient,
}) => {
  await createShipment(company, {trackingCode: 'OWN1'});
  await createShipment(company, {clientId: otherClient.id});

  const {bytes} = await portal.getPage(`/export?clientId=${otherClient.id}`);

  expect(readWorkbookRecords(bytes).Shipments).toMatchObject([
    {'Tracking code': 'OWN1'},
  ]);
});

test("a client's export does not call a failed order received", async ({
  company,
  portal,
}) => {
  await createReturnedStop(company);

  const [row] = readWorkbookRecords(
    (await portal.getPage('/export')).bytes,
  ).Shipments;

  expect(row.Status).toBe('Failed attempt');
  expect(Object.values(row)).not.toContain('Received');
});

test('a shipment shows its proof and its timeline', async ({
  company,
  portal,
}) => {
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop, {receiverName: 'Nora Neighbor'});

  expect((await portal.getPage(`/shipments/${stop.shipmentId}`)).text).toMatch(
    /Received by Nora Neighbor.+Delivered.+On the way.+Order registered/,
  );
});

test('a voided proof and its photo are absent', async ({company, portal}) => {
  const proof = await recordProof(
    company.driver,
    await createDispatchedStop(company),
    {photoUrl: await uploadImage(company.driver)},
  );

  await voidProof(company, proof);

  expect((await portal.getPage(`/proofs/${proof.id}/pdf`)).status).toBe(404);
  expect((await portal.getPage(proof.photoUrl)).status).toBe(404);
});

test("one photo of two clients' parcels is shown to each", async ({
  company,
  portal,
  otherClient,
}) => {
  const {stops} = await createDispatchedRoute(company, {
    shipments: [{}, {clientId: otherClient.id}],
  });
  const evidence = {photoUrl: await uploadImage(company.driver)};
  await recordProof(company.driver, stops[0], evidence);
  await recordProof(company.driver, stops[1], evidence);
  const otherPortal = await openPortal(company, otherClient);

  expect((await portal.getPage(evidence.photoUrl)).status).toBe(200);
  expect((await otherPortal.getPage(evidence.photoUrl)).status).toBe(200);
});

test("a client sees no note of a driver, which can name another client's parcel", async ({
  company,
  portal,
}) => {
  const stop = await createDispatchedStop(company);

  const proof = await recordProof(company.driver, stop, {
    note: 'Left with RIVAL1',
  });

  expect(
    await extractPdfText(
      (await portal.getPage(`/proofs/${proof.id}/pdf`)).bytes,
    ),
  ).not.toMatch(/rival/i);
});

test("a counter receipt for two clients' parcels lists only the reader's", async ({
  company,
  portal,
  otherClient,
}) => {
  const {id} = await handOverShipments(
    company,
    'customer',
    await createReceivedShipment(company, {trackingCode: 'OWN1'}),
    await createReceivedShipment(company, {
      trackingCode: 'RIVAL1',
      clientId: otherClient.id,
    }),
  );

  const text = await extractPdfText(
    (await portal.getPage(`/handovers/${id}/pdf`)).bytes,
  );

  expect(text).toContain('OWN1');
  expect(text).not.toMatch(/rival/i);
});

test("the proof of a shipment that was another client's does not name that client", async ({
  company,
  portal,
  otherClient,
}) => {
  const stop = await createDispatchedStop(company, {clientId: otherClient.id});
  const proof = await recordProof(company.driver, stop);
  await editShipment(company, stop.shipment, {clientId: company.client.id});

  expect(
    await extractPdfText(
      (await portal.getPage(`/proofs/${proof.id}/pdf`)).bytes,
    ),
  ).toContain('Client Acme');
});
