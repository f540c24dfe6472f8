import {groupBy} from '../../common/collections.ts';
import {isCompletedOutcome} from '../rateConditions.ts';
import {getPriceNumber, type LedgerEntry} from './ledgerEntry.ts';
import type {ParsedRate, PricedWork} from './priceWork.ts';

// An address, a route and a day are shared by several stops, and each is charged once.

const SHARED_UNITS = ['address', 'route', 'day'] as const;
type SharedUnit = (typeof SHARED_UNITS)[number];

/** One unit at the rate that `work` has for it. It is taken back when `sign` is -1. */
interface UnitCharge {
  work: PricedWork;
  rate: ParsedRate;
  sign: number;
}

/** What the unsettled work of an address, a route or a day changes about its charge. */
export interface UnitChange {
  charges: UnitCharge[];
  /** All the unit's work, settled or not. */
  work: PricedWork[];
}

/** Tells the units of one date apart. Work at the counter is on no route, so its addresses are shared within the day. */
function getUnitKey(entry: LedgerEntry, unit: SharedUnit): string | null {
  switch (unit) {
    case 'address':
      return `${entry.routeId} ${entry.addressKey}`;
    case 'route':
      return entry.routeId;
    case 'day':
      return '';
  }
}

function findUnitRate(
  work: PricedWork,
  unit: SharedUnit,
): ParsedRate | undefined {
  return work.rates.find(rate => rate.unit === unit);
}

function getUnitAmount(work: PricedWork, unit: SharedUnit): bigint {
  return findUnitRate(work, unit)?.amount ?? 0n;
}

/** A stop that was settled without any rate of the unit counts at zero, so that a later rate does not charge it. */
function countsTowardUnit(work: PricedWork, unit: SharedUnit): boolean {
  return (
    findUnitRate(work, unit) !== undefined ||
    (getPriceNumber(work.entry) !== null &&
      isCompletedOutcome(work.entry.outcome) &&
      !work.prices.ratedUnits.includes(unit))
  );
}

/** Sorts settlement numbers from the oldest, and null last. */
function comparePriceNumbers(
  first: string | null,
  second: string | null,
): number {
  if (first === second) {
    return 0;
  }
  if (first === null || second === null) {
    return first === null ? 1 : -1;
  }
  return first.localeCompare(second, 'en', {numeric: true});
}

/** A completed stop comes before any other, then the first settled, then the highest rate. */
function compareWork(
  first: PricedWork,
  second: PricedWork,
  unit: SharedUnit,
): number {
  return (
    Number(isCompletedOutcome(second.entry.outcome)) -
      Number(isCompletedOutcome(first.entry.outcome)) ||
    comparePriceNumbers(
      getPriceNumber(first.entry),
      getPriceNumber(second.entry),
    ) ||
    Number(getUnitAmount(second, unit) - getUnitAmount(first, unit))
  );
}

/** Returns the stop whose rate a unit has. */
function findDecidingWork(
  work: PricedWork[],
  unit: SharedUnit,
  version: 'isCurrentVersion' | 'isSettledVersion',
): PricedWork | undefined {
  let deciding: PricedWork | undefined;
  for (const item of work) {
    if (item[version] && (!deciding || compareWork(item, deciding, unit) < 0)) {
      deciding = item;
    }
  }
  return deciding;
}

function listUnitCharges(
  work: PricedWork | undefined,
  unit: SharedUnit,
  sign: number,
): UnitCharge[] {
  const rate = work && findUnitRate(work, unit);
  return rate ? [{work, rate, sign}] : [];
}

/**
 * Charges each unit of one date as it stands, less the unit as it was settled.
 * So a unit is added by its first stop, and reversed with its last.
 */
export function listUnitChanges(work: PricedWork[]): UnitChange[] {
  const changes: UnitChange[] = [];
  for (const unit of SHARED_UNITS) {
    const workByKey = groupBy(
      work.filter(item => countsTowardUnit(item, unit)),
      ({entry}) => getUnitKey(entry, unit),
    );
    workByKey.delete(null);
    for (const unitWork of workByKey.values()) {
      const current = findDecidingWork(unitWork, unit, 'isCurrentVersion');
      const settled = findDecidingWork(unitWork, unit, 'isSettledVersion');
      if (
        (current && getUnitAmount(current, unit)) !==
        (settled && getUnitAmount(settled, unit))
      ) {
        changes.push({
          charges: listUnitCharges(current, unit, 1).concat(
            listUnitCharges(settled, unit, -1),
          ),
          work: unitWork,
        });
      }
    }
  }
  return changes;
}
