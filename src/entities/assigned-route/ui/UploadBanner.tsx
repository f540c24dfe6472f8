import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useServices} from '@/shared/services/AppServices';
import {useIsOnline} from '@/shared/services/storeHooks';
import type {Appearance} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {ConnectionBanner} from '@/shared/ui/ConnectionBanner';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';
import {useQueuedProofs} from '../model/useQueuedProofs';

interface UploadNotice extends Appearance {
  title: string;
  message: string;
}

/** Returns null while uploads succeed, so that a banner does not move the buttons after every save. */
function useUploadNotice(): UploadNotice | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {isRetrying} = useStore(useServices().offline.uploader.store);
  const items = useQueuedProofs();
  const refusedCount = items.filter(item => item.refusal).length;
  const hasItems = items.length > 0;
  const pendingText = t('uploads.pending', {count: items.length});

  if (!isOnline) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      title: joinDetails(t('common.offline'), hasItems && pendingText),
      message: t(hasItems ? 'uploads.offlineQueued' : 'uploads.offlineEmpty'),
    };
  }
  if (refusedCount > 0) {
    return {
      tone: 'danger',
      icon: 'cloud-alert-outline',
      title: t('uploads.refused', {count: refusedCount}),
      message: t('uploads.refusedMessage'),
    };
  }
  if (isRetrying && hasItems) {
    return {
      tone: 'warning',
      icon: 'cloud-sync-outline',
      title: pendingText,
      message: t('uploads.retryingMessage'),
    };
  }
  return null;
}

export function UploadBanner({onPress}: {onPress?: () => void}): ReactElement {
  const notice = useUploadNotice();
  if (!notice) {
    return <ConnectionBanner />;
  }
  if (!onPress) {
    return <Banner flush {...notice} />;
  }
  return (
    <Touchable aria-label={notice.title} onPress={onPress}>
      <Banner
        flush
        {...notice}
        trailing={<Icon name="chevron-right" color={notice.tone} />}
      />
    </Touchable>
  );
}
