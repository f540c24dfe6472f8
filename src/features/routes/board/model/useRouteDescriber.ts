import type {RouteSummary} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {formatStopCount} from '@/entities/route/model/routeAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';

/** Returns a function that gives the detail line of a route: "Luis Ortega · Today · 24 stops". */
export function useRouteDescriber(): (route: RouteSummary) => string {
  const {t} = useTranslation();
  const formatRelativeDate = useRelativeDateFormatter();
  return route =>
    joinDetails(
      route.driverName,
      formatRelativeDate(route.date),
      formatStopCount(t, route),
    );
}
