import {isMeasureUnit, MEASURE_UNITS} from '../common/units.ts';
import {DomainError} from '../errors/DomainError.ts';
import {addDays, assertDateOrder} from './period.ts';
import type {Rate, RateFields, RateUnit, RateVersion} from './rate.ts';
import {
  canConditionsTie,
  hasCommonWeight,
  type RateConditions,
} from './rateConditions.ts';

type OptionalCondition = Exclude<keyof RateConditions, 'outcomes'>;

type RateDates = Pick<Rate, 'effectiveFrom' | 'effectiveTo'>;

function endsBefore(rate: RateDates, date: string | null): boolean {
  return rate.effectiveTo !== null && date !== null && rate.effectiveTo < date;
}

export function isRateEffective(rate: RateDates, date: string): boolean {
  return (rate.effectiveFrom ?? date) <= date && !endsBefore(rate, date);
}

/** A null currency is not set yet, and matches any other. */
export function assertPartyCurrency(
  currency: string | null,
  partyCurrency: string | null,
): void {
  if (currency && partyCurrency && currency !== partyCurrency) {
    throw new DomainError(
      'rate_currency_mismatch',
      `currency=${currency} differs from partyCurrency=${partyCurrency}`,
      {currency: partyCurrency},
    );
  }
}

/** Returns what a unit counts. Pounds and kilograms count the same weight, so only one of their rates applies. */
export function getRateBasis(unit: RateUnit): string {
  return isMeasureUnit(unit) ? MEASURE_UNITS[unit].measure : unit;
}

/** Returns the conditions that have no meaning for a rate. A day, a route or an address spans several shipments. */
export function listExcludedConditions({
  unit,
  partyType,
}: Pick<Rate, 'unit' | 'partyType'>): OptionalCondition[] {
  if (unit === 'day' || unit === 'route') {
    return [
      'zoneIds',
      'minWeightLb',
      'maxWeightLb',
      'clientId',
      'includedQuantity',
    ];
  }
  const conditions: (OptionalCondition | false)[] = [
    partyType === 'client' && 'clientId',
    unit === 'address' && 'includedQuantity',
  ];
  return conditions.filter(condition => condition !== false);
}

function assertConditionsAreValid(rate: RateFields): void {
  const fields = listExcludedConditions(rate).filter(
    field => rate[field] !== null,
  );
  if (fields.length > 0) {
    throw new DomainError(
      'rate_condition_not_allowed',
      `A rate with partyType=${rate.partyType} and unit=${rate.unit} cannot have fields=[${fields.join(', ')}]`,
      {fields},
    );
  }
  if (!hasCommonWeight(rate)) {
    throw new DomainError(
      'invalid_weight_band',
      `maxWeightLb=${rate.maxWeightLb} must be above minWeightLb=${rate.minWeightLb}`,
    );
  }
}

/** `otherRates` and `partyCurrency` describe the party without `rate` itself. */
export function assertRateIsValid(
  rate: RateFields,
  otherRates: Rate[],
  partyCurrency: string | null,
): void {
  assertDateOrder(rate.effectiveFrom, rate.effectiveTo);
  assertPartyCurrency(rate.currency, partyCurrency);
  assertConditionsAreValid(rate);
  const overlappedRate = otherRates.find(
    other =>
      getRateBasis(other.unit) === getRateBasis(rate.unit) &&
      !endsBefore(other, rate.effectiveFrom) &&
      !endsBefore(rate, other.effectiveFrom) &&
      canConditionsTie(rate, other),
  );
  if (overlappedRate) {
    throw new DomainError(
      overlappedRate.unit === rate.unit
        ? 'rate_overlap'
        : 'rate_measure_overlap',
      `The rate could tie with rate id=${overlappedRate.id} with unit=${overlappedRate.unit}`,
      {rateId: overlappedRate.id},
    );
  }
}

/** Returns the last date of `rate` once `version` succeeds it. */
export function getSupersededRateEnd(
  rate: Rate,
  {effectiveFrom}: RateVersion,
): string {
  const lastDate = addDays(effectiveFrom, -1);
  if (
    !isRateEffective(rate, lastDate) ||
    !isRateEffective(rate, effectiveFrom)
  ) {
    throw new DomainError(
      'rate_change_out_of_range',
      `effectiveFrom=${effectiveFrom} must be within rate id=${rate.id}, after its first date`,
    );
  }
  return lastDate;
}
