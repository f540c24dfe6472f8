import type {RouteState, Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/shared/ui/Badge';
import {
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

export function StopStateBadge({state}: {state: Stop['state']}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge {...STOP_STATE_APPEARANCE[state]} label={t(`stopState.${state}`)} />
  );
}
