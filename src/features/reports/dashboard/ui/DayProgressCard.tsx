import type {Dashboard} from '@tramo/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Touchable} from '@/shared/ui/Touchable';
import {getDeliveryProgress} from '../model/getDeliveryProgress';
import {useDashboardLinks} from '../model/useDashboardLinks';

function ProgressColumn({
  caption,
  onPress,
  ...progress
}: ComponentProps<typeof ProgressBar> & {
  caption: string;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.column}>
      <AppText size="small" weight="medium">
        {progress.label}
      </AppText>
      <Metric
        size="total"
        value={progress.value}
        label={t('common.ofTotal', {total: progress.max})}
      />
      <ProgressBar {...progress} />
      <AppText size="caption" color="muted">
        {caption}
      </AppText>
    </Touchable>
  );
}

export function DayProgressCard({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const {t} = useTranslation();
  const {openShipments, openReceivingSummary} = useDashboardLinks();
  const {delivered, out, failed} = getDeliveryProgress(dashboard);
  const {receivedBoxCount, totalBoxCount} = dashboard.receiving;
  const percent = Math.floor(
    (100 * receivedBoxCount) / Math.max(totalBoxCount, 1),
  );

  return (
    <Card flush style={styles.card}>
      <ProgressColumn
        label={t('dashboard.deliveredToday')}
        tone="success"
        value={delivered}
        failedValue={failed}
        max={delivered + out + failed}
        caption={joinDetails(
          t('dashboard.outCount', {count: out}),
          t('dashboard.failedCount', {count: failed}),
        )}
        onPress={() => openShipments('delivered')}
      />
      <Divider vertical />
      <ProgressColumn
        label={t('dashboard.boxesReceived')}
        value={receivedBoxCount}
        max={totalBoxCount}
        caption={t('dashboard.percentOfExpected', {percent})}
        onPress={openReceivingSummary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  column: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
