import {
  getElement,
  MAX_BOX_COUNT,
  requireRecord,
  type Box,
  type BoxHolder,
  type BoxQuery,
  type Page,
  type Shipment,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  extractColumns,
  queryRows,
  queryFilteredRows,
} from '../../platform/db/query.ts';

const SELECT_BOXES = `
  SELECT id, shipment_id, number, barcode, bound_code, state, received_at, loaded_at, label_printed,
         (SELECT json_build_object('driverId', users.id, 'driverName', name, 'routeId', holder_route_id)
          FROM users WHERE users.id = holder_driver_id) AS holder
  FROM boxes`;

/** The columns of a `MissingBox`, from `boxes` joined with `shipments`. */
export const MISSING_BOX_COLUMNS = `
  boxes.id, boxes.shipment_id, boxes.number, barcode, shipments.type, tracking_code, recipient_name, box_count`;

export function listBoxesOfShipments(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<Box[]> {
  return queryRows(
    db,
    `${SELECT_BOXES} WHERE company_id = $1 AND shipment_id = ANY($2) ORDER BY number`,
    [companyId, shipmentIds],
  );
}

export async function listBoxes(
  {db, companyId}: CompanyScope,
  {shipmentId, routeId, cursor, limit}: BoxQuery,
): Promise<Page<Box>> {
  const rows = await queryFilteredRows<Box>(
    db,
    `${SELECT_BOXES}
     WHERE company_id = $1
       AND ($2::uuid IS NULL OR shipment_id = $2)
       AND ($3::uuid IS NULL
            OR shipment_id = ANY(ARRAY(SELECT shipment_id FROM stops WHERE company_id = $1 AND route_id = $3)))
       AND ($4::uuid IS NULL
            OR (shipment_id, number) > (SELECT shipment_id, number FROM boxes WHERE company_id = $1 AND id = $4))
     ORDER BY shipment_id, number
     LIMIT $5 + 1`,
    [companyId, shipmentId, routeId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** Returns the boxes in the order of `boxIds`, or throws `not_found` for the first absent one. */
export async function getBoxes(
  {db, companyId}: CompanyScope,
  boxIds: string[],
): Promise<Box[]> {
  const boxes = await queryRows<Box>(
    db,
    `${SELECT_BOXES} WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, boxIds],
  );
  const boxesById = new Map(boxes.map(box => [box.id, box]));
  return boxIds.map(id => requireRecord(boxesById.get(id), 'box', id));
}

export async function getBox(scope: CompanyScope, boxId: string): Promise<Box> {
  return getElement(await getBoxes(scope, [boxId]), 0);
}

export function insertBoxes(
  {db, companyId}: CompanyScope,
  boxes: Pick<Box, 'shipmentId' | 'number' | 'barcode'>[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO boxes (company_id, shipment_id, number, barcode)
     SELECT $1, * FROM unnest($2::uuid[], $3::int[], $4::text[])`,
    [companyId, ...extractColumns(boxes, ['shipmentId', 'number', 'barcode'])],
  );
}

/** Writes the mutable fields of `boxes`. `arrived_at` keeps the first receipt, until it is undone. */
export function updateBoxes(
  {db, companyId}: CompanyScope,
  boxes: Box[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE boxes
     SET state = input.state, bound_code = input.bound_code, received_at = input.received_at,
         loaded_at = input.loaded_at, label_printed = input.label_printed,
         arrived_at = CASE WHEN input.received_at IS NOT NULL THEN coalesce(arrived_at, input.received_at) END,
         holder_driver_id = (holder ->> 'driverId')::uuid, holder_route_id = (holder ->> 'routeId')::uuid
     FROM unnest($2::uuid[], $3::text[], $4::text[], $5::timestamptz[], $6::timestamptz[], $7::boolean[], $8::jsonb[])
       AS input (id, state, bound_code, received_at, loaded_at, label_printed, holder)
     WHERE boxes.company_id = $1 AND boxes.id = input.id`,
    [
      companyId,
      ...extractColumns(boxes, [
        'id',
        'state',
        'boundCode',
        'receivedAt',
        'loadedAt',
        'labelPrinted',
        'holder',
      ]),
    ],
  );
}

/** Clears the load scans of the shipments' boxes, so that the next load audit needs its own. Their holders stay. */
export function deleteLoadScans(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE boxes SET loaded_at = NULL
     WHERE company_id = $1 AND shipment_id = ANY($2) AND state = 'on_vehicle'`,
    [companyId, shipmentIds],
  );
}

/** Transfers to `holder` those of the shipments' boxes that are on a vehicle. */
export function updateBoxHolders(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
  {driverId, routeId}: Omit<BoxHolder, 'driverName'>,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE boxes SET holder_driver_id = $3, holder_route_id = $4
     WHERE company_id = $1 AND shipment_id = ANY($2) AND state = 'on_vehicle'`,
    [companyId, shipmentIds, driverId, routeId],
  );
}

/** Transfers the boxes on a route's vehicle to `driverId`, and returns the ids of their shipments. */
export async function updateVehicleDriver(
  {db, companyId}: CompanyScope,
  routeId: string,
  driverId: string,
): Promise<string[]> {
  const rows = await queryRows<Pick<Box, 'shipmentId'>>(
    db,
    'UPDATE boxes SET holder_driver_id = $3 WHERE company_id = $1 AND holder_route_id = $2 RETURNING shipment_id',
    [companyId, routeId, driverId],
  );
  return [...new Set(rows.map(row => row.shipmentId))];
}

/** Numbers `boxes` from 1 in that order, as boxes of `shipmentId`. They must include all that it has. */
export async function updateBoxShipment(
  {db, companyId}: CompanyScope,
  boxes: Box[],
  shipmentId: string,
): Promise<void> {
  // Uniqueness is checked per row, so the numbers pass through an unused range.
  for (const offset of [MAX_BOX_COUNT, 0]) {
    await executeStatement(
      db,
      `UPDATE boxes SET shipment_id = $3, number = array_position($2::uuid[], id) + $4
       WHERE company_id = $1 AND id = ANY($2)`,
      [companyId, boxes.map(box => box.id), shipmentId, offset],
    );
  }
}

export function updateBarcodes(
  {db, companyId}: CompanyScope,
  boxes: Pick<Box, 'id' | 'barcode'>[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE boxes SET barcode = input.barcode, label_printed = false
     FROM unnest($2::uuid[], $3::text[]) AS input (id, barcode)
     WHERE boxes.company_id = $1 AND boxes.id = input.id AND boxes.barcode <> input.barcode`,
    [companyId, ...extractColumns(boxes, ['id', 'barcode'])],
  );
}

export function updateBoundCodes(
  {db, companyId}: CompanyScope,
  bindings: {boxId: string; code: string}[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE boxes SET bound_code = input.code
     FROM unnest($2::uuid[], $3::text[]) AS input (id, code)
     WHERE boxes.company_id = $1 AND boxes.id = input.id`,
    [companyId, ...extractColumns(bindings, ['boxId', 'code'])],
  );
}

/** Leaves `keptBoxCount` boxes, numbered from 1. It deletes the expected boxes first and the received ones last. */
export async function deleteSurplusBoxes(
  {db, companyId}: CompanyScope,
  {id, boxCount}: Shipment,
  keptBoxCount: number,
): Promise<void> {
  // Uniqueness is checked per row, so the numbers pass through an unused range.
  await executeStatement(
    db,
    'UPDATE boxes SET number = number + $3 WHERE company_id = $1 AND shipment_id = $2',
    [companyId, id, boxCount],
  );
  await executeStatement(
    db,
    `WITH sorted AS (
       SELECT id, row_number() OVER (
         ORDER BY state <> 'in_warehouse', state = 'expected', state = 'missing', received_at IS NULL, number) AS number
       FROM boxes
       WHERE company_id = $1 AND shipment_id = $2
     ),
     deleted AS (DELETE FROM boxes WHERE company_id = $1 AND id IN (SELECT id FROM sorted WHERE number > $3))
     UPDATE boxes SET number = sorted.number
     FROM sorted
     WHERE company_id = $1 AND boxes.id = sorted.id AND sorted.number <= $3`,
    [companyId, id, keptBoxCount],
  );
}
