import {XLSX_MEDIA_TYPE} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import type {FileResult} from '../http/sendResult.ts';
import renderXlsxTask, {type Worksheet} from './renderXlsx.ts';

export async function createXlsxFile(
  context: RequestContext,
  baseName: string,
  worksheets: Worksheet[],
): Promise<FileResult> {
  return {
    name: `${baseName}.xlsx`,
    mediaType: XLSX_MEDIA_TYPE,
    bytes: await context.dependencies.workerPool.runTask(
      context,
      renderXlsxTask,
      worksheets,
    ),
  };
}
