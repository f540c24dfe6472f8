import {
  assertPermission,
  assertShipmentTransition,
  getCancellationPermission,
  type Cancellation,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {cancelPendingStop} from '../routes/stops/cancelPendingStop.ts';

export async function cancelShipment(
  context: CommandContext,
  shipmentId: string,
  cancellation: Cancellation,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  assertShipmentTransition(shipment, 'canceled');
  assertPermission(
    context.actor.role,
    getCancellationPermission(shipment, context.company.maxAttempts),
  );

  await cancelPendingStop(context, shipmentId);
  await transitionShipments(context, [shipment], 'canceled', {
    type: 'canceled',
    details: cancellation,
  });
}
