import {instructionEndpoints} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {insertInstruction, listInstructions} from './instructionQueries.ts';

export const instructionRouter = [
  handleEndpoint(instructionEndpoints.list, (context, {query}) =>
    listInstructions(context, query),
  ),

  handleCommand(instructionEndpoints.create, (context, {body}) =>
    insertInstruction(context, body),
  ),
];
