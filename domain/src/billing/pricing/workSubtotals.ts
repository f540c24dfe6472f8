import {getElement, groupBy, sumBy} from '../../common/collections.ts';
import {isCompletedOutcome} from '../rateConditions.ts';
import {
  formatFixedPoint,
  multiplyFixedPoint,
  parseFixedPoint,
  sumFixedPoint,
  type FixedPoint,
} from './fixedPoint.ts';
import {isEntrySettled, type LedgerEntry} from './ledgerEntry.ts';
import type {PricedDay, WorkDayKey} from './priceDay.ts';
import type {PricedWork} from './priceWork.ts';
import type {UnitChange} from './sharedUnits.ts';

export interface StopCounts {
  completedStopCount: number;
  failedStopCount: number;
  /** The completed stops that were not at the counter. The next two are counted among them. */
  visitCount: number;
  firstAttemptCount: number;
  onTimeCount: number;
}

/** The part of a party's day that has one client, driver and zone. Reports add these up. */
export interface WorkSubtotal
  extends
    WorkDayKey,
    StopCounts,
    Pick<LedgerEntry, 'clientId' | 'driverId' | 'zoneId'> {
  /** With surcharges, without taxes, and not rounded. */
  amount: string;
}

interface Share {
  entry: LedgerEntry;
  amount: FixedPoint;
}

/** A unit's completed stops share it or, without any, its other stops. When only corrections changed it, they do. */
function listShareWeights(work: PricedWork[]): number[] {
  const candidates = [
    work.map(({entry, sign}) => (isCompletedOutcome(entry.outcome) ? sign : 0)),
    work.map(({sign}) => sign),
  ];
  return (
    candidates.find(weights => sumBy(weights, Number) !== 0) ??
    work.map(() => 1)
  );
}

/** The running total is what is truncated, so the shares add up exactly. */
function listShares({charges, work: unitWork}: UnitChange): Share[] {
  const openWork = unitWork.filter(({entry}) => !isEntrySettled(entry));
  const weights = listShareWeights(openWork);
  const totalWeight = BigInt(sumBy(weights, Number));
  const totalAmount = sumFixedPoint(
    charges,
    ({work, rate, sign}) =>
      BigInt(sign) *
      multiplyFixedPoint(rate.amount, work.prices.surchargeFactor),
  );
  let runningWeight = 0;
  let runningAmount = 0n;
  return openWork.map(({entry}, index) => {
    runningWeight += getElement(weights, index);
    const amount =
      (totalAmount * BigInt(runningWeight)) / totalWeight - runningAmount;
    runningAmount += amount;
    return {entry, amount};
  });
}

/** Returns what each entry bills or pays for its shipment, and for its part of an address, a route and a day. */
function getAmountsByEntry({
  work,
  unitChanges,
}: PricedDay): Map<LedgerEntry, FixedPoint> {
  const amounts = new Map<LedgerEntry, FixedPoint>();

  function addShare({entry, amount}: Share): void {
    amounts.set(entry, (amounts.get(entry) ?? 0n) + amount);
  }

  for (const {entry, amount, prices} of work) {
    addShare({
      entry,
      amount: multiplyFixedPoint(amount, prices.surchargeFactor),
    });
  }
  for (const change of unitChanges) {
    listShares(change).forEach(addShare);
  }
  return amounts;
}

function countStops(entries: LedgerEntry[]): StopCounts {
  const completed = entries.filter(entry => isCompletedOutcome(entry.outcome));
  const visits = completed.filter(entry => entry.outcome !== 'counter');

  function sumStops(items: LedgerEntry[]): number {
    return sumBy(items, entry => entry.stopCount);
  }

  return {
    completedStopCount: sumStops(completed),
    failedStopCount: sumStops(
      entries.filter(entry => entry.outcome === 'failed'),
    ),
    visitCount: sumStops(visits),
    firstAttemptCount: sumStops(visits.filter(entry => entry.isFirstAttempt)),
    onTimeCount: sumStops(visits.filter(entry => entry.isOnTime)),
  };
}

/** Returns the subtotals of a day's unsettled entries. */
export function listWorkSubtotals(day: PricedDay): WorkSubtotal[] {
  const amounts = getAmountsByEntry(day);
  const groups = groupBy(
    day.entries.filter(entry => !isEntrySettled(entry)),
    ({clientId, driverId, zoneId}) => `${clientId} ${driverId} ${zoneId}`,
  );
  return [...groups.values()].map(entries => {
    const {clientId, driverId, zoneId} = getElement(entries, 0);
    // Only a one-off charge has no work.
    const amount = sumFixedPoint(
      entries,
      entry => amounts.get(entry) ?? parseFixedPoint(entry.chargeAmount),
    );
    return {
      partyId: day.partyId,
      date: day.date,
      clientId,
      driverId,
      zoneId,
      amount: formatFixedPoint(amount),
      ...countStops(entries),
    };
  });
}
