import {useRoute} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {ScanErrorCard} from '@/entities/scan/ui/ScanErrorCard';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {ScanQueueStatus} from '@/entities/scan/ui/ScanQueueStatus';
import {SoundToggle} from '@/entities/scan/ui/SoundToggle';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {usePreference} from '@/shared/services/storeHooks';
import {Chip} from '@/shared/ui/Chip';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Row} from '@/shared/ui/layout';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useReceiving} from '../model/useReceiving';
import {LabelSheet} from './LabelSheet';
import {ReceivingFooter} from './ReceivingFooter';
import {ReceivingProgressCard} from './ReceivingProgressCard';
import {ReceivingResultCard} from './ReceivingResultCard';
import {RecentScansSection} from './RecentScansSection';

export function ReceivingScreen(): ReactElement {
  const {params} = useRoute<ScreenProps<'Receiving'>['route']>();
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const receiving = useReceiving(params?.createdPackage);
  const [labelMode] = usePreference('labelMode');
  const labelSheet = useDisclosure();
  const scrollRef = useRef<ScrollView>(null);
  const {scanQueue, printer, progressQuery} = receiving;
  const {selectedScan, recentScans} = scanQueue;
  const unknownCode = hasErrorCode(selectedScan?.error, 'unknown_code')
    ? selectedScan.code
    : null;
  const hasFooter = unknownCode !== null || printer.batch.boxes.length > 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [selectedScan]);

  return (
    <Screen
      title={t('menu.Receiving')}
      headerRight={<SoundToggle />}
      footer={
        hasFooter && (
          <ReceivingFooter unknownCode={unknownCode} printer={printer} />
        )
      }>
      <ScrollBody
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        onRefresh={progressQuery.refetch}>
        <ScanField
          isCovered={labelSheet.isOpen || printer.isDialogOpen}
          onScan={scanQueue.submitCode}
        />
        <ScanQueueStatus queue={scanQueue} />
        {selectedScan?.result && (
          <ReceivingResultCard
            result={selectedScan.result}
            receiving={receiving}
          />
        )}
        <ScanErrorCard queue={scanQueue} />
        {progressQuery.data && (
          <ReceivingProgressCard progress={progressQuery.data} />
        )}
        <Row wrap>
          <Chip
            icon="printer-outline"
            label={t(`labels.modes.${labelMode}`)}
            onPress={labelSheet.open}
          />
          <Chip
            icon="clipboard-list-outline"
            label={t('receiving.openSummary')}
            onPress={() => navigation.navigate('ReceivingSummary')}
          />
        </Row>
        {recentScans.length > 0 ? (
          <RecentScansSection
            scans={recentScans}
            onSelect={scanQueue.selectScan}
          />
        ) : (
          <EmptyState
            icon="barcode-scan"
            title={t('receiving.emptyTitle')}
            message={t('receiving.emptyMessage')}
          />
        )}
      </ScrollBody>
      <LabelSheet sheet={labelSheet} printer={printer} />
    </Screen>
  );
}
