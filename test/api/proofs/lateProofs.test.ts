import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  closeRouteOfStop,
  createConflictingProofs,
  createDispatchedStop,
  createReturnedStop,
  getShipment,
  getStop,
  receiveBoxes,
  recordFailure,
  recordProof,
  transferStop,
} from '../../support/builders.ts';

const DELIVERED_STOP = {
  state: 'done',
  shipment: {state: 'delivered', boxes: [{state: 'delivered'}]},
};

test('a success completes a stop that failed earlier', async ({company}) => {
  const stop = await createDispatchedStop(company);
  await recordFailure(company.driver, stop);

  await recordProof(company.driver, stop);

  expect(await getStop(company, stop)).toMatchObject(DELIVERED_STOP);
});

test('a success completes a stop of a closed route', async ({company}) => {
  const stop = await createDispatchedStop(company);
  await closeRouteOfStop(company, stop);

  await recordProof(company.driver, stop);

  expect(await getStop(company, stop)).toMatchObject(DELIVERED_STOP);
});

test("a success on a transferred stop cancels the other driver's stop", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);

  await recordProof(company.driver, stop);

  expect(await getStop(company, stop)).toMatchObject(DELIVERED_STOP);
  expect((await getStop(company, target.stop)).state).toBe('canceled');
});

test('the second success to arrive awaits review', async ({company}) => {
  const {pendingProof} = await createConflictingProofs(company);

  expect(pendingProof).toMatchObject({
    status: 'pending_review',
    reviewReason: 'already_completed',
  });
});

test('a success for a canceled shipment awaits review', async ({company}) => {
  const stop = await createDispatchedStop(company);
  await cancelShipment(company, stop.shipment);

  const proof = await recordProof(company.driver, stop);

  expect(proof).toMatchObject({
    status: 'pending_review',
    reviewReason: 'shipment_canceled',
  });
});

test('a success for a box that was scanned back awaits review', async ({
  company,
}) => {
  const stop = await createReturnedStop(company);

  const proof = await recordProof(company.driver, stop);

  expect(proof).toMatchObject({
    status: 'pending_review',
    reviewReason: 'box_scanned_back',
  });
});

test('a failure on a transferred stop counts its attempt and changes no state', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await transferStop(company, stop);

  await recordFailure(company.driver, stop);

  expect(await getStop(company, stop)).toMatchObject({
    state: 'transferred',
    shipment: {state: 'out', attempts: 1},
  });
});

test('a failure that arrives after the success changes no state', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop);

  await recordFailure(company.driver, stop);

  expect(await getStop(company, stop)).toMatchObject(DELIVERED_STOP);
});

test('a failure that arrives after the return scan counts its attempt', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await closeRouteOfStop(company, stop);
  await receiveBoxes(company, stop.shipment.boxes);

  await recordFailure(company.driver, stop);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'received',
    attempts: 1,
  });
});
