import {
  clientEndpoints,
  handoverEndpoints,
  reviewEndpoints,
} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createClient,
  createDispatchedStop,
  createDraftRoute,
  createHeldShipment,
  createReceivedShipment,
  createShipment,
  getRoute,
  getShipment,
  handOverShipments,
  listBoxes,
  listInventory,
  listReviewTypes,
  loadBoxes,
  receiveBoxes,
  sendHandover,
  voidHandover,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

async function getRefusal(company, recipientType, boxes) {
  const {status, body} = await sendHandover(company, recipientType, boxes);
  return [status, body.error?.code];
}

async function readReceipt(company, {id}, query = {}) {
  return extractPdfText(
    await company.dispatcher.request(handoverEndpoints.getPdf, {
      params: {id},
      query,
    }),
  );
}

describe('a handover to a customer', () => {
  test('delivers the shipment', async ({company}) => {
    const shipment = await createReceivedShipment(company, {boxCount: 2});

    const {status} = await sendHandover(company, 'customer', shipment.boxes);

    expect(status).toBe(201);
    expect(await getShipment(company, shipment)).toMatchObject({
      state: 'delivered',
      boxes: [{state: 'delivered'}, {state: 'delivered'}],
    });
  });

  test('removes the stop of a routed shipment', async ({company}) => {
    const route = await createDraftRoute(company, {shipments: [{}, {}]});

    await handOverShipments(company, 'customer', route.stops[0].shipment);

    expect(await getRoute(company, route)).toMatchObject({
      stopCount: 1,
      totalBoxCount: 1,
    });
  });

  test('resolves a hold', async ({company}) => {
    await handOverShipments(
      company,
      'customer',
      await createHeldShipment(company),
    );

    expect(await listReviewTypes(company)).toEqual([]);
  });

  test('needs the boxes that have not arrived too', async ({company}) => {
    const {boxes} = await createShipment(company, {boxCount: 2});
    await receiveBoxes(company, [boxes[0]]);

    expect(await getRefusal(company, 'customer', [boxes[0]])).toEqual([
      409,
      'handover_incomplete',
    ]);
  });

  test('refuses a canceled shipment', async ({company}) => {
    const shipment = await createReceivedShipment(company);
    await cancelShipment(company, shipment);

    expect(await getRefusal(company, 'customer', shipment.boxes)).toEqual([
      409,
      'handover_requires_client',
    ]);
  });

  test('refuses a pickup', async ({company}) => {
    const {boxes} = await createReceivedShipment(company, {type: 'pickup'});

    expect(await getRefusal(company, 'customer', boxes)).toEqual([
      409,
      'handover_requires_client',
    ]);
  });
});

describe('a handover to a client', () => {
  test('ends a delivery as returned to the client', async ({company}) => {
    const shipment = await createHeldShipment(company);

    await handOverShipments(company, 'client', shipment);

    const {state, boxes, events} = await getShipment(company, shipment);
    expect({state, boxes, event: events.at(-1)}).toMatchObject({
      state: 'canceled',
      boxes: [{state: 'handed_over'}],
      event: {
        type: 'canceled',
        details: {reason: 'returned_to_client', receiverName: 'Hugo Holder'},
      },
    });
  });

  test('takes pickups and canceled shipments out of the inventory', async ({
    company,
  }) => {
    const pickup = await createReceivedShipment(company, {type: 'pickup'});
    const delivery = await createReceivedShipment(company);
    await cancelShipment(company, delivery);

    await handOverShipments(company, 'client', pickup, delivery);

    expect(await listInventory(company)).toEqual([]);
    expect(await getShipment(company, pickup)).toMatchObject({
      state: 'received',
    });
  });

  test('leaves a pickup no boxes for a delivery', async ({company}) => {
    const pickup = await createReceivedShipment(company, {type: 'pickup'});
    await handOverShipments(company, 'client', pickup);

    const response = await company.admin.send(reviewEndpoints.createDelivery, {
      params: pickup,
      body: {addressText: '10 Calle Sol'},
    });

    expect(response.body.error.code).toBe('delivery_not_allowed');
  });

  test('does not wait for a box that never arrived', async ({company}) => {
    const {boxes} = await createShipment(company, {boxCount: 2});
    await receiveBoxes(company, [boxes[0]]);

    const {status} = await sendHandover(company, 'client', [boxes[0]]);

    expect(status).toBe(201);
  });

  test("refuses another client's boxes, and moves none", async ({company}) => {
    const {id: clientId} = await createClient(company, {name: 'Other'});
    const shipments = [
      await createReceivedShipment(company),
      await createReceivedShipment(company, {clientId}),
    ];

    const refusal = await getRefusal(
      company,
      'client',
      shipments.flatMap(({boxes}) => boxes),
    );

    expect(refusal).toEqual([409, 'handover_mixed_clients']);
    expect(await listInventory(company)).toHaveLength(2);
  });
});

