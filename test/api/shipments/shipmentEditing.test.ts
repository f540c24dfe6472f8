import {shipmentEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  createDispatchedRoute,
  createDispatchedStop,
  createDraftRoute,
  createReceivedShipment,
  createReturnedStop,
  createShipment,
  createZone,
  DESTINATION,
  getRoute,
  receiveBoxes,
  recordProof,
  sendEdit,
  setDefaultInstruction,
} from '../../support/builders.ts';

function sendCancellation(actor, shipment, body = {reason: 'withdrawn'}) {
  return actor.send(shipmentEndpoints.cancel, {params: shipment, body});
}

test("refuses a tracking code that equals another shipment's box barcode", async ({
  company,
}) => {
  await createShipment(company, {trackingCode: 'AB', boxCount: 2});

  await expect(
    createShipment(company, {trackingCode: ' ab-2'}),
  ).rejects.toThrow('code_in_use');
});

test("a shipment without an instruction shows its client's default", async ({
  company,
}) => {
  await setDefaultInstruction(company, 'Photo at the door');

  expect((await createShipment(company)).instructionLabel).toBe(
    'Photo at the door',
  );
});

describe('editing', () => {
  test('a new address is geocoded and zoned again', async ({company}) => {
    await createZone(company, {name: 'Mayagüez', postalCodes: ['00680']});
    const shipment = await createShipment(company);

    const {body} = await sendEdit(company, shipment, {
      addressText: '68 Calle Inexistente',
      postalCode: '00680',
    });

    expect(body).toMatchObject({precision: 'area', zoneName: 'Mayagüez'});
  });

  test('a new address moves a delivery that is still on its route to that zone', async ({
    company,
  }) => {
    await createZone(company, {name: 'Mayagüez', postalCodes: ['00680']});
    const stop = await createDispatchedStop(company);

    const {body} = await sendEdit(company, stop.shipment, {
      postalCode: '00680',
    });

    expect(body.zoneName).toBe('Mayagüez');
  });

  test('a respelled address keeps its location', async ({company}) => {
    const shipment = await createShipment(company, {
      addressText: '1510 AVE PONCE DE LEON',
    });

    const {body} = await sendEdit(company, shipment, {
      addressText: '1510 Ave. Ponce de León',
    });

    expect(body).toMatchObject({
      ...DESTINATION,
      addressText: '1510 Ave. Ponce de León',
    });
  });

  test('an added box makes a received shipment wait for it', async ({
    company,
  }) => {
    const {body} = await sendEdit(
      company,
      await createReceivedShipment(company),
      {boxCount: 2},
    );

    expect(body).toMatchObject({
      state: 'manifested',
      boxes: [{state: 'in_warehouse'}, {state: 'expected'}],
    });
  });

  test('removing the only awaited box completes the receipt', async ({
    company,
  }) => {
    const shipment = await createShipment(company, {boxCount: 2});
    await receiveBoxes(company, shipment.boxes.slice(0, 1));

    expect((await sendEdit(company, shipment, {boxCount: 1})).body.state).toBe(
      'received',
    );
  });

  test('a lower box count keeps the box that was received', async ({
    company,
  }) => {
    const shipment = await createShipment(company, {
      trackingCode: 'A1',
      boxCount: 2,
    });
    await receiveBoxes(company, shipment.boxes.slice(1));

    const {body} = await sendEdit(company, shipment, {boxCount: 1});

    expect(body).toMatchObject({
      state: 'received',
      boxes: [{number: 1, barcode: 'A1-2'}],
    });
  });

  test('the box count is locked once routed', async ({company}) => {
    const [{shipment}] = (await createDraftRoute(company)).stops;

    const {body} = await sendEdit(company, shipment, {boxCount: 2});

    expect(body.error).toMatchObject({
      code: 'shipment_field_locked',
      details: {fields: ['boxCount']},
    });
  });

  test('delivery locks the address but not the weight', async ({company}) => {
    const stop = await createDispatchedStop(company);
    await recordProof(company.driver, stop);

    const {body} = await sendEdit(company, stop.shipment, {
      addressText: '1 Calle Sol',
      weightLb: 9,
    });

    expect(body.error.details.fields).toEqual(['addressText']);
  });

  test('the state cannot be set', async ({company}) => {
    const {body} = await sendEdit(company, await createShipment(company), {
      state: 'delivered',
      notes: 'Ring twice',
    });

    expect(body).toMatchObject({state: 'manifested', notes: 'Ring twice'});
  });
});

describe('canceling', () => {
  test('records the reason in the history', async ({company}) => {
    const {body} = await sendCancellation(
      company.dispatcher,
      await createShipment(company),
      {reason: 'lost'},
    );

    expect(body.events.at(-1)).toMatchObject({
      type: 'canceled',
      userName: 'Dora Dispatcher',
      details: {reason: 'lost'},
    });
  });

  test("a return to the client needs the receiver's name", async ({
    company,
  }) => {
    const {body} = await sendCancellation(
      company.admin,
      await createShipment(company),
      {reason: 'returned_to_client'},
    );

    expect(body.error.details.fields).toEqual(['receiverName']);
  });

  test('a dispatcher cannot cancel a routed shipment', async ({company}) => {
    const [{shipment}] = (await createDraftRoute(company)).stops;

    expect((await sendCancellation(company.dispatcher, shipment)).status).toBe(
      403,
    );
  });

  test('a dispatcher cannot cancel a shipment that has no attempt left', async ({
    company,
  }) => {
    await allowOneAttempt(company);
    const {shipment} = await createReturnedStop(company);

    const response = await sendCancellation(company.dispatcher, shipment);

    expect(response.status).toBe(403);
  });

  test('cancels the pending stop', async ({company}) => {
    const route = await createDispatchedRoute(company);

    await sendCancellation(company.admin, route.stops[0].shipment);

    expect((await getRoute(company, route)).stops[0].state).toBe('canceled');
  });
});
