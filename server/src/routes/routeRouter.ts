import {routeEndpoints} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {createRoute} from './createRoute.ts';
import {dispatchRoute} from './dispatchRoute.ts';
import {reorderRoute} from './reorderRoute.ts';
import {assertRouteIsVisible} from './routeAccess.ts';
import {getRoute, listAssignedRoutes, listRoutes} from './routeQueries.ts';

export const routeRouter = [
  handleEndpoint(routeEndpoints.list, (context, {query}) => {
    const {id, role} = context.user;
    return listRoutes(
      context,
      role === 'driver' ? {...query, driverId: id} : query,
    );
  }),

  handleEndpoint(routeEndpoints.listAssigned, async context => ({
    items: await listAssignedRoutes(context),
  })),

  handleEndpoint(routeEndpoints.get, async (context, {params}) => {
    const route = await getRoute(context, params.id);
    assertRouteIsVisible(context.user, route);
    return route;
  }),

  handleCommand(routeEndpoints.create, (context, {body}) =>
    createRoute(context, body),
  ),

  handleCommand(routeEndpoints.reorder, (context, {params, body}) =>
    reorderRoute(context, params.id, body.stopIds),
  ),

  handleCommand(routeEndpoints.dispatch, (context, {params}) =>
    dispatchRoute(context, params.id),
  ),
];
