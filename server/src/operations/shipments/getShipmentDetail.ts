import {
  assertShipmentIsVisible,
  getScopedClientId,
  isAppliedSuccess,
  redactShipment,
  requireRecord,
  type ShipmentDetail,
} from '@tramo/domain';
import {isShipmentSettled} from '../../billing/work/workQueries.ts';
import type {ReadContext} from '../../platform/context.ts';
import {findInstructionLabel} from '../../settings/instructions/instructionQueries.ts';
import {listShipmentEvents} from '../../shipments/eventQueries.ts';
import {findPinVisit} from '../../shipments/pinQueries.ts';
import {listRemainders} from '../../shipments/remainderQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {attachClientStatuses} from '../../shipments/tracking/clientStatusQueries.ts';
import {listTrackingUrls} from '../../shipments/tracking/trackingLinks.ts';
import {listProofsOfShipment} from '../proofs/proofQueries.ts';
import {findCurrentRoute} from '../routes/stops/stopQueries.ts';

/** A client reads only its own shipments, and a redacted form of them. */
export async function getShipmentDetail(
  scope: ReadContext,
  shipmentId: string,
): Promise<ShipmentDetail> {
  const shipment = await getShipment(scope, shipmentId);
  assertShipmentIsVisible(scope.accessScope, shipment);
  const [shipmentWithStatus] = await attachClientStatuses(scope, [shipment]);
  const trackingUrls = await listTrackingUrls(scope, [shipmentId]);
  const proofs = await listProofsOfShipment(scope, shipmentId);
  const appliedProof = proofs.find(isAppliedSuccess);
  const detail = {
    ...requireRecord(shipmentWithStatus, 'shipment', shipmentId),
    trackingUrl: trackingUrls.get(shipmentId) ?? null,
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
    pinVisit: await findPinVisit(scope, shipment),
    isSettled: await isShipmentSettled(scope, shipmentId),
  };
  return getScopedClientId(scope.accessScope) ? redactShipment(detail) : detail;
}
