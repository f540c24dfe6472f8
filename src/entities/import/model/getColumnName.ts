import type {ImportLayout} from '@tramo/domain';
import type {TFunction} from 'i18next';

export function getColumnName(
  t: TFunction,
  columns: ImportLayout['columns'],
  index: number,
): string {
  return (
    columns[index]?.header || t('importColumns.unnamed', {number: index + 1})
  );
}
