import {warehouseEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDraftRoute,
  createShipment,
  editShipment,
  getShipment,
  listBoxes,
} from '../../support/builders.ts';

test("pages through a shipment's boxes in order", async ({company}) => {
  await createShipment(company);
  const shipment = await createShipment(company, {boxCount: 3});
  const query = {shipmentId: shipment.id, limit: 2};

  const firstPage = await company.dispatcher.request(
    warehouseEndpoints.listBoxes,
    {query},
  );
  const secondPage = await company.dispatcher.request(
    warehouseEndpoints.listBoxes,
    {
      query: {...query, cursor: firstPage.nextCursor},
    },
  );

  expect([...firstPage.items, ...secondPage.items]).toEqual(shipment.boxes);
});

test('lists the boxes of a route', async ({company}) => {
  await createShipment(company);
  const route = await createDraftRoute(company, {shipments: [{boxCount: 2}]});

  const page = await company.dispatcher.request(warehouseEndpoints.listBoxes, {
    query: {routeId: route.id},
  });

  expect(page).toEqual({items: listBoxes(route), nextCursor: null});
});

test('records that a label is printed', async ({company}) => {
  const shipment = await createShipment(company);

  await company.dispatcher.request(warehouseEndpoints.updateBox, {
    params: shipment.boxes[0],
    body: {labelPrinted: true},
  });

  expect((await getShipment(company, shipment)).boxes[0].labelPrinted).toBe(
    true,
  );
});

test('gives an added box the next barcode that is not in use', async ({
  company,
}) => {
  await createShipment(company, {trackingCode: 'A1-2'});
  const shipment = await createShipment(company, {trackingCode: 'A1'});

  const {boxes} = await editShipment(company, shipment, {boxCount: 3});

  expect(boxes.map(box => box.barcode)).toEqual(['A1', 'A1-3', 'A1-4']);
});

test('creates one box per barcode when the box count is omitted', async ({
  company,
}) => {
  const shipment = await createShipment(company, {barcodes: ['X1', 'X2']});

  expect(shipment).toMatchObject({
    boxCount: 2,
    boxes: [{barcode: 'X1'}, {barcode: 'X2'}],
  });
});
