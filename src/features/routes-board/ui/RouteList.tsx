import {routeEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {RouteStateBadge} from '@/entities/route/ui/RouteBadges';
import {usePagedQuery} from '@/shared/api/queryHooks';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';

export function RouteList({
  onCreateRoute,
}: {
  onCreateRoute: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatRelativeDate = useRelativeDateFormatter();
  const query = usePagedQuery(routeEndpoints.list, {query: {}});

  return (
    <PagedList
      query={query}
      renderItem={route => (
        <ListRow
          title={getRouteTitle(t, route)}
          subtitle={joinDetails(
            route.driverName,
            formatRelativeDate(route.date),
            t('counts.stops', {count: route.stopCount}),
          )}
          trailing={<RouteStateBadge state={route.state} />}
          onPress={() =>
            navigation.navigate('RouteDetail', {routeId: route.id})
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="map-marker-path"
          title={t('routesBoard.noRoutesTitle')}
          message={t('routesBoard.noRoutesMessage')}
          action={{
            label: t('routesBoard.createRoute'),
            icon: 'plus',
            onPress: onCreateRoute,
          }}
        />
      }
    />
  );
}
