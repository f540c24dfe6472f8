import type {ClientShipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {findCurrentRoute} from '../routes/stops/stopQueries.ts';

/** Reads what decides whether a client may change a shipment. */
export async function getClientShipment(
  scope: CompanyScope,
  shipmentId: string,
): Promise<ClientShipment> {
  return {
    ...(await getShipment(scope, shipmentId)),
    hasStop: (await findCurrentRoute(scope, shipmentId)) !== undefined,
  };
}
