import {z} from 'zod';
import {dateSchema} from '../common/schemas.ts';
import {addDays} from './period.ts';
import {RATE_UNITS, type Price, type RateUnit} from './rate.ts';
import {getSpecificity} from './rateConditions.ts';

/** The dates, both inclusive, that lie between two versions of a unit's rate. */
export const rateGapSchema = z.object({
  unit: z.enum(RATE_UNITS),
  dateFrom: dateSchema,
  dateTo: dateSchema,
});
export type RateGap = z.output<typeof rateGapSchema>;

/** Returns the versions of the unit's base rate. Where a conditional rate lapses, the base rate applies. */
function listVersions(rates: Price[], unit: RateUnit): Price[] {
  return rates
    .filter(
      rate =>
        rate.unit === unit &&
        getSpecificity(rate) === 0 &&
        rate.outcomes.includes('delivered'),
    )
    .sort((first, second) =>
      (first.effectiveFrom ?? '').localeCompare(second.effectiveFrom ?? ''),
    );
}

/** `rates` are those of one party. */
export function listRateGaps(rates: Price[]): RateGap[] {
  return RATE_UNITS.flatMap(unit =>
    listVersions(rates, unit).flatMap(({effectiveTo}, index, versions) => {
      const nextStart = versions[index + 1]?.effectiveFrom;
      return effectiveTo && nextStart
        ? {
            unit,
            dateFrom: addDays(effectiveTo, 1),
            dateTo: addDays(nextStart, -1),
          }
        : [];
    }),
  ).filter(({dateFrom, dateTo}) => dateFrom <= dateTo);
}

/** Returns the dates with which a new rate of `unit` leaves no gap, or null when no version of it ends. */
export function getGaplessRateDates(
  rates: Price[],
  unit: RateUnit,
): Pick<Price, 'effectiveFrom' | 'effectiveTo'> | null {
  const lastDate = listVersions(rates, unit).at(-1)?.effectiveTo;
  if (lastDate) {
    return {effectiveFrom: addDays(lastDate, 1), effectiveTo: null};
  }
  const gap = listRateGaps(rates)
    .filter(other => other.unit === unit)
    .at(-1);
  return gap ? {effectiveFrom: gap.dateFrom, effectiveTo: gap.dateTo} : null;
}
