import type {Dashboard} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Touchable} from '@/shared/ui/Touchable';
import {useDashboardLinks} from '../model/useDashboardLinks';

export function ReceivingCard({
  receiving: {receivedBoxCount, totalBoxCount},
}: Pick<Dashboard, 'receiving'>): ReactElement {
  const {t} = useTranslation();
  const {openReceivingSummary} = useDashboardLinks();
  const label = t('dashboard.boxesReceived');
  const percent = Math.floor((100 * receivedBoxCount) / totalBoxCount);

  return (
    <Touchable onPress={openReceivingSummary}>
      <Card>
        <Row wrap justify="space-between">
          <AppText weight="medium">{label}</AppText>
          <Metric
            size="subtitle"
            value={receivedBoxCount}
            label={t('common.ofTotal', {total: totalBoxCount})}
          />
        </Row>
        <ProgressBar
          label={label}
          value={receivedBoxCount}
          max={totalBoxCount}
        />
        <AppText size="caption" color="muted">
          {t('dashboard.percentOfExpected', {percent})}
        </AppText>
      </Card>
    </Touchable>
  );
}
