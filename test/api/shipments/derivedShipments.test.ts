import {
  clientEndpoints,
  reviewEndpoints,
  savedImportEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  createClient,
  createSavedImport,
  deliverTwoOfThree,
  editShipment,
  getShipment,
  receiveBoxes,
} from '../../support/builders.ts';

/** Imports a pickup, receives it and creates its delivery. */
async function createPickupDelivery(company) {
  const {
    batch,
    shipments: [pickup],
  } = await createSavedImport(
    company,
    buildCsv('Tracking,Address,Type', `P1,${ADDRESS},pickup`),
  );
  await receiveBoxes(company, pickup.boxes, {confirmed: true});
  const delivery = await company.admin.request(reviewEndpoints.createDelivery, {
    params: pickup,
    body: {recipientName: 'Rita', addressText: '1 Calle Sol'},
  });
  return {batch, pickup, delivery};
}

function moveImport(company, batch, clientId) {
  return company.admin.request(savedImportEndpoints.move, {
    params: batch,
    body: {clientId},
  });
}

test('a remainder follows its shipment to another client', async ({
  company,
}) => {
  const {stop, remainder} = await deliverTwoOfThree(company);
  const {id: clientId} = await createClient(company);

  await editShipment(company, stop.shipment, {clientId});

  expect(await getShipment(company, remainder)).toMatchObject({clientId});
});

test('a remainder that was moved on its own keeps its client', async ({
  company,
}) => {
  const {stop, remainder} = await deliverTwoOfThree(company);
  const {id: clientId} = await createClient(company);
  const otherClient = await createClient(company, {name: 'Initech'});
  await editShipment(company, remainder, {clientId});

  await editShipment(company, stop.shipment, {clientId: otherClient.id});

  expect(await getShipment(company, remainder)).toMatchObject({clientId});
});

test('a delivery follows its pickup to another client', async ({company}) => {
  const {pickup, delivery} = await createPickupDelivery(company);
  const {id: clientId} = await createClient(company);

  await editShipment(company, pickup, {clientId});

  expect(await getShipment(company, delivery)).toMatchObject({clientId});
});

test("a delivery follows its pickup's import to another client", async ({
  company,
}) => {
  const {batch, delivery} = await createPickupDelivery(company);
  const {id: clientId} = await createClient(company);

  await moveImport(company, batch, clientId);

  expect(await getShipment(company, delivery)).toMatchObject({clientId});
});

test('an import cannot move to an inactive client', async ({company}) => {
  const {batch} = await createPickupDelivery(company);
  const client = await createClient(company);
  await company.admin.request(clientEndpoints.update, {
    params: client,
    body: {active: false},
  });

  await expect(moveImport(company, batch, client.id)).rejects.toThrow(
    'client_inactive',
  );
});
