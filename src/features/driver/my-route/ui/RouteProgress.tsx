import {
  hasDeliveries,
  listHeldBoxes,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  countStops,
  getVisitState,
} from '@/entities/assigned-route/model/visits';
import {BoxListSection} from '@/entities/scan/ui/BoxListSection';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Column, Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {HeldCashBadge} from './HeldCashBadge';

function getStopTypeName(route: Route): 'delivery' | 'pickup' | 'mixed' {
  if (route.pickupStopCount === 0) {
    return 'delivery';
  }
  return hasDeliveries(route) ? 'mixed' : 'pickup';
}

function isProofDiscarded(stop: Stop): boolean {
  return (
    getVisitState(stop) === 'failed' &&
    (stop.failureCause === 'proof_voided' ||
      stop.failureCause === 'proof_rejected')
  );
}

export function RouteProgress({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const doneCount = countStops(route, 'done');
  const failedCount = countStops(route, 'failed');
  const unprovenCount = route.stops.filter(isProofDiscarded).length;
  const failedAttemptCount = failedCount - unprovenCount;
  const reviewCount = countStops(route, 'in_review');
  const hasReturns = route.stops.some(
    ({state, shipment}) => state === 'failed' && shipment.type === 'delivery',
  );
  const isFinished =
    countStops(route, 'pending') === 0 && route.depotStopCount === 0;
  const heldBoxes = isFinished && (
    <BoxListSection
      title={t('heldBoxes.driverTitle')}
      boxes={listHeldBoxes(route)}
    />
  );

  if (route.stops.length === 0) {
    return (
      <>
        <Banner
          tone="neutral"
          icon="map-marker-off"
          title={t('myRoute.noStopsTitle')}
          message={t('myRoute.noStopsMessage')}
        />
        {heldBoxes}
      </>
    );
  }
  return (
    <>
      <Column gap="sm">
        <Row wrap align="baseline" justify="space-between">
          <Metric
            value={doneCount + failedCount + reviewCount}
            label={t('myRoute.progress', {count: route.stops.length})}
          />
          <AppText size="small" color="muted">
            {joinDetails(
              t(`myRoute.doneCount.${getStopTypeName(route)}`, {
                count: doneCount,
              }),
              failedAttemptCount > 0 &&
                t('myRoute.failedCount', {count: failedAttemptCount}),
              unprovenCount > 0 &&
                t('myRoute.unprovenCount', {count: unprovenCount}),
              reviewCount > 0 && t('myRoute.reviewCount', {count: reviewCount}),
            )}
          </AppText>
        </Row>
        <ProgressBar
          label={t('menu.MyRoute')}
          tone="success"
          value={doneCount + reviewCount}
          failedValue={failedCount}
          max={route.stops.length}
        />
        <HeldCashBadge />
      </Column>
      {isFinished && (
        <Banner
          tone="success"
          icon="flag-checkered"
          title={t('myRoute.finishedTitle')}
          message={t(
            hasReturns ? 'myRoute.returnMessage' : 'myRoute.finishedMessage',
          )}
        />
      )}
      {heldBoxes}
    </>
  );
}
