import type {RouteState, RouteSummary, Stop} from '@tramo/domain';
import type {TFunction} from 'i18next';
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

export function getRouteTitle(
  t: TFunction,
  {zoneName, number}: Pick<RouteSummary, 'zoneName' | 'number'>,
): string {
  return zoneName ?? t('route.number', {number});
}
