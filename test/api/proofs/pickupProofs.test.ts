import {reviewEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildPickedBoxes,
  closeRouteOfStop,
  createDispatchedStop,
  createShipment,
  editShipment,
  getShipment,
  getStop,
  listReviewTypes,
  receiveBoxes,
  recordPickup,
} from '../../support/builders.ts';

const DELIVERY_ADDRESS = {addressText: '12 Calle Sol, San Juan'};

function createPickupStop(company, fields = {}) {
  return createDispatchedStop(company, {
    type: 'pickup',
    boxCount: 2,
    ...fields,
  });
}

function sendCorrection(company, {shipment}, boxCount) {
  return company.admin.send(reviewEndpoints.correctPickup, {
    params: shipment,
    body: {boxCount, weightLb: 7, volumeFt3: 1.5},
  });
}

function sendNewDelivery(company, {shipment}) {
  return company.dispatcher.send(reviewEndpoints.createDelivery, {
    params: shipment,
    body: DELIVERY_ADDRESS,
  });
}

test('a pickup without a list collects every expected box', async ({
  company,
}) => {
  const stop = await createPickupStop(company);

  await recordPickup(company.driver, stop);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'picked',
    boxes: [{state: 'on_vehicle'}, {state: 'on_vehicle'}],
  });
  expect(await listReviewTypes(company)).toEqual([]);
});

test('a pickup with fewer boxes is picked and in review', async ({company}) => {
  const stop = await createPickupStop(company);

  await recordPickup(
    company.driver,
    stop,
    buildPickedBoxes(stop.shipment.boxes.slice(1)),
  );

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'picked',
    boxes: [{state: 'expected'}, {state: 'on_vehicle'}],
  });
  expect(await listReviewTypes(company)).toEqual(['box_count_mismatch']);
});

test('Receiving recognizes a bound code and the code of an extra box', async ({
  company,
}) => {
  const stop = await createPickupStop(company, {boxCount: 1});
  await recordPickup(company.driver, stop, [
    {boxId: stop.shipment.boxes[0].id, code: 'SENDER-1'},
    {boxId: null, code: 'SENDER-2'},
  ]);

  await receiveBoxes(company, [{barcode: 'SENDER-1'}, {barcode: 'SENDER-2'}]);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'received',
    boxCount: 2,
  });
});

test('an extra box is added although another shipment has its default barcode', async ({
  company,
}) => {
  const stop = await createPickupStop(company, {trackingCode: 'PICKUP'});
  await createShipment(company, {trackingCode: 'PICKUP-3'});

  await recordPickup(company.driver, stop, [
    ...buildPickedBoxes(stop.shipment.boxes),
    {},
  ]);

  expect((await getShipment(company, stop.shipment)).boxCount).toBe(3);
});

test('a collected box that the office deleted meanwhile is added again', async ({
  company,
}) => {
  const stop = await createPickupStop(company);
  await closeRouteOfStop(company, stop);
  await editShipment(company, stop.shipment, {boxCount: 1});

  await recordPickup(
    company.driver,
    stop,
    buildPickedBoxes(stop.shipment.boxes),
  );

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'picked',
    boxCount: 2,
  });
});

test('a proof that arrives after its boxes completes the stop and moves nothing backwards', async ({
  company,
}) => {
  const stop = await createPickupStop(company, {boxCount: 1});
  await receiveBoxes(company, stop.shipment.boxes);

  await recordPickup(company.driver, stop);

  expect(await getStop(company, stop)).toMatchObject({
    state: 'done',
    shipment: {state: 'received', boxes: [{state: 'in_warehouse'}]},
  });
});

test('a pickup is received when its proof lists only boxes that are already scanned', async ({
  company,
}) => {
  const stop = await createPickupStop(company);
  const collectedBoxes = stop.shipment.boxes.slice(1);
  await receiveBoxes(company, collectedBoxes);

  await recordPickup(company.driver, stop, buildPickedBoxes(collectedBoxes));

  expect((await getShipment(company, stop.shipment)).state).toBe('received');
});

test('a correction removes the uncollected box and resolves the item', async ({
  company,
}) => {
  const stop = await createPickupStop(company);
  const collectedBox = stop.shipment.boxes[1];
  await recordPickup(company.driver, stop, buildPickedBoxes([collectedBox]));

  const response = await sendCorrection(company, stop, 1);

  expect(response.body).toMatchObject({
    boxCount: 1,
    weightLb: 7,
    volumeFt3: 1.5,
    boxes: [{barcode: collectedBox.barcode, number: 1, state: 'on_vehicle'}],
  });
  expect(await listReviewTypes(company)).toEqual([]);
});

test('a correction cannot remove a received box', async ({company}) => {
  const stop = await createPickupStop(company);
  await recordPickup(company.driver, stop, [{}]);
  await receiveBoxes(company, stop.shipment.boxes);

  const response = await sendCorrection(company, stop, 1);

  expect(response.body.error.code).toBe('box_count_below_received');
});

test("a received pickup's delivery is received, with its own barcodes", async ({
  company,
}) => {
  const stop = await createPickupStop(company, {
    trackingCode: 'P1',
    weightLb: 9,
  });
  await receiveBoxes(company, stop.shipment.boxes);

  const response = await sendNewDelivery(company, stop);

  expect(response.body).toMatchObject({
    ...DELIVERY_ADDRESS,
    type: 'delivery',
    state: 'received',
    weightLb: 9,
    boxes: [
      {barcode: 'P1-D-1', state: 'in_warehouse', labelPrinted: false},
      {barcode: 'P1-D-2', state: 'in_warehouse', labelPrinted: false},
    ],
  });
});

test('a pickup gets only one delivery', async ({company}) => {
  const stop = await createPickupStop(company);
  await receiveBoxes(company, stop.shipment.boxes);
  await sendNewDelivery(company, stop);

  const response = await sendNewDelivery(company, stop);

  expect(response.body.error.code).toBe('delivery_not_allowed');
});

test('a pickup gets no delivery before it is received', async ({company}) => {
  const response = await sendNewDelivery(
    company,
    await createPickupStop(company),
  );

  expect(response.body.error.code).toBe('delivery_not_allowed');
});
