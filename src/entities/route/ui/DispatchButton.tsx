import {
  countBoxesToUnload,
  getDispatchWarnings,
  type Route,
} from '@tramo/domain';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCorrectionOpener} from '@/entities/location/model/useCorrectionOpener';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Banner} from '@/shared/ui/Banner';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useRouteDispatch} from '../model/useRouteDispatch';
import {DispatchDateNotice} from './DispatchDateNotice';
import {UnloadBanner} from './UnloadBanner';

interface DispatchButtonProps {
  route: Route;
  onDispatched?: () => void;
  /** Draws the button. */
  Control?: ComponentType<ButtonProps>;
}

/** Dispatches the route, after a confirmation when its date is unexpected, a location is poor or a box must come off. */
export function DispatchButton({
  route,
  onDispatched,
  Control = Button,
}: DispatchButtonProps): ReactElement {
  const {t} = useTranslation();
  const openCorrection = useCorrectionOpener();
  const sheet = useDisclosure();
  const {unlocatedStops, impreciseStops} = getDispatchWarnings(route);
  const shipments = [...unlocatedStops, ...impreciseStops].map(
    stop => stop.shipment,
  );
  const dispatch = useRouteDispatch(route, () => {
    sheet.close();
    onDispatched?.();
  });
  const {dateConflict, dispatchRoute, isDispatching} = dispatch;
  const hasLocationWarning = shipments.length > 0;
  const surplusBoxCount = countBoxesToUnload(route);
  const hasStopWarning = hasLocationWarning || surplusBoxCount > 0;

  function correctLocations(): void {
    sheet.close();
    openCorrection(shipments, route.id);
  }

  return (
    <>
      <Control
        icon="truck-outline"
        label={t('route.dispatch')}
        isBusy={isDispatching}
        onPress={hasStopWarning || dateConflict ? sheet.open : dispatchRoute}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(
          dateConflict
            ? 'route.dateConflict.title'
            : 'route.dispatchWarningTitle',
        )}
        confirmButton={{
          icon: 'truck-outline',
          label: t(
            hasStopWarning || dateConflict === 'future'
              ? 'route.dispatchAnyway'
              : 'route.dispatch',
          ),
          isBusy: isDispatching,
          onPress: dispatchRoute,
        }}>
        <DispatchDateNotice routeDate={route.date} dispatch={dispatch} />
        <UnloadBanner
          boxCount={surplusBoxCount}
          message={t('heldBoxes.dispatchConsequence')}
        />
        {unlocatedStops.length > 0 && (
          <Banner
            tone="warning"
            icon="map-marker-off"
            title={t('route.unlocatedWarning', {count: unlocatedStops.length})}
            message={t('route.unlocatedConsequence')}
          />
        )}
        {impreciseStops.length > 0 && (
          <Banner
            tone="warning"
            icon="approximately-equal"
            title={t('route.impreciseWarning', {count: impreciseStops.length})}
            message={t('route.impreciseConsequence')}
          />
        )}
        {hasLocationWarning && (
          <Button
            variant="soft"
            icon="map-marker-radius-outline"
            label={t('route.correctLocations')}
            onPress={correctLocations}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
