import {notificationEndpoints, routeEndpoints} from '@tramo/domain';

export async function listNotifications(driver) {
  return (await driver.request(routeEndpoints.listAssigned)).notifications;
}

export async function listNotificationTypes(driver) {
  return (await listNotifications(driver)).map(({type}) => type);
}

export function acknowledgeNotification(driver, {id}) {
  return driver.send(notificationEndpoints.acknowledge, {params: {id}});
}
