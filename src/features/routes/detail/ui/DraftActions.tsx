import {
  getPendingStops,
  getUnlocatedStops,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCorrectionOpener} from '@/entities/location/model/useCorrectionOpener';
import {useSheetGroup} from '@/shared/lib/useSheetGroup';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Row} from '@/shared/ui/layout';
import {sortLeastPreciseFirst} from '../model/sortLeastPreciseFirst';
import {useStopOrdering} from '../model/useStopOrdering';
import {ActionTile} from './ActionTile';
import {DepartureButton} from './DepartureButton';
import {StopPickerSheet} from './StopPickerSheet';

export function DraftActions({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const openCorrection = useCorrectionOpener();
  const {openSheet, closeSheet, getSheetProps} = useSheetGroup<
    'start' | 'correct' | 'refusal'
  >();
  const {moveStop, optimizeOrder, isSaving} = useStopOrdering(route);
  const pendingStops = getPendingStops(route);
  const unlocatedStops = getUnlocatedStops(route);

  function correctLocations(stops: Stop[]): void {
    closeSheet();
    openCorrection(
      stops.map(stop => stop.shipment),
      route.id,
    );
  }

  return (
    <>
      <Row align="stretch">
        <ActionTile
          icon="flag-outline"
          label={t('routeDetail.chooseStart')}
          onPress={() => openSheet('start')}
        />
        <ActionTile
          icon="map-marker-radius-outline"
          label={t('correctLocation.title')}
          onPress={() => openSheet('correct')}
        />
        <DepartureButton route={route} Control={ActionTile} />
      </Row>
      <Button
        icon="map-marker-path"
        label={t('routeDetail.optimize')}
        isBusy={isSaving}
        onPress={() => optimizeOrder(() => openSheet('refusal'))}
      />
      <StopPickerSheet
        {...getSheetProps('start')}
        title={t('routeDetail.chooseStart')}
        stops={pendingStops}
        currentStopId={route.startStopId}
        onPick={stop => moveStop(stop.id, 0)}
      />
      <StopPickerSheet
        {...getSheetProps('correct')}
        title={t('correctLocation.title')}
        stops={sortLeastPreciseFirst(pendingStops)}
        onPick={stop => correctLocations([stop])}
      />
      <ConfirmSheet
        {...getSheetProps('refusal')}
        title={t('route.unlocatedWarning', {count: unlocatedStops.length})}
        message={t('routeDetail.optimizeRefused')}
        confirmButton={{
          icon: 'map-marker-radius-outline',
          label: t('route.correctLocations'),
          disabled: unlocatedStops.length === 0,
          onPress: () => correctLocations(unlocatedStops),
        }}
      />
    </>
  );
}
