import type {
  Locale,
  MeasureUnit,
  SettlementCollection,
  SettlementDay,
  SettlementView,
  UnitSystem,
} from '@tramo/domain';
import type {Column, Content} from 'pdfmake/interfaces.js';
import {PDF_COLORS} from '../../../platform/documents/pdfStyle.ts';
import {renderPdf} from '../../../platform/documents/renderPdf.ts';
import {buildBillingBlock} from './billingSections.ts';
import {buildCollectionDetail, buildNetSummary} from './collectionSections.ts';
import {
  createDocumentFormat,
  type DocumentFormat,
} from './createDocumentFormat.ts';
import {listMeasureUnits} from './listMeasureUnits.ts';
import {buildDayTable, buildLineTable} from './pdfTables.ts';

const PAGE_MARGIN = 44;

/** Below this fraction of a page, the detail's heading would be parted from its first rows. */
const MAX_HEADING_POSITION = 0.85;

interface SettlementPdfInput {
  settlement: SettlementView;
  days: SettlementDay[];
  collections: SettlementCollection[];
  locale: Locale;
  country: string;
  unitSystem: UnitSystem;
}

function buildLetterhead(
  {companyName, companyBillingDetails, partyType, number}: SettlementView,
  {text}: DocumentFormat,
): Content {
  return {
    columns: [
      {
        width: 330,
        stack: [
          {
            text: companyName,
            fontSize: 22,
            bold: true,
            color: PDF_COLORS.brand,
          },
          buildBillingBlock(companyBillingDetails, text),
        ],
      },
      {
        stack: [
          {text: text.title[partyType], fontSize: 16},
          {text: number ?? text.draft, fontSize: 13, color: PDF_COLORS.muted},
        ],
        alignment: 'right',
        bold: true,
      },
    ],
  };
}

function buildFact(
  label: string,
  value: string,
  width: number,
  details: Content = [],
): Column {
  return {
    width,
    stack: [
      {text: label.toUpperCase(), style: 'note', marginBottom: 3},
      {text: value, fontSize: 11, bold: true},
      details,
    ],
  };
}

function buildFacts(
  {
    partyType,
    partyName,
    partyBillingDetails,
    periodFrom,
    periodTo,
    closedOn,
  }: SettlementView,
  {text, formatDates}: DocumentFormat,
): Content {
  return {
    columns: [
      buildFact(
        text.party[partyType],
        partyName,
        220,
        buildBillingBlock(partyBillingDetails, text),
      ),
      buildFact(text.period, formatDates(periodFrom, periodTo), 180),
      closedOn ? buildFact(text.closedOn, formatDates(closedOn), 100) : '',
    ],
    columnGap: 12,
    margin: [0, 24],
  };
}

function buildTotal(
  {partyType, state, total, currency}: SettlementView,
  {text, formatAmount}: DocumentFormat,
): Content {
  const notices = [
    state === 'draft' && text.draftNotice,
    partyType === 'client' && text.preInvoiceNotice,
  ];
  return {
    stack: [
      {text: `${text.total[partyType]} (${currency})`, bold: true},
      {
        text: formatAmount(total),
        fontSize: 22,
        bold: true,
        color: PDF_COLORS.brand,
      },
      {text: notices.filter(Boolean).join(' '), style: 'note', marginTop: 4},
    ],
    alignment: 'right',
    unbreakable: true,
    margin: [8, 14],
  };
}

function buildDetail(
  days: SettlementDay[],
  units: MeasureUnit[],
  format: DocumentFormat,
): Content {
  return [
    {
      text: format.text.detailByDay,
      headlineLevel: 1,
      fontSize: 13,
      bold: true,
      marginBottom: 8,
    },
    buildDayTable(days, units, format),
  ];
}

export function renderSettlementPdf({
  settlement,
  days,
  collections,
  locale,
  country,
  unitSystem,
}: SettlementPdfInput): Promise<Uint8Array> {
  const format = createDocumentFormat(locale, country, settlement.currency);
  const {text} = format;
  const title = `${text.title[settlement.partyType]} · ${settlement.number ?? text.draft}`;
  return renderPdf({
    info: {title, author: settlement.companyName},
    language: locale,
    pageSize: 'LETTER',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 56],
    defaultStyle: {fontSize: 9.5, color: PDF_COLORS.text},
    styles: {
      note: {fontSize: 8, color: PDF_COLORS.muted},
      tableHeader: {bold: true, color: PDF_COLORS.brand},
      tableTotal: {bold: true},
    },
    content: [
      buildLetterhead(settlement, format),
      buildFacts(settlement, format),
      buildLineTable(settlement.lines, format),
      buildTotal(settlement, format),
      buildNetSummary(settlement.collectionTotals, format),
      days.length > 0
        ? buildDetail(days, listMeasureUnits(settlement, unitSystem), format)
        : [],
      buildCollectionDetail(collections, format),
    ],
    pageBreakBefore: ({headlineLevel, startPosition}) =>
      headlineLevel === 1 && startPosition.verticalRatio > MAX_HEADING_POSITION,
    footer: (pageNumber, pageCount) => ({
      columns: [
        title,
        {
          text: `${text.page} ${pageNumber} ${text.of} ${pageCount}`,
          alignment: 'right',
        },
      ],
      style: 'note',
      margin: [PAGE_MARGIN, 16],
    }),
  });
}
