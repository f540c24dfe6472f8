import type {ReceivingProgress} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export function ReceivingProgressCard({
  progress: {receivedBoxCount, totalBoxCount},
}: {
  progress: ReceivingProgress;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Row wrap align="baseline" justify="space-between">
        <Metric
          value={receivedBoxCount}
          label={t('receiving.progress', {count: totalBoxCount})}
        />
        <AppText size="small" color="muted">
          {t('receiving.remaining', {count: totalBoxCount - receivedBoxCount})}
        </AppText>
      </Row>
      <ProgressBar
        label={t('menu.Receiving')}
        value={receivedBoxCount}
        max={totalBoxCount}
      />
    </Card>
  );
}
