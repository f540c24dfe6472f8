import {
  getClientStatus,
  WEBHOOK_TYPES_BY_EVENT,
  type PublishedEvent,
} from '@tramo/domain';
import type {TimedScope} from '../../platform/context.ts';
import {insertDeliveries, listSubscribedShipments} from './deliveryQueries.ts';
import {scheduleSending} from './sendWebhooks.ts';

/** Call it when the shipments are final: a client's status depends on a hold or a reason that is written after the event. */
export async function enqueueWebhooks(
  scope: TimedScope,
  shipmentIds: string[],
  event: PublishedEvent,
): Promise<void> {
  const type = WEBHOOK_TYPES_BY_EVENT[event.type];
  if (!type) {
    return;
  }
  const shipments = await listSubscribedShipments(scope, shipmentIds);
  if (shipments.length === 0) {
    return;
  }

  const occurredAt = new Date(event.occurredAt ?? scope.now).toISOString();
  await insertDeliveries(
    scope,
    shipments.map(({webhookId, facts, ...fields}) => ({
      webhookId,
      type,
      shipment: {...fields, clientStatus: getClientStatus(facts), occurredAt},
    })),
  );
  await scheduleSending(
    scope,
    shipments.map(shipment => shipment.webhookId),
  );
}
