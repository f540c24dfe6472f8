import {
  getElement,
  groupBy,
  requireRecord,
  type Shipment,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {queryRows} from '../platform/db/query.ts';
import {listBoxesOfShipments} from './boxes/boxQueries.ts';

/** Selects `Shipment` rows from `shipments`; append the conditions. */
export const SELECT_SHIPMENTS = `
  SELECT shipments.id, client_id, clients.name AS client_name, type, tracking_code, recipient_name, phone,
         address_text, postal_code, lat, lng, precision, weight_lb, volume_ft3, box_count, instruction_id,
         zone_id, zones.name AS zone_name, notes, service_date, state, attempts, extra_attempts, created_at
  FROM shipments
  JOIN clients ON clients.company_id = shipments.company_id AND clients.id = client_id
  LEFT JOIN zones ON zones.company_id = shipments.company_id AND zones.id = zone_id`;

export async function attachBoxes(
  scope: CompanyScope,
  shipments: Shipment[],
): Promise<ShipmentWithBoxes[]> {
  const boxes = await listBoxesOfShipments(
    scope,
    shipments.map(shipment => shipment.id),
  );
  const boxesByShipmentId = groupBy(boxes, box => box.shipmentId);
  return shipments.map(shipment => ({
    ...shipment,
    boxes: boxesByShipmentId.get(shipment.id) ?? [],
  }));
}

/** Returns the shipments in the order of `shipmentIds`, or throws `not_found` for the first absent one. */
export async function getShipments(
  scope: CompanyScope,
  shipmentIds: string[],
): Promise<ShipmentWithBoxes[]> {
  const rows = await queryRows<Shipment>(
    scope.db,
    `${SELECT_SHIPMENTS} WHERE shipments.company_id = $1 AND shipments.id = ANY($2)`,
    [scope.companyId, shipmentIds],
  );
  const shipmentsById = new Map(rows.map(shipment => [shipment.id, shipment]));
  return attachBoxes(
    scope,
    shipmentIds.map(id => requireRecord(shipmentsById.get(id), 'shipment', id)),
  );
}

export async function getShipment(
  scope: CompanyScope,
  shipmentId: string,
): Promise<ShipmentWithBoxes> {
  return getElement(await getShipments(scope, [shipmentId]), 0);
}

/** Returns those of the normalized `codes` that are already a tracking code or a barcode. */
export async function findUsedCodes(
  {db, companyId}: CompanyScope,
  codes: string[],
): Promise<Set<string>> {
  const rows = await queryRows<{code: string}>(
    db,
    `SELECT upper(tracking_code) AS code FROM shipments WHERE company_id = $1 AND upper(tracking_code) = ANY($2)
     UNION
     SELECT upper(barcode) FROM boxes WHERE company_id = $1 AND upper(barcode) = ANY($2)`,
    [companyId, codes],
  );
  return new Set(rows.map(row => row.code));
}
