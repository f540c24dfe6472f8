import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScanErrorCard} from '@/entities/scan/ui/ScanErrorCard';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {SoundToggle} from '@/entities/scan/ui/SoundToggle';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useReceiving} from '../model/useReceiving';
import {ReceivingProgressCard} from './ReceivingProgressCard';
import {ReceivingResultCard} from './ReceivingResultCard';
import {RecentScansSection} from './RecentScansSection';

export function ReceivingScreen(): ReactElement {
  const {t} = useTranslation();
  const {scans, submitCode, progress, printLabel} = useReceiving();
  const [lastScan] = scans;

  return (
    <Screen title={t('menu.Receiving')} headerRight={<SoundToggle />}>
      <ScrollBody>
        <ScanField onScan={submitCode} />
        {lastScan?.result && (
          <ReceivingResultCard
            result={lastScan.result}
            onConfirm={box => submitCode(box.barcode)}
            onReprint={printLabel}
          />
        )}
        {lastScan && !lastScan.result && <ScanErrorCard scan={lastScan} />}
        {progress && <ReceivingProgressCard progress={progress} />}
        {lastScan ? (
          <RecentScansSection scans={scans} />
        ) : (
          <EmptyState
            icon="barcode-scan"
            title={t('receiving.emptyTitle')}
            message={t('receiving.emptyMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
