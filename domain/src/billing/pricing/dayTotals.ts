import {groupBy, sumBy} from '../../common/collections.ts';
import type {DayTotals} from '../ledger.ts';
import {isCompletedOutcome} from '../rateConditions.ts';
import type {WorkKind} from '../settlementLine.ts';
import {
  formatFixedPoint,
  formatQuantity,
  parseQuantity,
  sumFixedPoint,
  type FixedQuantity,
} from './fixedPoint.ts';
import {getPriceNumber, hasNetQuantity, isEntrySettled} from './ledgerEntry.ts';
import type {PricedDay} from './priceDay.ts';
import {isBillable, type PricedWork} from './priceWork.ts';

/** The charges of one stop or shared unit. */
interface ChargeSet {
  kind: WorkKind;
  reversedNumber: string | null;
  charges: PricedWork['ownCharges'];
}

/** Never returns `prior`, which depends on the settlement's period. */
export function getWorkKind(
  reversedNumber: string | null,
  isCorrection: boolean,
): WorkKind {
  if (reversedNumber === null) {
    return 'period';
  }
  return isCorrection ? 'correction' : 'reversal';
}

function createChargeSet(
  {entry}: PricedWork,
  isCorrection: boolean,
  charges: ChargeSet['charges'],
): ChargeSet {
  const reversedNumber = getPriceNumber(entry);
  return {
    kind: getWorkKind(reversedNumber, isCorrection),
    reversedNumber,
    charges,
  };
}

function sumQuantitiesByRateId(sets: ChargeSet[]): Map<string, FixedQuantity> {
  const quantities = new Map<string, FixedQuantity>();
  for (const {charges} of sets) {
    for (const {rate, quantity} of charges) {
      quantities.set(rate.id, (quantities.get(rate.id) ?? 0) + quantity);
    }
  }
  return quantities;
}

function listRateTotals(sets: ChargeSet[]): DayTotals['rateTotals'] {
  return [...groupBy(sets, set => set.reversedNumber)].flatMap(
    ([reversedNumber, numberSets]) =>
      [...groupBy(numberSets, set => set.kind)].flatMap(([kind, kindSets]) =>
        [...sumQuantitiesByRateId(kindSets)]
          .filter(([, quantity]) => quantity !== 0)
          .map(([rateId, quantity]) => ({
            kind,
            reversedNumber,
            rateId,
            quantity: formatQuantity(quantity),
          })),
      ),
  );
}

function listMinimumTotals(work: PricedWork[]): DayTotals['minimumTotals'] {
  const raisedWork = work.filter(({topUp}) => topUp !== 0n);
  return [...groupBy(raisedWork, ({entry}) => entry.reversedNumber)].map(
    ([reversedNumber, items]) => ({
      reversedNumber,
      qty: sumBy(items, item => item.sign),
      amount: formatFixedPoint(sumFixedPoint(items, item => item.topUp)),
    }),
  );
}

/** Sums the unsettled work of a day. */
export function sumDayTotals({
  entries,
  work,
  unitChanges,
}: PricedDay): DayTotals {
  const openWork = work.filter(({entry}) => !isEntrySettled(entry));
  const completedWork = openWork.filter(
    ({entry}) =>
      entry.reversedNumber === null && isCompletedOutcome(entry.outcome),
  );
  const freeEntries = new Set(
    openWork.filter(item => !isBillable(item)).map(item => item.entry),
  );
  const billableEntries = entries.filter(
    entry => !isEntrySettled(entry) && !freeEntries.has(entry),
  );
  return {
    rateTotals: listRateTotals([
      ...openWork.map(item =>
        createChargeSet(item, item.isCorrection, item.ownCharges),
      ),
      ...unitChanges
        .flatMap(change => change.charges)
        .map(({work: item, rate, sign}) =>
          createChargeSet(item, sign > 0, [
            {rate, quantity: parseQuantity(sign)},
          ]),
        ),
    ]),
    minimumTotals: listMinimumTotals(openWork),
    completedStopCount: sumBy(completedWork, item => item.sign),
    unratedStopCount: sumBy(
      completedWork.filter(item => item.rates.length === 0),
      item => item.sign,
    ),
    hasWork: [
      ...groupBy(billableEntries, entry => entry.reversedNumber).values(),
    ].some(hasNetQuantity),
  };
}
