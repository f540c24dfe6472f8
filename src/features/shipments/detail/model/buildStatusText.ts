import {
  countDeliveredBoxes,
  isAppliedSuccess,
  type Proof,
  type ShipmentDetail,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import type {Formatters} from '@/shared/i18n/formatters';

/** Returns the proof that put the shipment in its current state, if one did. */
function findDecidingProof({
  state,
  proofs,
  route,
}: ShipmentDetail): Proof | undefined {
  if (state === 'failed' || state === 'returned') {
    return proofs
      .filter(
        proof =>
          proof.kind === 'failed' &&
          proof.status === 'applied' &&
          proof.routeId === route?.id,
      )
      .at(-1);
  }
  return proofs.find(isAppliedSuccess);
}

function describeOutcome(
  t: TFunction,
  {kind, reason, isLeftAtDoor, receiverName: name}: Proof,
): string | null {
  if (kind === 'failed') {
    return t('shipmentDetail.failureReason', {reason});
  }
  if (isLeftAtDoor) {
    return t('building.leftAtDoor');
  }
  return (
    name &&
    t(
      kind === 'picked'
        ? 'shipmentDetail.handedOverBy'
        : 'shipmentDetail.receivedBy',
      {name},
    )
  );
}

/** Returns a short answer to a client who asks about the shipment. */
export function buildStatusText(
  t: TFunction,
  {formatDateTime}: Formatters,
  shipment: ShipmentDetail,
): string {
  const proof = findDecidingProof(shipment);
  const time =
    proof?.occurredAt ??
    shipment.events.filter(event => event.type === shipment.state).at(-1)
      ?.occurredAt ??
    shipment.events.at(-1)?.occurredAt;

  return [
    `${shipment.trackingCode}: ${t(`shipmentEvent.${shipment.state}`)}`,
    time && formatDateTime(time),
    proof?.undeliveredBoxes.length &&
      t('partialDelivery.delivered', {
        count: countDeliveredBoxes(proof),
        total: proof.snapshot.boxCount,
      }),
    proof && describeOutcome(t, proof),
  ]
    .filter(Boolean)
    .join('\n');
}
