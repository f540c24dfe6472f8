import {getElement, groupBy, sumBy} from '../../common/collections.ts';
import type {DayTotals, WorkTotals} from '../ledger.ts';
import {sumDecimals} from '../money.ts';
import type {WorkKind} from '../settlementLine.ts';

type DatedTotals = DayTotals & {date: string};

export function getKindInPeriod(
  kind: WorkKind,
  date: string,
  periodFrom: string,
): WorkKind {
  return kind === 'period' && date < periodFrom ? 'prior' : kind;
}

function sumRateTotals(
  days: DatedTotals[],
  periodFrom: string,
): WorkTotals['rateTotals'] {
  const totals = days.flatMap(({date, rateTotals}) =>
    rateTotals.map(total => ({
      date,
      total,
      kind: getKindInPeriod(total.kind, date, periodFrom),
    })),
  );
  const totalsByLine = groupBy(
    totals,
    ({kind, total}) => `${kind} ${total.reversedNumber} ${total.rateId}`,
  );
  return [...totalsByLine.values()].map(lineTotals => {
    const {date, total, kind} = getElement(lineTotals, 0);
    return {
      ...total,
      kind,
      quantity: sumDecimals(lineTotals.map(item => item.total.quantity)),
      dateFrom: date,
      dateTo: getElement(lineTotals, lineTotals.length - 1).date,
    };
  });
}

function sumMinimumTotals(days: DayTotals[]): WorkTotals['minimumTotals'] {
  const totals = days.flatMap(day => day.minimumTotals);
  return [...groupBy(totals, total => total.reversedNumber)]
    .map(([reversedNumber, lineTotals]) => ({
      reversedNumber,
      qty: sumBy(lineTotals, total => total.qty),
      amount: sumDecimals(lineTotals.map(total => total.amount)),
    }))
    .filter(({amount}) => Number(amount) !== 0)
    .sort((first, second) =>
      (first.reversedNumber ?? '').localeCompare(second.reversedNumber ?? ''),
    );
}

/** Sums `days`, which are in order of date, for a draft that starts on `periodFrom`. */
export function sumPeriodTotals(
  days: DatedTotals[],
  periodFrom: string,
): Omit<WorkTotals, 'chargeTotals'> {
  return {
    rateTotals: sumRateTotals(days, periodFrom),
    minimumTotals: sumMinimumTotals(days),
    unratedStopCount: sumBy(days, day => day.unratedStopCount),
  };
}
