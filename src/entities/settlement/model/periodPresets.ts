import {addDays, getWeekStart} from '@tramo/domain';
import dayjs from 'dayjs';

/** Without `periodFrom`, the period keeps its start: by default, the day after the party's last close. */
export interface PeriodChoice {
  periodFrom?: string;
  periodTo: string;
}

interface PeriodPreset extends PeriodChoice {
  name:
    | 'untilToday'
    | 'untilYesterday'
    | 'lastWeek'
    | 'lastHalfMonth'
    | 'lastMonth';
}

/** A month's first half ends on the 15th. */
export function listPeriodPresets(
  today: string,
  firstWeekday: number,
): PeriodPreset[] {
  const lastWeekEnd = addDays(getWeekStart(today, firstWeekday), -1);
  const lastMonthEnd = addDays(today, -dayjs(today).date());
  const lastMonthStart = addDays(lastMonthEnd, 1 - dayjs(lastMonthEnd).date());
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
    {
      name: 'lastWeek',
      periodFrom: addDays(lastWeekEnd, -6),
      periodTo: lastWeekEnd,
    },
    {name: 'lastHalfMonth', ...lastHalfMonth},
    {name: 'lastMonth', periodFrom: lastMonthStart, periodTo: lastMonthEnd},
  ];
}
