import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStaleDataTime} from '@/shared/api/useStaleDataTime';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useIsOnline} from '@/shared/services/storeHooks';
import {Banner} from './Banner';

/** Says that the phone is offline or that the server does not respond, and how old the screen's data is. */
export function ConnectionBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isOnline = useIsOnline();
  const updatedAtMs = useStaleDataTime();
  if (isOnline && updatedAtMs === null) {
    return null;
  }

  const cause = t(isOnline ? 'staleData.message' : 'common.offlineMessage');
  const updateText = updatedAtMs
    ? t('staleData.updatedAt', {
        time: formatDateTime(new Date(updatedAtMs).toISOString()),
      })
    : '';
  return (
    <Banner
      flush
      tone="warning"
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'staleData.title' : 'common.offline')}
      message={`${cause}\n${updateText}`.trim()}
    />
  );
}
