import type {Dashboard} from '@tramo/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Column, Divider} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';

function ProgressColumn({
  caption,
  ...progress
}: ComponentProps<typeof ProgressBar> & {caption: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="xs" fill accessible style={styles.column}>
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
    </Column>
  );
}

export function DayProgressCard({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const {t} = useTranslation();
  const {delivered, out, failed} = dashboard.shipmentCounts;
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
        caption={t('dashboard.outAndFailed', {out, failed})}
      />
      <Divider vertical />
      <ProgressColumn
        label={t('dashboard.boxesReceived')}
        value={receivedBoxCount}
        max={totalBoxCount}
        caption={t('dashboard.percentOfExpected', {percent})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  column: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
