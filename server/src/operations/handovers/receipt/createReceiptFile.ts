import {PDF_MEDIA_TYPE} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import type {FileResult} from '../../../platform/http/sendResult.ts';
import {readDocumentImage} from '../../media/readMediaFile.ts';
import {getVisibleHandover} from '../getVisibleHandover.ts';
import renderReceiptTask from './renderReceiptTask.ts';

export async function createReceiptFile(
  context: RequestContext,
  handoverId: string,
  locale = context.company.locale,
): Promise<FileResult> {
  const handover = await getVisibleHandover(context, handoverId);
  const bytes = await context.dependencies.workerPool.runTask(
    context,
    renderReceiptTask,
    {
      locale,
      company: context.company,
      handover,
      signature: await readDocumentImage(context, handover.signatureUrl),
    },
  );
  return {name: `handover-${handoverId}.pdf`, mediaType: PDF_MEDIA_TYPE, bytes};
}
