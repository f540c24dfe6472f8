import {importEndpoints, shipmentEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  buildManifest,
  cancelShipment,
  correctLocation,
  createClosedSettlement,
  createConflictingProofs,
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  createReceivedShipment,
  createShipment,
  deliverRoute,
  deliverWithPhoto,
  eraseRecipients,
  getSettlement,
  getShipment,
  listItems,
  PONCE,
  recordProof,
  saveBatch,
  sendCounterPayment,
  sendErasure,
  uploadFile,
} from '../../support/builders.ts';

async function createCanceledShipment(company, fields) {
  return cancelShipment(company, await createShipment(company, fields));
}

test('an erasure keeps the codes, quantities and amount', async ({company}) => {
  const fields = {
    trackingCode: 'A-1',
    boxCount: 2,
    weightLb: 7.5,
    collectAmount: '20.00',
  };
  const shipment = await createCanceledShipment(company, fields);

  await eraseRecipients(company, shipment);

  expect(await getShipment(company, shipment)).toMatchObject({
    ...fields,
    boxes: shipment.boxes,
    recipientName: '',
    addressText: '—',
    lat: null,
    recipientErasedAt: expect.any(String),
  });
});

test('the timeline names who erased, once', async ({company}) => {
  const shipment = await createCanceledShipment(company);

  const results = [
    await eraseRecipients(company, shipment, shipment),
    await eraseRecipients(company, shipment),
  ];

  const {events} = await getShipment(company, shipment);
  expect(results).toEqual([{erasedCount: 1}, {erasedCount: 0}]);
  expect(
    events.filter(event => event.type === 'recipient_erased'),
  ).toMatchObject([{userName: 'Alma Admin'}]);
});

test('a search finds an erased shipment by its code only', async ({
  company,
}) => {
  const shipment = await createCanceledShipment(company);

  await eraseRecipients(company, shipment);

  const searchShipments = text =>
    listItems(company, shipmentEndpoints.list, {search: text});
  expect(await searchShipments(shipment.trackingCode)).toHaveLength(1);
  expect(await searchShipments(shipment.recipientName)).toEqual([]);
});

test('one open shipment refuses the whole request', async ({company}) => {
  const finishedShipment = await createCanceledShipment(company);
  const openShipment = await createShipment(company);

  const {body} = await sendErasure(company, finishedShipment, openShipment);

  expect(body.error).toMatchObject({
    code: 'shipment_not_finished',
    details: {trackingCode: openShipment.trackingCode},
  });
  expect(
    (await getShipment(company, finishedShipment)).recipientErasedAt,
  ).toBeNull();
});

test('a delivered shipment with a proof in review is refused', async ({
  company,
}) => {
  const {shipment} = await createConflictingProofs(company);

  expect((await sendErasure(company, shipment)).body.error.code).toBe(
    'shipment_not_finished',
  );
});

test('a shipment whose counter payment is in Review is refused', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company, {
    collectAmount: '45.50',
  });
  await sendCounterPayment(company, shipment, {method: 'cash', amount: '40'});

  const {body} = await sendErasure(company, shipment);

  expect(body.error.code).toBe('shipment_not_finished');
});

test('an open import that lists the shipment is named in the refusal', async ({
  company,
}) => {
  const shipment = await createCanceledShipment(company, {
    trackingCode: 'ab-1',
  });
  await uploadFile(company, buildManifest('ab-1'));

  expect((await sendErasure(company, shipment)).body.error).toMatchObject({
    code: 'recipient_in_open_import',
    details: {name: 'orders.csv'},
  });
});

test("a saved import keeps the other recipients' rows", async ({company}) => {
  const batch = await uploadFile(
    company,
    buildCsv(
      'Tracking,Recipient,Address',
      `A1,Ana Sol,${ADDRESS}`,
      'B1,Beto Mar,9 Calle Sol',
    ),
  );
  await saveBatch(company, batch);
  const [shipment] = await listItems(company, shipmentEndpoints.list, {
    search: 'Ana',
  });

  await eraseRecipients(company, await cancelShipment(company, shipment));

  const {previewRows} = await company.admin.request(importEndpoints.get, {
    params: batch,
  });
  expect(previewRows.map(row => row.recipientName)).toEqual(['', 'Beto Mar']);
});

test('two parcels for one address still count as one after one is erased', async ({
  company,
}) => {
  await createRate(company, {unit: 'address', amount: '3.00'});
  const proofs = await deliverRoute(company, {
    shipments: [{}, {}, {addressText: '9 Calle Sol'}],
  });
  const draft = await createDraftSettlement(company);

  await eraseRecipients(company, {id: proofs[0].shipmentId});
  await eraseRecipients(company, {id: proofs[2].shipmentId});

  expect([draft.total, (await getSettlement(company, draft)).total]).toEqual([
    '6.00',
    '6.00',
  ]);
});

test('a closed settlement keeps its lines and total', async ({company}) => {
  await createRate(company);
  const {shipment} = await deliverWithPhoto(company);
  const settlement = await createClosedSettlement(company);

  await eraseRecipients(company, shipment);

  expect(await getSettlement(company, settlement)).toEqual(settlement);
});

test('a corrected pin stays while another shipment has its address', async ({
  company,
}) => {
  const shipment = await createShipment(company);
  await createShipment(company);
  await correctLocation(company, shipment, PONCE.pin);

  await eraseRecipients(company, await cancelShipment(company, shipment));

  expect(await createShipment(company, {lat: null, lng: null})).toMatchObject(
    PONCE.pin,
  );
});

test('the remainder of a partial delivery is erased with its original', async ({
  company,
}) => {
  const stop = await createDispatchedStop(company, {boxCount: 2});
  await recordProof(company.driver, stop, {
    undeliveredBoxes: [{boxId: stop.shipment.boxes[1].id, reason: 'Damaged'}],
  });
  const [remainder] = (await getShipment(company, stop.shipment)).remainders;
  await cancelShipment(company, remainder);

  await eraseRecipients(company, stop.shipment);

  expect((await getShipment(company, remainder)).recipientName).toBe('');
});
