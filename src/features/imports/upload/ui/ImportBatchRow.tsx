import type {ImportListItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';

function ImportStateBadge({
  batch: {state, rows, savedCount, undoneCount},
}: {
  batch: ImportListItem;
}): ReactElement {
  const {t} = useTranslation();
  const keptCount = savedCount - undoneCount;
  const countLabel = `${keptCount} ${t('common.ofTotal', {total: rows})}`;
  if (state === 'review') {
    return <Badge tone="warning" icon="pencil" label={t('common.inReview')} />;
  }
  if (undoneCount > 0) {
    const label = keptCount > 0 ? countLabel : t('savedImport.undone');
    return <Badge icon="undo-variant" label={label} />;
  }
  return <Badge tone="success" icon="check" label={countLabel} />;
}

export function ImportBatchRow({batch}: {batch: ImportListItem}): ReactElement {
  const {formatDateTime} = useFormatters();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={batch.clientName}
      subtitle={`${joinDetails(batch.fileName, batch.sheetName)}\n${formatDateTime(batch.createdAt)}`}
      trailing={<ImportStateBadge batch={batch} />}
      onPress={() =>
        navigation.navigate('ImportValidation', {batchId: batch.id})
      }
    />
  );
}
