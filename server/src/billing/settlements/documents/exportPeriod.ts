import {
  assertDateOrder,
  DomainError,
  XLSX_MEDIA_TYPE,
  type Period,
} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import {getLocaleTag} from '../../../platform/documents/pdfStyle.ts';
import type {FileResult} from '../../../platform/http/sendResult.ts';
import {listPeriodSettlementRows} from '../settlementQueries.ts';
import {DOCUMENT_TEXT} from './documentText.ts';
import renderPeriodWorkbookTask from './renderPeriodWorkbookTask.ts';

const MAX_SETTLEMENT_COUNT = 1000;

/** Exports the closed settlements that end in `period`, so consecutive periods hold each one once. */
export async function exportPeriod(
  context: RequestContext,
  period: Period,
  locale = context.company.locale,
): Promise<FileResult> {
  assertDateOrder(period.periodFrom, period.periodTo);
  const settlements = await listPeriodSettlementRows(
    context,
    period,
    MAX_SETTLEMENT_COUNT + 1,
  );
  if (settlements.length > MAX_SETTLEMENT_COUNT) {
    throw new DomainError(
      'too_many_settlements',
      `A workbook holds at most limit=${MAX_SETTLEMENT_COUNT} settlements`,
      {
        limit: MAX_SETTLEMENT_COUNT,
      },
    );
  }
  const localeTag = getLocaleTag(locale, context.company.country);
  return {
    name: `${DOCUMENT_TEXT[locale].settlements} ${period.periodFrom} ${period.periodTo}.xlsx`,
    mediaType: XLSX_MEDIA_TYPE,
    bytes: await context.dependencies.workerPool.runTask(
      context,
      renderPeriodWorkbookTask,
      {settlements, locale, localeTag},
    ),
  };
}
