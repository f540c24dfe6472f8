import {
  isShipmentAwaitingDispatch,
  RETURN_STATES,
  ROUTABLE_STATES,
  type NewShipmentEvent,
  type Shipment,
  type ShipmentStatus,
} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {appendShipmentEvents} from '../../../shipments/eventQueries.ts';
import {transitionShipments} from '../../../shipments/transitionShipments.ts';
import {notifyDriverOfShipment} from '../../notifications/notifyDriver.ts';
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

/** Records an `event` that makes the shipment unroutable, and cancels its stop if that has not departed. */
export async function withdrawIfAwaitingDispatch(
  context: CommandContext,
  shipment: Shipment,
  event: NewShipmentEvent,
): Promise<void> {
  if (isShipmentAwaitingDispatch(shipment)) {
    await notifyDriverOfShipment(context, shipment, {type: 'stop_canceled'});
    await withdrawShipment(context, shipment, event);
  } else {
    await appendShipmentEvents(context, [shipment.id], event);
  }
}
