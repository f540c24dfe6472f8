import type {Ledger, RouteWork, SharedUnitChanges} from './ledger.ts';
import type {RateUnit} from './rate.ts';
import {isRateEffective} from './rateRules.ts';
import type {WorkLine} from './settlement.ts';

/** The units that each stop adds to, with the total that holds their quantity. */
const ADDITIVE_UNITS = [
  ['package', 'stopCount'],
  ['stop', 'stopCount'],
  ['box', 'boxCount'],
  ['lb', 'weightLb'],
  ['ft3', 'volumeFt3'],
] as const;

interface Quantity {
  unit: RateUnit;
  quantity: string | number;
  work: RouteWork;
}

/** A signed quantity with the rate that applies to it. */
export interface Charge extends Quantity {
  rate: string;
  /** Identifies the version of the rate, or the settled line that is reversed. */
  sourceId: string;
}

function createCharge({rates}: Ledger, quantity: Quantity): Charge | undefined {
  const rate = rates.find(
    candidate =>
      candidate.unit === quantity.unit &&
      isRateEffective(candidate, quantity.work.date),
  );
  return rate && {...quantity, rate: rate.amount, sourceId: rate.id};
}

/** Takes `quantity` back at the rate of the closed settlement, whatever the rates are now. */
function createReversal(
  {linesByNumber}: Ledger,
  {unit, quantity, work}: Quantity,
  settlementNumber = '',
): Charge | undefined {
  const settledLine = linesByNumber
    .get(settlementNumber)
    ?.find(
      (line): line is WorkLine =>
        line.unit === unit &&
        line.kind !== 'reversal' &&
        line.dateFrom <= work.date &&
        work.date <= line.dateTo,
    );
  return (
    settledLine && {
      unit,
      quantity: `-${quantity}`,
      work,
      rate: settledLine.rate,
      sourceId: `${work.reversedNumber}:${settlementNumber}:${settledLine.id}`,
    }
  );
}

/** Returns a charge for each quantity of the ledger that has a rate. */
export function listCharges(
  ledger: Ledger,
  {addedUnits, reversedUnits}: SharedUnitChanges,
): Charge[] {
  return [
    ...ledger.work.flatMap(work =>
      ADDITIVE_UNITS.map(([unit, totalName]) => {
        const quantity = {unit, quantity: work[totalName], work};
        return work.reversedNumber
          ? createReversal(ledger, quantity, work.reversedNumber)
          : createCharge(ledger, quantity);
      }),
    ),
    ...addedUnits.map(({unit, work}) =>
      createCharge(ledger, {unit, quantity: 1, work}),
    ),
    ...reversedUnits.map(({unit, key, work}) =>
      createReversal(
        ledger,
        {unit, quantity: 1, work},
        ledger.numbersByUnitKey.get(key),
      ),
    ),
  ].filter(charge => charge !== undefined);
}
