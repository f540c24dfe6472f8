import {
  assertPlanIsCurrent,
  getRouteType,
  selectPlanShipments,
  type PlanDriver,
  type PlanShipment,
  type RouteSummary,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {getRouteSummary, insertRoute} from '../routes/routeQueries.ts';
import {insertStops} from '../routes/stops/stopQueries.ts';
import {listPlanDrivers} from './listPlanDrivers.ts';
import {
  getStoredPlan,
  listDriverOptions,
  listShipmentsOfPlan,
} from './planQueries.ts';

async function createPlannedRoute(
  context: CommandContext,
  date: string,
  {driverId, plannedShiftStart}: PlanDriver,
  shipments: PlanShipment[],
): Promise<RouteSummary> {
  const stops = shipments.map(shipment => ({
    shipment,
    shipmentId: shipment.id,
    formerSeq: null,
  }));
  const route = await insertRoute(
    context,
    {driverId, date, type: getRouteType(stops)},
    plannedShiftStart,
  );
  await insertStops(context, route.id, stops);
  await transitionShipments(context, shipments, 'routed', {route});
  publishRouteChange(context, route);
  return getRouteSummary(context, route.id);
}

export async function acceptRoutePlan(
  context: CommandContext,
  planId: string,
): Promise<RouteSummary[]> {
  const plan = await getStoredPlan(context, planId);
  const shipments = await listShipmentsOfPlan(context, plan);
  const users = await listDriverOptions(
    context,
    plan.date,
    plan.routes.map(route => route.driver.driverId),
  );
  const drivers = await listPlanDrivers(context, users, plan.date);
  assertPlanIsCurrent(plan, {shipments, drivers, today: context.company.today});

  const routes: RouteSummary[] = [];
  for (const {driver, shipmentIds} of plan.routes) {
    if (shipmentIds.length > 0) {
      routes.push(
        await createPlannedRoute(
          context,
          plan.date,
          driver,
          selectPlanShipments(shipments, shipmentIds),
        ),
      );
    }
  }
  return routes;
}
