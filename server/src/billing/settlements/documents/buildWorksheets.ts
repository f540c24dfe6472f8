import {
  describeLine,
  LINE_TEXT,
  type Locale,
  type SettlementView,
  type SettlementStop,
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
        unitText.lb,
        unitText.ft3,
        text.note,
      ],
      ...stops.map(stop => [
        stop.date,
        stop.routeNumber,
        stop.trackingCode,
        stop.recipientName,
        stop.addressText,
        getSignedQuantity(stop.kind, stop.boxCount),
        getSignedQuantity(stop.kind, stop.weightLb),
        getSignedQuantity(stop.kind, stop.volumeFt3),
        text.kind[stop.kind] || null,
      ]),
    ],
  };
}
