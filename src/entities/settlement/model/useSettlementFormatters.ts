import {
  describeConditions,
  formatMoney,
  type NamedConditions,
  type RateGap,
  type RateUnit,
  type SettlementWarning,
  type WorkLine,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useLocale} from '@/shared/i18n/useLocale';
import {createRangeFormatter} from '@/shared/lib/createRangeFormatter';
import {joinDetails} from '@/shared/lib/joinDetails';

interface SettlementFormatters {
  formatAmount: (amount: string, currency: string) => string;
  /** Keeps the decimals of a weight or a volume, so that quantity times rate can be checked. */
  formatQuantity: (quantity: number) => string;
  /** "Jan 3, 2027" */
  formatDate: (date: string) => string;
  /** "Dec 28, 2026 – Jan 3, 2027" */
  formatPeriod: (firstDate: string, lastDate: string) => string;
  /** "Dec 28 – Jan 3" */
  formatShortPeriod: (firstDate: string, lastDate: string) => string;
  formatRateGap: (gap: RateGap) => {unit: string; period: string};
  formatWarning: (warning: SettlementWarning) => string;
  /** "Caguas · Over 50 lb", or blank for a rate without conditions. */
  formatConditions: (conditions: NamedConditions, unit: RateUnit) => string;
  /** "Packages · Over 50 lb" */
  formatLineTitle: (line: WorkLine) => string;
}

export function useSettlementFormatters(): SettlementFormatters {
  const {t} = useTranslation();
  const locale = useLocale();
  const {localeTag, unitSystem, formatDateParts, formatShortDate} =
    useFormatters();
  const formatShortPeriod = createRangeFormatter(formatShortDate);

  function formatDate(date: string): string {
    return formatDateParts(date, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    });
  }

  function formatRateGap({unit, dateFrom, dateTo}: RateGap): {
    unit: string;
    period: string;
  } {
    return {
      unit: t(`rateUnit.${unit}.name`),
      period: formatShortPeriod(dateFrom, dateTo),
    };
  }

  function formatConditions(
    conditions: NamedConditions,
    unit: RateUnit,
  ): string {
    return joinDetails(
      ...describeConditions(
        {unitSystem, ...conditions},
        unit,
        locale,
        localeTag,
      ),
    );
  }

  return {
    formatConditions,
    formatLineTitle: ({unit, conditions}) =>
      joinDetails(
        t(`rateUnit.${unit}.line`),
        conditions && formatConditions(conditions, unit),
      ),
    formatAmount: (amount, currency) =>
      formatMoney(amount, currency, localeTag),
    formatQuantity: quantity =>
      quantity.toLocaleString(localeTag, {maximumFractionDigits: 4}),
    formatDate,
    formatPeriod: createRangeFormatter(formatDate),
    formatShortPeriod,
    formatRateGap,
    formatWarning: ({code, count = 0, gap}) =>
      t(`settlement.warning.${code}`, {count, ...(gap && formatRateGap(gap))}),
  };
}
