import {getLocalDate} from '@tramo/domain';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';

/** Returns a function that gives the time of one of today's timestamps, and the date of any other. */
export function useRecentTimeFormatter(): (timestamp: string) => string {
  const {formatShortDate, formatTime} = useFormatters();
  const {today, timeZone} = useCompany();
  return timestamp =>
    getLocalDate(new Date(timestamp), timeZone) === today
      ? formatTime(timestamp)
      : formatShortDate(timestamp);
}
