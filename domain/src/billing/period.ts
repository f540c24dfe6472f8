import {z} from 'zod';
import {dateSchema} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {Party} from './party.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A company that starts to settle after months of work is not offered all of it as one period. */
const MAX_FIRST_PERIOD_DAYS = 31;

/** Both dates are inclusive. */
export const periodSchema = z.object({
  periodFrom: dateSchema,
  periodTo: dateSchema,
});
export type Period = z.output<typeof periodSchema>;

interface PartyProgress {
  settledThrough: string | null;
  firstUnsettledDate: string | null;
  /** True when work arrived or changed after its period closed. */
  hasLateWork: boolean;
  hasAdjustments: boolean;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** A null date is unbounded. */
export function assertDateOrder(
  firstDate: string | null,
  lastDate: string | null,
): void {
  if (firstDate && lastDate && lastDate < firstDate) {
    throw new DomainError(
      'invalid_date_range',
      `The range ends before it starts: firstDate=${firstDate}, lastDate=${lastDate}`,
    );
  }
}

export function getPartyProgress(
  {settledThrough}: Party,
  unsettledWork: {date: string; isLate: boolean}[],
  hasAdjustments: boolean,
): PartyProgress {
  return {
    settledThrough,
    firstUnsettledDate: unsettledWork.map(work => work.date).sort()[0] ?? null,
    hasLateWork: unsettledWork.some(work => work.isLate),
    hasAdjustments,
  };
}

/** Returns the period from the day after the party's last close until `periodTo`. */
export function getDefaultPeriod(
  {
    settledThrough,
    firstUnsettledDate,
    hasLateWork,
    hasAdjustments,
  }: PartyProgress,
  periodTo: string,
): Period {
  if (settledThrough === null) {
    const earliestDate = addDays(periodTo, 1 - MAX_FIRST_PERIOD_DAYS);
    const firstDate =
      firstUnsettledDate && firstUnsettledDate < periodTo
        ? firstUnsettledDate
        : periodTo;
    return {
      periodFrom: firstDate > earliestDate ? firstDate : earliestDate,
      periodTo,
    };
  }
  const nextDate = addDays(settledThrough, 1);
  if (nextDate <= periodTo) {
    return {periodFrom: nextDate, periodTo};
  }
  // periodTo is already closed, so only late work or an adjustment calls for a further period.
  const date = hasLateWork || hasAdjustments ? nextDate : periodTo;
  return {periodFrom: date, periodTo: date};
}

/** A closed period ends today at the latest, or on its first day when that is still to come. */
export function getClosingPeriod(
  {periodFrom, periodTo}: Period,
  today: string,
): Period {
  const latestEnd = periodFrom > today ? periodFrom : today;
  return {periodFrom, periodTo: periodTo > latestEnd ? latestEnd : periodTo};
}

/** A period may start tomorrow, so that late work can be settled once today is closed. */
export function isPeriodStartTooLate(
  {periodFrom}: Period,
  {settledThrough}: Pick<Party, 'settledThrough'>,
  today: string,
): boolean {
  const tomorrow = addDays(today, 1);
  // Version 1.0.0 closed periods through any date. All of that party's work is late until then.
  const latestStart =
    settledThrough && settledThrough > tomorrow
      ? addDays(settledThrough, 1)
      : tomorrow;
  return periodFrom > latestStart;
}

/** Returns the first date of the week of `date`. For `firstWeekday`, 1 is Monday and 7 is Sunday. */
export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((new Date(date).getUTCDay() + 7 - firstWeekday) % 7));
}
