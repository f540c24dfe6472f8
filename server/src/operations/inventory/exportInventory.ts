import {
  getLocalDate,
  INVENTORY_STATUS_NAMES,
  SHIPMENT_VOCABULARY,
  translateFailureReason,
  type InventoryFilter,
  type Locale,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {createXlsxFile} from '../../platform/documents/createXlsxFile.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {listInventoryItems} from './inventoryQueries.ts';

const COLUMNS = [
  'trackingCode',
  'status',
  'daysHeld',
  'since',
  'storedBoxCount',
  'boxCount',
  'clientName',
  'recipientName',
  'addressText',
  'zoneName',
  'serviceDate',
  'routeNumber',
  'attempts',
  'lastFailureReason',
] as const;

const ENGLISH_TEXT = {
  worksheet: 'In the warehouse',
  status: 'Why it is here',
  daysHeld: 'Days here',
  since: 'Here since',
  storedBoxCount: 'Boxes here',
  routeNumber: 'Route',
  lastFailureReason: 'Last failure',
};

const EXPORT_TEXT: Record<Locale, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  es: {
    worksheet: 'En el almacén',
    status: 'Por qué está aquí',
    daysHeld: 'Días aquí',
    since: 'Aquí desde',
    storedBoxCount: 'Cajas aquí',
    routeNumber: 'Ruta',
    lastFailureReason: 'Último motivo de no entrega',
  },
};

export async function exportInventory(
  context: RequestContext,
  filter: InventoryFilter,
  locale = context.company.locale,
): Promise<FileResult> {
  const {today, timeZone} = context.company;
  const text = {
    ...SHIPMENT_VOCABULARY[locale].shipmentField,
    ...EXPORT_TEXT[locale],
  };
  const rows = (await listInventoryItems(context, filter)).map(item => ({
    ...item,
    status: INVENTORY_STATUS_NAMES[locale][item.status],
    lastFailureReason:
      item.lastFailureReason &&
      translateFailureReason(item.lastFailureReason, locale),
    since: getLocalDate(new Date(item.since), timeZone),
  }));
  return createXlsxFile(context, `inventory-${today}`, [
    {
      name: text.worksheet,
      rows: [text, ...rows].map(row => COLUMNS.map(column => row[column])),
    },
  ]);
}
