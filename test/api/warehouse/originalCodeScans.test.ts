import {
  countEndpoints,
  handoverEndpoints,
  warehouseEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createClient,
  createShipment,
  deliverRoute,
  receiveBoxes,
  routeShipments,
  scanAtReceiving,
} from '../../support/builders.ts';

const ORDER = {trackingCode: '#1001'};

async function createPrefixedOrder(company) {
  const {id: clientId} = await createClient(company, {codePrefix: 'GX-'});
  return createShipment(company, {...ORDER, clientId});
}

test.for(['#1001', 'GX-#1001'])(
  '%s receives the box of a prefixed code',
  async (code, {company}) => {
    const {id} = await createPrefixedOrder(company);

    expect(await scanAtReceiving(company, code)).toMatchObject({
      outcome: 'received',
      shipment: {id},
    });
  },
);

test('asks which client when two open shipments have the code', async ({
  company,
}) => {
  await createShipment(company, ORDER);
  await createPrefixedOrder(company);

  const {body} = await company.dispatcher.send(warehouseEndpoints.receiveBox, {
    body: {code: '#1001'},
  });

  expect(body.error).toMatchObject({
    code: 'ambiguous_code',
    details: {choices: [{clientName: 'Globex'}, {clientName: 'Acme'}]},
  });
});

test.for([0, 1])(
  'the answer receives the box of choice %i',
  async (index, {company}) => {
    const shipments = [
      await createShipment(company, ORDER),
      await createPrefixedOrder(company),
    ];
    const shipmentId = shipments[index].id;

    const {box} = await scanAtReceiving(company, '#1001', {shipmentId});

    expect(box).toMatchObject({shipmentId, state: 'in_warehouse'});
  },
);

test.for([
  ['delivered', company => deliverRoute(company, {shipments: [ORDER]})],
  [
    'canceled',
    async company =>
      cancelShipment(company, await createShipment(company, ORDER)),
  ],
])(
  'does not ask when the other shipment is %s',
  async ([, finishOrder], {company}) => {
    await finishOrder(company);
    const {id} = await createPrefixedOrder(company);

    expect((await scanAtReceiving(company, '#1001')).shipment.id).toBe(id);
  },
);

test.for([
  warehouseEndpoints.loadBox,
  countEndpoints.countBox,
  handoverEndpoints.findBox,
])('$path asks too, and takes the answer', async (endpoint, {company}) => {
  await createShipment(company, ORDER);
  const shipment = await createPrefixedOrder(company);
  await receiveBoxes(company, shipment.boxes);
  const route = await routeShipments(company, [shipment]);

  function sendScan(shipmentId) {
    return company.dispatcher.request(endpoint, {
      params: route,
      body: {code: '#1001', shipmentId},
    });
  }

  await expect(sendScan()).rejects.toThrow('ambiguous_code');
  expect((await sendScan(shipment.id)).box.barcode).toBe('GX-#1001');
});
