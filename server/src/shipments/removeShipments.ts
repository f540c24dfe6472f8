import type {CommandContext} from '../platform/context.ts';
import {deleteShipments} from './importedShipmentQueries.ts';

/** Call it before the shipments are deleted or change client, because the webhook is built from their rows. */
export function notifyClientsOfRemoval(
  context: CommandContext,
  shipmentIds: string[],
): Promise<void> {
  return context.dependencies.enqueueWebhooks(context, shipmentIds, {
    type: 'removed',
  });
}

/** Undoes the creation of shipments that were never routed. */
export async function removeShipments(
  context: CommandContext,
  shipmentIds: string[],
): Promise<void> {
  await notifyClientsOfRemoval(context, shipmentIds);
  await deleteShipments(context, shipmentIds);
  context.publishChange({type: 'shipments_changed'});
}
