import type {Company} from '../accounts/company.ts';
import {getElement, groupBy} from '../common/collections.ts';
import {getLocalDate} from '../common/dates.ts';
import {getCoordinates, type LatLng} from '../common/geography.ts';
import type {Route, Stop} from '../routes/route.ts';
import {getDrivingDate, isRouteUndispatched} from '../routes/routeRules.ts';
import {
  findLastVisitedStop,
  listRemainingStops,
  type OrderedStop,
} from '../routes/visitOrder.ts';
import type {RouteEstimate} from './routeEstimate.ts';
import {
  countLateMinutes,
  scheduleTrip,
  type TripDestination,
} from './scheduleTrip.ts';
import {createDayClock, parseTimeOfDay, type DayClock} from './secondsOfDay.ts';
import {estimateTravelSeconds} from './travelModel.ts';

/** After this long without a proof, a route is taken to continue in the driver's shift. */
const MAX_PAUSE_SECONDS = 6 * 60 * 60;

export interface EstimableStop
  extends OrderedStop, Pick<Stop, 'shipmentId' | 'dispatchedAt'> {
  shipment: TripDestination;
}

export interface EstimableRoute extends Pick<
  Route,
  | 'id'
  | 'number'
  | 'driverId'
  | 'date'
  | 'state'
  | 'nextStopId'
  | 'endPoint'
  | 'shiftStart'
  | 'travelModel'
> {
  /** In visit order. */
  stops: EstimableStop[];
}

interface DriverDay {
  clock: DayClock;
  depot: LatLng;
  currentSeconds: number;
}

function getDepartureSeconds(
  route: EstimableRoute,
  {clock, currentSeconds}: DriverDay,
): number {
  const visitedAt = findLastVisitedStop(route.stops)?.visitedAt;
  if (
    visitedAt &&
    currentSeconds - clock.getSeconds(visitedAt) < MAX_PAUSE_SECONDS
  ) {
    // The phone's clock can be ahead.
    return Math.min(clock.getSeconds(visitedAt), currentSeconds);
  }
  const dispatchSeconds = route.stops.flatMap(({dispatchedAt}) =>
    dispatchedAt ? clock.getSeconds(dispatchedAt) : [],
  );
  return Math.max(
    parseTimeOfDay(route.shiftStart),
    Math.min(currentSeconds, ...dispatchSeconds),
  );
}

function estimateRoute(
  route: EstimableRoute,
  day: DriverDay,
  availableSeconds: number,
): RouteEstimate {
  const {clock, depot, currentSeconds} = day;
  // A pending stop that has been visited has a proof in review.
  const stops = listRemainingStops(route).filter(stop => !stop.visitedAt);
  const lastStop = findLastVisitedStop(
    route.stops.filter(stop => stop.shipment.lat !== null),
  );
  const departureSeconds = Math.max(
    getDepartureSeconds(route, day),
    availableSeconds,
  );
  const {arrivalSeconds, finishSeconds} = scheduleTrip(
    {
      origin: (lastStop && getCoordinates(lastStop.shipment)) ?? depot,
      destinations: stops.map(stop => stop.shipment),
      endPoint: route.endPoint,
      departureSeconds,
      currentSeconds,
    },
    route.travelModel,
  );
  return {
    routeId: route.id,
    departureAt: clock.getTimestamp(departureSeconds),
    stops: stops.map(({id, shipmentId, shipment}, index) => ({
      stopId: id,
      shipmentId,
      estimatedArrivalAt: clock.getTimestamp(getElement(arrivalSeconds, index)),
      lateMinutes: countLateMinutes(
        shipment,
        getElement(arrivalSeconds, index),
      ),
    })),
    estimatedFinishAt:
      stops.length > 0 ? clock.getTimestamp(finishSeconds) : null,
  };
}

function getLastVisitMs({stops}: EstimableRoute): number {
  return new Date(findLastVisitedStop(stops)?.visitedAt ?? 0).getTime();
}

/** The route with the latest proof comes first, then the other dispatched ones, then those at the depot. */
function compareDrivingOrder(
  first: EstimableRoute,
  second: EstimableRoute,
): number {
  return (
    getLastVisitMs(second) - getLastVisitMs(first) ||
    Number(isRouteUndispatched(first)) - Number(isRouteUndispatched(second)) ||
    first.number - second.number
  );
}

function estimateDriverDay(
  routes: EstimableRoute[],
  day: DriverDay,
): RouteEstimate[] {
  const estimates: RouteEstimate[] = [];
  let availableSeconds = -Infinity;
  for (const route of [...routes].sort(compareDrivingOrder)) {
    const estimate = estimateRoute(route, day, availableSeconds);
    estimates.push(estimate);
    if (estimate.estimatedFinishAt) {
      availableSeconds =
        day.clock.getSeconds(estimate.estimatedFinishAt) +
        estimateTravelSeconds(route.endPoint, day.depot, route.travelModel);
    }
  }
  return estimates;
}

/** Returns the estimates by route id. A driver drives one day's routes one after another, so pass all that are open. */
export function estimateRoutes(
  routes: EstimableRoute[],
  {homeDepot, timeZone}: Pick<Company, 'homeDepot' | 'timeZone'>,
  now: Date,
): Map<string, RouteEstimate> {
  const today = getLocalDate(now, timeZone);
  const routesByDate = groupBy(routes, route => getDrivingDate(route, today));
  const estimates = [...routesByDate].flatMap(([date, routesOfDate]) => {
    const clock = createDayClock(date, timeZone);
    const day = {
      clock,
      depot: homeDepot,
      currentSeconds: clock.getSeconds(now),
    };
    return [...groupBy(routesOfDate, route => route.driverId).values()].flatMap(
      ownRoutes => estimateDriverDay(ownRoutes, day),
    );
  });
  return new Map(estimates.map(estimate => [estimate.routeId, estimate]));
}
