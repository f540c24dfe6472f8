import type {Shipment, ShipmentDetail} from '@tramo/domain';
import {isShipmentSettled} from '../../billing/settlements/isShipmentSettled.ts';
import type {CompanyScope} from '../../platform/context.ts';
import {queryOptionalRow} from '../../platform/db/query.ts';
import {listShipmentEvents} from '../../shipments/shipmentEvents.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {listProofsOfShipment} from '../proofs/proofQueries.ts';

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

async function findInstructionLabel(
  {db, companyId}: CompanyScope,
  {instructionId, clientId}: Shipment,
): Promise<string | null> {
  const instruction = await queryOptionalRow<{label: string}>(
    db,
    `SELECT label FROM instructions
     WHERE company_id = $1
       AND id = coalesce($2, (SELECT default_instruction_id FROM clients WHERE company_id = $1 AND id = $3))`,
    [companyId, instructionId, clientId],
  );
  return instruction?.label ?? null;
}

export async function getShipmentDetail(
  scope: CompanyScope,
  shipmentId: string,
): Promise<ShipmentDetail> {
  const shipment = await getShipment(scope, shipmentId);
  return {
    ...shipment,
    instructionLabel: await findInstructionLabel(scope, shipment),
    events: await listShipmentEvents(scope, shipmentId),
    proofs: await listProofsOfShipment(scope, shipmentId),
    route: (await findCurrentRoute(scope, shipmentId)) ?? null,
    isSettled: await isShipmentSettled(scope, shipmentId),
  };
}
