import {proofEndpoints, reviewEndpoints, routeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildProof,
  closeRouteOfStop,
  createClosedSettlement,
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  deliverRoute,
  deliverTwoOfThree,
  FAILURE,
  getPastDate,
  getPastPeriod,
  getShipment,
  getStop,
  holdWrongAddresses,
  listNotificationTypes,
  listOpenShipments,
  listReviewTypes,
  receiveBoxes,
  recordPickup,
  recordProof,
  sendUndo,
  transferStop,
  voidProof,
  WRONG_ADDRESS,
} from '../../support/builders.ts';

const IN_REVIEW = {
  status: 202,
  body: {status: 'applied', undoStatus: 'requested'},
};

async function finishStop(company, fields) {
  const stop = await createDispatchedStop(company);
  return {stop, proof: await recordProof(company.driver, stop, fields)};
}

async function requestUndoAfterClose(company, fields) {
  const {stop, proof} = await finishStop(company, fields);
  await closeRouteOfStop(company, stop);
  return {stop, proof, response: await sendUndo(company.driver, proof)};
}

test('an undone delivery is pending again, with its box on the vehicle', async ({
  company,
}) => {
  const {stop, proof} = await finishStop(company);

  await sendUndo(company.driver, proof);

  expect(await getStop(company, stop)).toEqual(stop);
});

test('an undone proof stays in the history', async ({company}) => {
  const {stop, proof} = await finishStop(company);

  await sendUndo(company.driver, proof);

  const {proofs, events} = await getShipment(company, stop.shipment);
  expect(proofs).toMatchObject([{status: 'voided', undoStatus: 'undone'}]);
  expect(events.at(-1)).toMatchObject({
    type: 'proof_voided',
    details: {isUndo: true},
  });
});

test('a stop that is undone and delivered again is billed once', async ({
  company,
}) => {
  await createRate(company, {unit: 'package', amount: '2.00'});
  const {stop, proof} = await finishStop(company);

  await sendUndo(company.driver, proof);
  await recordProof(company.driver, stop);

  expect((await createDraftSettlement(company)).total).toBe('2.00');
});

test('a repeated undo leaves the next proof alone', async ({company}) => {
  const {stop, proof} = await finishStop(company);
  await sendUndo(company.driver, proof);
  await recordProof(company.driver, stop);

  const response = await sendUndo(company.driver, proof);

  expect(response.status).toBe(200);
  expect((await getStop(company, stop)).state).toBe('done');
});

test('an undone failure leaves neither a hold nor a reason', async ({
  company,
}) => {
  await holdWrongAddresses(company);
  const {stop, proof} = await finishStop(company, WRONG_ADDRESS);

  await sendUndo(company.driver, proof);

  expect(await getStop(company, stop)).toEqual(stop);
});

test('an undone pickup loses its extra box and its bound code', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});
  const proof = await recordPickup(company.driver, stop, [
    {boxId: stop.shipment.boxes[0].id, code: 'OWN-LABEL'},
    {code: 'EXTRA'},
  ]);

  await sendUndo(company.driver, proof);

  expect(await getStop(company, stop)).toEqual(stop);
});

test('an undone partial delivery is one whole shipment again', async ({
  company,
}) => {
  const {stop, proof} = await deliverTwoOfThree(company, {weightLb: 10});

  await sendUndo(company.driver, proof);

  expect(await getStop(company, stop)).toEqual(stop);
  expect(await listOpenShipments(company)).toHaveLength(1);
});

test('an undone proof leaves Review', async ({company}) => {
  const {proof} = await finishStop(company, {requestReview: true});

  await sendUndo(company.driver, proof);

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a stop whose proof was undone counts as not attempted at the close', async ({
  company,
}) => {
  const {stop, proof} = await finishStop(company);
  await sendUndo(company.driver, proof);

  await closeRouteOfStop(company, stop);

  expect((await getStop(company, stop)).failureCause).toBe('not_attempted');
});

