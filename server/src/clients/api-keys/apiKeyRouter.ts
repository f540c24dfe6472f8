import {apiKeyEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {createApiKey, revokeApiKey} from './apiKeyCommands.ts';
import {listApiKeys} from './apiKeyQueries.ts';

export const apiKeyRouter = [
  handleEndpoint(apiKeyEndpoints.list, (context, {query}) =>
    listApiKeys(context, query),
  ),

  handleEndpoint(apiKeyEndpoints.create, (context, {body}) =>
    createApiKey(context, body),
  ),

  handleCommand(apiKeyEndpoints.revoke, (context, {params}) =>
    revokeApiKey(context, params.id),
  ),
];
