import {
  convertToUnit,
  describeLine,
  isWorkLine,
  LINE_TEXT,
  MEASURE_UNITS,
  OUTCOME_TEXT,
  type Locale,
  type MeasureUnit,
  type SettlementStop,
  type SettlementView,
} from '@tramo/domain';
import type {
  Worksheet,
  WorksheetCell,
} from '../../../platform/documents/worksheet.ts';
import {buildBillingRows} from './billingSections.ts';
import {listNetLines} from './collectionSections.ts';
import {DOCUMENT_TEXT} from './documentText.ts';
import {getSignedQuantity} from './getSignedQuantity.ts';

/** Amounts are number cells, so that a spreadsheet can add them. */
export function buildSummaryWorksheet(
  settlement: SettlementView,
  locale: Locale,
  localeTag: string,
): Worksheet {
  const text = DOCUMENT_TEXT[locale];

  function buildAmountRow(label: string, amount: string): WorksheetCell[] {
    return [label, null, null, null, null, Number(amount)];
  }

  return {
    name: text.summary,
    rows: [
      [
        text.description,
        text.dateFrom,
        text.dateTo,
        text.quantity,
        text.rate,
        text.amount,
      ],
      ...settlement.lines.map(line => {
        const description = describeLine(line, locale, localeTag);
        return isWorkLine(line)
          ? [
              description,
              line.dateFrom,
              line.dateTo,
              line.qty,
              Number(line.rate),
              Number(line.amount),
            ]
          : buildAmountRow(description, line.amount);
      }),
      buildAmountRow(text.total[settlement.partyType], settlement.total),
      ...listNetLines(settlement.collectionTotals, locale).map(
        ({label, amount}) => buildAmountRow(label, amount),
      ),
      [],
      [text.company, settlement.companyName],
      ...buildBillingRows(settlement.companyBillingDetails, text),
      [text.party[settlement.partyType], settlement.partyName],
      ...buildBillingRows(settlement.partyBillingDetails, text),
      [text.number, settlement.number ?? text.draft],
      [text.period, settlement.periodFrom, settlement.periodTo],
      [text.currency, settlement.currency],
    ],
  };
}

export function buildStopRow(
  stop: SettlementStop,
  units: MeasureUnit[],
  locale: Locale,
): WorksheetCell[] {
  return [
    stop.date,
    stop.routeNumber,
    stop.trackingCode,
    stop.recipientName,
    stop.addressText,
    getSignedQuantity(stop.kind, stop.boxCount),
    ...units.map(unit =>
      getSignedQuantity(
        stop.kind,
        convertToUnit(stop[MEASURE_UNITS[unit].measure], unit),
      ),
    ),
    DOCUMENT_TEXT[locale].kind[stop.kind] || null,
    stop.zoneName,
    OUTCOME_TEXT[locale][stop.outcome],
    Number(stop.price),
  ];
}

export function buildStopWorksheet(
  stopRows: WorksheetCell[][],
  units: MeasureUnit[],
  locale: Locale,
): Worksheet {
  const text = DOCUMENT_TEXT[locale];
  const unitText = LINE_TEXT[locale];
  return {
    name: unitText.stop,
    rows: [
      [
        text.date,
        text.route,
        text.trackingCode,
        text.recipient,
        text.address,
        unitText.box,
        ...units.map(unit => unitText[unit]),
        text.note,
        text.zone,
        text.outcome,
        text.price,
      ],
      ...stopRows,
    ],
  };
}
