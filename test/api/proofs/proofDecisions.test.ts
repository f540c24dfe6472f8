import {proofEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  closeRouteOfStop,
  createConflictingProofs,
  createDispatchedStop,
  createReceivedShipment,
  createReturnedStop,
  editShipment,
  getShipment,
  getStop,
  recordPickup,
  recordProof,
  transferStop,
  voidProof,
} from '../../support/builders.ts';

function sendOfficeProof(company, shipment) {
  return company.admin.send(proofEndpoints.createOfficeProof, {
    params: shipment,
    body: {receiverName: 'Rita Recipient', reason: 'The phone broke'},
  });
}

test('accepting a proof completes its stop', async ({company}) => {
  const stop = await createDispatchedStop(company);
  const proof = await recordProof(company.driver, stop, {requestReview: true});

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect(await getStop(company, stop)).toMatchObject({
    state: 'done',
    shipment: {state: 'delivered'},
  });
});

test('accepting a proof voids the applied one', async ({company}) => {
  const {shipment, appliedProof, pendingProof} =
    await createConflictingProofs(company);

  await company.admin.request(proofEndpoints.accept, {params: pendingProof});

  expect(await getShipment(company, shipment)).toMatchObject({
    state: 'delivered',
    proofs: [
      {id: appliedProof.id, status: 'voided'},
      {id: pendingProof.id, status: 'applied'},
    ],
  });
});

test('accepting a proof delivers a canceled shipment', async ({company}) => {
  const stop = await createDispatchedStop(company);
  await cancelShipment(company, stop.shipment);
  const proof = await recordProof(company.driver, stop);

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect((await getShipment(company, stop.shipment)).state).toBe('delivered');
});

test('accepting a proof delivers a returned shipment that awaits an added box', async ({
  company,
}) => {
  const stop = await createReturnedStop(company);
  await editShipment(company, stop.shipment, {boxCount: 2});
  const proof = await recordProof(company.driver, stop);

  await company.admin.request(proofEndpoints.accept, {params: proof});

  expect((await getShipment(company, stop.shipment)).state).toBe('delivered');
});

test('rejecting a proof returns the stop to its driver', async ({company}) => {
  const stop = await createDispatchedStop(company);
  const proof = await recordProof(company.driver, stop, {requestReview: true});

  await company.admin.request(proofEndpoints.reject, {params: proof});

  expect(await getStop(company, stop)).toMatchObject({
    state: 'pending',
    hasProofInReview: false,
  });
});

test('a rejected proof cannot be accepted', async ({company}) => {
  const {pendingProof} = await createConflictingProofs(company);
  await company.admin.request(proofEndpoints.reject, {params: pendingProof});

  const response = await company.admin.send(proofEndpoints.accept, {
    params: pendingProof,
  });

  expect(response.body.error.code).toBe('invalid_proof_status');
});

test('a voided delivery is returned, with its boxes on the vehicle', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);

  await voidProof(company, await recordProof(company.driver, stop));

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'returned',
    boxes: [{state: 'on_vehicle'}],
    proofs: [{status: 'voided'}],
  });
});

test('a voided pickup is manifested, with its boxes expected', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});

  await voidProof(company, await recordPickup(company.driver, stop));

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'manifested',
    boxes: [{state: 'expected'}],
  });
});

test('an office proof is marked as such and has no position', async ({
  company,
}) => {
  const {shipment} = await createDispatchedStop(company);

  const response = await sendOfficeProof(company, shipment);

  expect(response.body).toMatchObject({
    kind: 'delivered',
    status: 'applied',
    isOfficeProof: true,
    authorName: 'Alma Admin',
    lat: null,
  });
});

test('an office proof completes the stop of the latest route', async ({
  company,
}) => {
  const {stop} = await transferStop(
    company,
    await createDispatchedStop(company),
  );
  await closeRouteOfStop(company, stop);

  await sendOfficeProof(company, stop.shipment);

  expect(await getStop(company, stop)).toMatchObject({
    state: 'done',
    shipment: {state: 'delivered'},
  });
});

test('refuses an office proof for a shipment that was never dispatched', async ({
  company,
}) => {
  const response = await sendOfficeProof(
    company,
    await createReceivedShipment(company),
  );

  expect(response.body.error.code).toBe('office_proof_not_allowed');
});

test('refuses an office proof for a completed shipment', async ({company}) => {
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop);

  const response = await sendOfficeProof(company, stop.shipment);

  expect(response.body.error.code).toBe('office_proof_not_allowed');
});

test('voiding the proof of a canceled pickup leaves it canceled', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {type: 'pickup'});
  const proof = await recordPickup(company.driver, stop);
  await cancelShipment(company, stop.shipment);

  await voidProof(company, proof);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    state: 'canceled',
    proofs: [{status: 'voided'}],
  });
});

test.for(['accept', 'reject'])(
  'refuses to %s a proof that is already applied',
  async (action, {company}) => {
    const proof = await recordProof(
      company.driver,
      await createDispatchedStop(company),
    );

    const {body} = await company.admin.send(proofEndpoints[action], {
      params: proof,
    });

    expect(body.error.code).toBe('invalid_proof_status');
  },
);
