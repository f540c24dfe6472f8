import {hasCodeColumn, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';

/** Generated codes never collide, so only this warning keeps a file from being saved twice. */
export function GeneratedCodesBanner({
  batch: {columnMapping, sameFileImportedAt},
}: {
  batch: ImportBatch;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  if (hasCodeColumn(columnMapping)) {
    return null;
  }
  return sameFileImportedAt ? (
    <Banner
      tone="warning"
      icon="content-duplicate"
      title={t('generatedCodes.sameFile')}
      message={t('generatedCodes.sameFileMessage', {
        date: formatDateTime(sameFileImportedAt),
      })}
    />
  ) : (
    <Banner
      tone="brand"
      icon="barcode"
      title={t('generatedCodes.title')}
      message={t('generatedCodes.message')}
    />
  );
}
