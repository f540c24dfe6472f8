import {SHIPMENT_VOCABULARY} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import type {FileResult} from '../http/sendResult.ts';
import {createXlsxFile} from '../lib/createXlsxFile.ts';

const TEMPLATE_FIELDS = [
  'trackingCode',
  'recipientName',
  'phone',
  'addressText',
  'postalCode',
  'weightLb',
  'volumeFt3',
  'boxCount',
  'notes',
] as const;

export function renderImportTemplate(
  context: RequestContext,
): Promise<FileResult> {
  const {shipmentField} = SHIPMENT_VOCABULARY[context.company.locale];
  const headers = TEMPLATE_FIELDS.map(field => shipmentField[field]);
  return createXlsxFile(context, 'template', [
    {name: 'Tramo', rows: [headers]},
  ]);
}
