import {
  convertToUnit,
  describeLine,
  LINE_TEXT,
  MEASURE_UNITS,
  type Locale,
  type MeasureUnit,
  type SettlementStop,
  type SettlementView,
} from '@tramo/domain';
import type {Worksheet} from '../../../platform/documents/renderXlsx.ts';
import {DOCUMENT_TEXT} from './documentText.ts';
import {getSignedQuantity} from './getSignedQuantity.ts';

/** Amounts are number cells, so that a spreadsheet can add them. */
export function buildSummaryWorksheet(
  settlement: SettlementView,
  locale: Locale,
): Worksheet {
  const text = DOCUMENT_TEXT[locale];

  function buildAmountRow(label: string, amount: string): Worksheet['rows'][0] {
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
      ...settlement.lines.map(line =>
        line.kind === 'adjustment'
          ? buildAmountRow(line.desc, line.amount)
          : [
              describeLine(line, locale),
              line.dateFrom,
              line.dateTo,
              line.qty,
              Number(line.rate),
              Number(line.amount),
            ],
      ),
      buildAmountRow(text.total[settlement.partyType], settlement.total),
      [],
      [text.company, settlement.companyName],
      [text.party[settlement.partyType], settlement.partyName],
      [text.number, settlement.number ?? text.draft],
      [text.period, settlement.periodFrom, settlement.periodTo],
      [text.currency, settlement.currency],
    ],
  };
}

export function buildStopWorksheet(
  stops: SettlementStop[],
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
      ],
      ...stops.map(stop => [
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
        text.kind[stop.kind] || null,
      ]),
    ],
  };
}
