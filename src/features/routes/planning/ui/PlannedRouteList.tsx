import {
  getUnlocatedStops,
  measureStopsLengthM,
  type Route,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {translateError} from '@/shared/i18n/translateError';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {CardList} from '@/shared/ui/VirtualList';
import type {PlanProgress} from '../model/useRoutePlanning';

function PlannedRouteRow({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDistance} = useFormatters();
  const unlocatedCount = getUnlocatedStops(route).length;
  const isOrdered = route.startStopId !== null;
  return (
    <ListRow
      title={getRouteTitle(t, route)}
      subtitle={joinDetails(
        route.driverName,
        t('counts.stops', {count: route.stopCount}),
        unlocatedCount > 0 &&
          t('route.unlocatedWarning', {count: unlocatedCount}),
      )}
      trailing={
        isOrdered ? (
          <Badge
            tone="success"
            icon="check"
            label={formatDistance(measureStopsLengthM(route.stops))}
          />
        ) : (
          <Badge tone="warning" label={t('planRoutes.unordered')} />
        )
      }
      onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
    />
  );
}

export function PlannedRouteList({
  progress: {routes, totalCount, error},
}: {
  progress: PlanProgress;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <CardList
      items={routes}
      getKey={route => route.id}
      header={
        <>
          <Card>
            <Metric
              value={routes.length}
              label={t('planRoutes.createdOfTotal', {count: totalCount})}
            />
            <ProgressBar
              label={t('planRoutes.creating')}
              value={routes.length}
              max={totalCount}
            />
          </Card>
          {error && (
            <Banner
              tone="danger"
              icon="alert-circle"
              title={t('planRoutes.interrupted')}
              message={translateError(t, error)}
            />
          )}
        </>
      }
      renderItem={route => <PlannedRouteRow route={route} />}
    />
  );
}
