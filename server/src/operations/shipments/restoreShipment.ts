import {
  assertPermission,
  assertShipmentIsCanceled,
  DomainError,
  getRestoration,
  getRestorationPermission,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {hasVoidedPickup} from '../../shipments/pickupDeliveryQueries.ts';
import {
  getShipment,
  updateAttemptCounts,
} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {findCollector} from './findCollector.ts';

/** A delivery cannot be opened again once the pickup of its boxes is voided. */
export async function assertPickupIsNotVoided(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  if (await hasVoidedPickup(context, shipmentId)) {
    throw new DomainError(
      'pickup_voided',
      `Cannot restore delivery ${shipmentId}: the pickup of its boxes was voided`,
    );
  }
}

export async function restoreShipment(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  assertShipmentIsCanceled(shipment);
  assertPermission(context.actor.role, getRestorationPermission(shipment));
  await assertPickupIsNotVoided(context, shipmentId);
  const {state, boxes} = getRestoration(
    shipment,
    await findCollector(context, shipmentId),
  );

  await updateBoxes(context, boxes);
  await transitionShipments(context, [shipment], state, {type: 'restored'});
  // A failure just before the cancellation is not counted yet. The scan of a returned delivery will count it.
  if (state !== 'returned') {
    await updateAttemptCounts(context, [shipmentId]);
  }
}
