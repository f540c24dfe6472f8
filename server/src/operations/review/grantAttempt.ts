import type {ShipmentWithBoxes} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {executeStatement} from '../../platform/db/query.ts';
import {appendShipmentEvents} from '../../shipments/shipmentEvents.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

/** Leaves exactly one attempt, also when the company has lowered `maxAttempts` since the last one. */
export async function grantAttempt(
  context: CommandContext,
  shipmentId: string,
): Promise<ShipmentWithBoxes> {
  const shipment = await getShipment(context, shipmentId);
  await assertShipmentIsInReview(context, shipmentId, ['max_attempts']);

  const extraAttempts = shipment.attempts + 1 - context.company.maxAttempts;
  await executeStatement(
    context.db,
    'UPDATE shipments SET extra_attempts = $3 WHERE company_id = $1 AND id = $2',
    [context.companyId, shipmentId, extraAttempts],
  );
  await appendShipmentEvents(context, [shipmentId], {type: 'attempt_granted'});
  return {...shipment, extraAttempts};
}
