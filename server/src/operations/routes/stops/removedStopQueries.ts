import type {CompanyScope} from '../../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryOptionalRow,
} from '../../../platform/db/query.ts';

interface RemovedStop {
  shipmentId: string;
  /** The number that may be written on its boxes, which no other stop takes. Null for a stop of a draft. */
  seq: number | null;
  isLeftBehind: boolean;
}

export function insertRemovedStops(
  {db, companyId}: CompanyScope,
  routeId: string,
  stops: RemovedStop[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO removed_stops (company_id, route_id, shipment_id, seq, is_left_behind)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::int[], $5::boolean[])`,
    [
      companyId,
      routeId,
      ...extractColumns(stops, ['shipmentId', 'seq', 'isLeftBehind']),
    ],
  );
}

export function deleteRemovedStopNumbers(
  {db, companyId}: CompanyScope,
  routeId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE removed_stops SET seq = NULL WHERE company_id = $1 AND route_id = $2',
    [companyId, routeId],
  );
}

function findLastRemoval(
  {db, companyId}: CompanyScope,
  routeId: string,
  shipmentId: string,
): Promise<RemovedStop | undefined> {
  return queryOptionalRow(
    db,
    `SELECT shipment_id, seq, is_left_behind FROM removed_stops
     WHERE company_id = $1 AND route_id = $2 AND shipment_id = $3
     ORDER BY creation_order DESC
     LIMIT 1`,
    [companyId, routeId, shipmentId],
  );
}

export async function isStopLeftBehind(
  scope: CompanyScope,
  routeId: string,
  shipmentId: string,
): Promise<boolean> {
  const removal = await findLastRemoval(scope, routeId, shipmentId);
  return removal?.isLeftBehind ?? false;
}

/** Moves the number that the shipment's last removal reserved, if any, to its pending stop, and returns it. */
export async function updateRestoredStop(
  scope: CompanyScope,
  routeId: string,
  shipmentId: string,
): Promise<number | null> {
  const removal = await findLastRemoval(scope, routeId, shipmentId);
  const seq = removal?.seq ?? null;
  await executeStatement(
    scope.db,
    `WITH deleted AS (DELETE FROM removed_stops WHERE company_id = $1 AND shipment_id = $2 AND route_id = $4 AND seq = $3)
     UPDATE stops SET seq = coalesce($3, seq) WHERE company_id = $1 AND shipment_id = $2 AND state = 'pending'`,
    [scope.companyId, shipmentId, seq, routeId],
  );
  return seq;
}
