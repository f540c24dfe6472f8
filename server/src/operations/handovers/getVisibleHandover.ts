import {
  createNotFoundError,
  getScopedClientId,
  redactHandover,
  type Handover,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {getHandover} from './handoverQueries.ts';

/** A client reads only its own items. A handover without one is absent. */
export async function getVisibleHandover(
  context: RequestContext,
  handoverId: string,
): Promise<Handover> {
  const handover = await getHandover(context, handoverId);
  const clientId = getScopedClientId(context.accessScope);
  if (clientId === null) {
    return handover;
  }
  const client = await getClient(context, clientId);
  const shipments = await getShipments(
    context,
    handover.items.map(item => item.shipmentId),
  );
  const ownShipmentIds = shipments
    .filter(shipment => shipment.clientId === clientId)
    .map(shipment => shipment.id);
  const redactedHandover = redactHandover(
    handover,
    ownShipmentIds,
    client.name,
  );
  if (redactedHandover.items.length === 0) {
    throw createNotFoundError('handover', handoverId);
  }
  return redactedHandover;
}
