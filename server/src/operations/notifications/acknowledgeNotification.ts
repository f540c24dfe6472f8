import type {DriverNotification} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {
  getOwnNotification,
  updateAcknowledgment,
} from './notificationQueries.ts';

export async function acknowledgeNotification(
  context: CommandContext,
  notificationId: string,
): Promise<DriverNotification> {
  const notification = await getOwnNotification(context, notificationId);

  await updateAcknowledgment(context, notificationId);
  publishRouteChange(context, {
    id: notification.routeId,
    driverId: context.actor.id,
  });
  return notification;
}
