import type {FlashListRef} from '@shopify/flash-list';
import type {UnloadedBox} from '@tramo/domain';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {MissingBoxRow} from '@/entities/scan/ui/MissingBoxRow';
import {ScanErrorCard} from '@/entities/scan/ui/ScanErrorCard';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {ScanQueueStatus} from '@/entities/scan/ui/ScanQueueStatus';
import {SoundToggle} from '@/entities/scan/ui/SoundToggle';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {ScreenProps} from '@/shared/navigation/screens';
import {usePermission} from '@/shared/services/storeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {getExistingData, QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {CardList} from '@/shared/ui/VirtualList';
import {useLeaveBehind} from '../model/useLeaveBehind';
import {useLoadAudit} from '../model/useLoadAudit';
import {useLoadCorrection} from '../model/useLoadCorrection';
import {FullVanAction} from './FullVanAction';
import {LeaveBehindSheet} from './LeaveBehindSheet';
import {LoadAuditFooter} from './LoadAuditFooter';
import {LoadCorrectionCard} from './LoadCorrectionCard';
import {LoadProgressCard} from './LoadProgressCard';
import {LoadResultCard} from './LoadResultCard';
import {UnloadSection} from './UnloadSection';

export function LoadAuditScreen({
  route: {params},
}: ScreenProps<'LoadAudit'>): ReactElement {
  const {t} = useTranslation();
  const {query, scanQueue, currentResult} = useLoadAudit(params.routeId);
  const leaveBehind = useLeaveBehind(params.routeId, () =>
    scanQueue.selectScan(null),
  );
  const correction = useLoadCorrection(params.routeId, scanQueue);
  const canLeaveBehind = usePermission('runOperations');
  const fullVanSheet = useDisclosure();
  const listRef = useRef<FlashListRef<UnloadedBox>>(null);
  const existingAudit = getExistingData(query);

  function submitCode(code: string): void {
    listRef.current?.scrollToTop();
    scanQueue.submitCode(code);
  }

  return (
    <Screen
      title={t('loadAudit.title')}
      subtitle={
        existingAudit &&
        joinDetails(getRouteTitle(t, existingAudit), existingAudit.driverName)
      }
      headerRight={<SoundToggle />}
      footer={
        existingAudit && (
          <>
            {canLeaveBehind && (
              <FullVanAction audit={existingAudit} sheet={fullVanSheet} />
            )}
            <LoadAuditFooter route={existingAudit} />
          </>
        )
      }>
      <QueryView query={query}>
        {audit => (
          <CardList
            ref={listRef}
            keyboardShouldPersistTaps="always"
            items={audit.missingBoxes}
            getKey={box => box.id}
            onRefresh={query.refetch}
            header={
              <>
                <ScanField
                  placeholder={t('loadAudit.placeholder')}
                  isCovered={fullVanSheet.isOpen || leaveBehind.sheet.isOpen}
                  onScan={submitCode}
                />
                <ScanQueueStatus queue={scanQueue} />
                {currentResult && <LoadResultCard result={currentResult} />}
                {correction ? (
                  <LoadCorrectionCard correction={correction} />
                ) : (
                  <ScanErrorCard queue={scanQueue} />
                )}
                <LoadProgressCard route={audit} />
                <UnloadSection boxes={audit.boxesToUnload} />
                {audit.missingBoxes.length > 0 && (
                  <Section
                    title={t('loadAudit.missingBoxes')}
                    detail={t('loadAudit.lastStopFirst')}
                  />
                )}
              </>
            }
            footer={
              canLeaveBehind &&
              audit.missingBoxes.length > 0 && (
                <AppText size="small" color="muted" align="center">
                  {t('loadAudit.leaveBehindHint')}
                </AppText>
              )
            }
            renderItem={box => (
              <MissingBoxRow
                box={box}
                leading={<Badge tone="brand" label={String(box.seq)} />}
                onPress={
                  canLeaveBehind ? () => leaveBehind.selectBox(box) : undefined
                }
              />
            )}
          />
        )}
      </QueryView>
      <LeaveBehindSheet
        leaveBehind={leaveBehind}
        missingBoxes={existingAudit?.missingBoxes ?? []}
      />
    </Screen>
  );
}
