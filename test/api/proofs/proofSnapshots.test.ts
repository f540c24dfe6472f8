import {instructionEndpoints, proofEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  correctLocation,
  createDispatchedStop,
  DESTINATION,
  editShipment,
  fetchStop,
  getShipment,
  moveShipment,
  offsetNorth,
  PONCE,
  recordFailure,
  recordProof,
  setDefaultInstruction,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

const OLD_ADDRESS = '254 Calle Luna, San Juan';
const CAGUAS = {
  addressText: '5 Calle Acosta, Caguas',
  pin: {lat: 18.234, lng: -66.035},
};

async function readPdfText(company, proof) {
  return extractPdfText(
    await company.dispatcher.request(proofEndpoints.getPdf, {params: proof}),
  );
}

test('a proof stores the recipient, address, pin, instruction and boxes', async ({
  company,
}) => {
  await setDefaultInstruction(company, 'Ring twice');
  const stop = await createDispatchedStop(company, {barcodes: ['B1', 'B2']});

  const {snapshot} = await recordProof(company.driver, stop);

  expect(snapshot).toMatchObject({
    recipientName: 'Rita Recipient',
    addressText: OLD_ADDRESS,
    ...DESTINATION,
    instructionLabel: 'Ring twice',
    boxes: [{barcode: 'B1'}, {barcode: 'B2'}],
  });
});

test("a failed attempt's PDF is the same after the shipment is edited", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  const proof = await recordFailure(company.driver, stop);
  const originalText = await readPdfText(company, proof);

  await moveShipment(company, stop.shipment, PONCE);
  await editShipment(company, stop.shipment, {
    recipientName: 'Nora New',
    weightLb: 9,
  });

  expect(originalText).toContain(OLD_ADDRESS);
  expect(await readPdfText(company, proof)).toBe(originalText);
});

test('a delivery at the address before an edit is kept, and names that address', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await moveShipment(company, stop.shipment, PONCE);

  const proof = await recordProof(company.driver, stop);

  expect(proof).toMatchObject({
    status: 'applied',
    flags: ['address_changed'],
    distanceM: 0,
  });
  expect(await readPdfText(company, proof)).toContain(OLD_ADDRESS);
});

test('a delivery at the old address is recognized when the new one has no pin', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await editShipment(company, stop.shipment, {addressText: 'Unknown road'});

  const proof = await recordProof(company.driver, stop);

  expect(proof.snapshot.addressText).toBe(OLD_ADDRESS);
});

test('a delivery at the new address names it, although the phone never fetched it', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await moveShipment(company, stop.shipment, PONCE);

  const proof = await recordProof(company.driver, stop, PONCE.pin);

  expect(proof).toMatchObject({
    flags: [],
    snapshot: {addressText: PONCE.addressText},
  });
});

test('a delivery between two edits names the address that the phone fetched', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await moveShipment(company, stop.shipment, PONCE);
  const fetchedStop = await fetchStop(company.driver, stop);
  await moveShipment(company, stop.shipment, CAGUAS);

  const proof = await recordProof(company.driver, fetchedStop);

  expect(proof).toMatchObject({
    flags: ['address_changed'],
    snapshot: {addressText: PONCE.addressText},
  });
});

test('a proof names the recipient that the phone fetched before it', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await editShipment(company, stop.shipment, {recipientName: 'Nora New'});

  const proof = await recordProof(
    company.driver,
    await fetchStop(company.driver, stop),
  );

  expect(proof.snapshot.recipientName).toBe('Nora New');
});

test('a proof ignores what the phone fetched between saving and uploading it', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await editShipment(company, stop.shipment, {recipientName: 'Nora New'});
  await fetchStop(company.driver, stop);

  const proof = await recordProof(company.driver, stop, {
    at: stop.dispatchedAt,
  });

  expect(proof.snapshot.recipientName).toBe('Rita Recipient');
});

test('stopVersion names what the driver saw when a later response was lost', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await editShipment(company, stop.shipment, {recipientName: 'Nora New'});
  await fetchStop(company.driver, stop);

  const proof = await recordProof(company.driver, stop, {
    stopVersion: stop.version,
  });

  expect(proof.snapshot.recipientName).toBe('Rita Recipient');
});

test('a corrected pin is not another address', async ({company}) => {
  const stop = await createDispatchedStop(company);
  await correctLocation(company, stop.shipment, offsetNorth(DESTINATION, 30));

  const proof = await recordProof(company.driver, stop);

  expect(proof).toMatchObject({flags: [], snapshot: DESTINATION});
});

test('a delivery far from the pin that the office corrected meanwhile is flagged', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await correctLocation(company, stop.shipment, offsetNorth(DESTINATION, 900));

  const proof = await recordProof(company.driver, stop);

  expect(proof).toMatchObject({flags: ['pin_moved'], snapshot: DESTINATION});
});

test("a delivered shipment keeps its instruction when the client's default changes", async ({
  company,
}) => {
  await setDefaultInstruction(company, 'Leave at the gate');
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop);

  await setDefaultInstruction(company, 'Ring twice');

  expect((await getShipment(company, stop.shipment)).instructionLabel).toBe(
    'Leave at the gate',
  );
});

test('a delivered shipment keeps the text of an instruction that is renamed', async ({
  company,
}) => {
  const instruction = await setDefaultInstruction(company, 'Leave at the gate');
  const stop = await createDispatchedStop(company);
  await recordProof(company.driver, stop);

  await company.admin.request(instructionEndpoints.update, {
    params: instruction,
    body: {label: 'Ring twice'},
  });

  expect((await getShipment(company, stop.shipment)).instructionLabel).toBe(
    'Leave at the gate',
  );
});

test("a proof's instruction is deactivated instead of deleted", async ({
  company,
}) => {
  const instruction = await setDefaultInstruction(company, 'Leave at the gate');
  await recordProof(company.driver, await createDispatchedStop(company));
  await setDefaultInstruction(company, 'Ring twice');

  const result = await company.admin.request(instructionEndpoints.delete, {
    params: instruction,
  });

  expect(result).toMatchObject({deleted: false, active: false});
});
