import {isRouteUndispatched, type Route} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {getExistingData, QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useRouteDetail} from '../model/useRouteDetail';
import {useStopSelection} from '../model/useStopSelection';
import {DepartureButton} from './DepartureButton';
import {DispatchedActions} from './DispatchedActions';
import {DraftActions} from './DraftActions';
import {MoveActions} from './MoveActions';
import {RouteMenu} from './RouteMenu';
import {RouteStops} from './RouteStops';

export function RouteDetailScreen({
  route: {params},
}: ScreenProps<'RouteDetail'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatRelativeDate = useRelativeDateFormatter();
  const {query, estimate, deletion} = useRouteDetail(params.routeId);
  const route = getExistingData(query);
  const selection = useStopSelection(route, params.checkedStopId);

  function openStopAddition(): void {
    if (route) {
      const {id, number, type, state, date, zoneName, driverId, driverName} =
        route;
      navigation.navigate('AddStops', {
        route: {id, number, type, state, date, zoneName, driverId, driverName},
      });
    }
  }

  function renderActions(loadedRoute: Route): ReactNode {
    if (selection.isChoosing && isRouteUndispatched(loadedRoute)) {
      return <MoveActions route={loadedRoute} selection={selection} />;
    }
    const hasStops = loadedRoute.stopCount > 0;
    switch (loadedRoute.state) {
      case 'draft':
        return hasStops && <DraftActions route={loadedRoute} />;
      case 'loading':
        return hasStops && <DepartureButton route={loadedRoute} />;
      case 'dispatched':
        return (
          <DispatchedActions
            route={loadedRoute}
            selection={selection}
            onAddStops={openStopAddition}
          />
        );
      case 'closed':
        return null;
    }
  }

  return (
    <Screen
      title={route ? getRouteTitle(t, route) : t('routeDetail.title')}
      subtitle={
        route &&
        joinDetails(
          route.driverName,
          formatRelativeDate(route.date),
          route.zoneName && t('route.number', {number: route.number}),
        )
      }
      headerRight={
        route &&
        isRouteUndispatched(route) && (
          <RouteMenu
            route={route}
            deletion={deletion}
            onAddStops={openStopAddition}
            onMoveStops={() => selection.startChoosing()}
          />
        )
      }
      footer={route && renderActions(route)}>
      <QueryView query={query}>
        {loadedRoute => (
          <RouteStops
            route={loadedRoute}
            estimate={estimate}
            selection={selection}
            onAddStops={openStopAddition}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
