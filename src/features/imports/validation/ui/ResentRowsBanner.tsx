import {isResentRow, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';

const MAX_LISTED_CODE_COUNT = 3;

export function ResentRowsBanner({
  batch,
}: {
  batch: ImportBatch;
}): ReactElement | null {
  const {t} = useTranslation();
  const codes = batch.errors.filter(isResentRow).map(error => error.value);
  if (batch.resentRowCount === 0) {
    return null;
  }
  const ellipsis = codes.length > MAX_LISTED_CODE_COUNT ? '…' : '';
  return (
    <Banner
      tone="warning"
      icon="content-duplicate"
      title={t('importValidation.resentRows', {
        count: batch.resentRowCount,
        clientName: batch.clientName,
      })}
      message={codes.slice(0, MAX_LISTED_CODE_COUNT).join(', ') + ellipsis}
    />
  );
}
