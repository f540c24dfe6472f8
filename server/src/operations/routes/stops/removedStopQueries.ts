import type {CompanyScope} from '../../../platform/context.ts';
import {executeStatement, extractColumns} from '../../../platform/db/query.ts';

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
