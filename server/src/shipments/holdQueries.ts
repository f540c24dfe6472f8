import type {Shipment} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, extractColumns} from '../platform/db/query.ts';

export function updateHolds(
  {db, companyId}: CompanyScope,
  shipments: Pick<Shipment, 'id' | 'hold'>[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE shipments SET hold = input.hold
     FROM unnest($2::uuid[], $3::text[]) AS input (id, hold)
     WHERE company_id = $1 AND shipments.id = input.id`,
    [companyId, ...extractColumns(shipments, ['id', 'hold'])],
  );
}

export function updateLastFailureReason(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  reason: string | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET last_failure_reason = $3 WHERE company_id = $1 AND id = $2',
    [companyId, shipmentId, reason],
  );
}
