import type {PlanningVehicle} from '../planningProblem.ts';
import type {Visit} from './visit.ts';

/** Absorbs the rounding error of adding and subtracting decimal weights and volumes. */
const LOAD_TOLERANCE = 1e-7;

/** A visit, or a route's start or end, as an element of a doubly linked list. */
export class RouteNode {
  readonly visitIndex: number = 0;
  readonly locationIndex: number = 0;
  readonly serviceSeconds: number = 0;
  readonly weightLb: number = 0;
  readonly volumeFt3: number = 0;
  readonly stopCount: number = 0;
  readonly windowStartSeconds: number = 0;
  readonly windowEndSeconds: number = 0;

  /** Null while the visit is unassigned. */
  route: LinkedRoute | null = null;
  previous: RouteNode = this;
  next: RouteNode = this;
  /** The travel to `next`. */
  legSeconds = 0;

  // Only schedule.ts uses these.
  isHeadCached = false;
  departureSeconds = 0;
  isTailCached = false;
  latestArrivalSeconds = 0;
  remainingWorkSeconds = 0;
  earliestFinishSeconds = 0;

  constructor(visit: Visit, visitIndex: number) {
    this.visitIndex = visitIndex;
    this.locationIndex = visit.locationIndex;
    this.serviceSeconds = visit.serviceSeconds;
    this.weightLb = visit.weightLb;
    this.volumeFt3 = visit.volumeFt3;
    this.stopCount = visit.stopIndices.length;
    this.windowStartSeconds = visit.windowStartSeconds;
    this.windowEndSeconds = visit.windowEndSeconds;
  }
}

export interface LinkedRoute {
  readonly vehicleIndex: number;
  readonly start: RouteNode;
  readonly end: RouteNode;
  readonly shiftSeconds: number;
  readonly priorWorkSeconds: number;
  visitCount: number;
  /** An empty route has no travel, even if it ends elsewhere than it starts. */
  travelSeconds: number;
  /** Travel and service, without waiting. */
  workSeconds: number;
  spareWeightLb: number;
  spareVolumeFt3: number;
  spareStopCount: number;
  /** The node before the latest change, where the schedule is cheapest to read. */
  lastChangedNode: RouteNode;
}

function createTerminalNode(
  vehicle: PlanningVehicle,
  locationIndex: number,
): RouteNode {
  return new RouteNode(
    {
      locationIndex,
      serviceSeconds: 0,
      weightLb: 0,
      volumeFt3: 0,
      windowStartSeconds: vehicle.shiftStartSeconds,
      windowEndSeconds: vehicle.shiftEndSeconds,
      stopIndices: [],
    },
    -1,
  );
}

export function createEmptyRoute(
  vehicle: PlanningVehicle,
  vehicleIndex: number,
): LinkedRoute {
  const start = createTerminalNode(vehicle, vehicle.startLocationIndex);
  const end = createTerminalNode(vehicle, vehicle.endLocationIndex);
  start.next = end;
  end.previous = start;
  return {
    vehicleIndex,
    start,
    end,
    shiftSeconds: vehicle.shiftEndSeconds - vehicle.shiftStartSeconds,
    priorWorkSeconds: vehicle.priorWorkSeconds ?? 0,
    visitCount: 0,
    travelSeconds: 0,
    workSeconds: 0,
    spareWeightLb: vehicle.maxWeightLb + LOAD_TOLERANCE,
    spareVolumeFt3: vehicle.maxVolumeFt3 + LOAD_TOLERANCE,
    spareStopCount: vehicle.maxStopCount,
    lastChangedNode: start,
  };
}

/** Checks the limits that do not depend on the position of `node` in `route`. */
export function hasCapacityFor(route: LinkedRoute, node: RouteNode): boolean {
  return (
    node.weightLb <= route.spareWeightLb &&
    node.volumeFt3 <= route.spareVolumeFt3 &&
    node.stopCount <= route.spareStopCount &&
    node.serviceSeconds <= route.shiftSeconds - route.workSeconds
  );
}

export function listVisitIndices({start, end}: LinkedRoute): number[] {
  const visitIndices: number[] = [];
  for (let node = start.next; node !== end; node = node.next) {
    visitIndices.push(node.visitIndex);
  }
  return visitIndices;
}
