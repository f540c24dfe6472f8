import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import type {ScanQueue} from '../model/useScanQueue';

/** Reports the scans that have no response yet: those that are queued, and those that need a retry. */
export function ScanQueueStatus<Result>({
  queue: {pendingScanCount, unsentScans, retryUnsentScans},
}: {
  queue: ScanQueue<Result>;
}): ReactElement {
  const {t} = useTranslation();
  // On a slow network the previous box's result would otherwise pass for the new one's.
  const isSlow = useDebouncedValue(pendingScanCount > 0);
  return (
    <>
      {unsentScans.length > 0 && (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          title={t('scan.unsent', {count: unsentScans.length})}
          message={unsentScans.map(scan => scan.code).join(', ')}>
          <Button
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={retryUnsentScans}
          />
        </Banner>
      )}
      {isSlow && pendingScanCount > 0 && (
        <Banner
          tone="brand"
          icon="cloud-upload-outline"
          title={t('scan.sending', {count: pendingScanCount})}
        />
      )}
    </>
  );
}
