import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RouteStateBadge} from '@/entities/route/ui/RouteBadges';
import {UnseenChangesBadge} from '@/entities/route/ui/UnseenChangesBadge';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {RouteFilter} from '@/shared/navigation/routeParams';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Column} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {useRouteDescriber} from '../model/useRouteDescriber';
import {useRoutes} from '../model/useRoutes';

interface RouteListProps {
  filter: RouteFilter;
  onCreateRoute: () => void;
}

export function RouteList({
  filter,
  onCreateRoute,
}: RouteListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const describeRoute = useRouteDescriber();
  const query = useRoutes(filter);

  return (
    <PagedList
      query={query}
      renderItem={route => (
        <ListRow
          title={joinDetails(
            route.zoneName,
            t('route.number', {number: route.number}),
          )}
          subtitle={describeRoute(route)}
          trailing={
            <Column gap="xs" align="flex-end">
              <RouteStateBadge state={route.state} />
              <UnseenChangesBadge route={route} />
            </Column>
          }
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
