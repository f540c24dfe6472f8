import {
  proofEndpoints,
  reviewEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildPickedBoxes,
  cancelShipment,
  closeRouteOfStop,
  createClosedSettlement,
  createDispatchedRoute,
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  DESTINATION,
  getClientParty,
  getDriverParty,
  getPastDate,
  getPastPeriod,
  getShipment,
  loadAndDispatchRoute,
  receiveBoxes,
  recordPickup,
  routeShipments,
  voidProof,
} from '../../support/builders.ts';

/** Collects 2 of 5 boxes on yesterday's route, at 10.00 a box for the driver. */
async function collectTwoOfFive(company) {
  await createRate(company, {unit: 'box', amount: '10'});
  const {stops} = await createDispatchedRoute(company, {
    type: 'pickup',
    date: getPastDate(company, 1),
    shipments: [{boxCount: 5}],
  });
  const pickup = stops[0].shipment;
  const collectedBoxes = pickup.boxes.slice(2, 4);
  const proof = await recordPickup(
    company.driver,
    stops[0],
    buildPickedBoxes(collectedBoxes),
  );
  return {pickup, collectedBoxes, proof};
}

function correctPickup(company, pickup, boxCount) {
  return company.admin.request(reviewEndpoints.correctPickup, {
    params: pickup,
    body: {...pickup, boxCount},
  });
}

function createDelivery(company, pickup, fields = {}) {
  return company.admin.request(reviewEndpoints.createDelivery, {
    params: pickup,
    body: {
      recipientName: 'Rita',
      addressText: '1 Calle Sol',
      ...DESTINATION,
      ...fields,
    },
  });
}

test('a pickup counts the boxes that were collected', async ({company}) => {
  await collectTwoOfFive(company);

  expect((await createDraftSettlement(company)).total).toBe('20.00');
});

test('a draft warns of a pickup whose box count is in review', async ({
  company,
}) => {
  await collectTwoOfFive(company);

  expect((await createDraftSettlement(company)).warnings).toContainEqual({
    code: 'pickups_pending_review',
    count: 1,
  });
});

test('a draft warns of a pickup that was received without a proof', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});
  await receiveBoxes(company, stop.shipment.boxes);
  await closeRouteOfStop(company, stop);

  expect((await createDraftSettlement(company)).warnings).toContainEqual({
    code: 'pickups_without_proof',
    count: 1,
  });
});

test('refuses a box count below the boxes that a delivery took', async ({
  company,
}) => {
  const {pickup, collectedBoxes} = await collectTwoOfFive(company);
  await receiveBoxes(company, collectedBoxes);
  await createDelivery(company, pickup);

  await expect(correctPickup(company, pickup, 1)).rejects.toThrow(
    'box_count_below_received',
  );
});

test('a new weight leaves the collected boxes as they count', async ({
  company,
}) => {
  const {pickup} = await collectTwoOfFive(company);

  await company.admin.request(shipmentEndpoints.update, {
    params: pickup,
    body: {weightLb: 8},
  });

  expect((await createDraftSettlement(company)).total).toBe('20.00');
});

test.for([
  [1, '-10.00'],
  [2, '0.00'],
  [5, '30.00'],
])(
  'a correction to %i boxes after the close adds %s to the next settlement',
  async ([boxCount, expectedTotal], {company}) => {
    const {pickup} = await collectTwoOfFive(company);
    await createClosedSettlement(company, getPastPeriod(company, 1, 1));

    await correctPickup(company, pickup, boxCount);

    const draft = await createDraftSettlement(
      company,
      getPastPeriod(company, 0, 0),
    );
    expect(draft.total).toBe(expectedTotal);
  },
);

test('a void restores the boxes that were expected, with their barcodes', async ({
  company,
}) => {
  const {pickup, proof} = await collectTwoOfFive(company);
  await correctPickup(company, pickup, 2);

  await voidProof(company, proof);

  const {boxCount, boxes} = await getShipment(company, pickup);
  expect(boxCount).toBe(5);
  expect(boxes.map(box => box.barcode).sort()).toEqual(
    pickup.boxes.map(box => box.barcode),
  );
});

test('refuses to void a pickup whose boxes have a delivery', async ({
  company,
}) => {
  const {pickup, collectedBoxes, proof} = await collectTwoOfFive(company);
  await receiveBoxes(company, collectedBoxes);
  const {trackingCode} = await createDelivery(company, pickup);

  const response = await company.admin.send(proofEndpoints.void, {
    params: proof,
    body: {reason: 'Wrong shop'},
  });

  expect(response).toMatchObject({
    status: 409,
    body: {error: {code: 'pickup_has_delivery', details: {trackingCode}}},
  });
});

async function voidAfterCanceledDelivery(company) {
  const {pickup, collectedBoxes, proof} = await collectTwoOfFive(company);
  await receiveBoxes(company, collectedBoxes);
  const delivery = await cancelShipment(
    company,
    await createDelivery(company, pickup),
  );
  await voidProof(company, proof);
  return {pickup: await getShipment(company, pickup), delivery};
}

test('a pickup can be voided once its delivery is canceled', async ({
  company,
}) => {
  const {pickup} = await voidAfterCanceledDelivery(company);

  expect(pickup.state).toBe('manifested');
});

test('refuses to restore the delivery of a voided pickup', async ({
  company,
}) => {
  const {delivery} = await voidAfterCanceledDelivery(company);

  await expect(
    company.admin.request(shipmentEndpoints.restore, {params: delivery}),
  ).rejects.toThrow('pickup_voided');
});

test('restores the delivery of a pickup that is not voided', async ({
  company,
}) => {
  const {pickup, collectedBoxes} = await collectTwoOfFive(company);
  await receiveBoxes(company, collectedBoxes);
  const delivery = await cancelShipment(
    company,
    await createDelivery(company, pickup),
  );

  const {state} = await company.admin.request(shipmentEndpoints.restore, {
    params: delivery,
  });

  expect(state).toBe('received');
});

test('a voided pickup that is collected again can get a new delivery', async ({
  company,
}) => {
  const {pickup} = await voidAfterCanceledDelivery(company);
  const {stops} = await loadAndDispatchRoute(
    company,
    await routeShipments(company, [pickup], {type: 'pickup'}),
  );
  await recordPickup(company.driver, stops[0]);
  await receiveBoxes(company, pickup.boxes);

  const delivery = await createDelivery(company, pickup, {
    trackingCode: 'AGAIN',
  });

  expect(delivery.boxCount).toBe(5);
});

test.for([
  [undefined, '20.00'],
  [true, '20.00'],
  [false, '0.00'],
])(
  'a lost pickup with isCharged=%s totals %s for both parties',
  async ([isCharged, expectedTotal], {company}) => {
    const {pickup} = await collectTwoOfFive(company);
    const client = getClientParty(company.client);
    await createRate(company, {...client, unit: 'box', amount: '10'});

    await company.admin.request(shipmentEndpoints.cancel, {
      params: pickup,
      body: {reason: 'lost', isCharged},
    });

    for (const party of [client, getDriverParty(company.driver)]) {
      expect((await createDraftSettlement(company, party)).total).toBe(
        expectedTotal,
      );
    }
  },
);
