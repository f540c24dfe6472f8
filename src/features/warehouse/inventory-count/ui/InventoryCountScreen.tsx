import {COUNT_DIFFERENCE_TYPES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ScanErrorCard} from '@/entities/scan/ui/ScanErrorCard';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {ScanQueueStatus} from '@/entities/scan/ui/ScanQueueStatus';
import {SoundToggle} from '@/entities/scan/ui/SoundToggle';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SPACING} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Column} from '@/shared/ui/layout';
import {Screen} from '@/shared/ui/Screen';
import {useInventoryCount} from '../model/useInventoryCount';
import {CountProgressCard} from './CountProgressCard';
import {CountResultBanner} from './CountResultBanner';
import {DifferenceList} from './DifferenceList';

export function InventoryCountScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const model = useInventoryCount();
  const actionSheet = useDisclosure();
  const finishSheet = useDisclosure();
  const {count, scanQueue} = model;
  const {selectedScan} = scanQueue;
  const differenceCount = count
    ? count.missingBoxCount + count.unexpectedBoxCount
    : 0;

  return (
    <Screen
      title={t('inventoryCount.title')}
      subtitle={
        count?.startedAt
          ? t('inventoryCount.started', {time: formatDateTime(count.startedAt)})
          : t('inventoryCount.hint')
      }
      headerRight={<SoundToggle />}
      footer={
        <Button
          icon="flag-checkered"
          label={t('inventoryCount.finish')}
          disabled={!count?.startedAt || scanQueue.hasOutstandingScans}
          onPress={finishSheet.open}
        />
      }>
      <Column gap="md" style={styles.scanField}>
        <ScanField
          isCovered={actionSheet.isOpen || finishSheet.isOpen}
          onScan={scanQueue.submitCode}
        />
        <ScanQueueStatus queue={scanQueue} />
      </Column>
      <DifferenceList
        type={model.differenceType}
        query={model.differenceQuery}
        actionSheet={actionSheet}
        onCount={scanQueue.submitCode}
        header={
          <>
            {selectedScan?.result && (
              <CountResultBanner
                code={selectedScan.code}
                result={selectedScan.result}
              />
            )}
            <ScanErrorCard queue={scanQueue} />
            {count && <CountProgressCard count={count} />}
            <ChipGroup
              options={COUNT_DIFFERENCE_TYPES.map(type => ({
                value: type,
                label: t(`inventoryCount.${type}.tab`, {
                  boxCount: count?.[`${type}BoxCount`] ?? 0,
                }),
              }))}
              value={model.differenceType}
              onChange={model.setDifferenceType}
            />
          </>
        }
      />
      <ConfirmSheet
        isOpen={finishSheet.isOpen}
        onClose={finishSheet.close}
        title={t('inventoryCount.finishTitle')}
        message={
          differenceCount > 0
            ? t('inventoryCount.finishWarning', {count: differenceCount})
            : t('inventoryCount.finishMessage')
        }
        cancelLabel={t('inventoryCount.keepCounting')}
        confirmButton={{
          label: t('inventoryCount.finish'),
          isBusy: model.isFinishing,
          onPress: model.finishCount,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanField: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
