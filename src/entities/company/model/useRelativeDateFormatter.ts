import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';

/** Returns a function that names a `YYYY-MM-DD` date relative to the company's current date. */
export function useRelativeDateFormatter(): (date: string) => string {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {today} = useCompany();

  return date => {
    switch (dayjs(date).diff(today, 'day')) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatShortDate(date);
    }
  };
}
