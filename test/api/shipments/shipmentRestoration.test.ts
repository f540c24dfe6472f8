import {shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDispatchedStop,
  createDraftRoute,
  createReceivedShipment,
  createShipment,
  getShipment,
  receiveBoxes,
  recordFailure,
  recordPickup,
  routeShipments,
} from '../../support/builders.ts';

function restoreShipment(actor, {id}) {
  return actor.request(shipmentEndpoints.restore, {params: {id}});
}

function cancelWithReason({admin}, {id}, reason, fields = {}) {
  return admin.request(shipmentEndpoints.cancel, {
    params: {id},
    body: {reason, ...fields},
  });
}

test.for([
  ['manifested', createShipment],
  ['received', createReceivedShipment],
])(
  'a %s shipment returns to its state',
  async ([state, createInState], {company}) => {
    const shipment = await cancelShipment(
      company,
      await createInState(company),
    );

    const restored = await restoreShipment(company.dispatcher, shipment);

    expect(restored.state).toBe(state);
    expect(restored.events.at(-1).type).toBe('restored');
  },
);

test('a shipment that was routed can be routed again', async ({company}) => {
  const [{shipment}] = (await createDraftRoute(company)).stops;
  await cancelShipment(company, shipment);

  await restoreShipment(company.dispatcher, shipment);

  expect((await routeShipments(company, [shipment])).stopCount).toBe(1);
});

test('a delivery that was out stays with its driver, awaiting its return scan', async ({
  company,
}) => {
  const {shipment} = await createDispatchedStop(company);
  await cancelShipment(company, shipment);

  const restored = await restoreShipment(company.dispatcher, shipment);

  expect(restored).toMatchObject({
    state: 'returned',
    boxes: [{holder: {driverId: company.driver.user.id}}],
  });
});

test('a failed delivery that was scanned back is received, with its attempt', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await recordFailure(company.driver, stop);
  await cancelShipment(company, stop.shipment);
  await receiveBoxes(company, stop.shipment.boxes);

  const restored = await restoreShipment(company.dispatcher, stop.shipment);

  expect(restored).toMatchObject({state: 'received', attempts: 1});
});

test.for(['lost', 'returned_to_client'])(
  'a box that was %s is expected again',
  async (reason, {company}) => {
    const shipment = await createReceivedShipment(company);
    await cancelWithReason(company, shipment, reason, {receiverName: 'Ana'});

    const restored = await restoreShipment(company.admin, shipment);

    expect(restored).toMatchObject({
      state: 'manifested',
      boxes: [{state: 'expected', receivedAt: null}],
    });
  },
);

test('a dispatcher cannot revert a write-off', async ({company}) => {
  const shipment = await createReceivedShipment(company);
  await cancelWithReason(company, shipment, 'lost');

  await expect(restoreShipment(company.dispatcher, shipment)).rejects.toThrow(
    'forbidden',
  );
});

test.for([
  [true, 'picked', 'on_vehicle'],
  [false, 'manifested', 'expected'],
])(
  'a lost pickup with isCharged=%s becomes %s',
  async ([isCharged, state, boxState], {company}) => {
    const stop = await createDispatchedStop(company, {type: 'pickup'});
    await recordPickup(company.driver, stop);
    await cancelWithReason(company, stop.shipment, 'lost', {isCharged});

    await restoreShipment(company.admin, stop.shipment);

    expect(await getShipment(company, stop.shipment)).toMatchObject({
      state,
      boxes: [{state: boxState}],
    });
  },
);

test('refuses a shipment that is not canceled', async ({company}) => {
  const shipment = await createShipment(company);

  await expect(restoreShipment(company.admin, shipment)).rejects.toThrow(
    'invalid_shipment_state',
  );
});
