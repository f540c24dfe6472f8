import {isAppliedSuccess, type ShipmentDetail} from '@tramo/domain';
import {isShipmentSettled} from '../../billing/work/workQueries.ts';
import type {CompanyScope} from '../../platform/context.ts';
import {findInstructionLabel} from '../../settings/instructions/instructionQueries.ts';
import {listShipmentEvents} from '../../shipments/eventQueries.ts';
import {listRemainders} from '../../shipments/remainderQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {listProofsOfShipment} from '../proofs/proofQueries.ts';
import {findCurrentRoute} from '../routes/stops/stopQueries.ts';

export async function getShipmentDetail(
  scope: CompanyScope,
  shipmentId: string,
): Promise<ShipmentDetail> {
  const shipment = await getShipment(scope, shipmentId);
  const proofs = await listProofsOfShipment(scope, shipmentId);
  const appliedProof = proofs.find(isAppliedSuccess);
  return {
    ...shipment,
    instructionLabel: appliedProof
      ? appliedProof.snapshot.instructionLabel
      : await findInstructionLabel(scope, shipment),
    events: await listShipmentEvents(scope, shipmentId),
    proofs,
    remainders: await listRemainders(
      scope,
      proofs.map(proof => proof.id),
    ),
    route: (await findCurrentRoute(scope, shipmentId)) ?? null,
    isSettled: await isShipmentSettled(scope, shipmentId),
  };
}
