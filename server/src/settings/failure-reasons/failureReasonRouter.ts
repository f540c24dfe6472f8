import {randomUUID} from 'node:crypto';
import {failureReasonEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {
  removeFailureReason,
  saveFailureReason,
} from './failureReasonCommands.ts';
import {getFailureReason, listFailureReasons} from './failureReasonQueries.ts';

export const failureReasonRouter = [
  handleEndpoint(failureReasonEndpoints.list, (context, {query}) =>
    listFailureReasons(context, query),
  ),

  handleEndpoint(failureReasonEndpoints.get, (context, {params}) =>
    getFailureReason(context, params.id),
  ),

  handleCommand(failureReasonEndpoints.create, (context, {body}) =>
    saveFailureReason(context, {...body, id: randomUUID()}),
  ),

  handleCommand(
    failureReasonEndpoints.update,
    async (context, {params, body}) => {
      const failureReason = await getFailureReason(context, params.id);
      return saveFailureReason(context, {...failureReason, ...body});
    },
  ),

  handleCommand(failureReasonEndpoints.delete, (context, {params}) =>
    removeFailureReason(context, params.id),
  ),
];
