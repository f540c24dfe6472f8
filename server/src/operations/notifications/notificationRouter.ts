import {notificationEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {acknowledgeNotification} from './acknowledgeNotification.ts';
import {listNotificationsOfRoute} from './notificationQueries.ts';

export const notificationRouter = [
  handleEndpoint(
    notificationEndpoints.listOfRoute,
    async (context, {params}) => {
      const route = await getRouteSummary(context, params.id);
      return {items: await listNotificationsOfRoute(context, route.id)};
    },
  ),

  handleCommand(notificationEndpoints.acknowledge, (context, {params}) =>
    acknowledgeNotification(context, params.id),
  ),
];
