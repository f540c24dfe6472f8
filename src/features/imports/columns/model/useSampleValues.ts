import {
  FALLBACK_FIELDS,
  FIELD_PARTS,
  formatCell,
  IMPORT_FIELDS,
  isMeasure,
  SHIPMENT_TYPES,
  type ColumnField,
  type ImportBatch,
  type ImportField,
  type ImportRow,
  type ShipmentPreview,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Shown even when blank, so that a missing column is noticed. */
const ESSENTIAL_FIELDS: ImportField[] = [
  'trackingCode',
  'recipientName',
  'phone',
  'addressText',
  'type',
];

export interface SampleValue {
  field: ImportField;
  text: string;
  sourceColumns: number[];
}

function isSourceOfField(
  columnField: ColumnField | null | undefined,
  field: ImportField,
): boolean {
  const parts: Partial<Record<ImportField, ColumnField[]>> = FIELD_PARTS;
  const fallbacks: Partial<Record<ImportField, ColumnField>> = FALLBACK_FIELDS;
  return [field, fallbacks[field], ...(parts[field] ?? [])].some(
    other => other && other === columnField,
  );
}

/** Returns the row's values in the user's language, each with the columns that gave it. An invalid row shows its cells as read. */
export function useSampleValues(
  {columnMapping, defaultType}: ImportBatch,
  {cells, shipment, sourceColumns}: ImportRow,
): SampleValue[] {
  const {t} = useTranslation();
  const {formatMeasure, formatDateParts, formatTimeOfDay, formatAmount} =
    useFormatters();

  function formatShipment(
    preview: ShipmentPreview,
  ): Partial<Record<ImportField, string | null>> {
    return {
      trackingCode: preview.trackingCode,
      addressText: preview.addressText,
      postalCode: preview.postalCode,
      serviceDate: formatDateParts(preview.serviceDate, {
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
      windowStart: preview.windowStart && formatTimeOfDay(preview.windowStart),
      windowEnd: preview.windowEnd && formatTimeOfDay(preview.windowEnd),
      collectAmount:
        preview.collectAmount && formatAmount(preview.collectAmount),
      type: t(`shipmentType.${preview.type}`),
    };
  }

  const texts = shipment ? formatShipment(shipment) : {};
  const type = SHIPMENT_TYPES.find(
    name => name === (cells.type ?? defaultType),
  );
  const readCells = {
    ...cells,
    type: type ? t(`shipmentType.${type}`) : cells.type,
  };

  function formatReadCell(field: ImportField): string {
    const cell = readCells[field];
    return isMeasure(field) && typeof cell === 'number'
      ? formatMeasure(field, cell)
      : formatCell(cell);
  }

  return IMPORT_FIELDS.filter(
    field => ESSENTIAL_FIELDS.includes(field) || formatCell(cells[field]),
  ).map(field => ({
    field,
    text: texts[field] ?? formatReadCell(field),
    sourceColumns: sourceColumns.filter(index =>
      isSourceOfField(columnMapping[index], field),
    ),
  }));
}
