import {
  dashboardEndpoints,
  proofEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  getShipment,
  recordProof,
} from '../../support/builders.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

/** 6 PM, 11:50 PM and 3:58 AM in the company's time zone. */
const DISPATCHED_AT = '2026-03-10T22:00:00.000Z';
const DELIVERED_AT = '2026-03-11T03:50:00.000Z';
const UPLOADED_AT = '2026-03-11T07:58:00.000Z';

async function uploadAfterMidnight(server, company, fields = {}) {
  server.setTime(new Date(DISPATCHED_AT));
  const stop = await createDispatchedStop(company);
  server.setTime(new Date(UPLOADED_AT));
  const proof = await recordProof(company.driver, stop, {
    at: DELIVERED_AT,
    ...fields,
  });
  return {stop, proof};
}

async function getLastEvent(company, {shipment}) {
  return (await getShipment(company, shipment)).events.at(-1);
}

test("a delivery's event occurred at the time of its proof", async ({
  server,
  company,
}) => {
  const {stop} = await uploadAfterMidnight(server, company);

  expect(await getLastEvent(company, stop)).toMatchObject({
    type: 'delivered',
    occurredAt: DELIVERED_AT,
    at: UPLOADED_AT,
  });
});

test('a delivery does not count in the Dashboard of the day of its upload', async ({
  server,
  company,
}) => {
  await uploadAfterMidnight(server, company);

  const {shipmentCounts} = await company.dispatcher.request(
    dashboardEndpoints.get,
  );

  expect(shipmentCounts.delivered).toBe(0);
});

test("the export gives a delivery its proof's local time", async ({
  server,
  company,
}) => {
  await uploadAfterMidnight(server, company);

  const bytes = await company.dispatcher.request(shipmentEndpoints.export);

  expect(readWorkbookRecords(bytes).Shipments).toMatchObject([
    {State: 'Delivered', 'State since': '2026-03-10 23:50'},
  ]);
});

test('a proof dated before its dispatch occurred at the dispatch', async ({
  server,
  company,
}) => {
  const {stop} = await uploadAfterMidnight(server, company, {
    at: '2020-01-01T00:00:00Z',
  });

  expect((await getLastEvent(company, stop)).occurredAt).toBe(DISPATCHED_AT);
});

test('a proof dated after its upload occurred at the upload', async ({
  server,
  company,
}) => {
  const {stop} = await uploadAfterMidnight(server, company, {
    at: '2030-01-01T00:00:00Z',
  });

  expect((await getLastEvent(company, stop)).occurredAt).toBe(UPLOADED_AT);
});

test('an accepted proof delivers at its own time', async ({
  server,
  company,
}) => {
  const {stop, proof} = await uploadAfterMidnight(server, company, {
    requestReview: true,
  });

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect((await getLastEvent(company, stop)).occurredAt).toBe(DELIVERED_AT);
});

test('an event of the office occurred when it was recorded', async ({
  company,
}) => {
  const event = await getLastEvent(
    company,
    await createDispatchedStop(company),
  );

  expect(event.occurredAt).toBe(event.at);
});