describe.each(['customer', 'client'])(
  'a handover with recipientType=%s',
  recipientType => {
    test('refuses a box that a driver holds', async ({company}) => {
      const {shipment} = await createDispatchedStop(company);

      expect(await getRefusal(company, recipientType, shipment.boxes)).toEqual([
        409,
        'box_not_in_warehouse',
      ]);
    });

    test('refuses one of two boxes, even when it is named twice', async ({
      company,
    }) => {
      const {boxes} = await createReceivedShipment(company, {boxCount: 2});

      expect(
        await getRefusal(company, recipientType, [boxes[0], boxes[0]]),
      ).toEqual([409, 'handover_incomplete']);
    });

    test('refuses a shipment whose other box is loaded', async ({company}) => {
      const route = await createDraftRoute(company, {
        shipments: [{boxCount: 2}],
      });
      const [loadedBox, storedBox] = listBoxes(route);
      await loadBoxes(company, route, [loadedBox]);

      expect(await getRefusal(company, recipientType, [storedBox])).toEqual([
        409,
        'handover_incomplete',
      ]);
    });

    test('succeeds for only one of two concurrent requests', async ({
      company,
    }) => {
      const {boxes} = await createReceivedShipment(company);

      const responses = await Promise.all([
        sendHandover(company, recipientType, boxes),
        sendHandover(company, recipientType, boxes),
      ]);

      expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
    });
  },
);

describe('the receipt', () => {
  test('names the client, both people and every box', async ({company}) => {
    const handover = await handOverShipments(
      company,
      'client',
      await createReceivedShipment(company, {trackingCode: 'A', boxCount: 2}),
      await createReceivedShipment(company, {
        trackingCode: 'B',
        type: 'pickup',
      }),
    );

    const text = await readReceipt(company, handover);

    expect(text).toContain('Client handover receipt Acme');
    expect(text).toContain(
      'Received by Hugo Holder Handed over by Dora Dispatcher Shipments 2 Boxes 3',
    );
    expect(text).toContain(
      'A Rita Recipient A-1 A-2 Returned B Rita Recipient B Pickup',
    );
  });

  test('is in the requested language', async ({company}) => {
    const handover = await handOverShipments(
      company,
      'customer',
      await createReceivedShipment(company),
    );

    expect(await readReceipt(company, handover, {locale: 'es'})).toContain(
      'Recibo de entrega en mostrador',
    );
  });

  test('keeps the names that were signed for', async ({company}) => {
    const handover = await handOverShipments(
      company,
      'client',
      await createReceivedShipment(company),
    );
    const signedText = await readReceipt(company, handover);

    await company.admin.request(clientEndpoints.update, {
      params: company.client,
      body: {name: 'Renamed'},
    });

    expect(await readReceipt(company, handover)).toBe(signedText);
  });

  test('marks a voided shipment', async ({company}) => {
    const shipment = await createReceivedShipment(company, {trackingCode: 'A'});
    const handover = await handOverShipments(company, 'customer', shipment);

    await voidHandover(company, handover);

    expect(await readReceipt(company, handover)).toContain(
      'A Rita Recipient A Voided',
    );
  });
});
