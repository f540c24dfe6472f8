import {formatMoney, type TimeWindow} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Formats the terms of a visit: its window and the amount to collect. */
interface TermFormatters {
  /** "2:00 PM – 4:00 PM" or "Before 4:00 PM". Null without a window. */
  formatWindow: (window: TimeWindow) => string | null;
  /** An amount that is not saved yet has no `currency`, and shows in the company's. */
  formatAmount: (amount: string, currency?: string | null) => string;
}

export function useTermFormatters(): TermFormatters {
  const {t} = useTranslation();
  const {formatTimeOfDay, localeTag} = useFormatters();
  const company = useCompany();

  return {
    formatWindow({windowStart, windowEnd}) {
      if (windowStart && windowEnd) {
        return [...new Set([windowStart, windowEnd])]
          .map(formatTimeOfDay)
          .join(' – ');
      }
      if (windowStart) {
        return t('visitTerms.windowFrom', {time: formatTimeOfDay(windowStart)});
      }
      return windowEnd
        ? t('visitTerms.windowUntil', {time: formatTimeOfDay(windowEnd)})
        : null;
    },
    formatAmount: (amount, currency) =>
      formatMoney(amount, currency ?? company.currency, localeTag),
  };
}
