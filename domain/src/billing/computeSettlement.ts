import type {Locale} from '../accounts/company.ts';
import {getElement, groupBy, sumBy} from '../common/collections.ts';
import {describeLine} from './describeLine.ts';
import {getWorkKind, type Ledger} from './ledger.ts';
import {listCharges, type Charge} from './listCharges.ts';
import {computeLineAmount, sumAmounts, sumDecimals} from './money.ts';
import {RATE_UNITS} from './rate.ts';
import {isRateEffective} from './rateRules.ts';
import {
  WORK_KINDS,
  type Adjustment,
  type AdjustmentLine,
  type SettlementLine,
  type WorkLine,
} from './settlement.ts';

interface SettlementTerms {
  periodFrom: string;
  adjustments: Adjustment[];
  /** The language of each line's `desc`. */
  locale: Locale;
}

interface SettlementAmounts {
  lines: SettlementLine[];
  total: string;
  unratedStopCount: number;
}

function buildWorkLine(
  id: string,
  charges: Charge[],
  {periodFrom, locale}: SettlementTerms,
): WorkLine {
  const {unit, rate, work} = getElement(charges, 0);
  const subject = {
    kind: getWorkKind(work, periodFrom),
    unit,
    reversedNumber: work.reversedNumber,
  };
  const quantity = sumDecimals(charges.map(charge => charge.quantity));
  const dates = charges.map(charge => charge.work.date).sort();
  return {
    id,
    ...subject,
    desc: describeLine(subject, locale),
    qty: Number(quantity),
    rate,
    amount: computeLineAmount(quantity, rate),
    dateFrom: getElement(dates, 0),
    dateTo: getElement(dates, dates.length - 1),
  };
}

function compareWorkLines(first: WorkLine, second: WorkLine): number {
  return (
    WORK_KINDS.indexOf(first.kind) - WORK_KINDS.indexOf(second.kind) ||
    RATE_UNITS.indexOf(first.unit) - RATE_UNITS.indexOf(second.unit) ||
    first.dateFrom.localeCompare(second.dateFrom)
  );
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

function countUnratedStops({work, rates}: Ledger): number {
  return sumBy(work, ({date, stopCount, reversedNumber}) =>
    reversedNumber || rates.some(rate => isRateEffective(rate, date))
      ? 0
      : stopCount,
  );
}

/** Returns one line per kind of work and rate version, each rounded once, then the adjustments. */
export function computeSettlement(
  ledger: Ledger,
  terms: SettlementTerms,
): SettlementAmounts {
  const chargesByLineId = groupBy(
    listCharges(ledger),
    ({work, sourceId}) => `${getWorkKind(work, terms.periodFrom)}:${sourceId}`,
  );
  const lines = [
    ...[...chargesByLineId]
      .map(([id, charges]) => buildWorkLine(id, charges, terms))
      .sort(compareWorkLines),
    ...terms.adjustments.map(buildAdjustmentLine),
  ];
  return {
    lines,
    total: sumAmounts(lines),
    unratedStopCount: countUnratedStops(ledger),
  };
}
