import {getElement, groupBy} from '../common/collections.ts';
import {diffSharedUnits, type SharedUnit} from './diffSharedUnits.ts';
import type {Ledger, RouteWork} from './ledger.ts';
import {sumDecimals} from './money.ts';
import type {Price, RateUnit} from './rate.ts';
import {isRateEffective} from './rateRules.ts';

/** The units that each stop adds to, with the total that holds their quantity. */
const ADDITIVE_UNITS = [
  ['package', 'packageCount'],
  ['stop', 'stopCount'],
  ['box', 'boxCount'],
  ['lb', 'weightLb'],
  ['kg', 'weightKg'],
  ['ft3', 'volumeFt3'],
  ['m3', 'volumeM3'],
] as const;

interface Quantity {
  unit: RateUnit;
  quantity: string | number;
  work: RouteWork;
}

/** A signed quantity with the rate that applies to it. */
export interface Charge extends Quantity {
  rate: string;
  /** Identifies the version of the rate and, for settled work, its settlement. */
  sourceId: string;
}

function sumByDate(work: RouteWork[]): Quantity[] {
  const groups = groupBy(
    work,
    ({date, reversedNumber, stopCount}) =>
      `${date} ${reversedNumber} ${Math.sign(stopCount)}`,
  );
  return [...groups.values()]
    .flatMap(group =>
      ADDITIVE_UNITS.map(([unit, totalName]) => ({
        unit,
        quantity: sumDecimals(group.map(item => item[totalName])),
        work: getElement(group, 0),
      })),
    )
    .filter(({quantity}) => quantity !== '0');
}

function countByDate(units: SharedUnit[]): Quantity[] {
  const groups = groupBy(units, ({unit, work}) => `${work.date} ${unit}`);
  return [...groups.values()].map(group => ({
    ...getElement(group, 0),
    quantity: group.length,
  }));
}

function findRate(rates: Price[], {unit, work}: Quantity): Price | undefined {
  return rates.find(
    rate => rate.unit === unit && isRateEffective(rate, work.date),
  );
}

function createCharge({rates}: Ledger, quantity: Quantity): Charge | undefined {
  const rate = findRate(rates, quantity);
  return rate && {...quantity, rate: rate.amount, sourceId: rate.id};
}

/** Prices `quantity` at the rate of the closed settlement, whatever the rates are now. */
function createSettledCharge(
  {ratesByNumber}: Ledger,
  quantity: Quantity,
  settlementNumber: string,
): Charge | undefined {
  const rate = findRate(ratesByNumber.get(settlementNumber) ?? [], quantity);
  return (
    rate && {
      ...quantity,
      rate: rate.amount,
      sourceId: `${quantity.work.reversedNumber}:${settlementNumber}:${rate.id}`,
    }
  );
}

/** Returns a charge for each quantity of the ledger that has a rate. */
export function listCharges(ledger: Ledger): Charge[] {
  const {addedUnits, reversedUnits} = diffSharedUnits(ledger);
  return [
    ...sumByDate(ledger.work).map(quantity =>
      quantity.work.reversedNumber
        ? createSettledCharge(ledger, quantity, quantity.work.reversedNumber)
        : createCharge(ledger, quantity),
    ),
    ...countByDate(addedUnits).map(quantity => createCharge(ledger, quantity)),
    ...reversedUnits.map(({unit, work, settlementNumber}) =>
      createSettledCharge(ledger, {unit, quantity: -1, work}, settlementNumber),
    ),
  ].filter(charge => charge !== undefined);
}
