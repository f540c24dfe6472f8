import {shipmentEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDraftRoute,
  createReceivedShipment,
  getShipment,
  leaveStopBehind,
} from '../../support/builders.ts';

describe('lowering the box count below the received boxes', () => {
  function sendBoxCount(actor, {id}, fields = {}) {
    return actor.send(shipmentEndpoints.update, {
      params: {id},
      body: {boxCount: 1, ...fields},
    });
  }

  test('is refused without a confirmation', async ({company}) => {
    const shipment = await createReceivedShipment(company, {boxCount: 3});

    const {body} = await sendBoxCount(company.admin, shipment);

    expect(body.error.code).toBe('box_count_below_received');
    expect(await getShipment(company, shipment)).toEqual(shipment);
  });

  test('removes them once confirmed', async ({company}) => {
    const shipment = await createReceivedShipment(company, {boxCount: 3});

    await sendBoxCount(company.dispatcher, shipment, {
      removeReceivedBoxes: true,
    });

    expect((await getShipment(company, shipment)).boxes).toMatchObject([
      {state: 'in_warehouse'},
    ]);
  });

  test('needs a manager when a box is missing', async ({company}) => {
    const {
      stops: [stop],
    } = await createDraftRoute(company, {shipments: [{boxCount: 2}]});
    await leaveStopBehind(company, stop);

    const {status} = await sendBoxCount(company.dispatcher, stop.shipment, {
      removeReceivedBoxes: true,
    });

    expect(status).toBe(403);
  });
});
