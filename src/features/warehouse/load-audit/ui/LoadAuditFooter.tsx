import {
  countUnloadedBoxes,
  isRouteUndispatched,
  type LoadAudit,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DispatchButton} from '@/entities/route/ui/DispatchButton';
import {UnloadBanner} from '@/entities/route/ui/UnloadBanner';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {usePermission} from '@/shared/services/storeHooks';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {useLoadedRoute} from '../model/useLoadedRoute';

/** The dispatch warnings need every stop, so the whole route is read only once it is loaded. */
function LoadedRouteDispatch({routeId}: {routeId: string}): ReactElement {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const query = useLoadedRoute(routeId);

  return query.data ? (
    <DispatchButton route={query.data} onDispatched={exitScreen} />
  ) : (
    <Button
      icon="refresh"
      label={t(query.isFetching ? 'common.loading' : 'common.retry')}
      isBusy={query.isFetching}
      onPress={() => void query.refetch()}
    />
  );
}

export function LoadAuditFooter({route}: {route: LoadAudit}): ReactElement {
  const {t} = useTranslation();
  const canDispatch = usePermission('runOperations');
  const missingBoxCount = countUnloadedBoxes(route);

  if (!isRouteUndispatched(route)) {
    return (
      <Banner
        tone="brand"
        icon="truck-outline"
        title={t(
          route.missingBoxes.length > 0
            ? 'addedLoad.hint'
            : 'loadAudit.dispatched',
        )}
      />
    );
  }
  if (route.stopCount === 0) {
    return (
      <Banner
        tone="warning"
        icon="map-marker-off"
        title={t('errors.route_empty')}
      />
    );
  }
  if (!canDispatch && route.boxesToUnload.length > 0) {
    return <UnloadBanner boxCount={route.boxesToUnload.length} />;
  }
  if (!canDispatch) {
    return missingBoxCount > 0 ? (
      <Banner
        tone="neutral"
        icon="information-outline"
        title={t('loadAudit.driverHint')}
      />
    ) : (
      <Banner
        tone="success"
        icon="check-circle"
        title={t('loadAudit.awaitingDispatch')}
      />
    );
  }
  return missingBoxCount > 0 ? (
    <Button
      icon="lock-outline"
      label={t('loadAudit.dispatchBlocked', {count: missingBoxCount})}
      disabled
      onPress={() => undefined}
    />
  ) : (
    <LoadedRouteDispatch routeId={route.id} />
  );
}
