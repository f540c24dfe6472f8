import {savedImportEndpoints, warehouseEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildManifest,
  createClient,
  createSavedImport,
  createShipment,
  deliverTwoOfThree,
  editShipment,
  voidProof,
} from '../../support/builders.ts';
import {connectShop} from '../../support/webhooks.ts';

const test = apiTest.extend('shop', ({server, company}) =>
  connectShop(server, company),
);

function listRemovedCodes(events) {
  return events
    .filter(({type}) => type === 'shipment.removed')
    .map(({data}) => data.trackingCode);
}

test('undoing an import sends shipment.removed', async ({company, shop}) => {
  const {batch} = await createSavedImport(company, buildManifest('A1'));

  await company.admin.request(savedImportEndpoints.undo, {params: batch});

  expect(listRemovedCodes(await shop.receiveEvents())).toEqual(['A1']);
});

test('a remainder that a void merges back sends shipment.removed', async ({
  company,
  shop,
}) => {
  const {proof} = await deliverTwoOfThree(company);

  await voidProof(company, proof);

  expect(listRemovedCodes(await shop.receiveEvents())).toEqual(['A1-R']);
});

test('undoing the receipt of an unmanifested package sends shipment.removed', async ({
  company,
  shop,
}) => {
  const {box} = await company.admin.request(
    warehouseEndpoints.receiveUnmanifestedPackage,
    {
      body: {
        scannedCode: 'A1',
        trackingCode: 'A1',
        clientId: company.client.id,
        addressText: ADDRESS,
      },
    },
  );

  await company.admin.request(warehouseEndpoints.undoReceipt, {params: box});

  expect(listRemovedCodes(await shop.receiveEvents())).toEqual(['A1']);
});

test('a change of client sends shipment.removed to the former client', async ({
  company,
  shop,
}) => {
  const shipment = await createShipment(company, {trackingCode: 'A1'});

  await editShipment(company, shipment, {
    clientId: (await createClient(company)).id,
  });

  expect(listRemovedCodes(await shop.receiveEvents())).toEqual(['A1']);
});

test('moving an import sends shipment.removed to the former client', async ({
  company,
  shop,
}) => {
  const {batch} = await createSavedImport(company, buildManifest('A1'));

  await company.admin.request(savedImportEndpoints.move, {
    params: batch,
    body: {clientId: (await createClient(company)).id},
  });

  expect(listRemovedCodes(await shop.receiveEvents())).toEqual(['A1']);
});
