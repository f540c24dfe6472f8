import {proofEndpoints} from '@tramo/domain';
import {handleCommand} from '../http/endpointHandler.ts';
import {recordProof} from './recordProof.ts';

export const proofRouter = [
  handleCommand(proofEndpoints.create, (context, {body}) =>
    recordProof(context, body),
  ),
];
