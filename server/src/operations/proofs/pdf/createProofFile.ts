import {PDF_MEDIA_TYPE} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import type {FileResult} from '../../../platform/http/sendResult.ts';
import {readDocumentImage} from '../../media/readMediaFile.ts';
import {getVisibleProof} from '../visibleProofs.ts';
import renderProofPdfTask from './renderProofPdfTask.ts';

export async function createProofFile(
  context: RequestContext,
  proofId: string,
  locale = context.company.locale,
): Promise<FileResult> {
  const proof = await getVisibleProof(context, proofId);
  const bytes = await context.dependencies.workerPool.runTask(
    context,
    renderProofPdfTask,
    {
      locale,
      company: context.company,
      proof,
      photo: await readDocumentImage(context, proof.photoUrl),
      signature: await readDocumentImage(context, proof.signatureUrl),
    },
  );
  return {
    name: `${proof.snapshot.trackingCode}.pdf`,
    mediaType: PDF_MEDIA_TYPE,
    bytes,
  };
}
