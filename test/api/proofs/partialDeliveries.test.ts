import {randomUUID} from 'node:crypto';
import {clientEndpoints, proofEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildProof,
  buildRefusal,
  closeRouteOfStop,
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  deliverTwoOfThree,
  getRemainder,
  getRoute,
  getShipment,
  handOverShipments,
  holdWrongAddresses,
  listOpenShipments,
  listReviewTypes,
  loadAndDispatchRoute,
  receiveBoxes,
  recordProof,
  routeShipments,
  scanAtReceiving,
  sendProof,
  voidProof,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

async function dispatchAgain(company, remainder) {
  await receiveBoxes(company, remainder.boxes);
  const route = await routeShipments(company, [remainder]);
  return (await loadAndDispatchRoute(company, route)).stops[0];
}

async function getBilledQuantity(company, unit) {
  await createRate(company, {unit});
  return Number((await createDraftSettlement(company)).lines[0].qty);
}

test('the shipment keeps the delivered boxes, with their share of its weight', async ({
  company,
}) => {
  const {stop} = await deliverTwoOfThree(company, {weightLb: 10, volumeFt3: 6});

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'delivered',
    weightLb: 6.667,
    volumeFt3: 4,
    boxes: [
      {number: 1, barcode: 'A1-1', state: 'delivered'},
      {number: 2, barcode: 'A1-3', state: 'delivered'},
    ],
  });
});

test('the refused box continues as a linked remainder with nothing to collect', async ({
  company,
}) => {
  const {stop, remainder} = await deliverTwoOfThree(company, {
    weightLb: 10,
    collectAmount: '45.50',
  });

  expect(remainder).toMatchObject({
    trackingCode: 'A1-R',
    remainderOf: {id: stop.shipmentId, trackingCode: 'A1'},
    state: 'returned',
    lastFailureReason: 'Damaged package',
    weightLb: 3.333,
    collectAmount: null,
    boxes: [{barcode: 'A1-2'}],
  });
});

test('the driver holds the refused box', async ({company}) => {
  const {stop} = await deliverTwoOfThree(company);

  const route = await getRoute(company, {id: stop.routeId});

  expect(route.boxesToReturn).toMatchObject([{barcode: 'A1-2'}]);
});

test('the PDF says 2 of 3, and names the refused box', async ({company}) => {
  const {proof} = await deliverTwoOfThree(company, {weightLb: 30});

  const text = await extractPdfText(
    await company.admin.request(proofEndpoints.getPdf, {
      params: proof,
      query: {},
    }),
  );

  expect(text).toContain('Boxes 2 of 3');
  expect(text).toContain('Box codes A1-1, A1-3');
  expect(text).toContain('Not delivered A1-2 (Damaged package)');
  expect(text).toMatch(/Weight 20\slb/);
});

test('Receiving takes the refused box under its own label', async ({
  company,
}) => {
  await deliverTwoOfThree(company);

  expect(await scanAtReceiving(company, 'A1-2')).toMatchObject({
    outcome: 'received',
    kind: 'return',
    shipment: {trackingCode: 'A1-R', state: 'received'},
  });
});

test("Receiving takes the refused box under the client's label without the prefix", async ({
  company,
}) => {
  await company.admin.request(clientEndpoints.update, {
    params: company.client,
    body: {codePrefix: 'AC-'},
  });
  await deliverTwoOfThree(company);

  const {shipment} = await scanAtReceiving(company, 'A1-2');

  expect(shipment).toMatchObject({trackingCode: 'AC-A1-R', state: 'received'});
});

test('Receiving takes a refused box whose barcode is the tracking code', async ({
  company,
}) => {
  await deliverTwoOfThree(company, {barcodes: ['B1', 'A1', 'B3']});

  const {shipment} = await scanAtReceiving(company, 'A1');

  expect(shipment).toMatchObject({trackingCode: 'A1-R', state: 'received'});
});

test('a proof that arrives after its refused box was scanned back needs no review', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {boxCount: 3});
  await closeRouteOfStop(company, stop);
  await receiveBoxes(company, stop.shipment.boxes.slice(0, 1));

  const proof = await recordProof(company.driver, stop, buildRefusal(stop));

  expect(proof.status).toBe('applied');
  expect(await getRemainder(company, stop.shipment)).toMatchObject({
    state: 'received',
    boxes: [{state: 'in_warehouse'}],
  });
});

