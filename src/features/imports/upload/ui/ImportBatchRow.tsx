import type {ImportListItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';

export function ImportBatchRow({batch}: {batch: ImportListItem}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={batch.clientName}
      subtitle={`${joinDetails(batch.fileName, batch.sheetName)}\n${formatDateTime(batch.createdAt)}`}
      trailing={
        batch.state === 'review' ? (
          <Badge tone="warning" icon="pencil" label={t('common.inReview')} />
        ) : (
          <Badge
            tone="success"
            icon="check"
            label={`${batch.savedCount} ${t('common.ofTotal', {total: batch.rows})}`}
          />
        )
      }
      onPress={() =>
        navigation.navigate('ImportValidation', {batchId: batch.id})
      }
    />
  );
}
