import {warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  closeRoute,
  createDispatchedRoute,
  createDispatchedStop,
  createDraftRoute,
  createFailedRoute,
  getRoute,
  getShipment,
  recordPickup,
  recordProof,
  scanAtReceiving,
  voidProof,
} from '../../support/builders.ts';

const PICKUP_ROUTE = {type: 'pickup', shipments: [{trackingCode: 'P1'}]};

/** Picks up the first of the two boxes of P1, with `code` as its label. */
async function pickUpFirstBox(company, code = 'P1-1') {
  const stop = await createDispatchedStop(company, {
    type: 'pickup',
    trackingCode: 'P1',
    boxCount: 2,
  });
  await recordPickup(company.driver, stop, [
    {boxId: stop.shipment.boxes[0].id, code},
  ]);
}

describe('a return scan', () => {
  test('after the route closes makes the delivery received, unloaded, with one attempt', async ({
    company,
  }) => {
    const route = await createFailedRoute(company, {
      shipments: [{trackingCode: 'A1'}],
    });
    await closeRoute(company, route);

    expect(await scanAtReceiving(company, 'A1')).toMatchObject({
      kind: 'return',
      shipment: {state: 'received', attempts: 1, boxes: [{loadedAt: null}]},
    });
  });

  test('before the route closes counts one attempt, at the last box', async ({
    company,
  }) => {
    await createFailedRoute(company, {
      shipments: [{trackingCode: 'A1', boxCount: 2}],
    });

    const results = [
      await scanAtReceiving(company, 'A1-1'),
      await scanAtReceiving(company, 'A1-2'),
    ];

    expect(results.map(result => result.shipment)).toMatchObject([
      {state: 'returned', attempts: 0},
      {state: 'received', attempts: 1},
    ]);
  });

  test('of a delivery that is out asks first', async ({company}) => {
    const route = await createDispatchedRoute(company, {
      shipments: [{trackingCode: 'A1'}],
    });

    const {outcome} = await scanAtReceiving(company, 'A1');

    expect(outcome).toBe('confirmation_required');
    expect(await getRoute(company, route)).toEqual(route);
  });

  test('of a delivery that is out fails its stop without an attempt, once confirmed', async ({
    company,
  }) => {
    const route = await createDispatchedRoute(company, {
      shipments: [{trackingCode: 'A1'}],
    });

    await scanAtReceiving(company, 'A1', {confirmed: true});

    expect((await getRoute(company, route)).stops).toMatchObject([
      {state: 'failed', shipment: {state: 'received', attempts: 0}},
    ]);
  });

  test('receives a delivery whose proof was voided', async ({company}) => {
    const stop = await createDispatchedStop(company, {trackingCode: 'A1'});
    const proof = await recordProof(company.driver, stop);
    await voidProof(company, proof);

    expect((await scanAtReceiving(company, 'A1')).shipment).toMatchObject({
      state: 'received',
      attempts: 0,
    });
  });
});

describe('a pickup scan', () => {
  test('awaits only the collected boxes', async ({company}) => {
    await pickUpFirstBox(company);

    const {kind, shipment} = await scanAtReceiving(company, 'P1-1');

    expect([kind, (await getShipment(company, shipment)).state]).toEqual([
      'pickup',
      'received',
    ]);
  });

  test('recognizes the carrier label that the driver bound to the box', async ({
    company,
  }) => {
    await pickUpFirstBox(company, '42078745\u001d9400111206206406260787');

    const {box} = await scanAtReceiving(
      company,
      '420787459400111206206406260787',
    );

    expect(box).toMatchObject({barcode: 'P1-1', state: 'in_warehouse'});
  });

  test('before the proof arrives receives the pickup and leaves its stop pending', async ({
    company,
  }) => {
    const route = await createDispatchedRoute(company, PICKUP_ROUTE);

    await scanAtReceiving(company, 'P1');

    expect((await getRoute(company, route)).stops).toMatchObject([
      {state: 'pending', shipment: {state: 'received'}},
    ]);
  });

  test('before the route departs takes the stop off the route', async ({
    company,
  }) => {
    const route = await createDraftRoute(company, PICKUP_ROUTE);

    await scanAtReceiving(company, 'P1');

    expect((await getRoute(company, route)).stopCount).toBe(0);
  });
});

test('the summary lists the returns and pickups that a driver has not brought back', async ({
  company,
}) => {
  await createFailedRoute(company, {
    shipments: [{trackingCode: 'A1', boxCount: 2}],
  });
  await pickUpFirstBox(company);
  await scanAtReceiving(company, 'A1-1');

  const {drivers} = await company.dispatcher.request(
    warehouseEndpoints.getSummary,
    {},
  );

  expect(drivers).toMatchObject([
    {
      name: 'Diego Driver',
      returnBoxCount: 1,
      pickupBoxCount: 1,
      missingBoxes: [{barcode: 'A1-2'}, {barcode: 'P1-1'}],
    },
  ]);
});
