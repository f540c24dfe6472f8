import {
  CLIENT_STATUS_LABELS,
  isAppliedSuccess,
  listMilestones,
  type Locale,
  type Proof,
  type ShipmentDetail,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {describePartialDelivery} from '@/entities/proof/model/describePartialDelivery';
import type {Formatters} from '@/shared/i18n/formatters';

/** Returns the proof that gave the shipment its status, if one did. */
function findDecidingProof({
  clientStatus,
  proofs,
}: ShipmentDetail): Proof | undefined {
  if (clientStatus === 'attempt_failed' || clientStatus === 'on_hold') {
    return proofs
      .filter(({kind, status}) => kind === 'failed' && status === 'applied')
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
  locale: Locale,
  {formatDateTime}: Formatters,
  shipment: ShipmentDetail,
): string {
  const proof = findDecidingProof(shipment);
  const time = proof?.occurredAt ?? listMilestones(shipment)[0]?.occurredAt;

  return [
    `${shipment.trackingCode}: ${CLIENT_STATUS_LABELS[locale][shipment.clientStatus]}`,
    time && formatDateTime(time),
    shipment.clientStatus === 'partly_delivered' &&
      proof &&
      describePartialDelivery(t, proof),
    proof && describeOutcome(t, proof),
    shipment.trackingUrl,
  ]
    .filter(Boolean)
    .join('\n');
}
