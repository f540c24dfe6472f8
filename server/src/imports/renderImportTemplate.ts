import {
  addUnitToLabel,
  IMPORT_LIMITS,
  SHIPMENT_VOCABULARY,
  TEMPLATE_FIELDS,
  type ImportField,
} from '@tramo/domain';
import type {RequestContext} from '../platform/context.ts';
import {createXlsxFile} from '../platform/documents/createXlsxFile.ts';
import {BLANK_TEXT_CELL} from '../platform/documents/worksheet.ts';
import type {FileResult} from '../platform/http/sendResult.ts';

/** A spreadsheet would store these as numbers, and lose digits. */
const CODE_FIELDS: ImportField[] = ['trackingCode', 'phone', 'postalCode'];

export function renderImportTemplate(
  context: RequestContext,
): Promise<FileResult> {
  const {shipmentField} = SHIPMENT_VOCABULARY[context.company.locale];
  const headers = TEMPLATE_FIELDS.map(field =>
    addUnitToLabel(shipmentField[field], field, context.company.unitSystem),
  );
  const blankRows = Array.from({length: IMPORT_LIMITS.rowCount.limit}, () =>
    TEMPLATE_FIELDS.map(field =>
      CODE_FIELDS.includes(field) ? BLANK_TEXT_CELL : null,
    ),
  );
  return createXlsxFile(context, 'template', [
    {name: 'Tramo', rows: [headers, ...blankRows]},
  ]);
}
