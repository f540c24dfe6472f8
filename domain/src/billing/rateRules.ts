import {DomainError} from '../errors/DomainError.ts';
import {addDays, assertDateOrder} from './period.ts';
import type {Price, Rate, RateVersion} from './rate.ts';

function endsBefore(rate: Price, date: string | null): boolean {
  return rate.effectiveTo !== null && date !== null && rate.effectiveTo < date;
}

export function isRateEffective(rate: Price, date: string): boolean {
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

/** `otherRates` and `partyCurrency` describe the party without `rate` itself. */
export function assertRateIsValid(
  rate: Rate,
  otherRates: Rate[],
  partyCurrency: string | null,
): void {
  assertDateOrder(rate.effectiveFrom, rate.effectiveTo);
  assertPartyCurrency(rate.currency, partyCurrency);
  const overlappedRate = otherRates.find(
    other =>
      other.unit === rate.unit &&
      !endsBefore(other, rate.effectiveFrom) &&
      !endsBefore(rate, other.effectiveFrom),
  );
  if (overlappedRate) {
    throw new DomainError(
      'rate_overlap',
      `The dates overlap rate id=${overlappedRate.id} with unit=${rate.unit}`,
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
