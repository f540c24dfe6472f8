import type {ShipmentEvent} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

function describeDetails(
  t: TFunction,
  {type, details}: ShipmentEvent,
): string | undefined {
  switch (type) {
    case 'zone_changed':
      return details.zoneName ?? t('shipment.noZone');
    case 'box_received':
    case 'box_set_aside':
    case 'box_missing':
    case 'receipt_undone':
      return t('shipment.boxNumber', {number: details.boxNumber});
    case 'boxes_written_off':
      return details.boxNumbers
        .map(number => t('shipment.boxNumber', {number}))
        .join(', ');
    case 'canceled':
      return joinDetails(
        details.reason && t(`cancellation.reasons.${details.reason}`),
        details.receiverName,
      );
    case 'handed_over':
      return joinDetails(
        t(`handover.${details.recipientType}.title`),
        details.receiverName,
      );
    case 'held':
      return t('shipmentDetail.failureReason', {reason: details.reason});
    case 'handover_voided':
    case 'office_proof':
    case 'payment_collected':
    case 'payment_reversed':
    case 'payment_skipped':
      return details.reason;
    case 'proof_voided':
      return details.isUndo ? t('proofUndo.status.undone') : details.reason;
    case 'remainder_created':
      return joinDetails(
        details.trackingCode,
        t('counts.boxes', {count: details.boxCount}),
      );
    case 'charge_added':
    case 'charge_removed':
      return details.label;
    case 'transferred':
      return details.driverName;
    default:
      return undefined;
  }
}

/** Returns the detail line of a timeline entry. */
export function describeEvent(t: TFunction, event: ShipmentEvent): string {
  const {routeNumber, userName} = event;
  return joinDetails(
    describeDetails(t, event),
    routeNumber !== null && t('route.number', {number: routeNumber}),
    userName,
  );
}
