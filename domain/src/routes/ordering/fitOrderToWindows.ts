import {getElement, groupBy} from '../../common/collections.ts';
import {getCoordinates} from '../../common/geography.ts';
import type {PlanningProblem} from '../../solver/planningProblem.ts';
import {
  countLateDestinations,
  getLocationKey,
  scheduleTrip,
  type Trip,
} from '../../timing/scheduleTrip.ts';
import {parseTimeOfDay} from '../../timing/secondsOfDay.ts';
import {
  estimateTravelSeconds,
  type TravelModel,
} from '../../timing/travelModel.ts';
import type {Stop} from '../route.ts';
import {planSingleRoute} from './planSingleRoute.ts';

interface RouteTiming extends Omit<Trip, 'destinations'> {
  travelModel: TravelModel;
}

interface TimedOrder {
  stops: Stop[];
  lateStopCount: number;
  arrivalSeconds: number[];
  finishSeconds: number;
}

function scheduleOrder(stops: Stop[], timing: RouteTiming): TimedOrder {
  const destinations = stops.map(stop => stop.shipment);
  const schedule = scheduleTrip({...timing, destinations}, timing.travelModel);
  const lateStopCount = countLateDestinations(destinations, schedule);
  return {...schedule, stops, lateStopCount};
}

/** Groups the stops that share an address and a window. The first stop stays first overall, and the last one last. */
function groupIntoVisits(stops: Stop[]): Stop[][] {
  function getVisitKey({shipment}: Stop): string {
    return `${getLocationKey(shipment)},${shipment.windowStart},${shipment.windowEnd}`;
  }
  const lastStop = getElement(stops, stops.length - 1);
  const visits = [...groupBy(stops.slice(0, -1), getVisitKey)];
  const lastVisit = visits
    .slice(1)
    .find(([key]) => key === getVisitKey(lastStop));
  return [
    ...visits
      .filter(visit => visit !== lastVisit)
      .map(([, visitStops]) => visitStops),
    [...(lastVisit?.[1] ?? []), lastStop],
  ];
}

/** Returns the problem of driving from the first of `stops` through the others to the last. */
function createInnerProblem(
  stops: Stop[],
  timing: RouteTiming,
): PlanningProblem {
  const {travelModel} = timing;
  const locationKeys = stops.map(stop => getLocationKey(stop.shipment));
  const points = stops.map(
    stop => getCoordinates(stop.shipment) ?? timing.origin,
  );
  const firstArrivalSeconds = getElement(
    scheduleOrder(stops, timing).arrivalSeconds,
    0,
  );
  return {
    stops: stops.slice(1, -1).map(({shipment}) => ({
      locationIndex: locationKeys.indexOf(getLocationKey(shipment)),
      serviceSeconds: travelModel.stopSeconds,
      weightLb: 0,
      volumeFt3: 0,
      windowStartSeconds: shipment.windowStart
        ? parseTimeOfDay(shipment.windowStart)
        : 0,
      windowEndSeconds: shipment.windowEnd
        ? parseTimeOfDay(shipment.windowEnd)
        : Infinity,
    })),
    vehicles: [
      {
        startLocationIndex: 0,
        endLocationIndex: stops.length - 1,
        shiftStartSeconds: firstArrivalSeconds + travelModel.stopSeconds,
        shiftEndSeconds: Infinity,
        maxWeightLb: Infinity,
        maxVolumeFt3: Infinity,
        maxStopCount: Infinity,
      },
    ],
    travelSeconds: points.flatMap(from =>
      points.map(to => estimateTravelSeconds(from, to, travelModel)),
    ),
  };
}

/** Returns an order with the ends of `shortestOrder` that has the fewest late stops, and then finishes soonest. */
export function fitOrderToWindows(
  shortestOrder: Stop[],
  timing: RouteTiming,
): TimedOrder {
  const shortest = scheduleOrder(shortestOrder, timing);
  const hasWaiting = shortestOrder.some(
    ({shipment: {windowStart}}, index) =>
      windowStart &&
      parseTimeOfDay(windowStart) === shortest.arrivalSeconds[index],
  );
  if (shortest.lateStopCount === 0 && !hasWaiting) {
    return shortest;
  }

  const visits = groupIntoVisits(shortestOrder);
  const innerOrder = planSingleRoute(
    createInnerProblem(
      visits.map(visit => getElement(visit, 0)),
      timing,
    ),
  );
  visits.splice(
    1,
    innerOrder.length,
    ...innerOrder.map(index => getElement(visits, 1 + index)),
  );
  const fitted = scheduleOrder(visits.flat(), timing);
  const difference =
    fitted.lateStopCount - shortest.lateStopCount ||
    fitted.finishSeconds - shortest.finishSeconds;
  return difference < 0 ? fitted : shortest;
}
