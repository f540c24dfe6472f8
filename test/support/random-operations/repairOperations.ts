import {
  clientEndpoints,
  importEndpoints,
  savedImportEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {
  ADDRESS,
  buildCsv,
  createClient,
  DESTINATION,
  editImportRow,
  listItems,
  uploadFile,
} from '../builders.ts';

/** Few codes, so that files and edits collide. */
const ORDER_CODES = ['#1001', '#1002', '#1003', '#1004'];

async function pickClient({company, pickElement}) {
  const clients = await listItems(company, clientEndpoints.list);
  return clients.some(client => client.codePrefix)
    ? pickElement(clients)
    : createClient(company, {name: 'Prefixed shop', codePrefix: 'PS-'});
}

async function importOrder(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const cells = [
    pickElement(ORDER_CODES),
    pickElement(['Rita Recipient', 'Omar Vélez']),
    ADDRESS,
    pickElement([1, 2]),
    DESTINATION.lat,
    DESTINATION.lng,
  ];
  const batch = await uploadFile(
    company,
    buildCsv('Tracking,Recipient,Address,Boxes,Lat,Lng', cells.join(',')),
    {clientId: (await pickClient(scenario)).id},
  );
  const conflict = batch.errors[0]?.conflict;
  if (conflict) {
    const action = pickElement(['update', 'save_as_new']);
    await editImportRow(company, batch, 1, {
      resolution: {action, shipmentId: conflict.shipmentId},
    });
  }
  await sendCommand(importEndpoints.save, batch, {skipInvalid: true});
}

async function repairImport(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const batch = pickElement(await listItems(company, importEndpoints.list));
  if (batch) {
    const endpoint = savedImportEndpoints[pickElement(['undo', 'move'])];
    await sendCommand(endpoint, batch, {
      clientId: (await pickClient(scenario)).id,
    });
  }
}

async function editIdentity(scenario) {
  const {pickElement, pickShipment, sendCommand} = scenario;
  const shipment = await pickShipment();
  const changes = pickElement([
    {clientId: (await pickClient(scenario)).id},
    {type: pickElement(['delivery', 'pickup'])},
    {trackingCode: pickElement(ORDER_CODES)},
  ]);
  if (shipment) {
    await sendCommand(shipmentEndpoints.update, shipment, changes);
  }
}

async function restoreShipment({company, pickElement, sendCommand}) {
  const shipment = pickElement(
    await listItems(company, shipmentEndpoints.list, {state: 'canceled'}),
  );
  if (shipment) {
    await sendCommand(shipmentEndpoints.restore, shipment);
  }
}

export const operations = [
  {runOperation: importOrder, weight: 2},
  {runOperation: repairImport, weight: 1},
  {runOperation: editIdentity, weight: 2},
  {runOperation: restoreShipment, weight: 1},
];
