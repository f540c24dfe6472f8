import {wasEverDispatched, type ClientShipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';

/** Reads what decides whether a client may change a shipment. */
export async function getClientShipment(
  scope: CompanyScope,
  shipmentId: string,
): Promise<ClientShipment> {
  return {
    ...(await getShipment(scope, shipmentId)),
    wasDispatched: wasEverDispatched(
      await listShipmentEvents(scope, shipmentId),
    ),
  };
}
