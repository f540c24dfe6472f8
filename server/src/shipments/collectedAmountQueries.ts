import type {CompanyScope} from '../platform/context.ts';
import {executeStatement} from '../platform/db/query.ts';

/** Adds the signed `difference` to the shipment's `collectedAmount`. */
export function updateCollectedAmount(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  difference: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET collected_amount = nullif(coalesce(collected_amount, 0) + $3, 0) WHERE company_id = $1 AND id = $2',
    [companyId, shipmentId, difference],
  );
}
