import {countEndpoints, warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  countCode,
  createDispatchedStop,
  createDraftRoute,
  createReceivedShipment,
  createShipment,
  getRoute,
  getShipment,
  listBoxes,
  listCountDifferences,
  listInventory,
  listReviewTypes,
  loadBoxes,
  receiveBoxes,
} from '../../support/builders.ts';

async function listCodes(company, type) {
  return (await listCountDifferences(company, type)).map(({code}) => code);
}

function reportMissingBox(company, {id}) {
  return company.dispatcher.send(countEndpoints.reportMissingBox, {
    params: {id},
  });
}

test('a box that is not scanned is missing', async ({company}) => {
  await createReceivedShipment(company, {trackingCode: 'A', boxCount: 3});

  await countCode(company, 'A-2');

  expect(await listCodes(company, 'missing')).toEqual(['A-1', 'A-3']);
});

test('a box that is scanned twice counts once', async ({company}) => {
  await createReceivedShipment(company, {trackingCode: 'A', boxCount: 2});
  await countCode(company, 'A-1');

  const {outcome} = await countCode(company, 'a-1');

  expect(outcome).toBe('already_counted');
  expect(await company.admin.request(countEndpoints.get)).toMatchObject({
    totalBoxCount: 2,
    missingBoxCount: 1,
    unexpectedBoxCount: 0,
  });
});

test('the tracking code of several boxes counts none', async ({company}) => {
  await createReceivedShipment(company, {trackingCode: 'A', boxCount: 2});

  await expect(countCode(company, 'A')).rejects.toThrow('box_barcode_required');
});

test('a box that is recorded with a driver is unexpected, and stays with the driver', async ({
  company,
}) => {
  await createDispatchedStop(company, {trackingCode: 'OUT'});

  await countCode(company, 'OUT');

  expect(await listCountDifferences(company, 'unexpected')).toMatchObject([
    {code: 'OUT', box: {state: 'on_vehicle'}, shipment: {state: 'out'}},
  ]);
});

test('an unknown code is unexpected', async ({company}) => {
  await countCode(company, 'UNKNOWN');

  expect(await listCountDifferences(company, 'unexpected')).toMatchObject([
    {code: 'UNKNOWN', box: null},
  ]);
});

test('a link that merely contains a short code counts no box', async ({
  company,
}) => {
  await createReceivedShipment(company, {trackingCode: '2027'});

  await countCode(company, 'https://shop.example.com/promo/2027/winter');

  expect(await listCodes(company, 'missing')).toEqual(['2027']);
});

test('receiving an unexpected box resolves it', async ({company}) => {
  const {trackingCode, boxes} = await createShipment(company);
  await countCode(company, trackingCode);

  await receiveBoxes(company, boxes);

  expect(await company.admin.request(countEndpoints.get)).toMatchObject({
    missingBoxCount: 0,
    unexpectedBoxCount: 0,
  });
});

test('creating a package for an unknown code resolves it', async ({
  company,
}) => {
  await countCode(company, 'unknown');

  await company.admin.request(warehouseEndpoints.receiveUnmanifestedPackage, {
    body: {
      scannedCode: 'unknown',
      trackingCode: 'NEW',
      clientId: company.client.id,
      addressText: '10 Calle Sol',
    },
  });

  expect(await listCodes(company, 'unexpected')).toEqual([]);
});

test('a mistaken scan can be removed', async ({company}) => {
  await countCode(company, 'SHELF-7');
  const [scan] = await listCountDifferences(company, 'unexpected');

  await company.admin.request(countEndpoints.deleteScan, {params: scan});

  expect(await listCodes(company, 'unexpected')).toEqual([]);
});

test('boxes that arrive or are loaded during the count are no difference', async ({
  company,
}) => {
  const route = await createDraftRoute(company, {shipments: [{}, {}]});
  await countCode(company, listBoxes(route)[0].barcode);

  await loadBoxes(company, route);
  await createReceivedShipment(company);

  expect(await company.admin.request(countEndpoints.get)).toMatchObject({
    missingBoxCount: 0,
    unexpectedBoxCount: 0,
  });
});

test("one user's scans are not in another's count", async ({company}) => {
  const {trackingCode} = await createReceivedShipment(company);

  await countCode(company, trackingCode);

  expect(await company.dispatcher.request(countEndpoints.get)).toMatchObject({
    startedAt: null,
    missingBoxCount: 1,
  });
});

test('finishing a count lets the next one start empty', async ({company}) => {
  const {trackingCode} = await createReceivedShipment(company);
  await countCode(company, trackingCode);

  await company.admin.request(countEndpoints.finish);

  expect(await company.admin.request(countEndpoints.get)).toMatchObject({
    startedAt: null,
    missingBoxCount: 1,
  });
});

describe('reporting a missing box', () => {
  test('moves it from the inventory to Review', async ({company}) => {
    const {boxes} = await createReceivedShipment(company);

    await reportMissingBox(company, boxes[0]);

    expect(await listInventory(company)).toEqual([]);
    expect(await listReviewTypes(company)).toEqual(['box_left_behind']);
  });

  test('of a canceled shipment also lists it in Review', async ({company}) => {
    const shipment = await createReceivedShipment(company);
    await cancelShipment(company, shipment);

    await reportMissingBox(company, shipment.boxes[0]);

    expect(await listReviewTypes(company)).toEqual(['box_left_behind']);
  });

  test('takes its shipment off its route', async ({company}) => {
    const route = await createDraftRoute(company);

    await reportMissingBox(company, listBoxes(route)[0]);

    expect(await getRoute(company, route)).toMatchObject({stopCount: 0});
    expect(await getShipment(company, route.stops[0].shipment)).toMatchObject({
      state: 'received',
    });
  });

  test('is undone by a receiving scan', async ({company}) => {
    const {boxes} = await createReceivedShipment(company);
    await reportMissingBox(company, boxes[0]);

    await receiveBoxes(company, boxes);

    expect(await listInventory(company)).toMatchObject([{status: 'ready'}]);
  });

  test('is refused once the box is loaded', async ({company}) => {
    const route = await createDraftRoute(company);
    await loadBoxes(company, route);

    const response = await reportMissingBox(company, listBoxes(route)[0]);

    expect(response.body.error.code).toBe('box_not_in_warehouse');
  });
});
