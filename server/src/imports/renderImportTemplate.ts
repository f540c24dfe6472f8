import {SHIPMENT_VOCABULARY, XLSX_MEDIA_TYPE} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import type {FileResult} from '../http/sendResult.ts';
import {renderXlsxTask} from '../lib/renderXlsx.ts';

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

export async function renderImportTemplate({
  company,
  dependencies,
}: RequestContext): Promise<FileResult> {
  const {shipmentField} = SHIPMENT_VOCABULARY[company.locale];
  const headers = TEMPLATE_FIELDS.map(field => shipmentField[field]);
  return {
    name: 'template.xlsx',
    mediaType: XLSX_MEDIA_TYPE,
    bytes: await dependencies.workerPool.runTask(renderXlsxTask, [
      {name: 'Tramo', rows: [headers]},
    ]),
  };
}
