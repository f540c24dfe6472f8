import {
  describeLine,
  isWorkLine,
  sumAmounts,
  sumWorkAmount,
  type Locale,
  type SettlementLine,
} from '@tramo/domain';
import {renderXlsx} from '../../../platform/documents/renderXlsx.ts';
import type {
  Worksheet,
  WorksheetCell,
} from '../../../platform/documents/worksheet.ts';
import {CASH_TEXT} from '../../cash/cashText.ts';
import type {SettlementRow} from '../settlementQueries.ts';
import {DOCUMENT_TEXT} from './documentText.ts';

interface PeriodWorkbookInput {
  settlements: SettlementRow[];
  locale: Locale;
  localeTag: string;
}

/** Every row starts with its settlement, so that a worksheet can be filtered or imported on its own. */
function buildWorksheet(
  {settlements, locale}: PeriodWorkbookInput,
  name: string,
  header: string[],
  buildRows: (settlement: SettlementRow) => WorksheetCell[][],
): Worksheet {
  const text = DOCUMENT_TEXT[locale];
  return {
    name,
    rows: [
      [text.number, text.document, text.name, ...header],
      ...settlements.flatMap(settlement =>
        buildRows(settlement).map(row => [
          settlement.number,
          text.title[settlement.partyType],
          settlement.partyName,
          ...row,
        ]),
      ),
    ],
  };
}

function sumLines(
  {lines}: SettlementRow,
  kind: SettlementLine['kind'],
): number {
  return Number(sumAmounts(lines.filter(line => line.kind === kind)));
}

function buildSettlementWorksheet(input: PeriodWorkbookInput): Worksheet {
  const text = DOCUMENT_TEXT[input.locale];
  const header = [
    text.billing.legalName,
    text.billing.taxNumber,
    text.dateFrom,
    text.dateTo,
    text.closedOn,
    text.subtotal,
    text.tax,
    text.adjustments,
    text.grandTotal,
    text.currency,
    text.paidOn,
  ];
  return buildWorksheet(input, text.settlements, header, settlement => [
    [
      settlement.partyBillingDetails?.legalName || null,
      settlement.partyBillingDetails?.taxNumber || null,
      settlement.periodFrom,
      settlement.periodTo,
      settlement.closedOn,
      Number(sumWorkAmount(settlement.lines)),
      sumLines(settlement, 'tax'),
      sumLines(settlement, 'adjustment'),
      Number(settlement.total),
      settlement.currency,
      settlement.paidOn,
    ],
  ]);
}

function buildLineWorksheet(input: PeriodWorkbookInput): Worksheet {
  const text = DOCUMENT_TEXT[input.locale];
  const header = [
    text.description,
    text.quantity,
    text.rate,
    text.amount,
    text.currency,
  ];
  return buildWorksheet(input, text.lines, header, ({lines, currency}) =>
    lines.map(line => [
      describeLine(line, input.locale, input.localeTag),
      ...(isWorkLine(line) ? [line.qty, Number(line.rate)] : [null, null]),
      Number(line.amount),
      currency,
    ]),
  );
}

function buildCollectionWorksheet(input: PeriodWorkbookInput): Worksheet {
  const text = DOCUMENT_TEXT[input.locale];
  const cashText = CASH_TEXT[input.locale];
  const header = [cashText.collected, cashText.net.company, text.currency];
  return buildWorksheet(
    input,
    cashText.collections,
    header,
    ({collectionTotals}) =>
      collectionTotals.map(({amount, netDue, currency}) => [
        Number(amount),
        Number(netDue),
        currency,
      ]),
  );
}

export function renderPeriodWorkbook(input: PeriodWorkbookInput): Uint8Array {
  const hasCollections = input.settlements.some(
    ({collectionTotals}) => collectionTotals.length > 0,
  );
  return renderXlsx([
    buildSettlementWorksheet(input),
    buildLineWorksheet(input),
    ...(hasCollections ? [buildCollectionWorksheet(input)] : []),
  ]);
}
