import type {ShipmentDetail} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {listProofsOfShipment} from '../proofs/proofQueries.ts';
import {listShipmentEvents} from './shipmentEvents.ts';
import {getShipment} from './shipmentQueries.ts';

export async function getShipmentDetail(
  scope: CompanyScope,
  shipmentId: string,
): Promise<ShipmentDetail> {
  return {
    ...(await getShipment(scope, shipmentId)),
    events: await listShipmentEvents(scope, shipmentId),
    proofs: await listProofsOfShipment(scope, shipmentId),
  };
}
