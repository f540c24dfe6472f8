import {proofEndpoints, warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  closeRouteOfStop,
  createDispatchedStop,
  createDraftRoute,
  createHeldShipment,
  createReceivedShipment,
  createShipment,
  getShipment,
  handOverShipments,
  holdWrongAddresses,
  listInventory,
  receiveBoxes,
  recordPickup,
  recordProof,
  scanAtReceiving,
  voidHandover,
  voidProof,
  WRONG_ADDRESS,
} from '../../support/builders.ts';

/** Returns a stop without a proof, whose boxes reached the warehouse and were handed over. */
async function createHandedOverStop(company, recipientType, fields = {}) {
  const stop = await createDispatchedStop(company, fields);
  await closeRouteOfStop(company, stop);
  await scanAtReceiving(company, stop.shipment.trackingCode, {confirmed: true});
  return {
    stop,
    handover: await handOverShipments(company, recipientType, stop.shipment),
  };
}

function acceptProof(company, {id}) {
  return company.admin.send(proofEndpoints.accept, {params: {id}});
}

describe.each(['customer', 'client'])(
  'after a handover with recipientType=%s',
  recipientType => {
    test('a late delivery proof awaits review', async ({company}) => {
      const {stop} = await createHandedOverStop(company, recipientType);

      expect(await recordProof(company.driver, stop)).toMatchObject({
        status: 'pending_review',
        reviewReason: 'handed_over',
      });
    });

    test('a late delivery proof cannot be accepted', async ({company}) => {
      const {stop} = await createHandedOverStop(company, recipientType);
      const proof = await recordProof(company.driver, stop);

      const response = await acceptProof(company, proof);

      expect(response.body.error.code).toBe('shipment_handed_over');
    });

    test('a late delivery proof can be accepted once the handover is voided', async ({
      company,
    }) => {
      const {stop, handover} = await createHandedOverStop(
        company,
        recipientType,
      );
      const proof = await recordProof(company.driver, stop);
      await voidHandover(company, handover);

      const response = await acceptProof(company, proof);

      expect(response.body.status).toBe('applied');
    });

    test('a late failure holds nothing', async ({company}) => {
      await holdWrongAddresses(company);
      const {stop} = await createHandedOverStop(company, recipientType);
      const {state, boxes} = await getShipment(company, stop.shipment);

      await recordProof(company.driver, stop, WRONG_ADDRESS);

      expect(await getShipment(company, stop.shipment)).toMatchObject({
        state,
        boxes,
        hold: null,
      });
    });

    test('an office proof is refused', async ({company}) => {
      const {stop} = await createHandedOverStop(company, recipientType);

      const response = await company.admin.send(
        proofEndpoints.createOfficeProof,
        {
          params: stop.shipment,
          body: {receiverName: 'Rita', reason: 'Phone lost'},
        },
      );

      expect(response.body.error.code).toBe('office_proof_not_allowed');
    });

    test('a void restores the boxes, their age and the hold', async ({
      company,
    }) => {
      const shipment = await createHeldShipment(company, {boxCount: 2});
      const inventory = await listInventory(company);
      const handover = await handOverShipments(
        company,
        recipientType,
        shipment,
      );

      await voidHandover(company, handover);

      expect(await listInventory(company)).toEqual(inventory);
    });

    test('a void makes a routed shipment routable', async ({company}) => {
      const {stops} = await createDraftRoute(company);
      const handover = await handOverShipments(
        company,
        recipientType,
        stops[0].shipment,
      );

      await voidHandover(company, handover);

      expect(await listInventory(company)).toMatchObject([
        {status: 'ready', state: 'received'},
      ]);
    });

    test('a void of one shipment leaves the others handed over', async ({
      company,
    }) => {
      const shipments = [
        await createReceivedShipment(company),
        await createReceivedShipment(company),
      ];
      const handover = await handOverShipments(
        company,
        recipientType,
        ...shipments,
      );

      await voidHandover(company, handover, {shipmentId: shipments[1].id});

      expect(await listInventory(company)).toMatchObject([
        {shipmentId: shipments[1].id},
      ]);
    });

    test('a second void does not revert the next handover', async ({
      company,
    }) => {
      const shipment = await createReceivedShipment(company);
      const handover = await handOverShipments(
        company,
        recipientType,
        shipment,
      );
      await voidHandover(company, handover);
      await handOverShipments(company, recipientType, shipment);

      await expect(voidHandover(company, handover)).rejects.toThrow(
        'handover_already_voided',
      );
    });
  },
);

test('a void leaves a shipment canceled that was canceled before', async ({
  company,
}) => {
  const shipment = await createReceivedShipment(company);
  await cancelShipment(company, shipment);
  const handover = await handOverShipments(company, 'client', shipment);

  await voidHandover(company, handover);

  expect(await listInventory(company)).toMatchObject([{state: 'canceled'}]);
});

test('a void counts a box that arrived after the handover', async ({
  company,
}) => {
  const {boxes} = await createShipment(company, {boxCount: 2});
  await receiveBoxes(company, [boxes[0]]);
  const handover = await handOverShipments(company, 'client', {
    boxes: [boxes[0]],
  });
  await receiveBoxes(company, [boxes[1]]);

  await voidHandover(company, handover);

  expect(await listInventory(company)).toMatchObject([
    {state: 'received', status: 'ready'},
  ]);
});

test('an unmanifested package that is on a receipt cannot be removed by Undo', async ({
  company,
}) => {
  const {box, shipment} = await company.admin.request(
    warehouseEndpoints.receiveUnmanifestedPackage,
    {
      body: {
        scannedCode: 'EXTRA',
        trackingCode: 'EXTRA',
        clientId: company.client.id,
        addressText: '10 Calle Sol',
      },
    },
  );
  await voidHandover(
    company,
    await handOverShipments(company, 'client', shipment),
  );

  const response = await company.admin.send(warehouseEndpoints.undoReceipt, {
    params: box,
  });

  expect(response.body.error.code).toBe('receipt_not_reversible');
});

describe('after a pickup is handed to its client', () => {
  test('its late proof is applied, and its boxes stay handed over', async ({
    company,
  }) => {
    const {stop} = await createHandedOverStop(company, 'client', {
      type: 'pickup',
    });

    await recordPickup(company.driver, stop);

    expect(await getShipment(company, stop.shipment)).toMatchObject({
      state: 'received',
      boxes: [{state: 'handed_over'}],
      proofs: [{status: 'applied'}],
    });
  });

  test('its proof cannot be voided', async ({company}) => {
    const {stop} = await createHandedOverStop(company, 'client', {
      type: 'pickup',
    });
    const proof = await recordPickup(company.driver, stop);

    await expect(voidProof(company, proof)).rejects.toThrow(
      'shipment_handed_over',
    );
  });
});
