import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {MINUTE_MS} from '@/shared/lib/useCurrentMinute';

const ROUNDING_MINUTES = 5;

interface EstimateFormatters {
  /** Rounds up to 5 minutes, since an estimate is no more exact. */
  formatEstimatedTime: (timestamp: string) => string;
  /** "25 min" or "1 h 5 min" */
  formatDuration: (minutes: number) => string;
}

export function useEstimateFormatters(): EstimateFormatters {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  return {
    formatEstimatedTime(timestamp) {
      const minutes = Math.floor(Date.parse(timestamp) / MINUTE_MS);
      const roundedMinutes =
        Math.ceil(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES;
      return formatTime(new Date(roundedMinutes * MINUTE_MS).toISOString());
    },
    formatDuration: minutes =>
      minutes < 60
        ? t('estimate.minutes', {minutes})
        : t('estimate.hours', {
            hours: Math.floor(minutes / 60),
            minutes: minutes % 60,
          }),
  };
}
