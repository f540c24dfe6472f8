import {
  canHoldForClient,
  canHoldForOffice,
  createShipmentStateError,
  type Shipment,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {findNextStep} from '../../settings/failure-reasons/failureReasonQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {
  updateHolds,
  updateLastFailureReason,
} from '../../shipments/holdQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {withdrawIfAwaitingDispatch} from '../routes/stops/withdrawShipment.ts';

/** Records why a visit failed, and holds the shipment for the office when that reason's `nextStep` is `hold`. */
export async function applyFailureReason(
  context: CommandContext,
  shipmentId: string,
  reason: string,
): Promise<void> {
  await updateLastFailureReason(context, shipmentId, reason);
  if ((await findNextStep(context, reason)) !== 'hold') {
    return;
  }
  const shipment = await getShipment(context, shipmentId);
  if (!canHoldForOffice(shipment)) {
    return;
  }

  // A failure that was saved offline can arrive after the shipment has joined its next route.
  await withdrawIfAwaitingDispatch(context, shipment, {
    type: 'held',
    details: {reason},
  });
  await updateHolds(context, [{id: shipmentId, hold: 'for_office'}]);
}

/** Does nothing for a shipment without a hold. */
export async function releaseHold(
  context: CommandContext,
  {id, hold}: Shipment,
): Promise<void> {
  if (hold !== null) {
    await updateHolds(context, [{id, hold: null}]);
    await appendShipmentEvents(context, [id], {type: 'hold_released'});
  }
}

export async function holdForClient(
  context: CommandContext,
  shipment: Shipment,
): Promise<void> {
  const {id, hold} = shipment;
  if (!canHoldForClient(shipment)) {
    throw createShipmentStateError(
      shipment,
      `Cannot change hold=${hold} to for_client`,
    );
  }
  await updateHolds(context, [{id, hold: 'for_client'}]);
  await appendShipmentEvents(context, [id], {type: 'held_for_client'});
}
