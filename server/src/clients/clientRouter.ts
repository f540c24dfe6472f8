import {clientEndpoints} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {getInstruction} from '../instructions/instructionQueries.ts';
import {insertClient, listClients} from './clientQueries.ts';

export const clientRouter = [
  handleEndpoint(clientEndpoints.list, (context, {query}) =>
    listClients(context, query),
  ),

  handleCommand(clientEndpoints.create, async (context, {body}) => {
    if (body.defaultInstructionId) {
      await getInstruction(context, body.defaultInstructionId);
    }
    return insertClient(context, body);
  }),
];
