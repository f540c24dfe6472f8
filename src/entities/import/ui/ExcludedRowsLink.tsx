import {
  countExcludedRows,
  EXCLUSION_REASONS,
  type ImportBatch,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

export function ExcludedRowsLink({batch}: {batch: ImportBatch}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const details = EXCLUSION_REASONS.map(reason => {
    const count = batch.excludedCounts[reason];
    return count > 0 && t(`importExclusions.reasonCount.${reason}`, {count});
  });
  return (
    <ListRow
      leading={<Icon name="cancel" />}
      title={t('importExclusions.count', {count: countExcludedRows(batch)})}
      subtitle={joinDetails(...details)}
      trailing={<Icon name="chevron-right" />}
      onPress={() =>
        navigation.navigate('ImportExcludedRows', {batchId: batch.id})
      }
    />
  );
}
