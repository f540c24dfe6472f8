import {proofEndpoints} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {listProofs} from './proofQueries.ts';
import {recordProof} from './recordProof.ts';

export const proofRouter = [
  handleEndpoint(proofEndpoints.list, (context, {query}) => {
    const {id, role} = context.user;
    return listProofs(context, query, role === 'driver' ? id : undefined);
  }),

  handleCommand(proofEndpoints.create, (context, {body}) =>
    recordProof(context, body),
  ),
];
