import {
  addDays,
  holdEndpoints,
  inventoryEndpoints,
  reviewEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  cancelShipment,
  createClient,
  createDispatchedStop,
  createDraftRoute,
  createHeldShipment,
  createReceivedShipment,
  createReturnedStop,
  createShipment,
  deliverRoute,
  listInventory,
  loadBoxes,
  receiveBoxes,
  routeShipments,
} from '../../support/builders.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

/** Each case reaches one state, and names the fields of its only item. */
const STATUS_CASES = {
  'a received delivery': [
    createReceivedShipment,
    {status: 'ready', daysHeld: 0},
  ],
  'a delivery of a later day': [
    company =>
      createReceivedShipment(company, {serviceDate: addDays(company.today, 2)}),
    {status: 'later'},
  ],
  'a routed delivery': [createDraftRoute, {status: 'routed', routeNumber: 1}],
  'a delivery with two of three boxes': [
    async company => {
      const {boxes} = await createShipment(company, {boxCount: 3});
      await receiveBoxes(company, boxes.slice(1));
    },
    {status: 'incomplete', storedBoxCount: 2, boxCount: 3},
  ],
  'a held return': [
    createHeldShipment,
    {status: 'on_hold', lastFailureReason: 'Wrong address'},
  ],
  'a return with no attempt left': [
    async company => {
      await allowOneAttempt(company);
      await createReturnedStop(company);
    },
    {status: 'on_hold', attempts: 1},
  ],
  'a delivery held for its client': [
    async company =>
      company.admin.request(holdEndpoints.holdForClient, {
        params: await createReceivedShipment(company),
      }),
    {status: 'to_client'},
  ],
  'a canceled delivery': [
    async company =>
      cancelShipment(company, await createReceivedShipment(company)),
    {status: 'to_client'},
  ],
  'a received pickup': [
    company => createReceivedShipment(company, {type: 'pickup'}),
    {status: 'collected'},
  ],
};

function getPage(company, query) {
  return company.dispatcher.request(inventoryEndpoints.list, {query});
}

function getTrackingCodes(items) {
  return items.map(item => item.trackingCode);
}

test.for(Object.keys(STATUS_CASES))(
  'says why %s is in the warehouse',
  async (name, {company}) => {
    const [arrangeState, expectedItem] = STATUS_CASES[name];
    await arrangeState(company);

    expect(await listInventory(company)).toMatchObject([expectedItem]);
  },
);

test('omits boxes that are expected, loaded, out or delivered', async ({
  company,
}) => {
  await createShipment(company);
  await loadBoxes(company, await createDraftRoute(company));
  await createDispatchedStop(company);
  await deliverRoute(company);

  expect(await listInventory(company)).toEqual([]);
});

test("lists a pickup's boxes once after its delivery is created", async ({
  company,
}) => {
  const pickup = await createReceivedShipment(company, {type: 'pickup'});

  const delivery = await company.dispatcher.request(
    reviewEndpoints.createDelivery,
    {
      params: pickup,
      body: {addressText: '10 Calle Sol'},
    },
  );
  await receiveBoxes(company, pickup.boxes);

  expect(await listInventory(company)).toMatchObject([
    {shipmentId: delivery.id},
  ]);
});

test('orders by arrival, not by creation', async ({company}) => {
  const first = await createShipment(company, {trackingCode: 'LATE'});
  await createReceivedShipment(company, {trackingCode: 'EARLY'});
  await receiveBoxes(company, first.boxes);

  expect(getTrackingCodes(await listInventory(company))).toEqual([
    'EARLY',
    'LATE',
  ]);
});

test("counts the days held in the company's time zone", async ({
  server,
  company,
}) => {
  server.setTime(new Date(`${addDays(company.today, -3)}T23:50:00-04:00`));
  await createReceivedShipment(company);
  server.setTime(null);

  expect(await listInventory(company)).toMatchObject([{daysHeld: 3}]);
});

test('continues after a page whose last shipment has left', async ({
  company,
}) => {
  const first = await createReceivedShipment(company);
  await createReceivedShipment(company, {trackingCode: 'NEXT'});
  const {nextCursor} = await getPage(company, {limit: 1});
  await loadBoxes(company, await routeShipments(company, [first]));

  const page = await getPage(company, {limit: 1, cursor: nextCursor});

  expect(page).toMatchObject({
    items: [{trackingCode: 'NEXT'}],
    nextCursor: null,
  });
});

test('filters by status', async ({company}) => {
  await createReceivedShipment(company);
  await createHeldShipment(company, {trackingCode: 'HELD'});

  const items = await listInventory(company, {status: 'on_hold'});

  expect(getTrackingCodes(items)).toEqual(['HELD']);
});

test('filters by client', async ({company}) => {
  const {id: clientId} = await createClient(company, {name: 'Other'});
  await createReceivedShipment(company);
  await createReceivedShipment(company, {clientId});

  expect(await listInventory(company, {clientId})).toMatchObject([
    {clientName: 'Other'},
  ]);
});

test('counts shipments and boxes by status', async ({company}) => {
  await createReceivedShipment(company, {boxCount: 2});
  await createReceivedShipment(company);
  await createHeldShipment(company);

  const {statuses} = await company.dispatcher.request(
    inventoryEndpoints.getSummary,
  );

  expect(statuses).toEqual([
    {status: 'on_hold', shipmentCount: 1, boxCount: 1},
    {status: 'ready', shipmentCount: 2, boxCount: 3},
  ]);
});

test('exports the filtered items in the requested language', async ({
  company,
}) => {
  await createReceivedShipment(company);
  await createHeldShipment(company, {
    trackingCode: '0012',
    recipientName: '=1+1',
  });

  const bytes = await company.dispatcher.request(inventoryEndpoints.export, {
    query: {status: 'on_hold', locale: 'es'},
  });

  expect(readWorkbookRecords(bytes)['En el almacén']).toMatchObject([
    {
      'Código de rastreo': '0012',
      Destinatario: '=1+1',
      'Por qué está aquí': 'Retenido',
      'Días aquí': 0,
      'Aquí desde': company.today,
    },
  ]);
});
