import dayjs from 'dayjs';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';
import {useRelativeDateFormatter} from './useRelativeDateFormatter';

const DAYS_PER_WEEK = 7;

/** Returns a function that names a future `YYYY-MM-DD` date: "Tomorrow", "Thursday" or "Jan 21". */
export function useDueDayFormatter(): (date: string) => string {
  const {formatWeekday} = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  const {today} = useCompany();

  return date => {
    const dayCount = dayjs(date).diff(today, 'day');
    return dayCount > 1 && dayCount < DAYS_PER_WEEK
      ? formatWeekday(date)
      : formatRelativeDate(date);
  };
}
