import {PDF_MEDIA_TYPE, type Locale, type SettlementView} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import {readSnapshot} from '../../../platform/db/readSnapshot.ts';
import {createXlsxFile} from '../../../platform/documents/createXlsxFile.ts';
import {getLocaleTag} from '../../../platform/documents/pdfStyle.ts';
import type {FileResult} from '../../../platform/http/sendResult.ts';
import {listSettlementCollections} from '../../cash/collectionQueries.ts';
import {
  listSettlementDays,
  mapSettlementStops,
} from '../listSettlementStops.ts';
import {
  buildStopRow,
  buildStopWorksheet,
  buildSummaryWorksheet,
} from './buildWorksheets.ts';
import {
  buildCollectionWorksheets,
  MAX_PDF_COLLECTIONS,
} from './collectionSections.ts';
import {DOCUMENT_TEXT} from './documentText.ts';
import {listMeasureUnits} from './listMeasureUnits.ts';
import renderSettlementPdfTask from './renderSettlementPdfTask.ts';

type SettlementReader = (context: RequestContext) => Promise<SettlementView>;

function getBaseName(
  {partyType, number}: SettlementView,
  locale: Locale,
): string {
  const text = DOCUMENT_TEXT[locale];
  return `${text.title[partyType]} ${number ?? text.draft}`;
}

export async function exportSettlementPdf(
  context: RequestContext,
  readSettlement: SettlementReader,
  locale = context.company.locale,
): Promise<FileResult> {
  const {settlement, days, collections} = await readSnapshot(
    context,
    async snapshot => {
      const view = await readSettlement(snapshot);
      return {
        settlement: view,
        days: await listSettlementDays(snapshot, view),
        collections: await listSettlementCollections(snapshot, view, {
          limit: MAX_PDF_COLLECTIONS,
        }),
      };
    },
  );
  const {country, unitSystem} = context.company;
  return {
    name: `${getBaseName(settlement, locale)}.pdf`,
    mediaType: PDF_MEDIA_TYPE,
    bytes: await context.dependencies.workerPool.runTask(
      context,
      renderSettlementPdfTask,
      {settlement, days, collections, locale, country, unitSystem},
    ),
  };
}

export async function exportSettlementXlsx(
  context: RequestContext,
  readSettlement: SettlementReader,
  locale = context.company.locale,
): Promise<FileResult> {
  const {country, unitSystem} = context.company;
  const {baseName, worksheets} = await readSnapshot(context, async snapshot => {
    const settlement = await readSettlement(snapshot);
    const units = listMeasureUnits(settlement, unitSystem);
    const stopRows = await mapSettlementStops(snapshot, settlement, stop =>
      buildStopRow(stop, units, locale),
    );
    const collections = await listSettlementCollections(snapshot, settlement);
    return {
      baseName: getBaseName(settlement, locale),
      worksheets: [
        buildSummaryWorksheet(
          settlement,
          locale,
          getLocaleTag(locale, country),
        ),
        buildStopWorksheet(stopRows, units, locale),
        ...buildCollectionWorksheets(collections, locale),
      ],
    };
  });
  return createXlsxFile(context, baseName, worksheets);
}
