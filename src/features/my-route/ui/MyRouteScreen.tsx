import {getPendingStops} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {DriverStopList} from './DriverStopList';

export function MyRouteScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatLongDate} = useFormatters();
  const query = useAssignedRoutes();
  const dispatchedRoutes = (query.data ?? []).filter(
    ({state}) => state === 'dispatched',
  );
  const route =
    dispatchedRoutes.find(candidate => getPendingStops(candidate).length > 0) ??
    dispatchedRoutes.at(-1);

  return (
    <Screen
      title={t('menu.MyRoute')}
      subtitle={
        route &&
        joinDetails(getRouteTitle(t, route), formatLongDate(route.date))
      }>
      <QueryView query={query}>
        {() =>
          route ? (
            <DriverStopList route={route} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon="truck-outline"
              title={t('myRoute.emptyTitle')}
              message={t('myRoute.emptyMessage')}
              action={{
                label: t('myRoute.refresh'),
                icon: 'refresh',
                isBusy: query.isFetching,
                onPress: () => void query.refetch(),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
