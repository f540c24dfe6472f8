import {reviewEndpoints, warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedRoute,
  createDispatchedStop,
  createDraftRoute,
  createReceivedShipment,
  createShipment,
  deliverTwoOfThree,
  editShipment,
  getShipment,
  listBoxes,
  loadBoxes,
  recordProof,
  scanAtReceiving,
} from '../../support/builders.ts';
import {createTestCompany} from '../../support/testCompany.ts';

describe('a receiving scan', () => {
  test('leaves a shipment manifested until its last box', async ({company}) => {
    await createShipment(company, {trackingCode: 'A1', boxCount: 2});

    const results = [
      await scanAtReceiving(company, 'a1-2'),
      await scanAtReceiving(company, 'A1-1'),
    ];

    expect(results.map(result => result.shipment.state)).toEqual([
      'manifested',
      'received',
    ]);
  });

  test('counts a box once when several phones scan it together', async ({
    company,
  }) => {
    await createShipment(company, {trackingCode: 'A1'});

    const results = await Promise.all(
      Array.from({length: 3}, () => scanAtReceiving(company, 'A1')),
    );

    expect(results.map(result => result.outcome).sort()).toEqual([
      'already_received',
      'already_received',
      'received',
    ]);
  });

  test.for([
    ['42078745\u001d9400111206206406260787', '9400111206206406260787'],
    ['779017972697', '1001921334250001000300779017972697'],
    ['1Z5R89390357567127', '1z 5R8 939 03 5756 7127'],
  ])(
    'of the label %j finds the imported code %s',
    async ([code, trackingCode], {company}) => {
      await createShipment(company, {trackingCode});

      expect(await scanAtReceiving(company, code)).toMatchObject({
        outcome: 'received',
        shipment: {trackingCode},
      });
    },
  );

  test("does not find another company's box", async ({server, company}) => {
    await createShipment(await createTestCompany(server), {
      trackingCode: 'A 1',
    });

    const response = await company.dispatcher.send(
      warehouseEndpoints.receiveBox,
      {body: {code: 'A1'}},
    );

    expect(response).toMatchObject({
      status: 404,
      body: {error: {code: 'unknown_code'}},
    });
  });

  test('of a tracking code with several boxes asks about the next box', async ({
    company,
  }) => {
    await createShipment(company, {trackingCode: 'A1', boxCount: 3});
    await scanAtReceiving(company, 'A1', {confirmed: true});

    expect(await scanAtReceiving(company, 'A1')).toMatchObject({
      outcome: 'confirmation_required',
      box: {number: 2, state: 'expected'},
    });
  });

  test('leaves a box loaded while its route awaits dispatch', async ({
    company,
  }) => {
    const route = await createDraftRoute(company, {
      shipments: [{trackingCode: 'A1'}],
    });
    await loadBoxes(company, route);

    expect(await scanAtReceiving(company, 'A1')).toMatchObject({
      outcome: 'already_received',
      shipment: {state: 'loaded'},
    });
  });

  test('of a delivered box only adds to its history', async ({company}) => {
    const stop = await createDispatchedStop(company);
    await recordProof(company.driver, stop);

    const {outcome} = await scanAtReceiving(
      company,
      stop.shipment.trackingCode,
    );

    const {state, events} = await getShipment(company, stop.shipment);
    expect([outcome, state, events.at(-1).type]).toEqual([
      'set_aside',
      'delivered',
      'box_set_aside',
    ]);
  });
});

