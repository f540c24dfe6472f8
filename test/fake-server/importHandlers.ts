import {
  assertImportHasNoErrors,
  assertImportIsInReview,
  flagDuplicateRows,
  importEndpoints,
  parseImportRows,
  summarizeImportRows,
} from '@tramo/domain';
import {readManifest} from '@tramo/server/imports/readManifest.ts';
import {addShipment, getUsedCodes} from './shipmentHandlers.ts';

function checkRows(store, {clientId, cellsByRow}) {
  return flagDuplicateRows(
    parseImportRows(clientId, cellsByRow),
    getUsedCodes(store),
  );
}

function createImport({store}, {body: {clientId}, file}) {
  const batch = {
    clientId,
    clientName: store.clients.getRecord(clientId).name,
    fileName: file.name,
    state: 'review',
    savedCount: 0,
    cellsByRow: readManifest(file.bytes),
  };
  return store.imports.saveRecord({
    ...batch,
    ...summarizeImportRows(checkRows(store, batch)),
  });
}

function saveImport({store}, {params, body}) {
  const batch = store.imports.getRecord(params.id);
  assertImportIsInReview(batch);
  const rows = checkRows(store, batch);
  if (!body.skipInvalid) {
    assertImportHasNoErrors(rows.flatMap(row => row.errors));
  }
  const shipments = rows
    .flatMap(row => row.shipment ?? [])
    .map(fields => addShipment(store, fields));
  return Object.assign(batch, {state: 'saved', savedCount: shipments.length});
}

export const importHandlers = [
  [importEndpoints.create, createImport],
  [
    importEndpoints.get,
    ({store}, {params}) => store.imports.getRecord(params.id),
  ],
  [importEndpoints.save, saveImport],
];
