import {
  assertImportHasNoErrors,
  assertImportIsOpen,
  checkImportRows,
  importEndpoints,
  summarizeImportRows,
} from '@tramo/domain';
import {parseManifest} from '@tramo/server/imports/parseManifest.ts';
import {testClock} from '../support/testClock.ts';
import {addShipment} from './shipmentHandlers.ts';
import {createFilteredPage} from './store.ts';

function validateRows(store, batch) {
  return checkImportRows(batch.parsedRows, batch, {
    codeOwners: store.shipments.listRecords(),
    namedRecords: [
      ...store.zones.listRecords().map(zone => ({...zone, field: 'zone'})),
      ...store.instructions
        .listRecords()
        .map(({id, label}) => ({id, name: label, field: 'instruction'})),
    ],
  });
}

function getImportBatch(store, id) {
  const batch = store.imports.getRecord(id);
  return batch.state === 'review'
    ? {...batch, ...summarizeImportRows(validateRows(store, batch))}
    : batch;
}

async function createImport({store}, {body, file}) {
  const {layout, rows} = await parseManifest({
    file,
    clientId: body.clientId,
    company: store.company,
  });
  const {id} = store.imports.saveRecord({
    defaultType: 'delivery',
    serviceDate: store.company.today,
    sheetName: null,
    sameFileImportedAt: null,
    ...body,
    ...layout,
    clientName: store.clients.getRecord(body.clientId).name,
    fileName: file.name,
    state: 'review',
    rows: rows.length,
    savedCount: 0,
    createdAt: testClock.now().toISOString(),
    parsedRows: rows,
  });
  return getImportBatch(store, id);
}

function saveImport({store}, {params, body}) {
  const batch = store.imports.getRecord(params.id);
  assertImportIsOpen(batch);
  const rows = validateRows(store, batch);
  const summary = summarizeImportRows(rows);
  if (!body.skipInvalid) {
    assertImportHasNoErrors(summary);
  }
  rows
    .flatMap(row => row.shipment ?? [])
    .forEach(fields => addShipment(store, fields));
  return Object.assign(batch, summary, {
    state: 'saved',
    savedCount: summary.validRowCount,
  });
}

export const importHandlers = [
  [
    importEndpoints.list,
    ({store}) => createFilteredPage(store.imports.listRecords().reverse()),
  ],
  [importEndpoints.create, createImport],
  [
    importEndpoints.get,
    ({store}, {params}) => getImportBatch(store, params.id),
  ],
  [importEndpoints.save, saveImport],
];