describe('undoing a receipt', () => {
  function sendReceiptUndo(company, box) {
    return company.dispatcher.send(warehouseEndpoints.undoReceipt, {
      params: box,
    });
  }

  async function createPickupDelivery(company) {
    return company.dispatcher.request(reviewEndpoints.createDelivery, {
      params: await createReceivedShipment(company, {type: 'pickup'}),
      body: {addressText: '10 Calle Sol'},
    });
  }

  test('makes the box expected and its shipment manifested', async ({
    company,
  }) => {
    const shipment = await createReceivedShipment(company);

    await sendReceiptUndo(company, shipment.boxes[0]);

    expect(await getShipment(company, shipment)).toMatchObject({
      state: 'manifested',
      boxes: [{state: 'expected', receivedAt: null}],
    });
  });

  test('is refused for a routed shipment', async ({company}) => {
    const [box] = listBoxes(await createDraftRoute(company));

    const {body} = await sendReceiptUndo(company, box);

    expect(body.error.code).toBe('receipt_not_reversible');
  });

  test('is refused for a box that came back from a route', async ({
    company,
  }) => {
    const [box] = listBoxes(await createDispatchedRoute(company));
    await scanAtReceiving(company, box.barcode, {confirmed: true});

    const {body} = await sendReceiptUndo(company, box);

    expect(body.error.code).toBe('receipt_not_reversible');
  });

  test('is refused for the box that a partial delivery brought back', async ({
    company,
  }) => {
    const {remainder} = await deliverTwoOfThree(company);
    await scanAtReceiving(company, 'A1-2');

    const {body} = await sendReceiptUndo(company, remainder.boxes[0]);

    expect(body.error.code).toBe('receipt_not_reversible');
  });

  test('is refused for a box that a delivery took from its pickup', async ({
    company,
  }) => {
    const {boxes} = await createPickupDelivery(company);

    const {body} = await sendReceiptUndo(company, boxes[0]);

    expect(body.error.code).toBe('receipt_not_reversible');
  });

  test("is accepted for a scanned box that was added to a pickup's delivery", async ({
    company,
  }) => {
    const delivery = await createPickupDelivery(company);
    const {boxes} = await editShipment(company, delivery, {boxCount: 2});
    await scanAtReceiving(company, boxes[1].barcode);

    const {body} = await sendReceiptUndo(company, boxes[1]);

    expect(body.state).toBe('expected');
  });
});

describe('an unmanifested package', () => {
  function sendPackage(company, scannedCode, trackingCode) {
    return company.dispatcher.send(
      warehouseEndpoints.receiveUnmanifestedPackage,
      {
        body: {
          scannedCode,
          trackingCode,
          clientId: company.client.id,
          addressText: '254 Calle Luna',
        },
      },
    );
  }

  test('is saved as a received shipment with one box', async ({company}) => {
    const {body} = await sendPackage(company, 'PX-1', 'PX-1');

    expect(await getShipment(company, body.shipment)).toMatchObject({
      state: 'received',
      boxes: [{barcode: 'PX-1', boundCode: null, state: 'in_warehouse'}],
    });
  });

  test('is found again by a label that is too long for a tracking code', async ({
    company,
  }) => {
    const scannedCode = Array.from({length: 2000}, (_, index) =>
      String.fromCharCode(0x4e00 + index * 7),
    ).join('');
    await sendPackage(company, scannedCode, 'PX-1');

    expect((await scanAtReceiving(company, scannedCode)).box.barcode).toBe(
      'PX-1',
    );
  });

  test("cannot take another shipment's code", async ({company}) => {
    await createShipment(company, {trackingCode: 'PX-1'});

    const {body} = await sendPackage(company, 'OTHER', 'px-1');

    expect(body.error.code).toBe('code_in_use');
  });
});

test("the summary counts a client's boxes that were saved today, and names the missing ones", async ({
  company,
}) => {
  await createShipment(company, {trackingCode: 'A1', boxCount: 2});
  await createShipment(company, {
    trackingCode: 'B2',
    serviceDate: '2999-01-01',
  });
  await scanAtReceiving(company, 'A1-1');

  const {clients} = await company.dispatcher.request(
    warehouseEndpoints.getSummary,
    {},
  );

  expect(clients).toMatchObject([
    {
      name: 'Acme',
      expectedBoxCount: 3,
      receivedBoxCount: 1,
      missingBoxCount: 2,
      missingBoxes: [{barcode: 'A1-2'}, {barcode: 'B2'}],
    },
  ]);
});
