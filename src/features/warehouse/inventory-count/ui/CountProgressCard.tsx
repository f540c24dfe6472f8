import type {InventoryCount} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/shared/ui/Card';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export function CountProgressCard({
  count: {totalBoxCount, missingBoxCount},
}: {
  count: InventoryCount;
}): ReactElement {
  const {t} = useTranslation();
  const countedBoxCount = totalBoxCount - missingBoxCount;
  return (
    <Card>
      <Metric
        value={countedBoxCount}
        label={t('inventoryCount.progress', {count: totalBoxCount})}
      />
      <ProgressBar
        label={t('inventoryCount.title')}
        value={countedBoxCount}
        max={totalBoxCount}
      />
    </Card>
  );
}
