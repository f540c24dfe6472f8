import {getElement} from '../common/collections.ts';
import {getCoordinates} from '../common/geography.ts';
import {requireRecord} from '../errors/DomainError.ts';
import {assertStopCountIsAllowed} from '../routes/routeRules.ts';
import {countLateDestinations, scheduleTrip} from '../timing/scheduleTrip.ts';
import type {TravelModel} from '../timing/travelModel.ts';
import {assertShipmentsAreUnchanged} from './planRules.ts';
import {
  selectPlanShipments,
  type PlanDriver,
  type PlanShipment,
  type PlanShipments,
  type StoredPlan,
} from './storedPlan.ts';

/** Inserts `shipment` where the fewest stops are late, and then the route ends soonest. Without a location it goes last. */
function insertShipment(
  driver: PlanDriver,
  shipments: PlanShipment[],
  shipment: PlanShipment,
  model: TravelModel,
): PlanShipment[] {
  if (!getCoordinates(shipment)) {
    return [...shipments, shipment];
  }
  const candidates = Array.from({length: shipments.length + 1}, (_, index) => {
    const destinations = [
      ...shipments.slice(0, index),
      shipment,
      ...shipments.slice(index),
    ];
    const schedule = scheduleTrip({...driver, destinations}, model);
    return {
      destinations,
      lateCount: countLateDestinations(destinations, schedule),
      finishSeconds: schedule.finishSeconds,
    };
  });
  candidates.sort(
    (first, second) =>
      first.lateCount - second.lateCount ||
      first.finishSeconds - second.finishSeconds,
  );
  return getElement(candidates, 0).destinations;
}

/** Gives an unassigned shipment to a driver. Only the size of a route can refuse it. */
export function addPlanStop(
  plan: StoredPlan,
  shipments: PlanShipments,
  {shipmentId, driverId}: {shipmentId: string; driverId: string},
): StoredPlan {
  const stop = requireRecord(
    plan.unassigned.find(other => other.shipmentId === shipmentId),
    'unassigned shipment',
    shipmentId,
  );
  const route = requireRecord(
    plan.routes.find(({driver}) => driver.driverId === driverId),
    'planned driver',
    driverId,
  );
  assertStopCountIsAllowed(route.shipmentIds.length + 1);
  assertShipmentsAreUnchanged(plan, shipments, [
    ...route.shipmentIds,
    shipmentId,
  ]);

  const shipmentIds = insertShipment(
    route.driver,
    selectPlanShipments(shipments, route.shipmentIds),
    requireRecord(shipments.get(shipmentId), 'shipment', shipmentId),
    plan.travelModel,
  ).map(shipment => shipment.id);
  return {
    ...plan,
    routes: plan.routes.map(other =>
      other === route ? {...route, shipmentIds} : other,
    ),
    unassigned: plan.unassigned.filter(other => other !== stop),
  };
}
