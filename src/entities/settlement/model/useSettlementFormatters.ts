import {
  describeConditions,
  formatNumber,
  type NamedConditions,
  type RateGap,
  type RateUnit,
  type SettlementWarning,
  type WorkLine,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useLocale} from '@/shared/i18n/useLocale';
import {joinDetails} from '@/shared/lib/joinDetails';

interface SettlementFormatters {
  /** Keeps the decimals of a weight or a volume, so that quantity times rate can be checked. */
  formatQuantity: (quantity: number) => string;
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
  const {localeTag, unitSystem, formatShortPeriod} = useFormatters();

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
    formatQuantity: quantity =>
      formatNumber(quantity, localeTag, {maximumFractionDigits: 4}),
    formatRateGap,
    formatWarning: ({code, count = 0, gap}) =>
      t(`settlement.warning.${code}`, {count, ...(gap && formatRateGap(gap))}),
  };
}
