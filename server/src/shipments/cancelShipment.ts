import {
  assertPermission,
  assertShipmentTransition,
  getCancellationPermission,
  type Cancellation,
} from '@tramo/domain';
import type {CommandContext} from '../context.ts';
import {cancelPendingStop} from '../stops/cancelPendingStop.ts';
import {getShipment} from './shipmentQueries.ts';
import {transitionShipments} from './transitionShipments.ts';

export async function cancelShipment(
  context: CommandContext,
  shipmentId: string,
  cancellation: Cancellation,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  assertShipmentTransition(shipment, 'canceled');
  assertPermission(
    context.user.role,
    getCancellationPermission(shipment, context.company.maxAttempts),
  );

  await cancelPendingStop(context, shipmentId);
  await transitionShipments(context, [shipment], 'canceled', {
    details: cancellation,
  });
}
