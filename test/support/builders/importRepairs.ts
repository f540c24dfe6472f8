import {importEndpoints, shipmentEndpoints} from '@tramo/domain';
import {uploadFile} from './imports.ts';
import {getShipment, listItems} from './shipments.ts';

export function editImportRow(company, {id}, row, body) {
  return company.dispatcher.request(importEndpoints.updateRow, {
    params: {id, row},
    body,
  });
}

export function saveBatch(company, {id}) {
  return company.dispatcher.request(importEndpoints.save, {
    params: {id},
    body: {},
  });
}

/** Uploads and saves `file`. Returns the batch, and its shipments in row order. */
export async function createSavedImport(company, file, fields = {}) {
  const batch = await saveBatch(
    company,
    await uploadFile(company, file, fields),
  );
  const items = await listItems(company, shipmentEndpoints.list);
  const shipments = await Promise.all(
    items
      .filter(({importId}) => importId === batch.id)
      .reverse()
      .map(shipment => getShipment(company, shipment)),
  );
  return {batch, shipments};
}
