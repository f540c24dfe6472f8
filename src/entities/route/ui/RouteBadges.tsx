import type {RouteState, Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/shared/ui/Badge';
import {
  FAILURE_CAUSE_APPEARANCE,
  ROUTE_STATE_APPEARANCE,
  STOP_STATE_APPEARANCE,
} from '../model/routeAppearance';

export function RouteStateBadge({state}: {state: RouteState}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      {...ROUTE_STATE_APPEARANCE[state]}
      label={t(`routeState.${state}`)}
    />
  );
}

export function StopOutcomeBadge({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const {state, failureCause} = stop;
  return failureCause ? (
    <Badge
      {...FAILURE_CAUSE_APPEARANCE[failureCause]}
      label={t(`failureCause.${failureCause}`)}
    />
  ) : (
    <Badge {...STOP_STATE_APPEARANCE[state]} label={t(`stopState.${state}`)} />
  );
}
