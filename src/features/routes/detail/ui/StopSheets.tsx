import {
  isRouteUndispatched,
  isStopAtDepot,
  listRemainingStops,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCorrectionOpener} from '@/entities/location/model/useCorrectionOpener';
import {UnloadBanner} from '@/entities/route/ui/UnloadBanner';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {SheetGroup} from '@/shared/lib/useSheetGroup';
import {useAppNavigation} from '@/shared/navigation/screens';
import {ActionSheet} from '@/shared/ui/ActionSheet';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useStopOrdering} from '../model/useStopOrdering';
import {useStopRemoval} from '../model/useStopRemoval';
import type {StopSelection} from '../model/useStopSelection';
import {StopPickerSheet} from './StopPickerSheet';

export type StopSheetName = 'actions' | 'move' | 'remove';

interface StopSheetsProps {
  route: Route;
  stop: Stop;
  selection: StopSelection;
  sheets: SheetGroup<StopSheetName>;
}

/** The actions of one stop, and the sheets that they open. */
export function StopSheets({
  route,
  stop,
  selection: {transferableStops, startChoosing},
  sheets: {openSheet, closeSheet, getSheetProps},
}: StopSheetsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openCorrection = useCorrectionOpener();
  const {moveStop} = useStopOrdering(route);
  const {removeStop, isRemoving} = useStopRemoval(stop, closeSheet);
  const {seq, shipment, shipmentId} = stop;
  const isPending = stop.state === 'pending';
  const canReorder = isPending && route.state !== 'closed';
  const remainingStops = listRemainingStops(route);
  const laterStops = remainingStops.slice(remainingStops.indexOf(stop));
  const canLeave = route.state !== 'closed' && transferableStops.includes(stop);
  const isUndispatched = isRouteUndispatched(route);
  const command = isUndispatched ? 'move' : 'transfer';
  const firstStopId = isUndispatched
    ? route.startStopId
    : remainingStops[0]?.id;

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
            onPress: () => openCorrection([stop.shipment], route.id),
          },
          canReorder &&
            stop.id !== firstStopId && {
              icon: 'flag-outline',
              label: t(
                isUndispatched
                  ? 'routeDetail.startHere'
                  : 'stopSelection.visitNext',
              ),
              onPress: () => moveStop(stop.id, 0),
            },
          canReorder &&
            remainingStops.length > 1 && {
              icon: 'swap-vertical',
              label: t('routeDetail.moveStop'),
              description: t('stopSelection.reorderPurpose'),
              onPress: () => openSheet('move'),
            },
          canLeave && {
            icon: 'swap-horizontal',
            label: t(`stopSelection.${command}.one`),
            onPress: () => startChoosing([stop]),
          },
          canLeave &&
            laterStops.length > 1 && {
              icon: 'arrow-expand-down',
              label: t(`stopSelection.${command}.rest`),
              description: t('counts.stops', {count: laterStops.length}),
              onPress: () => startChoosing(laterStops),
            },
          isStopAtDepot(stop) && {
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
        stops={remainingStops}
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
          boxCount={shipment.boxes.filter(box => box.loadedAt).length}
        />
      </ConfirmSheet>
    </>
  );
}
