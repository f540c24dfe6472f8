import {
  assertRouteIsVisible,
  cashEndpoints,
  routeBoardEndpoints,
  routeEndpoints,
  splitIntoParts,
} from '@tramo/domain';
import {
  listCashBalances,
  listPaymentTotals,
} from '../../billing/cash/cashQueries.ts';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {listOwnNotifications} from '../notifications/notificationQueries.ts';
import {listActiveDriverProofs} from '../proofs/proofQueries.ts';
import {addRouteStops} from './addRouteStops.ts';
import {closeRoute} from './closeRoute.ts';
import {createRoute} from './createRoute.ts';
import {dispatchRoute} from './dispatchRoute.ts';
import {editRoute} from './editRoute.ts';
import {moveStops} from './moveStops.ts';
import {removeRoute} from './removeRoute.ts';
import {removeRouteStop} from './removeRouteStop.ts';
import {reorderRoute} from './reorderRoute.ts';
import {restartLoading} from './restartLoading.ts';
import {
  countReturnedShipments,
  listBoardZones,
  listRoutableShipments,
  listRouteCandidates,
} from './routeBoardQueries.ts';
import {
  getRoute,
  getRouteSummary,
  listAssignedRoutes,
  listRoutes,
} from './routeQueries.ts';
import {attachTrackingUrls} from './stops/attachTrackingUrls.ts';
import {recordShownStops} from './stops/recordShownStops.ts';
import {listStops} from './stops/stopQueries.ts';
import {transferStops} from './transferStops.ts';

export const routeRouter = [
  handleEndpoint(routeBoardEndpoints.get, async (context, {query}) => ({
    zones: await listBoardZones(context, query.date),
    returnedCount: await countReturnedShipments(context),
  })),

  handleEndpoint(routeBoardEndpoints.listShipments, (context, {query}) =>
    listRoutableShipments(context, query),
  ),

  handleEndpoint(
    routeBoardEndpoints.listCandidates,
    async (context, {query}) => ({
      items: await listRouteCandidates(context, query),
    }),
  ),

  handleEndpoint(routeBoardEndpoints.splitZone, async (context, {query}) => ({
    parts: splitIntoParts(
      await listRouteCandidates(
        context,
        query,
        query.date ?? context.company.today,
      ),
    ),
  })),

  handleEndpoint(routeEndpoints.list, (context, {query}) =>
    listRoutes(context, query),
  ),

  handleEndpoint(routeEndpoints.listAssigned, async context => {
    // Read first, so that the routes include every change that is announced.
    const notifications = await listOwnNotifications(context);
    const routes = await listAssignedRoutes(context);
    await recordShownStops(
      context,
      routes.flatMap(route => route.stops),
    );
    const proofs = await listActiveDriverProofs(
      context,
      routes.map(route => route.id),
    );
    const cashBalances = await listCashBalances(context, context.actor.id);
    return {
      items: await attachTrackingUrls(context, routes),
      proofs,
      notifications,
      cashBalances,
    };
  }),

  handleEndpoint(routeEndpoints.get, async (context, {params}) => {
    const route = await getRoute(context, params.id);
    assertRouteIsVisible(context.accessScope, route);
    await recordShownStops(context, route.stops);
    return route;
  }),

  handleEndpoint(routeEndpoints.listStops, async (context, {query}) => {
    const page = await listStops(context, query);
    await recordShownStops(context, page.items);
    return page;
  }),

  handleEndpoint(cashEndpoints.getRouteMoney, async (context, {params}) => {
    const {id, driverId} = await getRouteSummary(context, params.id);
    return {
      paymentTotals: await listPaymentTotals(context, id),
      balances: await listCashBalances(context, driverId),
    };
  }),

  handleCommand(routeEndpoints.create, (context, {body}) =>
    createRoute(context, body),
  ),

  handleCommand(routeEndpoints.update, (context, {params, body}) =>
    editRoute(context, params.id, body),
  ),

  handleCommand(routeEndpoints.delete, (context, {params}) =>
    removeRoute(context, params.id),
  ),

  handleCommand(routeEndpoints.addStops, (context, {params, body}) =>
    addRouteStops(context, params.id, body.shipmentIds, body.position),
  ),

  handleCommand(routeEndpoints.moveStops, (context, {params, body}) =>
    moveStops(context, params.id, body),
  ),

  handleCommand(routeEndpoints.removeStop, (context, {params}) =>
    removeRouteStop(context, params.id, params.stopId),
  ),

  handleCommand(routeEndpoints.restartLoading, (context, {params}) =>
    restartLoading(context, params.id),
  ),

  handleCommand(routeEndpoints.reorder, (context, {params, body}) =>
    reorderRoute(context, params.id, body.stopIds),
  ),

  handleCommand(routeEndpoints.dispatch, (context, {params, body}) =>
    dispatchRoute(context, params.id, body),
  ),

  handleCommand(routeEndpoints.transfer, (context, {params, body}) =>
    transferStops(context, params.id, body),
  ),

  handleCommand(routeEndpoints.close, (context, {params, body}) =>
    closeRoute(context, params.id, body),
  ),
];
