import {getMediaId, PDF_MEDIA_TYPE} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import type {FileResult} from '../../../platform/http/sendResult.ts';
import {readMediaFile} from '../../media/readMediaFile.ts';
import {getProof} from '../proofQueries.ts';
import renderProofPdfTask from './renderProofPdf.ts';

export async function createProofFile(
  context: RequestContext,
  proofId: string,
  locale = context.company.locale,
): Promise<FileResult> {
  async function readImage(url: string | null): Promise<FileResult | null> {
    return url ? readMediaFile(context, getMediaId(url)) : null;
  }

  const proof = await getProof(context, proofId);
  const bytes = await context.dependencies.workerPool.runTask(
    renderProofPdfTask,
    {
      locale,
      company: context.company,
      proof,
      photo: await readImage(proof.photoUrl),
      signature: await readImage(proof.signatureUrl),
    },
  );
  return {
    name: `${proof.snapshot.trackingCode}.pdf`,
    mediaType: PDF_MEDIA_TYPE,
    bytes,
  };
}
