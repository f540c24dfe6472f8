import {describeLine, isWorkLine, type PayEstimate} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useLocale} from '@/shared/i18n/useLocale';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Column, Divider, Row} from '@/shared/ui/layout';

export function EstimateCard({
  estimate,
}: {
  estimate: PayEstimate;
}): ReactElement | null {
  const {t} = useTranslation();
  const locale = useLocale();
  const {localeTag, formatAmount, formatShortPeriod} = useFormatters();
  const {formatQuantity} = useSettlementFormatters();
  const {periodFrom, periodTo, currency, lines, total, unratedStopCount} =
    estimate;
  if (lines.length === 0) {
    return null;
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <AppText weight="medium">{t('payEstimate.title')}</AppText>
          <AppText size="small" color="muted">
            {formatShortPeriod(periodFrom, periodTo)}
          </AppText>
        </Column>
        <Badge tone="warning" label={t('payEstimate.badge')} />
      </Row>
      <AppText size="total" weight="bold" color="brand">
        {formatAmount(total, currency)}
      </AppText>
      {lines.map(line => (
        <Row key={line.id}>
          <Column fill>
            <AppText size="small">
              {joinDetails(
                describeLine(line, locale, localeTag),
                isWorkLine(line) &&
                  `${formatQuantity(line.qty)} × ${formatAmount(line.rate, currency)}`,
              )}
            </AppText>
          </Column>
          <AppText size="small" weight="medium">
            {formatAmount(line.amount, currency)}
          </AppText>
        </Row>
      ))}
      {unratedStopCount > 0 && (
        <AppText size="small" color="warning">
          {t('settlement.unrated', {count: unratedStopCount})}
        </AppText>
      )}
      <Divider />
      <AppText size="small" color="muted">
        {t('payEstimate.hint')}
      </AppText>
    </Card>
  );
}