test('a reason that holds a shipment holds the remainder', async ({
  company,
}) => {
  await holdWrongAddresses(company);

  const {remainder} = await deliverTwoOfThree(company, {}, 'Wrong address');

  expect(remainder.hold).toBe('for_office');
  expect(await listReviewTypes(company)).toEqual(['held']);
});

test('the remainder can be handed back to its client', async ({company}) => {
  const {remainder} = await deliverTwoOfThree(company);
  await receiveBoxes(company, remainder.boxes);

  await handOverShipments(company, 'client', remainder);

  expect(await listOpenShipments(company)).toEqual([]);
});

test.for([
  ['package', 1],
  ['stop', 1],
  ['box', 2],
  ['lb', 20],
  ['ft3', 4],
])(
  'per %s, two of three boxes bill %d',
  async ([unit, quantity], {company}) => {
    await deliverTwoOfThree(company, {weightLb: 30, volumeFt3: 6});

    expect(await getBilledQuantity(company, unit)).toBe(quantity);
  },
);

test.for([
  ['package', 1],
  ['stop', 2],
  ['box', 3],
  ['lb', 30],
])(
  'per %s, an order delivered in two visits bills %d',
  async ([unit, quantity], {company}) => {
    const {remainder} = await deliverTwoOfThree(company, {weightLb: 30});

    await recordProof(company.driver, await dispatchAgain(company, remainder));

    expect(await getBilledQuantity(company, unit)).toBe(quantity);
  },
);

test('the remainder of a remainder is linked to the first shipment', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {
    trackingCode: 'A1',
    boxCount: 3,
  });
  await recordProof(company.driver, stop, {
    undeliveredBoxes: [0, 1].flatMap(
      index => buildRefusal(stop, index).undeliveredBoxes,
    ),
  });
  const nextStop = await dispatchAgain(
    company,
    await getRemainder(company, stop.shipment),
  );

  await recordProof(company.driver, nextStop, buildRefusal(nextStop));

  expect(await getRemainder(company, nextStop.shipment)).toMatchObject({
    trackingCode: 'A1-R2',
    remainderOf: {trackingCode: 'A1'},
  });
});

test('a repeated upload creates one remainder', async ({company}) => {
  const stop = await createDispatchedStop(company, {boxCount: 3});
  const body = buildProof(stop, buildRefusal(stop));

  await company.driver.request(proofEndpoints.create, {body});
  await company.driver.request(proofEndpoints.create, {body});

  expect(await listOpenShipments(company)).toHaveLength(1);
});

test('a void makes the shipment whole again', async ({company}) => {
  const {proof} = await deliverTwoOfThree(company, {weightLb: 10});

  await voidProof(company, proof);

  expect(await listOpenShipments(company)).toMatchObject([
    {trackingCode: 'A1', state: 'returned', boxCount: 3, weightLb: 10},
  ]);
});

test('a void leaves a remainder that the warehouse has received', async ({
  company,
}) => {
  const {proof, remainder} = await deliverTwoOfThree(company);
  await receiveBoxes(company, remainder.boxes);

  await voidProof(company, proof);

  expect(await getShipment(company, remainder)).toMatchObject({
    state: 'received',
    boxCount: 1,
  });
});

test('a delivery of no box is refused', async ({company}) => {
  const stop = await createDispatchedStop(company);

  const response = await sendProof(company.driver, stop, buildRefusal(stop));

  expect(response).toMatchObject({
    status: 422,
    body: {error: {code: 'no_box_delivered'}},
  });
});

test('an undelivered box of another shipment is refused', async ({company}) => {
  const stop = await createDispatchedStop(company, {boxCount: 2});

  const response = await sendProof(company.driver, stop, {
    undeliveredBoxes: [{boxId: randomUUID(), reason: 'Damaged package'}],
  });

  expect(response).toMatchObject({
    status: 422,
    body: {error: {code: 'box_not_in_stop'}},
  });
});