test('another driver cannot undo a proof', async ({company}) => {
  const {proof} = await finishStop(company);

  const response = await sendUndo(await company.createActor('driver'), proof);

  expect(response.status).toBe(404);
});

test("a driver cannot undo the office's proof", async ({company}) => {
  const {shipment} = await createDispatchedStop(company);
  const proof = await company.admin.request(proofEndpoints.createOfficeProof, {
    params: shipment,
    body: {receiverName: 'Rita', reason: 'Confirmed by phone'},
  });

  expect((await sendUndo(company.driver, proof)).status).toBe(403);
});

test('an undo on a closed route goes to Review', async ({company}) => {
  const {response} = await requestUndoAfterClose(company);

  expect(response).toMatchObject(IN_REVIEW);
  expect(await listReviewTypes(company)).toEqual(['undo_requested']);
});

test('an undo of settled work goes to Review', async ({company}) => {
  await createRate(company);
  const [proof] = await deliverRoute(company, {date: getPastDate(company, 2)});
  await createClosedSettlement(company, getPastPeriod(company, 2, 2));

  expect(await sendUndo(company.driver, proof)).toMatchObject(IN_REVIEW);
});

test('an undo goes to Review once the refused box is back in the warehouse', async ({
  company,
}) => {
  const {proof, remainder} = await deliverTwoOfThree(company);
  await receiveBoxes(company, remainder.boxes);

  expect(await sendUndo(company.driver, proof)).toMatchObject(IN_REVIEW);
});

test('an undo does not take back a stop that was transferred', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await transferStop(company, stop);
  const proof = await recordProof(company.driver, stop);

  expect(await sendUndo(company.driver, proof)).toMatchObject(IN_REVIEW);
});

test('a manager grants an undo by voiding the proof', async ({company}) => {
  const {proof} = await requestUndoAfterClose(company);

  await voidProof(company, proof);

  expect(await listReviewTypes(company)).toEqual([]);
});

test('a granted undo of a failure reverts its attempt and its hold', async ({
  company,
}) => {
  await holdWrongAddresses(company);
  const {stop, proof} = await requestUndoAfterClose(company, WRONG_ADDRESS);
  await receiveBoxes(company, stop.shipment.boxes);

  await voidProof(company, proof);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'received',
    attempts: 0,
    hold: null,
    lastFailureReason: null,
  });
});

test('the driver is told of a declined undo', async ({company}) => {
  const {proof} = await requestUndoAfterClose(company, FAILURE);

  await company.admin.request(reviewEndpoints.declineUndo, {params: proof});

  expect(await listReviewTypes(company)).toEqual([]);
  expect(await listNotificationTypes(company.driver)).toEqual([
    'undo_declined',
  ]);
});

test("a proof that was undone before its upload does not touch another driver's stop", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const target = await transferStop(company, stop);

  const proof = await recordProof(company.driver, stop, {isUndone: true});

  expect(proof).toMatchObject({status: 'voided', undoStatus: 'undone'});
  expect(await getStop(company, target.stop)).toEqual(target.stop);
});

test('a proof that was undone before its upload is kept whichever rule it breaks', async ({
  company,
}) => {
  const {proof} = await finishStop(company, {
    receiverName: null,
    isUndone: true,
  });

  expect(proof.status).toBe('voided');
});

test('a retry with isUndone undoes the proof whose response was lost', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const body = buildProof(stop);
  await company.driver.request(proofEndpoints.create, {body});

  await company.driver.request(proofEndpoints.create, {
    body: {...body, isUndone: true},
  });

  expect(await getStop(company, stop)).toEqual(stop);
});

test("the driver's routes come with the proofs that are not undone", async ({
  company,
}) => {
  const {stop, proof} = await finishStop(company);
  await sendUndo(company.driver, proof);
  const nextProof = await recordProof(company.driver, stop);

  const {proofs} = await company.driver.request(routeEndpoints.listAssigned);

  expect(proofs).toEqual([nextProof]);
});
