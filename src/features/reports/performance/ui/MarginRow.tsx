import type {PerformanceItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Column, Row} from '@/shared/ui/layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Touchable} from '@/shared/ui/Touchable';
import {usePercentFormatter} from '../model/usePercentFormatter';

interface MarginRowProps {
  item: PerformanceItem;
  name: string;
  currency: string;
  /** The largest gain or loss of the list, which fills the bar. */
  maxMargin: number;
  onOpenShipments: () => void;
}

export function MarginRow({
  item,
  name,
  currency,
  maxMargin,
  onOpenShipments,
}: MarginRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatAmount} = useFormatters();
  const formatPercent = usePercentFormatter();
  const margin = Number(item.marginAmount);

  const heading = (
    <Row align="flex-start">
      <Column fill>
        <AppText weight="medium">{name}</AppText>
      </Column>
      <AppText weight="bold" color={margin < 0 ? 'danger' : 'text'}>
        {formatAmount(item.marginAmount, currency)}
      </AppText>
    </Row>
  );
  const amounts = (
    <AppText size="small" color="muted">
      {t('reports.amounts', {
        billed: formatAmount(item.billedAmount, currency),
        driverPay: formatAmount(item.driverPayAmount, currency),
      })}
    </AppText>
  );

  if (item.kind === 'adjustments') {
    return (
      <View accessible style={[styles.row, styles.adjustments]}>
        {heading}
        {amounts}
        <AppText size="small" color="muted">
          {t('reports.adjustmentsHint')}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable onPress={onOpenShipments} style={styles.row}>
      {heading}
      <Row>
        <Column fill aria-hidden>
          <ProgressBar
            label={t('reports.margin')}
            value={Math.abs(margin)}
            max={maxMargin}
            tone={margin < 0 ? 'danger' : 'success'}
          />
        </Column>
        <AppText
          size="small"
          color="muted"
          align="right"
          style={styles.marginRate}>
          {item.marginRate !== null &&
            t('reports.marginRate', {rate: formatPercent(item.marginRate)})}
        </AppText>
      </Row>
      {amounts}
      <AppText size="small" color="muted">
        {joinDetails(
          t('reports.completedCount', {count: item.completedStopCount}),
          item.failedStopCount > 0 &&
            t('reports.failedCount', {count: item.failedStopCount}),
          item.firstAttemptRate !== null &&
            t('reports.firstAttemptRate', {
              rate: formatPercent(item.firstAttemptRate),
            }),
        )}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  // A common width gives the bars of all rows one scale.
  marginRate: {minWidth: 112},
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  adjustments: {backgroundColor: palette.inset},
}));
