import {
  addUnitToLabel,
  convertToUnit,
  DomainError,
  SHIPMENT_VOCABULARY,
  SYSTEM_UNITS,
  type Locale,
  type ShipmentFilter,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {createXlsxFile} from '../../platform/documents/createXlsxFile.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {listShipments} from './listShipments.ts';
import {listStateTimes} from './searchQueries.ts';

const MAX_EXPORT_ROW_COUNT = 20_000;

const WORKSHEET_NAMES: Record<Locale, string> = {en: 'Shipments', es: 'Envíos'};
const EXTRA_HEADERS: Record<Locale, string[]> = {
  en: ['State since', 'Currency'],
  es: ['Estado desde', 'Moneda'],
};

export async function exportShipments(
  context: RequestContext,
  filter: ShipmentFilter,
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

  const {shipmentField, shipmentType, shipmentState} =
    SHIPMENT_VOCABULARY[locale];
  const fields = Object.keys(shipmentField) as (keyof typeof shipmentField)[];
  const {unitSystem} = context.company;
  const units = SYSTEM_UNITS[unitSystem];
  const headers = fields.map(field =>
    addUnitToLabel(shipmentField[field], field, unitSystem),
  );
  const stateTimes = await listStateTimes(
    context,
    items.map(shipment => shipment.id),
  );
  const rows = items.map(shipment => {
    const cells = {
      ...shipment,
      type: shipmentType[shipment.type],
      state: shipmentState[shipment.state],
      weightLb: convertToUnit(shipment.weightLb, units.weightLb),
      volumeFt3: convertToUnit(shipment.volumeFt3, units.volumeFt3),
      collectAmount: shipment.collectAmount && Number(shipment.collectAmount),
    };
    return [
      ...fields.map(field => cells[field]),
      stateTimes.get(shipment.id) ?? null,
      shipment.collectCurrency,
    ];
  });
  return createXlsxFile(context, `shipments-${context.company.today}`, [
    {
      name: WORKSHEET_NAMES[locale],
      rows: [[...headers, ...EXTRA_HEADERS[locale]], ...rows],
    },
  ]);
}
