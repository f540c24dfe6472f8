import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';

export function ErasureBanner({erasedAt}: {erasedAt: string}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <Banner
      tone="neutral"
      icon="account-remove-outline"
      title={t('erasure.done')}
      message={t('erasure.bannerMessage', {date: formatDate(erasedAt)})}
    />
  );
}
