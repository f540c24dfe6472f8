import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {ScanErrorCard} from '@/entities/scan/ui/ScanErrorCard';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {SoundToggle} from '@/entities/scan/ui/SoundToggle';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {CardList} from '@/shared/ui/VirtualList';
import {useLoadAudit} from '../model/useLoadAudit';
import {LoadProgressCard} from './LoadProgressCard';
import {LoadResultCard} from './LoadResultCard';

export function LoadAuditScreen({
  route: {params},
}: ScreenProps<'LoadAudit'>): ReactElement {
  const {t} = useTranslation();
  const {query, missingBoxes, lastScan, scanBox, dispatchRoute, isDispatching} =
    useLoadAudit(params.routeId);
  const isComplete = missingBoxes.length === 0;

  return (
    <Screen
      title={t('loadAudit.title')}
      subtitle={
        query.data &&
        joinDetails(getRouteTitle(t, query.data), query.data.driverName)
      }
      headerRight={<SoundToggle />}
      footer={
        query.data && (
          <Button
            icon={isComplete ? 'truck-outline' : 'lock-outline'}
            label={
              isComplete
                ? t('route.dispatch')
                : t('loadAudit.dispatchBlocked', {count: missingBoxes.length})
            }
            disabled={!isComplete}
            isBusy={isDispatching}
            onPress={dispatchRoute}
          />
        )
      }>
      <QueryView query={query}>
        {route => (
          <CardList
            items={missingBoxes}
            getKey={({box}) => box.id}
            onRefresh={query.refetch}
            header={
              <>
                <ScanField
                  placeholder={t('loadAudit.placeholder')}
                  onScan={scanBox}
                />
                {lastScan?.result && (
                  <LoadResultCard result={lastScan.result} />
                )}
                {lastScan && !lastScan.result && (
                  <ScanErrorCard scan={lastScan} />
                )}
                <LoadProgressCard route={route} />
                {!isComplete && (
                  <Section
                    title={t('loadAudit.missingBoxes')}
                    detail={t('loadAudit.lastStopFirst')}
                  />
                )}
              </>
            }
            renderItem={({box, stop: {seq, shipment}}) => (
              <ListRow
                leading={<Badge tone="brand" label={String(seq)} />}
                title={getShipmentTitle(shipment)}
                subtitle={box.barcode}
                trailing={t('shipment.boxOfTotal', {
                  number: box.number,
                  total: shipment.boxCount,
                })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
