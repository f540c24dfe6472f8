import {
  clientEndpoints,
  importEndpoints,
  pinEndpoints,
  savedImportEndpoints,
  SHIPMENT_TYPES,
  shipmentEndpoints,
} from '@tramo/domain';
import {
  ADDRESS,
  buildCsv,
  createClient,
  DESTINATION,
  editImportRow,
  listItems,
  offsetNorth,
  uploadFile,
} from '../builders.ts';
import {openPortal} from '../pages.ts';

/** Few codes, so that files and edits collide. */
const ORDER_CODES = ['#1001', '#1002', '#1003', '#1004'];

/** It can be inactive. */
async function pickClient({company, pickElement}) {
  const clients = await listItems(company, clientEndpoints.list);
  return clients.length > 1
    ? pickElement(clients)
    : createClient(company, {codePrefix: 'GX-'});
}

function buildOrderFile({pickElement}) {
  const cells = [
    pickElement(ORDER_CODES),
    pickElement(['Rita Recipient', 'Omar Vélez']),
    ADDRESS,
    pickElement([1, 2]),
    DESTINATION.lat,
    DESTINATION.lng,
  ];
  return buildCsv('Tracking,Recipient,Address,Boxes,Lat,Lng', cells.join(','));
}

async function uploadOrder(scenario) {
  const {id, active} = await pickClient(scenario);
  return uploadFile(
    scenario.company,
    buildOrderFile(scenario),
    active ? {clientId: id} : {},
  );
}

async function uploadThroughPortal(scenario) {
  const portal = await openPortal(scenario.company);
  await portal.uploadFile(buildOrderFile(scenario));
}

async function pickBatch({company, pickElement}, state) {
  const batches = await listItems(company, importEndpoints.list);
  return pickElement(batches.filter(batch => batch.state === state));
}

async function pickOpenBatch(scenario) {
  const batch = await pickBatch(scenario, 'review');
  return batch
    ? scenario.company.admin.request(importEndpoints.get, {params: batch})
    : uploadOrder(scenario);
}

async function editOpenImport(scenario) {
  const {pickElement, sendCommand} = scenario;
  const batch = await pickOpenBatch(scenario);
  const columnMapping = [
    'trackingCode',
    'recipientName',
    'addressText',
    pickElement(['boxCount', null]),
    'lat',
    'lng',
  ];
  await sendCommand(
    ...pickElement([
      [
        importEndpoints.update,
        batch,
        {defaultType: pickElement(SHIPMENT_TYPES)},
      ],
      [importEndpoints.setColumnMapping, batch, {columnMapping}],
      [
        importEndpoints.setCodePrefix,
        batch,
        {codePrefix: pickElement(['AC-', 'GX-'])},
      ],
      [
        pinEndpoints.correctRow,
        {id: batch.id, row: 1},
        offsetNorth(DESTINATION, 30),
      ],
      [importEndpoints.discard, batch],
    ]),
  );
}

async function saveImport(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const batch = await pickOpenBatch(scenario);
  const conflict = batch.errors[0]?.conflict;
  if (conflict) {
    const action = pickElement(['update', 'save_as_new']);
    await editImportRow(company, batch, 1, {
      resolution: {action, shipmentId: conflict.shipmentId},
    });
  }
  if (!(await sendCommand(importEndpoints.save, batch, {skipInvalid: true}))) {
    await sendCommand(importEndpoints.discard, batch);
  }
}

async function repairImport(scenario) {
  const {pickElement, sendCommand} = scenario;
  const batch = await pickBatch(scenario, 'saved');
  if (!batch) {
    await saveImport(scenario);
    return;
  }
  const endpoint = savedImportEndpoints[pickElement(['undo', 'move'])];
  await sendCommand(endpoint, batch, {
    clientId: (await pickClient(scenario)).id,
  });
}

async function editIdentity(scenario) {
  const {pickElement, pickShipment, sendCommand} = scenario;
  const shipment = await pickShipment();
  const changes = pickElement([
    {clientId: (await pickClient(scenario)).id},
    {type: pickElement(['delivery', 'pickup'])},
    {trackingCode: pickElement(ORDER_CODES)},
  ]);
  await sendCommand(shipmentEndpoints.update, shipment, changes);
}

export const operations = [
  {runOperation: uploadThroughPortal, weight: 1, endpoints: []},
  {
    runOperation: editOpenImport,
    weight: 1,
    endpoints: [
      importEndpoints.update,
      importEndpoints.setColumnMapping,
      importEndpoints.setCodePrefix,
      importEndpoints.discard,
      pinEndpoints.correctRow,
    ],
  },
  {
    runOperation: saveImport,
    weight: 2,
    endpoints: [
      importEndpoints.create,
      importEndpoints.updateRow,
      importEndpoints.save,
    ],
  },
  {
    runOperation: repairImport,
    weight: 2,
    endpoints: [savedImportEndpoints.undo, savedImportEndpoints.move],
  },
  {runOperation: editIdentity, weight: 3, endpoints: []},
];
