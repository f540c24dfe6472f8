import {randomUUID} from 'node:crypto';
import {instructionEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {removeRecord} from '../removeRecord.ts';
import {
  deleteInstruction,
  getInstruction,
  listInstructions,
} from './instructionQueries.ts';
import {saveInstruction} from './saveInstruction.ts';

export const instructionRouter = [
  handleEndpoint(instructionEndpoints.list, (context, {query}) =>
    listInstructions(context, query),
  ),

  handleEndpoint(instructionEndpoints.get, (context, {params}) =>
    getInstruction(context, params.id),
  ),

  handleCommand(instructionEndpoints.create, (context, {body}) =>
    saveInstruction(context, {...body, id: randomUUID()}),
  ),

  handleCommand(
    instructionEndpoints.update,
    async (context, {params, body}) => {
      const instruction = await getInstruction(context, params.id);
      return saveInstruction(context, {...instruction, ...body});
    },
  ),

  handleCommand(instructionEndpoints.delete, async (context, {params}) => {
    const instruction = await getInstruction(context, params.id);
    return removeRecord(
      context,
      'instruction',
      deleteInstruction,
      instruction,
      saveInstruction,
    );
  }),
];
