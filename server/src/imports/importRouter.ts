import {assertImportIsInReview, importEndpoints} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {createImport} from './createImport.ts';
import {finishImportBatch, getImportBatch} from './importQueries.ts';
import {saveImport} from './saveImport.ts';

export const importRouter = [
  handleEndpoint(importEndpoints.create, (context, {body, file}) =>
    createImport(context, body.clientId, file),
  ),

  handleEndpoint(importEndpoints.get, (context, {params}) =>
    getImportBatch(context, params.id),
  ),

  handleEndpoint(importEndpoints.save, (context, {params, body}) =>
    saveImport(context, params.id, body.skipInvalid),
  ),

  handleCommand(importEndpoints.discard, async (context, {params}) => {
    assertImportIsInReview(await getImportBatch(context, params.id));
    await finishImportBatch(context, {
      id: params.id,
      state: 'discarded',
      savedCount: 0,
    });
    return getImportBatch(context, params.id);
  }),
];
