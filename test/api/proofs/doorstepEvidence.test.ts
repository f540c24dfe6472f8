import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  createInstruction,
  recordProof,
  sendProof,
  uploadImage,
} from '../../support/builders.ts';

const LEFT_AT_DOOR = {isLeftAtDoor: true, receiverName: null};

async function createStopWithRule(company, rule) {
  const {id} = await createInstruction(company, rule);
  return createDispatchedStop(company, {instructionId: id, boxCount: 2});
}

async function listMissingFields(company, stop, fields) {
  const {body} = await sendProof(company.driver, stop, fields);
  return body.error.details.fields;
}

test('an instruction can require a scan of every box', async ({company}) => {
  const stop = await createStopWithRule(company, {requireScan: true});

  const fields = await listMissingFields(company, stop, {
    scannedBoxIds: [stop.shipment.boxes[0].id],
  });

  expect(fields).toEqual(['scannedBoxIds']);
});

test('the proof records which boxes were scanned and which had an unreadable label', async ({
  company,
}) => {
  const stop = await createStopWithRule(company, {requireScan: true});
  const [first, second] = stop.shipment.boxes;
  const fields = {scannedBoxIds: [first.id], unreadableBoxIds: [second.id]};

  const proof = await recordProof(company.driver, stop, fields);

  expect(proof).toMatchObject({...fields, status: 'applied'});
});

test('a delivery left at the door needs no receiver', async ({company}) => {
  const stop = await createDispatchedStop(company);
  const photoUrl = await uploadImage(company.driver);

  const proof = await recordProof(company.driver, stop, {
    ...LEFT_AT_DOOR,
    photoUrl,
  });

  expect(proof).toMatchObject({...LEFT_AT_DOOR, status: 'applied'});
});

test('a delivery left at the door needs a photo', async ({company}) => {
  const stop = await createDispatchedStop(company);

  expect(await listMissingFields(company, stop, LEFT_AT_DOOR)).toEqual([
    'photoUrl',
  ]);
});

test('a delivery that needs a signature cannot be left at the door', async ({
  company,
}) => {
  const stop = await createStopWithRule(company, {requireSignature: true});
  const photoUrl = await uploadImage(company.driver);

  const fields = await listMissingFields(company, stop, {
    ...LEFT_AT_DOOR,
    photoUrl,
  });

  expect(fields).toEqual(['receiverName', 'signatureUrl']);
});
