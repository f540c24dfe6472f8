import {holdEndpoints, shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  cancelShipment,
  closeRouteOfStop,
  createDispatchedStop,
  createHeldShipment,
  createReceivedShipment,
  createReturnedStop,
  createShipment,
  deliverTwoOfThree,
  getShipment,
  handOverShipments,
  receiveBoxes,
  recordFailure,
  recordPickup,
  recordProof,
  sendUndo,
  voidProof,
} from '../../support/builders.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

async function getStatus(company, shipment) {
  return (await getShipment(company, shipment)).clientStatus;
}

async function exportRows(company, query) {
  return readWorkbookRecords(
    await company.dispatcher.request(shipmentEndpoints.export, {query}),
  ).Shipments;
}

test('the export shows a failed order that is back in the warehouse as failed', async ({
  company,
}) => {
  await createReturnedStop(company);

  expect(await exportRows(company)).toMatchObject([
    {
      Status: 'Failed attempt',
      Attempts: 1,
      'Last failure reason': 'Nobody home',
      Driver: 'Diego Driver',
    },
  ]);
});

test("the export has a delivery's time, receiver, driver and link", async ({
  server,
  company,
}) => {
  server.setTime(new Date('2026-03-11T11:10-04:00'));
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop, {receiverName: 'Nora Neighbor'});

  expect(await exportRows(company)).toMatchObject([
    {
      Status: 'Delivered',
      'Delivery time': '2026-03-11 11:10',
      'Received by': 'Nora Neighbor',
      Driver: 'Diego Driver',
      'Tracking link': (await getShipment(company, stop.shipment)).trackingUrl,
    },
  ]);
});

test('the export has the amount that was collected, not the one that was due', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {collectAmount: '45.50'});
  await recordProof(company.driver, stop, {
    payment: {method: 'cash', amount: '40.00'},
    note: 'No change',
  });

  expect(await exportRows(company)).toMatchObject([
    {'Amount to collect': 45.5, 'Amount collected': 40},
  ]);
});

test('the export names who collected an order at the counter, and no driver', async ({
  company,
}) => {
  const {shipment} = await createReturnedStop(company);
  await handOverShipments(company, 'customer', shipment);

  const [row] = await exportRows(company);

  expect(row).toMatchObject({
    Status: 'Delivered',
    'Received by': 'Hugo Holder',
  });
  expect(row).not.toHaveProperty('Driver');
});

test('the export has no receiver of a voided proof', async ({company}) => {
  await voidProof(
    company,
    await recordProof(company.driver, await createDispatchedStop(company)),
  );

  const [row] = await exportRows(company);

  expect(row.Status).toBe('Delayed');
  expect(row).not.toHaveProperty('Received by');
});

test('the export takes a range of service dates', async ({company}) => {
  for (const serviceDate of [
    '2026-03-11',
    '2026-03-12',
    '2026-03-13',
    '2026-03-14',
  ]) {
    await createShipment(company, {serviceDate});
  }

  const rows = await exportRows(company, {
    dateFrom: '2026-03-12',
    dateTo: '2026-03-13',
  });

  expect(rows.map(row => row['Service date'])).toEqual([
    '2026-03-13',
    '2026-03-12',
  ]);
});

test('a stop that was never visited is delayed, not failed', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await closeRouteOfStop(company, stop);

  expect(await getStatus(company, stop.shipment)).toBe('delayed');
});

test('a failure that its driver undoes is on the way again', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await sendUndo(company.driver, await recordFailure(company.driver, stop));

  expect(await getStatus(company, stop.shipment)).toBe('on_the_way');
});

test('a shipment held for the office is on hold', async ({company}) => {
  expect((await createHeldShipment(company)).clientStatus).toBe('on_hold');
});

test('a shipment with no attempt left is on hold', async ({company}) => {
  await allowOneAttempt(company);
  const {shipment} = await createReturnedStop(company);

  expect(await getStatus(company, shipment)).toBe('on_hold');
});

test('a shipment held for its client is returning', async ({company}) => {
  const shipment = await createHeldShipment(company);
  await company.admin.request(holdEndpoints.holdForClient, {params: shipment});

  expect(await getStatus(company, shipment)).toBe('returning');
});

test('a shipment that its client took back is returned, not canceled', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company);
  await handOverShipments(company, 'client', shipment);

  expect(await getStatus(company, shipment)).toBe('returned_to_sender');
});

test('a withdrawn shipment is canceled', async ({company}) => {
  const shipment = await cancelShipment(company, await createShipment(company));

  expect(shipment.clientStatus).toBe('canceled');
});

test('a pickup that reached the warehouse stays picked up', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});
  await recordPickup(company.driver, stop);
  await receiveBoxes(company, stop.shipment.boxes);

  expect(await getStatus(company, stop.shipment)).toBe('picked_up');
});

test('an order is partly delivered until its remainder is delivered', async ({
  company,
}) => {
  const {stop, remainder} = await deliverTwoOfThree(company);
  const statusBefore = await getStatus(company, stop.shipment);

  await receiveBoxes(company, remainder.boxes);
  await handOverShipments(company, 'customer', remainder);

  expect([statusBefore, await getStatus(company, stop.shipment)]).toEqual([
    'partly_delivered',
    'delivered',
  ]);
});
