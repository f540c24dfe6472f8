import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {Banner} from '@/shared/ui/Banner';
import type {ScanQueue} from '../model/useScanQueue';
import {UnsentScansBanner} from './UnsentScansBanner';

/** Reports the scans that have no response yet: those that are queued, and those that need a retry. */
export function ScanQueueStatus<Result>({
  queue,
}: {
  queue: ScanQueue<Result>;
}): ReactElement {
  const {t} = useTranslation();
  const {pendingScanCount, unsentScans} = queue;
  // On a slow network the previous box's result would otherwise pass for the new one's.
  const isSlow = useDebouncedValue(pendingScanCount > 0);
  return (
    <>
      {unsentScans.length > 0 && <UnsentScansBanner queue={queue} />}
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
