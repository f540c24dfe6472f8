import {savedImportEndpoints, shipmentEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addCharge,
  ADDRESS,
  buildCsv,
  buildManifest,
  cancelShipment,
  CASH_PAYMENT,
  correctPayment,
  createClient,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  createSavedImport,
  createShipment,
  DESTINATION,
  getClientParty,
  getPastPeriod,
  getShipment,
  listItems,
  loadAndDispatchRoute,
  receiveBoxes,
  recordProof,
  routeShipments,
  uploadFile,
  voidProof,
} from '../../support/builders.ts';

const FILE = buildCsv(
  'Tracking,Address,Lat,Lng',
  `A1,${ADDRESS},${DESTINATION.lat},${DESTINATION.lng}`,
  `A 2,${ADDRESS},${DESTINATION.lat},${DESTINATION.lng}`,
);

function undoImport({dispatcher}, batch) {
  return dispatcher.request(savedImportEndpoints.undo, {params: batch});
}

function moveImport({dispatcher}, batch, client) {
  return dispatcher.request(savedImportEndpoints.move, {
    params: batch,
    body: {clientId: client.id},
  });
}

async function listTrackingCodes(company) {
  const shipments = await listItems(company, shipmentEndpoints.list);
  return shipments.map(shipment => shipment.trackingCode);
}

describe('Undo import', () => {
  test('frees the codes, also of a canceled shipment', async ({company}) => {
    const {batch, shipments} = await createSavedImport(company, FILE);
    await cancelShipment(company, shipments[0]);
    const {id: clientId} = await createClient(company);

    await undoImport(company, batch);

    expect(
      (await createSavedImport(company, FILE, {clientId})).shipments,
    ).toHaveLength(2);
  });

  test('deletes a shipment that has a one-off charge', async ({company}) => {
    const {batch, shipments} = await createSavedImport(company, FILE);
    await addCharge(company, shipments[0].id);

    await undoImport(company, batch);

    expect(await listTrackingCodes(company)).toEqual([]);
  });

  test('keeps a shipment that was scanned', async ({company}) => {
    const {batch, shipments} = await createSavedImport(company, FILE);
    await receiveBoxes(company, shipments[0].boxes);

    await undoImport(company, batch);

    expect(await listTrackingCodes(company)).toEqual(['A1']);
  });

  test('keeps a pickup that was routed', async ({company}) => {
    const {batch, shipments} = await createSavedImport(company, FILE, {
      defaultType: 'pickup',
    });
    await routeShipments(company, [shipments[0]], {type: 'pickup'});

    await undoImport(company, batch);

    expect(await listTrackingCodes(company)).toEqual(['A1']);
  });

  test("keeps the client's other shipments", async ({company}) => {
    const {batch} = await createSavedImport(company, FILE);
    await createSavedImport(company, buildManifest('B1'));
    await createShipment(company, {trackingCode: 'C1'});

    await undoImport(company, batch);

    expect(await listTrackingCodes(company)).toEqual(['C1', 'B1']);
  });

  test('a second time leaves a later import of the same codes alone', async ({
    company,
  }) => {
    const {batch} = await createSavedImport(company, FILE);
    await undoImport(company, batch);
    await createSavedImport(company, FILE);

    const {undoneCount} = await undoImport(company, batch);

    expect(undoneCount).toBe(2);
    expect(await listTrackingCodes(company)).toHaveLength(2);
  });

  test('refuses an import that is still in review', async ({company}) => {
    const batch = await uploadFile(company, FILE);

    await expect(undoImport(company, batch)).rejects.toThrow(
      'import_not_saved',
    );
  });
});

describe('Move to another client', () => {
  /** Delivers the first shipment. Its client pays 2.00 a stop, and the other client 5.00. */
  async function createDeliveredImport(company) {
    const otherClient = await createClient(company);
    await createRate(company, getClientParty(company.client));
    await createRate(company, {...getClientParty(otherClient), amount: '5.00'});
    const {batch, shipments} = await createSavedImport(company, FILE);
    await receiveBoxes(company, shipments[0].boxes);
    const route = await loadAndDispatchRoute(
      company,
      await routeShipments(company, [shipments[0]]),
    );
    const proof = await recordProof(company.driver, route.stops[0]);
    return {batch, shipments, proof, otherClient};
  }

  async function getDraftTotal(company, client, period = {}) {
    const draft = await createDraftSettlement(company, {
      ...getClientParty(client),
      ...period,
    });
    return draft.total;
  }

  test('moves the import and its shipments, and records it in their history', async ({
    company,
  }) => {
    const {batch, shipments} = await createSavedImport(company, FILE);

    const result = await moveImport(
      company,
      batch,
      await createClient(company),
    );

    const {clientName, events} = await getShipment(company, shipments[0]);
    expect(result).toMatchObject({clientName: 'Globex', movedCount: 2});
    expect(clientName).toBe('Globex');
    expect(events.at(-1).details.changes).toEqual([
      {field: 'clientId', oldValue: 'Acme', newValue: 'Globex'},
    ]);
  });

  test('bills delivered work to the new client only', async ({company}) => {
    const {batch, otherClient} = await createDeliveredImport(company);

    await moveImport(company, batch, otherClient);

    expect(await getDraftTotal(company, company.client)).toBe('0.00');
    expect(await getDraftTotal(company, otherClient)).toBe('5.00');
  });

  test('credits a collection to the new client only', async ({company}) => {
    const {batch, proof, otherClient} = await createDeliveredImport(company);
    await correctPayment(company, proof, CASH_PAYMENT);

    await moveImport(company, batch, otherClient);

    expect(
      await createDraftSettlement(company, getClientParty(company.client)),
    ).toMatchObject({collectionTotals: []});
    expect(
      await createDraftSettlement(company, getClientParty(otherClient)),
    ).toMatchObject({collectionTotals: [{count: 1, amount: '45.50'}]});
  });

  test('there and back bills the first client once', async ({company}) => {
    const {batch, otherClient} = await createDeliveredImport(company);
    await moveImport(company, batch, otherClient);

    await moveImport(company, batch, company.client);

    expect(await getDraftTotal(company, company.client)).toBe('2.00');
    expect(await getDraftTotal(company, otherClient)).toBe('0.00');
  });

  test('leaves a shipment with settled work', async ({company}) => {
    const {batch, shipments, otherClient} =
      await createDeliveredImport(company);
    await createClosedSettlement(company, getClientParty(company.client));

    const {movedCount} = await moveImport(company, batch, otherClient);

    expect(movedCount).toBe(1);
    expect((await getShipment(company, shipments[0])).clientName).toBe('Acme');
  });

  test('the credit for a voided delivery stays with the client that was billed', async ({
    company,
  }) => {
    const {batch, proof, otherClient} = await createDeliveredImport(company);
    await createClosedSettlement(company, getClientParty(company.client));
    await voidProof(company, proof);
    const tomorrow = getPastPeriod(company, -1, -1);

    await moveImport(company, batch, otherClient);

    expect(await getDraftTotal(company, company.client, tomorrow)).toBe(
      '-2.00',
    );
  });

  test('the counts report what an undo and a move would change', async ({
    company,
  }) => {
    const {batch} = await createDeliveredImport(company);

    const counts = await company.dispatcher.request(
      savedImportEndpoints.countShipments,
      {params: batch},
    );

    expect(counts).toEqual({
      shipmentCount: 2,
      undoableCount: 1,
      movableCount: 2,
    });
  });
});
