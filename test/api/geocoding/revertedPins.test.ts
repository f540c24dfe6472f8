import {shipmentEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildCsv,
  createDispatchedStop,
  createShipment,
  eraseRecipients,
  getShipment,
  listItems,
  saveBatch,
  sendUndo,
  uploadFile,
  voidProof,
} from '../../support/builders.ts';
import {
  deliverToLasLomas,
  getNextPrecision,
  LAS_LOMAS,
  LEARNED_PIN,
  recordDoorProof,
  WRONG_DOOR,
} from '../../support/builders/pins.ts';

describe('reverting a learned pin', () => {
  test.for([
    ['a void', (company, proof) => voidProof(company, proof)],
    ['an undo', (company, proof) => sendUndo(company.driver, proof)],
  ])(
    '%s removes it from open and later shipments',
    async ([, revertProof], {company}) => {
      const shipment = await createShipment(company, LAS_LOMAS);

      await revertProof(company, await deliverToLasLomas(company));

      expect(await getShipment(company, shipment)).toMatchObject({
        lat: shipment.lat,
        precision: 'area',
        pinVisit: null,
      });
      expect(await getNextPrecision(company)).toBe('area');
    },
  );

  test("leaves another visit's position", async ({company}) => {
    const wrongProof = await deliverToLasLomas(company, WRONG_DOOR);
    await deliverToLasLomas(company);
    const shipment = await createShipment(company, LAS_LOMAS);

    await voidProof(company, wrongProof);

    expect(await getShipment(company, shipment)).toMatchObject(LEARNED_PIN);
  });

  test('reaches an import that was previewed with it', async ({company}) => {
    const proof = await deliverToLasLomas(company);
    const batch = await uploadFile(
      company,
      buildCsv(
        'Tracking,Recipient,Address,ZIP',
        `A1,Rita,"${LAS_LOMAS.addressText}",00921`,
      ),
    );
    await voidProof(company, proof);

    await saveBatch(company, batch);

    expect(batch.precisionCounts.street).toBe(1);
    expect((await listItems(company, shipmentEndpoints.list))[0]).toMatchObject(
      {trackingCode: 'A1', precision: 'area'},
    );
  });

  test('does not send the undo of a partial delivery to Review', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company, {
      ...LAS_LOMAS,
      boxCount: 2,
    });
    const proof = await recordDoorProof(company.driver, stop, {
      undeliveredBoxes: [{boxId: stop.shipment.boxes[1].id, reason: 'Damaged'}],
    });

    expect((await sendUndo(company.driver, proof)).body.undoStatus).toBe(
      'undone',
    );
  });

  test('is part of Erase recipient', async ({company}) => {
    const {shipmentId} = await deliverToLasLomas(company);

    await eraseRecipients(company, {id: shipmentId});

    expect(await getNextPrecision(company)).toBe('area');
  });
});
