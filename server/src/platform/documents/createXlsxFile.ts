import {XLSX_MEDIA_TYPE} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import type {FileResult} from '../http/sendResult.ts';
import type {Worksheet} from './worksheet.ts';
import renderXlsxTask from './renderXlsxTask.ts';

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
