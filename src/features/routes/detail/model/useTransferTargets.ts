import {
  canRouteReceiveTransfer,
  countPendingStops,
  MAX_PENDING_STOP_COUNT,
  routeEndpoints,
  type Route,
  type Transfer,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {useDriverOptions} from '@/entities/party/model/useDriverOptions';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {useListQuery} from '@/shared/api/queryHooks';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {Option} from '@/shared/ui/OptionSheet';

export type TransferTarget = Option<string> &
  Pick<Transfer, 'driverId' | 'targetRouteId'>;

/** Returns, for each other driver, the dispatched routes with room for `stopCount` more stops, and a new route. */
export function useTransferTargets(
  source: Route,
  stopCount: number,
  enabled: boolean,
): {targets: TransferTarget[]; emptyMessage: string} {
  const {t} = useTranslation();
  const formatRelativeDate = useRelativeDateFormatter();
  const drivers = useDriverOptions(enabled);
  const {data: dispatchedRoutes} = useListQuery(
    routeEndpoints.list,
    {query: {state: 'dispatched'}},
    {enabled},
  );

  function listDriverTargets({
    value: driverId,
    label,
  }: Option<string>): TransferTarget[] {
    const routes = dispatchedRoutes?.filter(
      route => route.driverId === driverId,
    );
    const routeTargets = (routes ?? [])
      .filter(
        route =>
          canRouteReceiveTransfer(route, source) &&
          countPendingStops(route) + stopCount <= MAX_PENDING_STOP_COUNT,
      )
      .map(route => ({
        value: route.id,
        label,
        description: joinDetails(
          getRouteTitle(t, route),
          route.date !== source.date && formatRelativeDate(route.date),
          t('transfer.stopsLeft', {count: countPendingStops(route)}),
        ),
        trailing: t('route.addToRoute'),
        driverId,
        targetRouteId: route.id,
      }));
    return [
      ...routeTargets,
      {
        value: driverId,
        label,
        description: routes?.length === 0 ? t('transfer.noRoute') : undefined,
        trailing: t('transfer.newRoute'),
        driverId,
      },
    ];
  }

  return {
    targets: drivers.options
      .filter(({value}) => value !== source.driverId)
      .flatMap(listDriverTargets),
    emptyMessage:
      drivers.options.length > 0
        ? t('transfer.noOtherDriver')
        : drivers.emptyMessage,
  };
}
