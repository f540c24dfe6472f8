import {UNDOABLE_EVENT_TYPES, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

export interface ImportedShipment extends Pick<
  Shipment,
  'id' | 'clientId' | 'clientName'
> {
  isUndoable: boolean;
}

export function listImportedShipments(
  {db, companyId}: CompanyScope,
  importId: string,
): Promise<ImportedShipment[]> {
  return queryRows(
    db,
    `SELECT id, client_id, (SELECT name FROM clients WHERE company_id = $1 AND id = client_id) AS client_name,
            (SELECT bool_and(type = ANY($3)) FROM shipment_events WHERE company_id = $1 AND shipment_id = shipments.id)
              AS is_undoable
     FROM shipments
     WHERE company_id = $1 AND import_id = $2`,
    [companyId, importId, UNDOABLE_EVENT_TYPES],
  );
}

export function updateShipmentClients(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
  clientId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET client_id = $3 WHERE company_id = $1 AND id = ANY($2)',
    [companyId, shipmentIds, clientId],
  );
}

/** Deletes shipments that were never routed, with their boxes and history. */
export function deleteShipments(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `WITH deleted_boxes AS (DELETE FROM boxes WHERE company_id = $1 AND shipment_id = ANY($2)),
          deleted_events AS (DELETE FROM shipment_events WHERE company_id = $1 AND shipment_id = ANY($2)),
          deleted_aliases AS (DELETE FROM scan_aliases WHERE company_id = $1 AND shipment_id = ANY($2)),
          deleted_shipments AS (DELETE FROM shipments WHERE company_id = $1 AND id = ANY($2) RETURNING creation_order)
     DELETE FROM shipment_search
     WHERE company_id = $1 AND creation_order = ANY(ARRAY(SELECT creation_order FROM deleted_shipments))`,
    [companyId, shipmentIds],
  );
}
