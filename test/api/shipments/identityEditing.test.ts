import {shipmentEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  closeRouteOfStop,
  createClient,
  createClosedSettlement,
  createDispatchedStop,
  createDraftSettlement,
  createRate,
  createShipment,
  createZone,
  deliverRoute,
  getClientParty,
  listItems,
  receiveBoxes,
} from '../../support/builders.ts';
import {editShipment} from '../../support/builders/edits.ts';
import {getTomorrow} from '../../support/builders/estimates.ts';

describe('client', () => {
  test('a delivery is billed to its new client', async ({company}) => {
    const client = await createClient(company);
    await createRate(company, getClientParty(client));
    const [{shipmentId}] = await deliverRoute(company);

    await editShipment(company, {id: shipmentId}, {clientId: client.id});

    const draft = await createDraftSettlement(company, getClientParty(client));
    expect(draft.total).toBe('2.00');
  });

  test('is locked once the work is settled', async ({company}) => {
    const {id: clientId} = await createClient(company);
    await createRate(company);
    const [{shipmentId}] = await deliverRoute(company);
    await createClosedSettlement(company);

    await expect(
      editShipment(company, {id: shipmentId}, {clientId}),
    ).rejects.toThrow('shipment_field_locked');
  });
});

describe('type', () => {
  test('changes before the first scan', async ({company}) => {
    const shipment = await createShipment(company);

    const {type} = await editShipment(company, shipment, {type: 'pickup'});

    expect(type).toBe('pickup');
  });

  test('is locked once a box is received', async ({company}) => {
    const shipment = await createShipment(company, {boxCount: 2});
    await receiveBoxes(company, [shipment.boxes[0]]);

    await expect(
      editShipment(company, shipment, {type: 'pickup'}),
    ).rejects.toThrow('shipment_field_locked');
  });

  test('is locked for a pickup whose closed stop can still get a proof', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company, {type: 'pickup'});
    await closeRouteOfStop(company, stop);

    await expect(
      editShipment(company, stop.shipment, {type: 'delivery'}),
    ).rejects.toThrow('shipment_field_locked');
  });

  test('is locked for a pickup that was rescheduled after its dispatch', async ({
    company,
  }) => {
    const {shipment} = await createDispatchedStop(company, {type: 'pickup'});
    await editShipment(company, shipment, {serviceDate: getTomorrow(company)});

    await expect(
      editShipment(company, shipment, {type: 'delivery'}),
    ).rejects.toThrow('shipment_field_locked');
  });
});

describe('tracking code', () => {
  test('renames the boxes that were not scanned', async ({company}) => {
    const shipment = await createShipment(company, {
      trackingCode: 'OLD',
      boxCount: 2,
    });
    await receiveBoxes(company, [shipment.boxes[0]]);

    const {boxes} = await editShipment(company, shipment, {
      trackingCode: 'NEW',
    });

    expect(boxes.map(box => box.barcode)).toEqual(['OLD-1', 'NEW-2']);
  });

  test('a search finds the new code', async ({company}) => {
    const shipment = await createShipment(company);

    await editShipment(company, shipment, {trackingCode: 'NEW-77'});

    expect(
      await listItems(company, shipmentEndpoints.list, {search: 'new-7'}),
    ).toMatchObject([{id: shipment.id}]);
  });

  test("frees a canceled shipment's old code", async ({company}) => {
    const shipment = await createShipment(company, {trackingCode: 'OLD'});
    await cancelShipment(company, shipment);

    await editShipment(company, shipment, {trackingCode: 'NEW'});

    expect(await createShipment(company, {trackingCode: 'OLD'})).toMatchObject({
      trackingCode: 'OLD',
    });
  });

  test.for(['used', 'BASE'])(
    "refuses %s, which repeats another shipment's code",
    async (trackingCode, {company}) => {
      await createShipment(company, {
        trackingCode: 'USED',
        barcodes: ['BASE-2'],
      });
      const shipment = await createShipment(company, {boxCount: 2});

      await expect(
        editShipment(company, shipment, {trackingCode}),
      ).rejects.toThrow('code_in_use');
    },
  );

  test('is locked on a route', async ({company}) => {
    const {shipment} = await createDispatchedStop(company);

    await expect(
      editShipment(company, shipment, {trackingCode: 'NEW'}),
    ).rejects.toThrow('shipment_field_locked');
  });
});

describe('zone', () => {
  async function createShipmentWithChosenZone(company) {
    await createZone(company);
    const zone = await createZone(company, {name: 'Express', postalCodes: []});
    const shipment = await createShipment(company, {postalCode: '00901'});
    return editShipment(company, shipment, {zoneId: zone.id});
  }

  test('a chosen zone is kept after an address change', async ({company}) => {
    const shipment = await createShipmentWithChosenZone(company);

    const {zoneName} = await editShipment(company, shipment, {
      addressText: '9 Calle Sol',
    });

    expect(zoneName).toBe('Express');
  });

  test('null takes the zone from the address again', async ({company}) => {
    const shipment = await createShipmentWithChosenZone(company);

    const {zoneName} = await editShipment(company, shipment, {zoneId: null});

    expect(zoneName).toBe('Old San Juan');
  });
});
