import type {CompanyScope} from '../platform/context.ts';
import {executeStatement} from '../platform/db/query.ts';

/**
 * Sets `attempts` to the number of failed stops that a driver visited. It runs when a delivery is
 * scanned back and when a pickup's route closes.
 */
export function recountAttempts(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE shipments
     SET attempts = (
       SELECT count(DISTINCT stops.id)
       FROM stops
       JOIN proofs ON proofs.company_id = $1 AND proofs.stop_id = stops.id
       WHERE stops.company_id = $1 AND stops.shipment_id = shipments.id
         AND stops.state = 'failed' AND proofs.kind = 'failed' AND proofs.status = 'applied')
     WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, shipmentIds],
  );
}
