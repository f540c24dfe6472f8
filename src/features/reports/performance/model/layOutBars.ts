import type {PerformanceReport, ReportPeriod} from '@tramo/domain';
import dayjs from 'dayjs';

type ReportDay = PerformanceReport['days'][number];

export interface Bar extends ReportDay {
  /** The number of days since the start of the period. */
  dayIndex: number;
  /** Both heights are fractions of the busiest day's stops. */
  completedHeight: number;
  failedHeight: number;
}

export function layOutBars(
  days: ReportDay[],
  {dateFrom, dateTo}: ReportPeriod,
): {bars: Bar[]; dayCount: number; maxStopCount: number} {
  const maxStopCount = Math.max(
    0,
    ...days.map(day => day.completedStopCount + day.failedStopCount),
  );
  return {
    maxStopCount,
    dayCount: dayjs(dateTo).diff(dateFrom, 'day') + 1,
    bars: days.map(day => ({
      ...day,
      dayIndex: dayjs(day.date).diff(dateFrom, 'day'),
      completedHeight: day.completedStopCount / maxStopCount,
      failedHeight: day.failedStopCount / maxStopCount,
    })),
  };
}
