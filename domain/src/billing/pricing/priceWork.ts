import {groupBy} from '../../common/collections.ts';
import type {PriceList} from '../ledger.ts';
import type {Price, RateUnit} from '../rate.ts';
import {getSpecificity, isCompletedOutcome} from '../rateConditions.ts';
import {getRateBasis, isRateEffective} from '../rateRules.ts';
import {
  multiplyByQuantity,
  parseFixedPoint,
  parseQuantity,
  sumFixedPoint,
  type FixedPoint,
  type FixedQuantity,
} from './fixedPoint.ts';
import type {Work, WorkCargo} from './ledgerEntry.ts';

export interface ParsedRate {
  id: string;
  unit: RateUnit;
  conditions: Price;
  amount: FixedPoint;
  includedQuantity: FixedQuantity;
}

/** A price list as it stands on one date. */
export interface DayPrices {
  /** The rates of each unit, most specific first. Pounds and kilograms are one unit here, as are the volumes. */
  rateGroups: ParsedRate[][];
  /** The units that have a rate on any date. */
  ratedUnits: RateUnit[];
  minimum: FixedPoint;
  surchargeFactor: FixedPoint;
}

/** Its quantities and amounts have the sign of the work. */
export interface PricedWork extends Work {
  prices: DayPrices;
  /** The rate that applies for each unit that has one. */
  rates: ParsedRate[];
  ownCharges: {rate: ParsedRate; quantity: FixedQuantity}[];
  /** What raises `ownCharges` to the minimum. */
  topUp: FixedPoint;
  /** The sum of `ownCharges` and `topUp`. */
  amount: FixedPoint;
}

export function getDayPrices(
  {rates, terms}: PriceList,
  date: string,
): DayPrices {
  // The sort is stable: of two tied rates that a 1.0.0 close stored, the first applies.
  const effectiveRates = rates
    .filter(rate => isRateEffective(rate, date))
    .sort((first, second) => getSpecificity(second) - getSpecificity(first))
    .map(rate => ({
      id: rate.id,
      unit: rate.unit,
      conditions: rate,
      amount: parseFixedPoint(rate.amount),
      includedQuantity: parseQuantity(rate.includedQuantity ?? 0),
    }));
  const surchargePercent = sumFixedPoint(
    terms.percentageLines.filter(line => line.kind === 'surcharge'),
    line => parseFixedPoint(line.percent),
  );
  return {
    rateGroups: [
      ...groupBy(effectiveRates, rate => getRateBasis(rate.unit)).values(),
    ],
    ratedUnits: rates.map(rate => rate.unit),
    minimum: parseFixedPoint(terms.minimumPerShipment ?? 0),
    surchargeFactor: parseFixedPoint(1) + surchargePercent / 100n,
  };
}

function matchesWork({conditions}: ParsedRate, {entry, cargo}: Work): boolean {
  const {outcomes, minWeightLb, maxWeightLb, clientId, zoneIds} = conditions;
  return (
    (minWeightLb === null || cargo.weightLb > minWeightLb) &&
    (maxWeightLb === null || cargo.weightLb <= maxWeightLb) &&
    (clientId === null || clientId === entry.clientId) &&
    (zoneIds === null || zoneIds.some(zoneId => zoneId === entry.zoneId)) &&
    outcomes.includes(entry.outcome)
  );
}

/** Returns 0 for a unit that several shipments share. */
function getOwnQuantity(cargo: WorkCargo, unit: RateUnit): number {
  switch (unit) {
    case 'stop':
      return 1;
    case 'package':
      return cargo.packageCount;
    case 'box':
      return cargo.boxCount;
    case 'lb':
      return cargo.weightLb;
    case 'kg':
      return cargo.weightKg;
    case 'ft3':
      return cargo.volumeFt3;
    case 'm3':
      return cargo.volumeM3;
    case 'address':
    case 'route':
    case 'day':
      return 0;
  }
}

/** The one function in which a shipment meets its rates. */
export function priceWork(work: Work, prices: DayPrices): PricedWork {
  const {entry, sign, cargo} = work;
  const rates = prices.rateGroups
    .map(group => group.find(rate => matchesWork(rate, work)))
    .filter(rate => rate !== undefined);

  const ownCharges: PricedWork['ownCharges'] = [];
  let ownAmount = 0n;
  for (const rate of rates) {
    const ownQuantity = getOwnQuantity(cargo, rate.unit);
    const quantity = parseQuantity(ownQuantity) - rate.includedQuantity;
    if (quantity > 0) {
      ownCharges.push({rate, quantity: sign * quantity});
      ownAmount += multiplyByQuantity(rate.amount, quantity);
    }
  }

  // A remainder counts no package, and gets no second minimum.
  const hasMinimum =
    isCompletedOutcome(entry.outcome) && cargo.packageCount > 0;
  const amount =
    hasMinimum && ownAmount < prices.minimum ? prices.minimum : ownAmount;
  return {
    entry,
    sign,
    cargo,
    isCorrection: work.isCorrection,
    isCurrentVersion: work.isCurrentVersion,
    isSettledVersion: work.isSettledVersion,
    prices,
    rates,
    ownCharges,
    topUp: sign > 0 ? amount - ownAmount : ownAmount - amount,
    amount: sign > 0 ? amount : -amount,
  };
}

/** Failed and returned work without a rate is free, and no settlement lists it. */
export function isBillable({entry, rates}: PricedWork): boolean {
  return isCompletedOutcome(entry.outcome) || rates.length > 0;
}
