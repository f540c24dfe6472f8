import {PDF_MEDIA_TYPE, type Locale, type Settlement} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import {createXlsxFile} from '../../../platform/documents/createXlsxFile.ts';
import type {FileResult} from '../../../platform/http/sendResult.ts';
import {getSettlement} from '../readSettlements.ts';
import {
  listSettlementDays,
  listSettlementStops,
} from '../settlementStopQueries.ts';
import {buildStopWorksheet, buildSummaryWorksheet} from './buildWorksheets.ts';
import {DOCUMENT_TEXT} from './documentText.ts';
import renderSettlementPdfTask from './renderSettlementPdf.ts';

function getBaseName({partyType, number}: Settlement, locale: Locale): string {
  const text = DOCUMENT_TEXT[locale];
  return `${text.title[partyType]} ${number ?? text.draft}`;
}

export async function exportSettlementPdf(
  context: RequestContext,
  settlementId: string,
  locale = context.company.locale,
): Promise<FileResult> {
  const settlement = await getSettlement(context, settlementId);
  const days = await listSettlementDays(context, settlement);
  return {
    name: `${getBaseName(settlement, locale)}.pdf`,
    mediaType: PDF_MEDIA_TYPE,
    bytes: await context.dependencies.workerPool.runTask(
      renderSettlementPdfTask,
      {settlement, days, locale, country: context.company.country},
    ),
  };
}

export async function exportSettlementXlsx(
  context: RequestContext,
  settlementId: string,
  locale = context.company.locale,
): Promise<FileResult> {
  const settlement = await getSettlement(context, settlementId);
  const stops = await listSettlementStops(context, settlement);
  return createXlsxFile(context, getBaseName(settlement, locale), [
    buildSummaryWorksheet(settlement, locale),
    buildStopWorksheet(stops, locale),
  ]);
}
