import {randomUUID} from 'node:crypto';
import {clientEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {removeRecord} from '../removeRecord.ts';
import {deleteClient, getClient, listClients} from './clientQueries.ts';
import {saveClient} from './saveClient.ts';

export const clientRouter = [
  handleEndpoint(clientEndpoints.list, (context, {query}) =>
    listClients(context, query),
  ),

  handleEndpoint(clientEndpoints.get, (context, {params}) =>
    getClient(context, params.id),
  ),

  handleCommand(clientEndpoints.create, (context, {body}) =>
    saveClient(context, {...body, id: randomUUID()}),
  ),

  handleCommand(clientEndpoints.update, async (context, {params, body}) => {
    const client = await getClient(context, params.id);
    return saveClient(context, {...client, ...body});
  }),

  handleCommand(clientEndpoints.delete, async (context, {params}) => {
    const client = await getClient(context, params.id);
    return removeRecord(context, 'client', deleteClient, client, saveClient);
  }),
];
