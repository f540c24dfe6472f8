import type {Company} from '../accounts/company.ts';
import {getElement, groupBy, sumBy} from '../common/collections.ts';
import {getCoordinates, measurePathLengthM} from '../common/geography.ts';
import {
  roundStoredValue,
  type Measure,
  type UnitSystem,
} from '../common/units.ts';
import {
  PLANNING_LIMITS,
  type PlanningLimit,
} from '../solver/explainUnassignedStops.ts';
import {
  countLateDestinations,
  scheduleTrip,
  type TripSchedule,
} from '../timing/scheduleTrip.ts';
import {createDayClock, parseTimeOfDay} from '../timing/secondsOfDay.ts';
import {getHighestLimit, getLowestLoad} from './loadTolerance.ts';
import {countSpareStops} from './planDrivers.ts';
import type {ProposedRoute, RoutePlan, UnassignedStop} from './routePlan.ts';
import {
  selectPlanShipments,
  type PlanDriver,
  type PlanShipment,
  type PlanShipments,
  type StoredPlan,
} from './storedPlan.ts';

function findMainZoneName(shipments: PlanShipment[]): string | null {
  const zoneNames = shipments.flatMap(shipment => shipment.zoneName ?? []);
  const [largestGroup] = [...groupBy(zoneNames, name => name).values()].sort(
    (first, second) => second.length - first.length,
  );
  return largestGroup?.[0] ?? null;
}

function listExceededLimits(
  driver: PlanDriver,
  shipments: PlanShipment[],
  schedule: TripSchedule,
  unitSystem: UnitSystem,
): PlanningLimit[] {
  function exceedsLoad(measure: Measure, limit: number | null): boolean {
    return (
      sumBy(shipments, shipment =>
        getLowestLoad(shipment[measure], unitSystem),
      ) > getHighestLimit(limit, unitSystem)
    );
  }

  const isExceeded: Record<PlanningLimit, boolean> = {
    weight: exceedsLoad('weightLb', driver.limits.maxWeightLb),
    volume: exceedsLoad('volumeFt3', driver.limits.maxVolumeFt3),
    stop_count: shipments.length > countSpareStops(driver),
    shift: schedule.finishSeconds > parseTimeOfDay(driver.limits.shiftEnd),
    time_window: countLateDestinations(shipments, schedule) > 0,
  };
  return PLANNING_LIMITS.filter(limit => isExceeded[limit]);
}

function describeRoute(
  driver: PlanDriver,
  shipments: PlanShipment[],
  {date, travelModel}: StoredPlan,
  company: Company,
): ProposedRoute {
  const {driverId, driverName, limits, priorStopCount, origin, endPoint} =
    driver;
  const clock = createDayClock(date, company.timeZone);
  const schedule = scheduleTrip(
    {...driver, destinations: shipments},
    travelModel,
  );
  const points = shipments.flatMap(shipment => getCoordinates(shipment) ?? []);
  return {
    driverId,
    driverName,
    zoneName: findMainZoneName(shipments),
    stops: shipments.map(({id, lat, lng}, index) => ({
      shipmentId: id,
      lat,
      lng,
      estimatedArrivalAt: clock.getTimestamp(
        getElement(schedule.arrivalSeconds, index),
      ),
    })),
    weightLb: roundStoredValue(sumBy(shipments, shipment => shipment.weightLb)),
    volumeFt3: roundStoredValue(
      sumBy(shipments, shipment => shipment.volumeFt3),
    ),
    distanceM: Math.round(measurePathLengthM([origin, ...points, endPoint])),
    estimatedFinishAt: clock.getTimestamp(schedule.finishSeconds),
    priorStopCount,
    limits,
    exceededLimits: listExceededLimits(
      driver,
      shipments,
      schedule,
      company.unitSystem,
    ),
  };
}

function describeUnassignedStop(
  {
    id,
    trackingCode,
    recipientName,
    addressText,
    weightLb,
    windowStart,
    windowEnd,
  }: PlanShipment,
  reason: UnassignedStop['reason'],
): UnassignedStop {
  return {
    shipmentId: id,
    reason,
    trackingCode,
    recipientName,
    addressText,
    weightLb,
    windowStart,
    windowEnd,
  };
}

/** Adds the times, loads and names that the dispatcher decides by. */
export function describePlan(
  plan: StoredPlan,
  shipments: PlanShipments,
  company: Company,
): RoutePlan {
  const {id, date, objective, travelModel, routes, unassigned} = plan;
  return {
    id,
    date,
    objective,
    travelModel,
    routes: routes
      .filter(route => route.shipmentIds.length > 0)
      .map(({driver, shipmentIds}) =>
        describeRoute(
          driver,
          selectPlanShipments(shipments, shipmentIds),
          plan,
          company,
        ),
      ),
    unassigned: unassigned.flatMap(({shipmentId, reason}) => {
      const shipment = shipments.get(shipmentId);
      return shipment ? describeUnassignedStop(shipment, reason) : [];
    }),
    idleDrivers: routes
      .filter(route => route.shipmentIds.length === 0)
      .map(({driver: {driverId, driverName}}) => ({driverId, driverName})),
  };
}
