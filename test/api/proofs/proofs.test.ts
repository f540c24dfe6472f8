import {
  clientEndpoints,
  instructionEndpoints,
  proofEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildProof,
  createDispatchedRoute,
  createDispatchedStop,
  createDraftRoute,
  createInstruction,
  DESTINATION,
  getShipment,
  getStop,
  offsetNorth,
  recordProof,
  sendProof,
  updateCompany,
} from '../../support/builders.ts';

const FAR_POSITION = offsetNorth(DESTINATION, 500);

test("a proof keeps the phone's time", async ({company}) => {
  const stop = await createDispatchedStop(company);
  const at = '2020-03-01T14:05:00.000Z';

  const response = await sendProof(company.driver, stop, {at});

  expect(response).toMatchObject({status: 201, body: {status: 'applied', at}});
});

test('concurrent retries store a proof once', async ({company}) => {
  const stop = await createDispatchedStop(company);
  const body = buildProof(stop);

  await Promise.all([
    company.driver.request(proofEndpoints.create, {body}),
    company.driver.request(proofEndpoints.create, {body}),
  ]);

  expect((await getShipment(company, stop.shipment)).proofs).toHaveLength(1);
});

test('refuses another proof under a used id', async ({company}) => {
  const stop = await createDispatchedStop(company);
  const {id} = await recordProof(company.driver, stop);

  const response = await sendProof(company.driver, stop, {
    id,
    receiverName: 'Other',
  });

  expect(response.body.error.code).toBe('idempotency_conflict');
});

test('refuses an unconfirmed far proof with its distance, and stores nothing', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);

  const response = await sendProof(company.driver, stop, FAR_POSITION);

  expect(response).toMatchObject({
    status: 422,
    body: {error: {code: 'distance_exceeded', details: {distanceM: 500}}},
  });
  expect((await getShipment(company, stop.shipment)).proofs).toEqual([]);
});

test("names what the shipment's instruction requires and the proof lacks", async ({
  company,
}) => {
  const instruction = await createInstruction(company, {
    label: 'Signature',
    requireSignature: true,
  });
  const stop = await createDispatchedStop(company, {
    instructionId: instruction.id,
  });

  const response = await sendProof(company.driver, stop);

  expect(response.body.error).toMatchObject({
    code: 'proof_incomplete',
    details: {fields: ['signatureUrl']},
  });
});

test("applies the client's default instruction to a shipment without one", async ({
  company,
}) => {
  const {admin, client, driver} = company;
  const instruction = await admin.request(instructionEndpoints.create, {
    body: {label: 'Photo', requirePhoto: true},
  });
  await admin.request(clientEndpoints.update, {
    params: client,
    body: {defaultInstructionId: instruction.id},
  });

  const response = await sendProof(driver, await createDispatchedStop(company));

  expect(response.body.error.details.fields).toEqual(['photoUrl']);
});

test('accepts a proof that met the distance limit at dispatch', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await updateCompany(company, {distanceMode: 'block', distanceLimitM: 50});

  const proof = await recordProof(
    company.driver,
    stop,
    offsetNorth(DESTINATION, 150),
  );

  expect(proof).toMatchObject({status: 'applied', distanceLimitM: 200});
});

test('a proof sent for review gets 202 and leaves its stop pending', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);

  const response = await sendProof(company.driver, stop, {
    ...FAR_POSITION,
    requestReview: true,
  });

  expect(response).toMatchObject({
    status: 202,
    body: {status: 'pending_review'},
  });
  expect(await getStop(company, stop)).toMatchObject({
    state: 'pending',
    hasProofInReview: true,
  });
});

test('refuses a proof before dispatch', async ({company}) => {
  const {stops} = await createDraftRoute(company);

  const response = await sendProof(company.driver, stops[0]);

  expect(response.body.error.code).toBe('stop_not_open');
});

test("reports another driver's stop as absent", async ({company}) => {
  const stop = await createDispatchedStop(company);

  const response = await sendProof(await company.createActor('driver'), stop);

  expect(response.status).toBe(404);
});

test("pages through a route's proofs in order of arrival", async ({
  company,
}) => {
  await recordProof(company.driver, await createDispatchedStop(company));
  const route = await createDispatchedRoute(company, {shipments: [{}, {}]});
  const firstProof = await recordProof(company.driver, route.stops[1]);
  const secondProof = await recordProof(company.driver, route.stops[0]);
  const query = {routeId: route.id, limit: 1};

  const firstPage = await company.dispatcher.request(proofEndpoints.list, {
    query,
  });
  const secondPage = await company.dispatcher.request(proofEndpoints.list, {
    query: {...query, cursor: firstPage.nextCursor},
  });

  expect(firstPage.items).toEqual([firstProof]);
  expect(secondPage).toEqual({items: [secondProof], nextCursor: null});
});

test("a driver lists no other driver's proofs", async ({company}) => {
  await recordProof(company.driver, await createDispatchedStop(company));
  const otherDriver = await company.createActor('driver');

  expect((await otherDriver.request(proofEndpoints.list)).items).toEqual([]);
});

test('a delivery takes no pickup proof', async ({company}) => {
  const stop = await createDispatchedStop(company);

  const {body} = await sendProof(company.driver, stop, {kind: 'picked'});

  expect(body.error.code).toBe('proof_kind_mismatch');
});
