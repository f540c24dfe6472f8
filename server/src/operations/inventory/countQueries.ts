import {
  requireRecord,
  type Box,
  type CountDifferenceType,
  type InventoryCount,
  type PageQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../platform/db/query.ts';

// The argument `userId` of each fragment is an SQL expression, such as '$2'.

interface DifferenceRow {
  id: string;
  code: string;
  boxId: string | null;
  shipmentId: string | null;
}

function buildStartTime(userId: string): string {
  return `(SELECT min(scanned_at) FROM count_scans WHERE company_id = $1 AND user_id = ${userId})`;
}

/** A box that Receiving scans during the count is not missing, although it may go to a shelf that is already counted. */
function buildMissingBoxes(userId: string): string {
  return `(
    SELECT id, barcode AS code, id AS box_id, shipment_id, number
    FROM boxes
    WHERE company_id = $1 AND state = 'in_warehouse' AND (received_at > ${buildStartTime(userId)}) IS NOT TRUE
      AND NOT EXISTS (SELECT FROM count_scans WHERE company_id = $1 AND user_id = ${userId} AND box_id = boxes.id)
  ) missing_boxes`;
}

/** A scan stays unexpected until its box changes state, or its unknown code is given to a box. */
function buildUnexpectedScans(userId: string): string {
  return `(
    SELECT count_scans.id, code, box_id, shipment_id
    FROM count_scans
    LEFT JOIN boxes ON boxes.company_id = $1 AND boxes.id = box_id
    WHERE count_scans.company_id = $1 AND user_id = ${userId} AND box_state IS DISTINCT FROM 'in_warehouse'
      AND CASE
        WHEN box_id IS NOT NULL THEN boxes.state = box_state
        ELSE NOT EXISTS (SELECT FROM boxes WHERE company_id = $1 AND upper(barcode) = upper(code))
         AND NOT EXISTS (SELECT FROM scan_aliases WHERE company_id = $1 AND lookup_key = upper(code))
      END
  ) unexpected_scans`;
}

export function getInventoryCount({
  db,
  companyId,
  actor,
}: RequestContext): Promise<InventoryCount> {
  return queryRow(
    db,
    `SELECT ${buildStartTime('$2')} AS started_at,
            (SELECT count(*) FROM boxes WHERE company_id = $1 AND state = 'in_warehouse') AS total_box_count,
            (SELECT count(*) FROM ${buildMissingBoxes('$2')}) AS missing_box_count,
            (SELECT count(*) FROM ${buildUnexpectedScans('$2')}) AS unexpected_box_count`,
    [companyId, actor.id],
  );
}

/** Returns the rows for `createPage`: missing boxes by shipment, or unexpected scans with the latest first. */
export function listDifferenceRows(
  {db, companyId, actor}: RequestContext,
  type: CountDifferenceType,
  {cursor, limit}: PageQuery,
): Promise<DifferenceRow[]> {
  const source = {
    missing: `${buildMissingBoxes('$2')}
      WHERE $3::uuid IS NULL
         OR (shipment_id, number) > (SELECT shipment_id, number FROM boxes WHERE company_id = $1 AND id = $3)
      ORDER BY shipment_id, number`,
    unexpected: `${buildUnexpectedScans('$2')} WHERE $3::uuid IS NULL OR id < $3 ORDER BY id DESC`,
  }[type];
  return queryRows(
    db,
    `SELECT id, code, box_id, shipment_id FROM ${source} LIMIT $4 + 1`,
    [companyId, actor.id, cursor, limit],
  );
}

/** `isRepeat` is true when the count already has the code, with its box in the same state. */
export async function upsertCountScan(
  {db, companyId, actor, now}: RequestContext,
  code: string,
  box: Box | null,
): Promise<{isRepeat: boolean}> {
  const writtenRow = await queryOptionalRow(
    db,
    `INSERT INTO count_scans (company_id, user_id, code, box_id, box_state, scanned_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, md5(upper(code))) DO UPDATE SET box_id = $4, box_state = $5
       WHERE count_scans.box_state IS DISTINCT FROM $5
     RETURNING id`,
    [companyId, actor.id, code, box?.id, box?.state, now],
  );
  return {isRepeat: writtenRow === undefined};
}

export async function deleteCountScan(
  {db, companyId, actor}: RequestContext,
  scanId: string,
): Promise<void> {
  const deletedRow = await queryOptionalRow(
    db,
    'DELETE FROM count_scans WHERE company_id = $1 AND user_id = $2 AND id = $3 RETURNING id',
    [companyId, actor.id, scanId],
  );
  requireRecord(deletedRow, 'count scan', scanId);
}

export function deleteCountScans({
  db,
  companyId,
  actor,
}: RequestContext): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM count_scans WHERE company_id = $1 AND user_id = $2',
    [companyId, actor.id],
  );
}
