import {getElement, sumBy} from '../../common/collections.ts';
import {getTravelSeconds, type TravelMatrix} from '../model/travelMatrix.ts';
import type {Visit, VisitProblem, VisitRoutes} from '../model/visit.ts';
import type {PlanningStop} from '../planningProblem.ts';

/** The cost of a stop outside the driver's own zones. */
const FOREIGN_ZONE_COST = 30;
/** The cost of a stop for each second of travel from its route's center. */
const COMPACTNESS_WEIGHT = 0.15;

function getSpreadSeconds(
  matrix: TravelMatrix,
  center: Visit,
  visit: Visit,
): number {
  return (
    visit.stopIndices.length *
    getTravelSeconds(matrix, center.locationIndex, visit.locationIndex)
  );
}

/** Returns the visit with the least travel to all stops of `visits`. */
function findCenter(matrix: TravelMatrix, visits: Visit[]): Visit | undefined {
  const spreads = visits.map(center =>
    sumBy(visits, visit => getSpreadSeconds(matrix, center, visit)),
  );
  return visits[spreads.indexOf(Math.min(...spreads))];
}

/** Makes each visit free for its best vehicle, so that the table never favors leaving a visit unassigned. */
function subtractLowestCosts(table: Int32Array[], visitCount: number): void {
  for (let index = 0; index < visitCount; index++) {
    const lowestCost = Math.min(
      ...table.map(costs => getElement(costs, index)),
    );
    for (const costs of table) {
      costs[index] = getElement(costs, index) - lowestCost;
    }
  }
}

/** Returns the table that keeps drivers in their own zones, and each route near the center that it has in `routes`. */
export function createAssignmentCosts(
  stops: readonly PlanningStop[],
  {visits, vehicles, matrix}: VisitProblem,
  routes: VisitRoutes,
): Int32Array[] {
  const centers = routes.map(route =>
    findCenter(
      matrix,
      route.map(index => getElement(visits, index)),
    ),
  );
  // A vehicle without a route has no center yet, and costs as much as the nearest that has one.
  const usedCenters = centers.filter(center => center !== undefined);
  const lowestSpreads = visits.map(visit =>
    usedCenters.length > 0
      ? Math.min(
          ...usedCenters.map(center => getSpreadSeconds(matrix, center, visit)),
        )
      : 0,
  );

  const table = vehicles.map((vehicle, vehicleIndex) => {
    const center = centers[vehicleIndex];
    const ownZoneIds = new Set<PlanningStop['zoneId']>(vehicle.zoneIds);
    return new Int32Array(
      visits.map((visit, visitIndex) => {
        const foreignStopCount = sumBy(visit.stopIndices, index =>
          ownZoneIds.has(getElement(stops, index).zoneId) ? 0 : 1,
        );
        const spreadSeconds = center
          ? getSpreadSeconds(matrix, center, visit)
          : getElement(lowestSpreads, visitIndex);
        return (
          FOREIGN_ZONE_COST * foreignStopCount +
          COMPACTNESS_WEIGHT * spreadSeconds
        );
      }),
    );
  });
  subtractLowestCosts(table, visits.length);
  return table;
}
