import {proofEndpoints, shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildRefusal,
  cancelShipment,
  createDispatchedStop,
  createShipment,
  deliverRoute,
  eraseRecipients,
  listItems,
  recordProof,
  uploadImage,
} from '../../support/builders.ts';

test('an erased delivery cannot be voided', async ({company}) => {
  const [proof] = await deliverRoute(company);
  await eraseRecipients(company, {id: proof.shipmentId});

  const {body} = await company.admin.send(proofEndpoints.void, {
    params: proof,
    body: {reason: 'Wrong door'},
  });

  expect(body.error.code).toBe('recipient_erased');
});

test('an erased cancellation cannot be restored', async ({company}) => {
  const shipment = await cancelShipment(company, await createShipment(company));
  await eraseRecipients(company, shipment);

  const {body} = await company.admin.send(shipmentEndpoints.restore, {
    params: shipment,
  });

  expect(body.error.code).toBe('recipient_erased');
});

test("an offline driver's proof is stored without the recipient", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await eraseRecipients(company, await cancelShipment(company, stop.shipment));

  const proof = await recordProof(company.driver, stop, {
    photoUrl: await uploadImage(company.driver),
  });

  expect(proof).toMatchObject({
    status: 'pending_review',
    receiverName: '—',
    photoUrl: null,
    lat: null,
    erasedPart: 'recipient',
  });
});

test('a late partial delivery cannot be accepted, because its remainder would have no recipient', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {boxCount: 2});
  await eraseRecipients(company, await cancelShipment(company, stop.shipment));
  const proof = await recordProof(company.driver, stop, buildRefusal(stop));

  await expect(
    company.admin.request(proofEndpoints.accept, {params: proof}),
  ).rejects.toThrow('recipient_erased');
});

test('a retry whose response was erased does not run again', async ({
  company,
}) => {
  const request = {
    body: {clientId: company.client.id, addressText: ADDRESS},
    headers: {'Idempotency-Key': 'key-1'},
  };
  const shipment = await company.admin.request(
    shipmentEndpoints.create,
    request,
  );
  await eraseRecipients(company, await cancelShipment(company, shipment));

  const {body} = await company.admin.send(shipmentEndpoints.create, request);

  expect(body.error.code).toBe('recipient_erased');
  expect(await listItems(company, shipmentEndpoints.list)).toHaveLength(1);
});

test("a driver's undo goes to Review instead of reopening the stop", async ({
  company,
}) => {
  const [proof] = await deliverRoute(company);
  await eraseRecipients(company, {id: proof.shipmentId});

  expect(
    await company.driver.request(proofEndpoints.undo, {params: proof}),
  ).toMatchObject({status: 'applied', undoStatus: 'requested'});
});
