import {importEndpoints, summarizeImportRows} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../platform/http/endpointHandler.ts';
import {createImport} from './createImport.ts';
import {
  finishImportBatch,
  getBatchInReview,
  listImportBatches,
  updateImportBatch,
} from './importQueries.ts';
import {renderImportTemplate} from './renderImportTemplate.ts';
import {
  getImportBatch,
  getImportRow,
  listImportRows,
  reviewChangedBatch,
} from './reviewImport.ts';
import {saveImport} from './saveImport.ts';
import {setColumnMapping} from './setColumnMapping.ts';
import {updateImportRow} from './updateImportRow.ts';

export const importRouter = [
  handleEndpoint(importEndpoints.list, (context, {query}) =>
    listImportBatches(context, query),
  ),

  handleEndpoint(importEndpoints.create, (context, {body, file}) =>
    createImport(context, body, file),
  ),

  handleEndpoint(importEndpoints.get, (context, {params}) =>
    getImportBatch(context, params.id),
  ),

  handleCommand(importEndpoints.update, async (context, {params, body}) => {
    await getBatchInReview(context, params.id);
    await updateImportBatch(context, params.id, body);
    return reviewChangedBatch(context, params.id);
  }),

  handleEndpoint(importEndpoints.listRows, (context, {params, query}) =>
    listImportRows(context, params.id, query),
  ),

  handleEndpoint(importEndpoints.getRow, (context, {params}) =>
    getImportRow(context, params.id, params.row),
  ),

  handleEndpoint(importEndpoints.updateRow, (context, {params, body}) =>
    updateImportRow(context, params.id, params.row, body),
  ),

  handleEndpoint(importEndpoints.setColumnMapping, (context, {params, body}) =>
    setColumnMapping(context, params.id, body.columnMapping),
  ),

  handleCommand(importEndpoints.save, async (context, {params, body}) => {
    await saveImport(context, params.id, body.skipInvalid);
    return getImportBatch(context, params.id);
  }),

  handleCommand(importEndpoints.discard, async (context, {params}) => {
    await getBatchInReview(context, params.id);
    await finishImportBatch(
      context,
      params.id,
      'discarded',
      summarizeImportRows([]),
    );
    return getImportBatch(context, params.id);
  }),

  handleEndpoint(importEndpoints.getTemplate, renderImportTemplate),
];
