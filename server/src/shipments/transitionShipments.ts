import {
  assertShipmentTransition,
  type ShipmentState,
  type ShipmentStatus,
} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {executeStatement} from '../platform/db/query.ts';
import {appendShipmentEvents, type NewShipmentEvent} from './shipmentEvents.ts';

/** The only writer of `shipments.state`. The event's type defaults to `nextState`. */
export async function transitionShipments(
  context: CommandContext,
  shipments: ShipmentStatus[],
  nextState: ShipmentState,
  event: Partial<NewShipmentEvent> = {},
): Promise<void> {
  if (shipments.length === 0) {
    return;
  }
  shipments.forEach(shipment => assertShipmentTransition(shipment, nextState));

  const shipmentIds = shipments.map(shipment => shipment.id);
  await executeStatement(
    context.db,
    'UPDATE shipments SET state = $3, state_changed_at = $4 WHERE company_id = $1 AND id = ANY($2)',
    [context.companyId, shipmentIds, nextState, context.now],
  );
  await appendShipmentEvents(context, shipmentIds, {type: nextState, ...event});
}
