import {countUnloadedBoxes, type RouteSummary} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingCountBadge} from '@/entities/scan/ui/MissingCountBadge';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export function LoadProgressCard({route}: {route: RouteSummary}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Metric
          size="total"
          value={t('loadAudit.progress', {
            loaded: route.loadedBoxCount,
            total: route.totalBoxCount,
          })}
          label={t('loadAudit.loaded')}
        />
        <MissingCountBadge count={countUnloadedBoxes(route)} />
      </Row>
      <ProgressBar
        label={t('loadAudit.title')}
        value={route.loadedBoxCount}
        max={route.totalBoxCount}
      />
    </Card>
  );
}
