import {addDays, getWeekStart, type Period} from '@tramo/domain';
import dayjs from 'dayjs';

/** Without `periodFrom`, the period keeps its start: by default, the day after the party's last close. */
export interface PeriodChoice {
  periodFrom?: string;
  periodTo: string;
}

export interface PeriodPreset extends PeriodChoice {
  name:
    | 'untilToday'
    | 'untilYesterday'
    | 'lastWeek'
    | 'lastHalfMonth'
    | 'lastMonth'
    | 'lastSevenDays'
    | 'thisMonth'
    | 'thisYear'
    | 'lastYear';
}

export function getLastSevenDays(lastDate: string): Period {
  return {periodFrom: addDays(lastDate, -6), periodTo: lastDate};
}

function getLastWeek(today: string, firstWeekday: number): Period {
  return getLastSevenDays(addDays(getWeekStart(today, firstWeekday), -1));
}

/** Returns the month or the year of `date`, up to that date. */
function getPeriodToDate(date: string, unit: 'month' | 'year'): Period {
  return {
    periodFrom: dayjs(date).startOf(unit).format('YYYY-MM-DD'),
    periodTo: date,
  };
}

function getPreviousPeriod(today: string, unit: 'month' | 'year'): Period {
  const {periodFrom} = getPeriodToDate(today, unit);
  return getPeriodToDate(addDays(periodFrom, -1), unit);
}

/** A month's first half ends on the 15th. */
export function listPeriodPresets(
  today: string,
  firstWeekday: number,
): PeriodPreset[] {
  const lastMonth = getPreviousPeriod(today, 'month');
  const {periodFrom: lastMonthStart, periodTo: lastMonthEnd} = lastMonth;
  const lastHalfMonth =
    dayjs(today).date() > 15
      ? {
          periodFrom: addDays(lastMonthEnd, 1),
          periodTo: addDays(lastMonthEnd, 15),
        }
      : {periodFrom: addDays(lastMonthStart, 15), periodTo: lastMonthEnd};
  return [
    {name: 'untilToday', periodTo: today},
    {name: 'untilYesterday', periodTo: addDays(today, -1)},
    {name: 'lastWeek', ...getLastWeek(today, firstWeekday)},
    {name: 'lastHalfMonth', ...lastHalfMonth},
    {name: 'lastMonth', ...lastMonth},
  ];
}

export function listReportPresets(
  today: string,
  firstWeekday: number,
): (PeriodPreset & Period)[] {
  return [
    {name: 'lastSevenDays', ...getLastSevenDays(today)},
    {name: 'lastWeek', ...getLastWeek(today, firstWeekday)},
    {name: 'thisMonth', ...getPeriodToDate(today, 'month')},
    {name: 'lastMonth', ...getPreviousPeriod(today, 'month')},
    {name: 'thisYear', ...getPeriodToDate(today, 'year')},
    {name: 'lastYear', ...getPreviousPeriod(today, 'year')},
  ];
}
