import {
  CANCELLATION_REASONS,
  editableShipmentSchema,
  type ShipmentEvent,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

/** Returns the detail line of a timeline entry. */
export function describeEvent(
  t: TFunction,
  {details, routeNumber, userName}: ShipmentEvent,
): string {
  const {boxNumber, driverName, receiverName, reason, fields = ''} = details;
  const cancellationReason = CANCELLATION_REASONS.find(code => code === reason);
  const editedFields = editableShipmentSchema
    .keyof()
    .options.filter(field => String(fields).split(',').includes(field));

  return joinDetails(
    editedFields
      .map(field =>
        t(
          field === 'instructionId'
            ? 'records.instruction.label'
            : `shipmentField.${field}`,
        ),
      )
      .join(', '),
    boxNumber !== undefined && t('shipment.boxNumber', {number: boxNumber}),
    cancellationReason
      ? t(`cancellation.reasons.${cancellationReason}`)
      : reason?.toString(),
    receiverName?.toString(),
    routeNumber !== null && t('route.number', {number: routeNumber}),
    driverName?.toString(),
    userName,
  );
}
