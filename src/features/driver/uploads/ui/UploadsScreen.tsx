import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UploadBanner} from '@/entities/assigned-route/ui/UploadBanner';
import {NotificationPanel} from '@/entities/notification/ui/NotificationPanel';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {CardList} from '@/shared/ui/VirtualList';
import {useUploads} from '../model/useUploads';
import {QueuedProofRow} from './QueuedProofRow';

/** Mentions the proofs on this phone that the list does not show. */
function QueueNotices({
  unreadableCount,
  otherUserCount,
}: {
  unreadableCount: number;
  otherUserCount: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          tone="danger"
          icon="file-alert-outline"
          title={t('uploads.unreadable', {count: unreadableCount})}
          message={t('uploads.unreadableMessage')}
        />
      )}
      {otherUserCount > 0 && (
        <Banner
          tone="warning"
          icon="account-clock-outline"
          title={t('otherUploads.title', {count: otherUserCount})}
          message={t('signIn.queuedProofsMessage')}
        />
      )}
    </>
  );
}

export function UploadsScreen(): ReactElement {
  const {t} = useTranslation();
  const uploads = useUploads();
  const hasNotices = uploads.unreadableCount + uploads.otherUserCount > 0;

  return (
    <Screen
      title={t('menu.Uploads')}
      banner={<UploadBanner />}
      footer={
        uploads.waitingCount > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={t('uploads.uploadNow')}
            isBusy={uploads.isUploading}
            onPress={uploads.requestUpload}
          />
        )
      }>
      <NotificationPanel />
      <CardList
        items={uploads.items}
        getKey={item => `${item.type}/${item.fields.id}`}
        renderItem={item => <QueuedProofRow item={item} />}
        header={hasNotices && <QueueNotices {...uploads} />}
        emptyState={
          hasNotices ? undefined : (
            <EmptyState
              tone="success"
              icon="cloud-check-outline"
              title={t('uploads.emptyTitle')}
              message={t('uploads.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
