import {
  ROUTABLE_STATES,
  RETURN_STATES,
  type NewShipmentEvent,
  type ShipmentStatus,
} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {transitionShipments} from '../../../shipments/transitionShipments.ts';
import {cancelPendingStop} from './cancelPendingStop.ts';

/**
 * Takes a shipment that is routed, loaded or out off its route, without counting an attempt.
 * The driver holds its loaded boxes until they are scanned.
 */
export async function withdrawShipment(
  context: CommandContext,
  shipment: ShipmentStatus,
  event: NewShipmentEvent,
): Promise<void> {
  const nextStates = shipment.state === 'out' ? RETURN_STATES : ROUTABLE_STATES;
  await cancelPendingStop(context, shipment.id);
  await transitionShipments(
    context,
    [shipment],
    nextStates[shipment.type],
    event,
  );
}
