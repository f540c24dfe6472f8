import type {TimeWindow} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createRangeFormatter} from '@/shared/lib/createRangeFormatter';

/** Returns a function that gives "2:00 PM – 4:00 PM" or "Before 4:00 PM", and null without a window. */
export function useWindowFormatter(): (window: TimeWindow) => string | null {
  const {t} = useTranslation();
  const {formatTimeOfDay} = useFormatters();
  const formatRange = createRangeFormatter(formatTimeOfDay);
  return ({windowStart, windowEnd}) => {
    if (windowStart && windowEnd) {
      return formatRange(windowStart, windowEnd);
    }
    if (windowStart) {
      return t('visitTerms.windowFrom', {time: formatTimeOfDay(windowStart)});
    }
    return windowEnd
      ? t('visitTerms.windowUntil', {time: formatTimeOfDay(windowEnd)})
      : null;
  };
}
