import {countUnloadedBoxes, type LoadAudit} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingCountBadge} from '@/entities/scan/ui/MissingCountBadge';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export function LoadProgressCard({route}: {route: LoadAudit}): ReactElement {
  const {t} = useTranslation();
  const missingBoxCount = countUnloadedBoxes(route);
  const surplusBoxCount = route.boxesToUnload.length;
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
        {missingBoxCount === 0 && surplusBoxCount > 0 ? (
          <Badge
            tone="warning"
            label={t('loadAudit.unloadCount', {count: surplusBoxCount})}
          />
        ) : (
          <MissingCountBadge count={missingBoxCount} />
        )}
      </Row>
      <ProgressBar
        label={t('loadAudit.title')}
        value={route.loadedBoxCount}
        max={route.totalBoxCount}
      />
    </Card>
  );
}
