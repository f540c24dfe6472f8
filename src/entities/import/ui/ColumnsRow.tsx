import type {ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {getColumnName} from '../model/getColumnName';

export function ColumnsRow({
  batch: {columns, columnMapping},
  onPress,
}: {
  batch: ImportBatch;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const headers = columns
    .flatMap(({sample}, index) =>
      sample && !columnMapping[index] ? getColumnName(t, columns, index) : [],
    )
    .join(', ');
  return (
    <ListRow
      leading={<Icon name="table-edit" />}
      title={t('importValidation.usedColumns', {
        count: columnMapping.filter(Boolean).length,
      })}
      subtitle={headers && t('importValidation.ignoredColumns', {headers})}
      trailing={<Icon name="chevron-right" />}
      onPress={onPress}
    />
  );
}
