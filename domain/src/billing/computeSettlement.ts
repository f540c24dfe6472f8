import type {Locale} from '../accounts/company.ts';
import {groupBy} from '../common/collections.ts';
import type {UnitSystem} from '../common/units.ts';
import {requireRecord} from '../errors/DomainError.ts';
import {describeLine} from './describeLine.ts';
import {getPriceList, type Ledger, type RateTotal} from './ledger.ts';
import {computeLineAmount, computePercentage, sumAmounts} from './money.ts';
import {RATE_UNITS} from './rate.ts';
import {namedConditionsSchema} from './rateConditions.ts';
import type {Adjustment} from './settlement.ts';
import {
  WORK_KINDS,
  type AdjustmentLine,
  type ChargeLine,
  type MinimumLine,
  type PercentageLine,
  type SettlementLine,
  type WorkLine,
} from './settlementLine.ts';

interface SettlementOptions {
  adjustments: Adjustment[];
  /** The language, the number format and the units of each line's `desc`. */
  locale: Locale;
  localeTag: string;
  unitSystem: UnitSystem;
}

interface SettlementAmounts {
  lines: SettlementLine[];
  total: string;
  unratedStopCount: number;
}

function buildLineId(...parts: (string | number | null)[]): string {
  return parts.filter(part => part !== null).join(':');
}

function buildWorkLine(
  ledger: Ledger,
  {quantity, ...total}: RateTotal,
  unitSystem: UnitSystem,
): Omit<WorkLine, 'desc'> {
  const {kind, reversedNumber, rateId} = total;
  const rate = requireRecord(
    getPriceList(ledger, reversedNumber).rates.find(({id}) => id === rateId),
    'rate',
    rateId,
  );
  return {
    // The number appears twice, as in the ids of version 1.0.0.
    id: buildLineId(kind, reversedNumber, reversedNumber, rateId),
    ...total,
    unit: rate.unit,
    conditions: {...namedConditionsSchema.parse(rate), unitSystem},
    qty: Number(quantity),
    rate: rate.amount,
    amount: computeLineAmount(quantity, rate.amount),
  };
}

function compareWorkLines(
  first: Omit<WorkLine, 'desc'>,
  second: Omit<WorkLine, 'desc'>,
): number {
  return (
    WORK_KINDS.indexOf(first.kind) - WORK_KINDS.indexOf(second.kind) ||
    RATE_UNITS.indexOf(first.unit) - RATE_UNITS.indexOf(second.unit) ||
    first.dateFrom.localeCompare(second.dateFrom) ||
    second.qty - first.qty ||
    first.id.localeCompare(second.id)
  );
}

function buildMinimumLines(ledger: Ledger): Omit<MinimumLine, 'desc'>[] {
  return ledger.minimumTotals.map(total => ({
    ...total,
    id: buildLineId('minimum', total.reversedNumber),
    kind: 'minimum',
    unit: 'minimum',
    amount: computeLineAmount('1', total.amount),
  }));
}

function buildChargeLines(ledger: Ledger): Omit<ChargeLine, 'desc'>[] {
  return ledger.chargeTotals.map(total => ({
    ...total,
    id: buildLineId('charge', total.reversedNumber, total.id),
    kind: 'charge',
    unit: 'charge',
  }));
}

/** Applies each percentage of `kind` to those of `baseLines` that its own price list priced. */
function buildPercentageLines(
  ledger: Ledger,
  kind: PercentageLine['kind'],
  baseLines: Pick<WorkLine, 'amount' | 'reversedNumber'>[],
): Omit<PercentageLine, 'desc'>[] {
  const linesByNumber = groupBy(baseLines, line => line.reversedNumber);
  return [...linesByNumber].flatMap(([reversedNumber, lines]) => {
    const {percentageLines} = getPriceList(ledger, reversedNumber).terms;
    const base = sumAmounts(lines);
    return percentageLines
      .filter(percentage => percentage.kind === kind)
      .map((percentage, index) => ({
        ...percentage,
        id: buildLineId(kind, reversedNumber, index),
        unit: 'percent' as const,
        reversedNumber,
        qty: 1,
        base,
        amount: computePercentage(base, percentage.percent),
      }));
  });
}

function buildAdjustmentLine({id, desc, amount}: Adjustment): AdjustmentLine {
  return {
    id,
    kind: 'adjustment',
    desc,
    qty: 1,
    unit: 'adjustment',
    amount: computeLineAmount('1', amount),
  };
}

/** Returns the work, the minimum, the surcharges, the one-off charges, the taxes and the adjustments. Each line is rounded once. */
export function computeSettlement(
  ledger: Ledger,
  {adjustments, locale, localeTag, unitSystem}: SettlementOptions,
): SettlementAmounts {
  const surchargedLines = [
    ...ledger.rateTotals
      .map(total => buildWorkLine(ledger, total, unitSystem))
      .sort(compareWorkLines),
    ...buildMinimumLines(ledger),
  ];
  const taxedLines = [
    ...surchargedLines,
    ...buildPercentageLines(ledger, 'surcharge', surchargedLines),
    ...buildChargeLines(ledger),
  ];
  const lines = [
    ...taxedLines,
    ...buildPercentageLines(ledger, 'tax', taxedLines),
    ...adjustments.map(buildAdjustmentLine),
  ].map(line => ({...line, desc: describeLine(line, locale, localeTag)}));
  return {
    lines,
    total: sumAmounts(lines),
    unratedStopCount: ledger.unratedStopCount,
  };
}

/** Returns what the work itself bills or pays: every line but the taxes and the adjustments. */
export function sumWorkAmount(lines: SettlementLine[]): string {
  return sumAmounts(
    lines.filter(({kind}) => kind !== 'tax' && kind !== 'adjustment'),
  );
}
