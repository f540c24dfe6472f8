import {
  assertShipmentTransition,
  type NewShipmentEvent,
  type ShipmentState,
  type ShipmentStatus,
} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {appendShipmentEvents} from './eventQueries.ts';
import {updateShipmentStates} from './shipmentQueries.ts';

/** Every change of state goes through here, so that it is checked and has an event. */
export async function transitionShipments(
  context: CommandContext,
  shipments: ShipmentStatus[],
  nextState: ShipmentState,
  event: NewShipmentEvent | Pick<NewShipmentEvent, 'route' | 'occurredAt'> = {},
): Promise<void> {
  if (shipments.length === 0) {
    return;
  }
  shipments.forEach(shipment => assertShipmentTransition(shipment, nextState));

  const shipmentIds = shipments.map(shipment => shipment.id);
  await updateShipmentStates(
    context,
    shipmentIds,
    nextState,
    new Date(event.occurredAt ?? context.now),
  );
  await appendShipmentEvents(context, shipmentIds, {type: nextState, ...event});
}
