import type {LatLng} from '../common/geography.ts';
import type {Shipment} from '../shipments/shipment.ts';
import type {ShipmentStatus} from '../shipments/shipmentTransitions.ts';
import type {TripDestination} from '../timing/scheduleTrip.ts';
import type {AppliedLimits, RoutePlan, UnassignedStop} from './routePlan.ts';

export interface PlanShipment
  extends
    ShipmentStatus,
    TripDestination,
    Pick<
      Shipment,
      'recipientName' | 'weightLb' | 'volumeFt3' | 'zoneId' | 'zoneName'
    > {
  /** Changes with any field that a plan depends on, and when the shipment no longer waits for a route. */
  version: string;
}

export type PlanShipments = ReadonlyMap<string, PlanShipment>;

/** A driver at the time of the plan. */
export interface PlanDriver {
  driverId: string;
  driverName: string;
  /** Changes with any field of the user that a plan depends on. */
  version: string;
  zoneIds: string[];
  limits: AppliedLimits;
  /** Null when the plan keeps the driver's usual start. */
  plannedShiftStart: string | null;
  origin: LatLng;
  endPoint: LatLng;
  /** In seconds of the day, after the driver's open routes. */
  departureSeconds: number;
  priorWorkSeconds: number;
  priorStopCount: number;
}

export interface PlanAssignment {
  /** One per driver, also without stops. */
  routes: {driver: PlanDriver; shipmentIds: string[]}[];
  unassigned: Pick<UnassignedStop, 'shipmentId' | 'reason'>[];
}

/** What the server keeps between a proposal and its acceptance. It holds no recipient's data. */
export interface StoredPlan
  extends
    PlanAssignment,
    Pick<RoutePlan, 'id' | 'date' | 'objective' | 'travelModel'> {
  /** By shipment id. */
  shipmentVersions: Record<string, string>;
}

/** Leaves out a shipment that was deleted after the proposal. */
export function selectPlanShipments(
  shipments: PlanShipments,
  shipmentIds: string[],
): PlanShipment[] {
  return shipmentIds.flatMap(id => shipments.get(id) ?? []);
}
