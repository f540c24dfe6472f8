import {isRouteUndispatched, routeEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {RouteMap} from '@/entities/route/ui/RouteMap';
import {useApiQuery} from '@/shared/api/queryHooks';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {RouteActions} from './RouteActions';
import {StopList} from './StopList';

const MAP_HEIGHT_RATIO = 0.3;

export function RouteDetailScreen({
  route: {params},
}: ScreenProps<'RouteDetail'>): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const formatRelativeDate = useRelativeDateFormatter();
  const query = useApiQuery(routeEndpoints.get, {params: {id: params.routeId}});
  const route = query.data;

  return (
    <Screen
      title={route ? getRouteTitle(t, route) : t('routeDetail.title')}
      subtitle={
        route && joinDetails(route.driverName, formatRelativeDate(route.date))
      }
      footer={
        route && isRouteUndispatched(route) && <RouteActions route={route} />
      }>
      <QueryView query={query}>
        {loadedRoute => (
          <>
            <RouteMap route={loadedRoute} height={height * MAP_HEIGHT_RATIO} />
            <StopList route={loadedRoute} onRefresh={query.refetch} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
