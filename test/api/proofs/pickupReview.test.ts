import {proofEndpoints, reviewEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildPickedBoxes,
  closeRouteOfStop,
  createDispatchedRoute,
  createDispatchedStop,
  createReceivedShipment,
  createShipment,
  getShipment,
  getStop,
  listReviewTypes,
  receiveBoxes,
  recordPickup,
  recordProof,
  scanAtReceiving,
  sendProof,
  uploadPickupEvidence,
} from '../../support/builders.ts';

async function createReceivedPickupStop(company) {
  const stop = await createDispatchedStop(company, {type: 'pickup'});
  await receiveBoxes(company, stop.shipment.boxes);
  return stop;
}

async function closeWithoutProof(company) {
  const stop = await createReceivedPickupStop(company);
  await closeRouteOfStop(company, stop);
  return stop;
}

async function sendPickup({driver}, stop, fields) {
  return sendProof(driver, stop, {
    ...(await uploadPickupEvidence(driver)),
    ...fields,
  });
}

/** Sends a pickup whose only box was scanned as `code`. */
function sendScannedCode(company, stop, code, fields = {}) {
  return sendPickup(company, stop, {
    pickedBoxes: [{boxId: stop.shipment.boxes[0].id, code}],
    ...fields,
  });
}

async function sendSwappedBox(company, fields = {}) {
  const stop = await createDispatchedStop(company, {
    type: 'pickup',
    boxCount: 2,
  });
  const pickedBoxes = [
    ...buildPickedBoxes(stop.shipment.boxes.slice(0, 1)),
    {code: 'SENDER-9'},
  ];
  return sendPickup(company, stop, {pickedBoxes, ...fields});
}

test('a received pickup is not in Review while its driver can still upload the proof', async ({
  company,
}) => {
  await createReceivedPickupStop(company);

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a pickup that is received without a proof is in Review after the close', async ({
  company,
}) => {
  const stop = await closeWithoutProof(company);

  expect(await listReviewTypes(company)).toEqual(['pickup_without_proof']);
  expect((await getStop(company, stop)).failureCause).toBe('proof_missing');
});

test('a pickup that is received only after the close is in Review', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});
  await closeRouteOfStop(company, stop);

  await scanAtReceiving(company, stop.shipment.trackingCode, {confirmed: true});

  expect(await listReviewTypes(company)).toEqual(['pickup_without_proof']);
});

test('a pickup that never went out needs no proof', async ({company}) => {
  const {trackingCode} = await createShipment(company, {type: 'pickup'});

  await scanAtReceiving(company, trackingCode, {confirmed: true});

  expect(await listReviewTypes(company)).toEqual([]);
});

test('an office proof completes a pickup without a proof', async ({
  company,
}) => {
  const stop = await closeWithoutProof(company);

  await company.admin.request(proofEndpoints.createOfficeProof, {
    params: stop.shipment,
    body: {receiverName: 'Sara Sender', reason: 'The phone broke'},
  });

  expect(await listReviewTypes(company)).toEqual([]);
  expect(await getStop(company, stop)).toMatchObject({
    state: 'done',
    shipment: {state: 'received'},
  });
});

test("the driver's late proof resolves a pickup without a proof", async ({
  company,
}) => {
  await recordPickup(company.driver, await closeWithoutProof(company));

  expect(await listReviewTypes(company)).toEqual([]);
});

test('waiving the proof resolves the item and records none', async ({
  company,
}) => {
  const {shipment} = await closeWithoutProof(company);

  await company.admin.request(reviewEndpoints.waiveProof, {params: shipment});

  expect(await listReviewTypes(company)).toEqual([]);
  expect((await getShipment(company, shipment)).proofs).toEqual([]);
});

test('an extra box does not substitute for a missing one', async ({
  company,
}) => {
  const {body: proof} = await sendSwappedBox(company);

  expect(
    (await getShipment(company, {id: proof.shipmentId})).boxes,
  ).toMatchObject([
    {state: 'on_vehicle'},
    {state: 'expected', boundCode: null},
    {state: 'on_vehicle', boundCode: 'SENDER-9'},
  ]);
  expect(await listReviewTypes(company)).toEqual(['box_count_mismatch']);
});

test('a pickup with one missing and one extra box needs a note', async ({
  company,
}) => {
  const {body} = await sendSwappedBox(company, {note: null});

  expect(body.error).toMatchObject({
    code: 'proof_incomplete',
    details: {fields: ['note']},
  });
});

test("a phone's extra box does not substitute for a pickup's only box", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});

  await sendPickup(company, stop, {
    pickedBoxes: [{code: 'SENDER-9'}],
    stopVersion: stop.version,
  });

  expect(await listReviewTypes(company)).toEqual(['box_count_mismatch']);
});

test("a program's list without box ids matches the expected boxes", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {
    type: 'pickup',
    barcodes: ['B1', 'B2'],
  });

  await sendPickup(company, stop, {
    pickedBoxes: [{code: 'SENDER-9'}, {code: 'B1'}],
    note: null,
  });

  expect((await getShipment(company, stop.shipment)).boxes).toMatchObject([
    {state: 'on_vehicle', boundCode: null},
    {state: 'on_vehicle', boundCode: 'SENDER-9'},
  ]);
});

test("another stop's label is refused with that stop's number", async ({
  company,
}) => {
  const {stops, number} = await createDispatchedRoute(company, {
    type: 'pickup',
    shipments: [{}, {trackingCode: 'OTHER'}],
  });

  const {body} = await sendScannedCode(company, stops[0], 'other');

  expect(body.error).toMatchObject({
    code: 'label_of_other_stop',
    details: {trackingCode: 'OTHER', seq: 2, routeNumber: number},
  });
});

test("an unrouted shipment's label is refused with its tracking code", async ({
  company,
}) => {
  await createReceivedShipment(company, {trackingCode: 'OTHER'});
  const stop = await createDispatchedStop(company, {type: 'pickup'});

  const {body} = await sendScannedCode(company, stop, 'OTHER');

  expect(body.error).toMatchObject({
    code: 'label_of_other_shipment',
    details: {trackingCode: 'OTHER'},
  });
});

test('a label still names its own shipment after a manager accepts the pickup that scanned it', async ({
  company,
}) => {
  const owner = await createShipment(company, {trackingCode: 'OTHER'});
  const stop = await createDispatchedStop(company, {type: 'pickup'});
  const {body: proof} = await sendScannedCode(company, stop, 'OTHER', {
    requestReview: true,
  });

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect(proof.reviewReason).toBe('foreign_label');
  expect((await scanAtReceiving(company, 'OTHER')).shipment.id).toBe(owner.id);
});

test('a box can be collected under the label of its finished delivery', async ({
  company,
}) => {
  await recordProof(
    company.driver,
    await createDispatchedStop(company, {trackingCode: 'DELIVERED'}),
  );
  const stop = await createDispatchedStop(company, {type: 'pickup'});

  await sendScannedCode(company, stop, 'DELIVERED');

  expect((await scanAtReceiving(company, 'DELIVERED')).shipment.id).toBe(
    stop.shipmentId,
  );
});
