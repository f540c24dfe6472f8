import {cashEndpoints, proofEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {
  assertCanUploadProof,
  assertCanUploadUndo,
} from './assertCanUploadProof.ts';
import {acceptProof, rejectProof} from './decideProof.ts';
import {createProofFile} from './pdf/createProofFile.ts';
import {correctProofPayment} from './proofPayments.ts';
import {getProof} from './proofQueries.ts';
import {recordOfficeProof} from './recordOfficeProof.ts';
import {recordProof} from './recordProof.ts';
import {undoProof} from './undoProof.ts';
import {listVisibleProofs} from './visibleProofs.ts';
import {voidProof} from './voidProof.ts';

export const proofRouter = [
  handleEndpoint(proofEndpoints.list, (context, {query}) =>
    listVisibleProofs(context, query),
  ),

  handleEndpoint(proofEndpoints.getPdf, (context, {params, query}) =>
    createProofFile(context, params.id, query.locale),
  ),

  handleCommand(proofEndpoints.create, async (context, {body}) => {
    await assertCanUploadProof(context, body.stopId);
    return recordProof(context, body);
  }),

  handleCommand(proofEndpoints.undo, async (context, {params}) => {
    await assertCanUploadUndo(context, params.id);
    return undoProof(context, await getProof(context, params.id));
  }),

  handleCommand(proofEndpoints.createOfficeProof, (context, {params, body}) =>
    recordOfficeProof(context, params.id, body),
  ),

  handleCommand(proofEndpoints.accept, (context, {params}) =>
    acceptProof(context, params.id),
  ),

  handleCommand(proofEndpoints.reject, (context, {params}) =>
    rejectProof(context, params.id),
  ),

  handleCommand(proofEndpoints.void, (context, {params, body}) =>
    voidProof(context, params.id, body),
  ),

  handleCommand(cashEndpoints.correctPayment, (context, {params, body}) =>
    correctProofPayment(context, params.id, body),
  ),
];
