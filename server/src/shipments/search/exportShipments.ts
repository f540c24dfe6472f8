import {
  addUnitToLabel,
  CLIENT_STATUS_LABELS,
  convertToUnit,
  DomainError,
  getScopedClientId,
  SHIPMENT_VOCABULARY,
  SYSTEM_UNITS,
  translateFailureReason,
  type Locale,
  type ShipmentFilter,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {createXlsxFile} from '../../platform/documents/createXlsxFile.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {attachClientStatuses} from '../tracking/clientStatusQueries.ts';
import {listTrackingUrls} from '../tracking/trackingLinks.ts';
import {listShipments} from './listShipments.ts';
import {listOutcomes} from './outcomeQueries.ts';
import type {StatusFilter} from './searchQueries.ts';

const MAX_EXPORT_ROW_COUNT = 20_000;

const ENGLISH_TEXT = {
  worksheet: 'Shipments',
  leftAtDoor: 'Left at the door',
  /** These follow the shipment's own fields. */
  headers: {
    stateTime: 'State since',
    collectCurrency: 'Currency',
    clientStatus: 'Status',
    completionTime: 'Delivery time',
    receiverName: 'Received by',
    driverName: 'Driver',
    lastFailureReason: 'Last failure reason',
    collectedAmount: 'Amount collected',
    trackingUrl: 'Tracking link',
  },
};

const EXPORT_TEXT: Record<Locale, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  es: {
    worksheet: 'Envíos',
    leftAtDoor: 'Dejado en la puerta',
    headers: {
      stateTime: 'Estado desde',
      collectCurrency: 'Moneda',
      clientStatus: 'Situación',
      completionTime: 'Hora de entrega',
      receiverName: 'Recibido por',
      driverName: 'Chofer',
      lastFailureReason: 'Motivo del último fallo',
      collectedAmount: 'Monto cobrado',
      trackingUrl: 'Enlace de rastreo',
    },
  },
};

/** A client's own export has the status in place of the office's state. */
function selectClientFields<Field extends string>(
  fields: Field[],
): (Field | 'clientStatus')[] {
  return fields
    .filter(field => field !== 'clientStatus' && field !== 'stateTime')
    .map(field => (field === 'state' ? 'clientStatus' : field));
}

export async function exportShipments(
  context: RequestContext,
  filter: ShipmentFilter & StatusFilter,
  locale = context.company.locale,
): Promise<FileResult> {
  const {items, nextCursor} = await listShipments(context, {
    ...filter,
    limit: MAX_EXPORT_ROW_COUNT,
  });
  if (nextCursor) {
    throw new DomainError(
      'export_too_large',
      `The filter matches more than limit=${MAX_EXPORT_ROW_COUNT} shipments`,
      {limit: MAX_EXPORT_ROW_COUNT},
    );
  }

  const shipmentIds = items.map(shipment => shipment.id);
  const shipments = await attachClientStatuses(context, items);
  const outcomes = await listOutcomes(context, shipmentIds);
  const trackingUrls = await listTrackingUrls(context, shipmentIds);

  const text = EXPORT_TEXT[locale];
  const {shipmentField, shipmentType, shipmentState} =
    SHIPMENT_VOCABULARY[locale];
  const labels = {...shipmentField, ...text.headers};
  const allFields = Object.keys(labels) as (keyof typeof labels)[];
  const fields = getScopedClientId(context.accessScope)
    ? selectClientFields(allFields)
    : allFields;
  const {unitSystem} = context.company;
  const units = SYSTEM_UNITS[unitSystem];
  const headers = fields.map(field =>
    addUnitToLabel(labels[field], field, unitSystem),
  );
  const rows = shipments.map(shipment => {
    const outcome = outcomes.get(shipment.id);
    const cells = {
      ...shipment,
      ...outcome,
      type: shipmentType[shipment.type],
      state: shipmentState[shipment.state],
      weightLb: convertToUnit(shipment.weightLb, units.weightLb),
      volumeFt3: convertToUnit(shipment.volumeFt3, units.volumeFt3),
      collectAmount: shipment.collectAmount && Number(shipment.collectAmount),
      collectedAmount:
        shipment.collectedAmount && Number(shipment.collectedAmount),
      clientStatus: CLIENT_STATUS_LABELS[locale][shipment.clientStatus],
      receiverName: outcome?.isLeftAtDoor
        ? text.leftAtDoor
        : outcome?.receiverName,
      lastFailureReason:
        shipment.lastFailureReason &&
        translateFailureReason(shipment.lastFailureReason, locale),
      trackingUrl: trackingUrls.get(shipment.id),
    };
    return fields.map(field => cells[field] ?? null);
  });
  return createXlsxFile(context, `shipments-${context.company.today}`, [
    {name: text.worksheet, rows: [headers, ...rows]},
  ]);
}
