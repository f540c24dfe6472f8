import {
  getPendingStops,
  isRouteUndispatched,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {SheetGroup} from '@/shared/lib/useSheetGroup';
import {useAppNavigation} from '@/shared/navigation/screens';
import {ActionSheet} from '@/shared/ui/ActionSheet';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useStopOrdering} from '../model/useStopOrdering';
import {useStopRemoval} from '../model/useStopRemoval';
import {StopPickerSheet} from './StopPickerSheet';
import {UnloadBanner} from './UnloadBanner';

export type StopSheetName = 'actions' | 'move' | 'remove';

interface StopSheetsProps {
  route: Route;
  stop: Stop;
  sheets: SheetGroup<StopSheetName>;
}

/** The actions of one stop, and the sheets that they open. */
export function StopSheets({
  route,
  stop,
  sheets: {openSheet, closeSheet, getSheetProps},
}: StopSheetsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {moveStop} = useStopOrdering(route);
  const {removeStop, isRemoving} = useStopRemoval(stop, closeSheet);
  const {seq, shipment, shipmentId} = stop;
  const isPending = stop.state === 'pending';
  const canReorder = isPending && route.state === 'draft';

  return (
    <>
      <ActionSheet
        {...getSheetProps('actions')}
        title={getShipmentTitle(shipment)}
        message={joinDetails(
          t('route.stopNumber', {seq}),
          shipment.addressText,
        )}
        actions={[
          {
            icon: 'package-variant-closed',
            label: t('routeDetail.openShipment'),
            description: shipment.trackingCode,
            onPress: () => navigation.navigate('ShipmentDetail', {shipmentId}),
          },
          isPending && {
            icon: 'map-marker-radius-outline',
            label: t('correctLocation.title'),
            onPress: () =>
              navigation.navigate('CorrectLocation', {
                shipmentIds: [shipmentId],
                routeId: route.id,
              }),
          },
          canReorder &&
            stop.id !== route.startStopId && {
              icon: 'flag-outline',
              label: t('routeDetail.startHere'),
              onPress: () => moveStop(stop.id, 0),
            },
          canReorder &&
            route.stopCount > 1 && {
              icon: 'swap-vertical',
              label: t('routeDetail.moveStop'),
              onPress: () => openSheet('move'),
            },
          isPending &&
            isRouteUndispatched(route) && {
              icon: 'map-marker-remove-outline',
              label: t('routeDetail.removeStop'),
              isDestructive: true,
              onPress: () => openSheet('remove'),
            },
        ]}
      />
      <StopPickerSheet
        {...getSheetProps('move')}
        title={t('routeDetail.moveStop')}
        message={t('routeDetail.moveMessage', {
          name: getShipmentTitle(shipment),
        })}
        stops={getPendingStops(route)}
        currentStopId={stop.id}
        onPick={(_, index) => moveStop(stop.id, index)}
      />
      <ConfirmSheet
        {...getSheetProps('remove')}
        title={t('routeDetail.removeTitle', {seq})}
        message={t('routeDetail.removeConsequence', {
          trackingCode: shipment.trackingCode,
        })}
        confirmButton={{
          variant: 'danger',
          label: t('routeDetail.removeStop'),
          isBusy: isRemoving,
          onPress: removeStop,
        }}>
        <UnloadBanner
          loadedBoxCount={shipment.boxes.filter(box => box.loadedAt).length}
        />
      </ConfirmSheet>
    </>
  );
}
