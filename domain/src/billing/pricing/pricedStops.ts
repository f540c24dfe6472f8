import Big from 'big.js';
import {
  createRecord,
  getElement,
  groupBy,
  sumBy,
} from '../../common/collections.ts';
import {getNewWorkKind} from '../ledger.ts';
import {isCompletedOutcome, type WorkOutcome} from '../rateConditions.ts';
import type {SettlementStop, SettlementSelector} from '../settlement.ts';
import type {SettlementStopFilter} from '../settlementEndpoints.ts';
import type {WorkKind} from '../settlementLine.ts';
import {getWorkKind} from './dayTotals.ts';
import {
  formatFixedPoint,
  sumFixedPoint,
  type FixedPoint,
} from './fixedPoint.ts';
import {
  hasNetQuantity,
  sumEntryField,
  type LedgerEntry,
} from './ledgerEntry.ts';
import type {PricedDay} from './priceDay.ts';
import {isBillable, type PricedWork} from './priceWork.ts';

/** An entry with what a list of stops shows of it. */
export type DescribedEntry = LedgerEntry &
  Pick<
    SettlementStop,
    | 'shipmentId'
    | 'trackingCode'
    | 'recipientName'
    | 'addressText'
    | 'zoneName'
    | 'routeNumber'
  >;

/** The entries that one settlement has of one proof or handover. */
interface PricedStop {
  kind: WorkKind;
  firstEntry: DescribedEntry;
  entries: DescribedEntry[];
  work: PricedWork[];
}

const DAY_QUANTITIES = [
  'stopCount',
  'boxCount',
  'weightLb',
  'weightKg',
  'volumeFt3',
  'volumeM3',
] as const;

export interface SettlementDay extends Record<
  (typeof DAY_QUANTITIES)[number],
  number
> {
  date: string;
  kind: WorkKind;
  /** Null for completed work. */
  outcome: WorkOutcome | null;
  routeCount: number;
}

/** A draft has no number, so it takes the unsettled entries. */
function listPricedStops(
  day: PricedDay<DescribedEntry>,
  settlement: SettlementSelector,
): PricedStop[] {
  const workByEntry = groupBy(day.work.filter(isBillable), ({entry}) => entry);
  const ownEntries = day.entries.filter(
    entry =>
      entry.settlementNumber === settlement.number && workByEntry.has(entry),
  );
  return [...groupBy(ownEntries, entry => entry.sourceId).values()]
    .filter(hasNetQuantity)
    .map(entries => {
      const firstEntry = getElement(entries, 0);
      const isCorrection = sumEntryField(entries, 'stopCount') === 0;
      const kind = getWorkKind(firstEntry.reversedNumber, isCorrection);
      return {
        kind: kind === 'period' ? getNewWorkKind(day.date, settlement) : kind,
        firstEntry,
        entries,
        work: entries.flatMap(entry => workByEntry.get(entry) ?? []),
      };
    });
}

/** A reversal states what is taken back, so its quantities are positive. */
function sumQuantities<Field extends (typeof DAY_QUANTITIES)[number]>(
  entries: LedgerEntry[],
  kind: WorkKind,
  fields: readonly Field[],
): Record<Field, number> {
  return createRecord(fields, field => {
    const quantity = sumEntryField(entries, field);
    return kind === 'reversal' ? Math.abs(quantity) : quantity;
  });
}

/** An edit before the close can move a stop out of a rate. A correction counts for both its old and its new rates. */
function isPricedByRate({kind, work}: PricedStop, rateId: string): boolean {
  const ratedWork = work.filter(({rates}) =>
    rates.some(rate => rate.id === rateId),
  );
  return kind === 'correction'
    ? ratedWork.length > 0
    : sumBy(ratedWork, item => item.sign) !== 0;
}

/** Returns two decimals, or as many more as the price has. */
function formatPrice(price: FixedPoint): string {
  const exactPrice = new Big(formatFixedPoint(price));
  return exactPrice.round(2).eq(exactPrice)
    ? exactPrice.toFixed(2)
    : exactPrice.toFixed();
}

/** Returns the stops that `settlement` has on a day, in the order of their entries. */
export function listDayStops(
  day: PricedDay<DescribedEntry>,
  settlement: SettlementSelector,
  filter: Pick<SettlementStopFilter, 'kind' | 'reversedNumber' | 'rateId'>,
): SettlementStop[] {
  return listPricedStops(day, settlement)
    .filter(
      stop =>
        (!filter.kind || stop.kind === filter.kind) &&
        (!filter.reversedNumber ||
          stop.firstEntry.reversedNumber === filter.reversedNumber) &&
        (!filter.rateId || isPricedByRate(stop, filter.rateId)),
    )
    .map(({kind, firstEntry, entries, work}) => ({
      id: firstEntry.sourceId,
      kind,
      date: day.date,
      routeNumber: firstEntry.routeNumber,
      shipmentId: firstEntry.shipmentId,
      trackingCode: firstEntry.trackingCode,
      recipientName: firstEntry.recipientName,
      addressText: firstEntry.addressText,
      zoneName: firstEntry.zoneName,
      outcome: firstEntry.outcome,
      price: formatPrice(sumFixedPoint(work, item => item.amount)),
      ...sumQuantities(entries, kind, ['boxCount', 'weightLb', 'volumeFt3']),
    }));
}

/** Returns the rows of a settlement's table of days: one for each kind of the day's completed, failed and returned work. */
export function summarizeDayStops(
  day: PricedDay<DescribedEntry>,
  settlement: SettlementSelector,
): SettlementDay[] {
  function getOutcome({firstEntry}: PricedStop): WorkOutcome | null {
    return isCompletedOutcome(firstEntry.outcome) ? null : firstEntry.outcome;
  }

  const stopsByRow = groupBy(
    listPricedStops(day, settlement),
    stop => `${stop.kind} ${getOutcome(stop) ?? ''}`,
  );
  return [...stopsByRow]
    .sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey))
    .map(([, stops]) => {
      const firstStop = getElement(stops, 0);
      const entries = stops.flatMap(stop => stop.entries);
      return {
        date: day.date,
        kind: firstStop.kind,
        outcome: getOutcome(firstStop),
        routeCount: new Set(entries.flatMap(entry => entry.routeId ?? [])).size,
        ...sumQuantities(entries, firstStop.kind, DAY_QUANTITIES),
      };
    });
}
