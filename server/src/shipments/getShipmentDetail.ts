import type {ShipmentDetail} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {queryOptionalRow} from '../db/query.ts';
import {listProofsOfShipment} from '../proofs/proofQueries.ts';
import {isShipmentSettled} from '../settlements/isShipmentSettled.ts';
import {listShipmentEvents} from './shipmentEvents.ts';
import {getShipment} from './shipmentQueries.ts';

function findCurrentRoute(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<ShipmentDetail['route'] | undefined> {
  return queryOptionalRow(
    db,
    `SELECT routes.id, number, date, users.name AS driver_name, seq
     FROM stops
     JOIN routes ON routes.company_id = $1 AND routes.id = route_id
     JOIN users ON users.id = driver_id
     WHERE stops.company_id = $1 AND shipment_id = $2 AND stops.state IN ('pending', 'done', 'failed')
     ORDER BY stops.state = 'pending' DESC, stops.state = 'done' DESC, number DESC
     LIMIT 1`,
    [companyId, shipmentId],
  );
}

export async function getShipmentDetail(
  scope: CompanyScope,
  shipmentId: string,
): Promise<ShipmentDetail> {
  return {
    ...(await getShipment(scope, shipmentId)),
    events: await listShipmentEvents(scope, shipmentId),
    proofs: await listProofsOfShipment(scope, shipmentId),
    route: (await findCurrentRoute(scope, shipmentId)) ?? null,
    isSettled: await isShipmentSettled(scope, shipmentId),
  };
}
