import type {Route} from '@tramo/domain';
import type {TFunction} from 'i18next';
import type {LocalAlert} from '../device/push';
import type {SnapshotChange} from '../offline/createRouteCache';
import {describeNotification} from './describeNotification';

function listDispatchedRouteIds(routes: Route[]): string[] {
  return routes.filter(({state}) => state === 'dispatched').map(({id}) => id);
}

/** Returns an alert for each notification that is new to the phone, and one for a route that has departed since. */
export function listNewAlerts(
  t: TFunction,
  {previous, current}: SnapshotChange,
): LocalAlert[] {
  const notifications = current.notifications.filter(
    ({id}) => !previous?.notifications.some(known => known.id === id),
  );
  const texts = notifications.map(notification =>
    describeNotification(t, notification),
  );

  // A sign-in shows the routes itself, and a route that a transfer created has its notification.
  const knownRouteIds = [
    ...listDispatchedRouteIds((previous ?? current).routes),
    ...notifications
      .filter(({type}) => type === 'stops_transferred_in')
      .map(({routeId}) => routeId),
  ];
  if (
    listDispatchedRouteIds(current.routes).some(
      id => !knownRouteIds.includes(id),
    )
  ) {
    texts.push({
      title: t('alerts.route_dispatched.title'),
      body: t('alerts.route_dispatched.body'),
    });
  }
  return texts.map(text => ({...text, channelName: t('alerts.channelName')}));
}
