import {clientEndpoints, warehouseEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  deliverTwoOfThree,
  getShipment,
  loadBoxes,
  receiveBoxes,
  routeShipments,
  scanAtReceiving,
  voidProof,
} from '../../support/builders.ts';

test("Receiving takes a refused box under its order's code", async ({
  company,
}) => {
  await deliverTwoOfThree(company);

  expect(await scanAtReceiving(company, 'A1')).toMatchObject({
    outcome: 'received',
    shipment: {trackingCode: 'A1-R', state: 'received'},
  });
});

test("the order's code also matches without the client's prefix", async ({
  company,
}) => {
  await company.admin.request(clientEndpoints.update, {
    params: company.client,
    body: {codePrefix: 'AC-'},
  });
  await deliverTwoOfThree(company);

  const {shipment} = await scanAtReceiving(company, 'A1');

  expect(shipment).toMatchObject({trackingCode: 'AC-A1-R', state: 'received'});
});

test("a remainder is loaded under its order's code", async ({company}) => {
  const {remainder} = await deliverTwoOfThree(company);
  await receiveBoxes(company, remainder.boxes);
  const route = await routeShipments(company, [remainder]);

  await loadBoxes(company, route, [{barcode: 'A1'}]);

  expect((await getShipment(company, remainder)).boxes).toMatchObject([
    {state: 'on_vehicle'},
  ]);
});

test("the order's code identifies the first shipment again after a void", async ({
  company,
}) => {
  const {stop, proof, remainder} = await deliverTwoOfThree(company, {
    boxCount: 2,
  });
  await receiveBoxes(company, remainder.boxes);
  await voidProof(company, proof);

  const {shipment} = await scanAtReceiving(company, 'A1');

  expect(shipment).toMatchObject({id: stop.shipmentId, state: 'received'});
});

test("a delivered box whose barcode is the order's code does not receive the remainder", async ({
  company,
}) => {
  const {remainder} = await deliverTwoOfThree(company, {
    barcodes: ['A1', 'B2', 'B3'],
  });

  await company.dispatcher.send(warehouseEndpoints.receiveBox, {
    body: {code: 'A1'},
  });

  expect((await getShipment(company, remainder)).state).toBe('returned');
});
