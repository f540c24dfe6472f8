import {
  getPendingStops,
  isAwaitingVisit,
  isPinDoubtful,
  type FailureCause,
  type Route,
  type RouteState,
  type RouteSummary,
  type Shipment,
  type Stop,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {PRECISION_APPEARANCE} from '@/entities/shipment/model/shipmentAppearance';
import type {Appearance} from '@/shared/ui/Badge';

export const ROUTE_STATE_APPEARANCE: Record<RouteState, Appearance> = {
  draft: {tone: 'neutral', icon: 'file-edit-outline'},
  loading: {tone: 'warning', icon: 'dolly'},
  dispatched: {tone: 'brand', icon: 'truck-outline'},
  closed: {tone: 'success', icon: 'check-circle'},
};

export const STOP_STATE_APPEARANCE: Record<Stop['state'], Appearance> = {
  pending: {tone: 'neutral', icon: 'clock-outline'},
  done: {tone: 'success', icon: 'check-circle'},
  failed: {tone: 'danger', icon: 'alert-circle'},
  transferred: {tone: 'neutral', icon: 'swap-horizontal'},
  canceled: {tone: 'neutral', icon: 'cancel'},
};

export const FAILURE_CAUSE_APPEARANCE: Record<FailureCause, Appearance> = {
  attempt_failed: STOP_STATE_APPEARANCE.failed,
  not_attempted: {tone: 'warning', icon: 'map-marker-off-outline'},
  proof_in_review: {tone: 'warning', icon: 'flag'},
  proof_rejected: {tone: 'orange', icon: 'close-circle-outline'},
  proof_voided: {tone: 'orange', icon: 'file-cancel-outline'},
  proof_missing: {tone: 'violet', icon: 'file-question-outline'},
};

export function getRouteTitle(
  t: TFunction,
  {zoneName, number}: Pick<RouteSummary, 'zoneName' | 'number'>,
): string {
  return zoneName ?? t('route.number', {number});
}

export function formatStopCount(
  t: TFunction,
  {stopCount, pickupStopCount}: RouteSummary,
): string {
  const hasOnlyPickups = stopCount > 0 && pickupStopCount === stopCount;
  return t(hasOnlyPickups ? 'route.pickupCount' : 'counts.stops', {
    count: stopCount,
  });
}

/** A color stands for a pending stop's precision, so any other stop is grey, with the icon of its state. */
export function getStopAppearance({state, shipment}: Stop): Appearance {
  return state === 'pending'
    ? PRECISION_APPEARANCE[shipment.precision]
    : {...STOP_STATE_APPEARANCE[state], tone: 'neutral'};
}

export function hasDoubtfulPin({shipment}: Stop): boolean {
  return isPinDoubtful(shipment);
}

export function listDoubtfulShipments(route: Route): Shipment[] {
  return getPendingStops(route)
    .map(stop => stop.shipment)
    .filter(shipment => isPinDoubtful(shipment) && isAwaitingVisit(shipment));
}
