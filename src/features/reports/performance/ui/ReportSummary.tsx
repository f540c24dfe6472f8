import type {PerformanceReport, ReportPeriod} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {AppText} from '@/shared/ui/AppText';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FigureCard} from '@/shared/ui/FigureCard';
import {usePercentFormatter} from '../model/usePercentFormatter';
import {StopChart} from './StopChart';

/** From this amount on, a third of a small phone's width has no room for cents. */
const MIN_WHOLE_AMOUNT = 1000;

interface ReportSummaryProps {
  report: PerformanceReport;
  period: ReportPeriod;
  onCurrencyChange: (currency: string) => void;
}

export function ReportSummary({
  report,
  period,
  onCurrencyChange,
}: ReportSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatAmount} = useFormatters();
  const formatPercent = usePercentFormatter();
  const {totals, currency, currencies} = report;
  const showsCents = [totals.billedAmount, totals.driverPayAmount].every(
    amount => Math.abs(Number(amount)) < MIN_WHOLE_AMOUNT,
  );

  function formatTotal(amount: string): string {
    return formatAmount(
      showsCents ? amount : Number(amount).toFixed(0),
      currency,
    );
  }

  return (
    <>
      <FigureCard
        figures={[
          {
            value: formatNumber(totals.completedStopCount),
            label: t('reports.completed'),
          },
          {
            value: formatPercent(totals.firstAttemptRate),
            label: t('reports.firstAttempt'),
          },
          {value: formatPercent(totals.onTimeRate), label: t('reports.onTime')},
        ]}
      />
      <StopChart report={report} period={period} />
      {currencies.some(other => other !== currency) && (
        <>
          <ChipGroup
            options={currencies.map(value => ({value, label: value}))}
            value={currency}
            onChange={onCurrencyChange}
          />
          <AppText size="small" color="muted">
            {t('reports.currencyHint', {currency})}
          </AppText>
        </>
      )}
      <FigureCard
        figures={[
          {value: formatTotal(totals.billedAmount), label: t('reports.billed')},
          {
            value: formatTotal(totals.driverPayAmount),
            label: t('reports.driverPay'),
          },
          {
            value: formatTotal(totals.marginAmount),
            label:
              totals.marginRate === null
                ? t('reports.margin')
                : t('reports.marginRate', {
                    rate: formatPercent(totals.marginRate),
                  }),
            color: Number(totals.marginAmount) < 0 ? 'danger' : undefined,
          },
        ]}
      />
    </>
  );
}
