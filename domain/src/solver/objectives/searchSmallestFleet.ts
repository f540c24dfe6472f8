import {getElement, sumBy} from '../../common/collections.ts';
import {
  searchCoarseToFine,
  type SearchContext,
} from '../levels/searchCoarseToFine.ts';
import {
  createSolution,
  listVisitRoutes,
  type Solution,
} from '../model/solution.ts';
import type {VisitProblem, VisitRoutes} from '../model/visit.ts';
import type {PlanningVehicle} from '../planningProblem.ts';
import {getProgress} from '../search/searchBudget.ts';

const TRIAL_BUDGET_SHARE = 0.15;
/** No trial starts after this share of the budget, so that the chosen fleet gets a longer search. */
const LAST_TRIAL_PROGRESS = 0.55;
/** A smaller fleet is assumed to need at least this share of the first trial's travel. */
const MIN_TRAVEL_SHARE = 0.8;

/** Returns the share of the work in `solution` that `fleet` has capacity for, by its tightest limit. */
function getCapacityShare(
  fleet: PlanningVehicle[],
  solution: Solution,
): number {
  const nodes = solution.nodes.filter(node => node.route);
  const workSeconds =
    sumBy(nodes, node => node.serviceSeconds) +
    MIN_TRAVEL_SHARE * sumBy(solution.routes, route => route.travelSeconds);
  function getShare(
    getLimit: (vehicle: PlanningVehicle) => number,
    demand: number,
  ): number {
    return demand > 0 ? sumBy(fleet, getLimit) / demand : 1;
  }
  return Math.min(
    1,
    getShare(
      vehicle => vehicle.shiftEndSeconds - vehicle.shiftStartSeconds,
      workSeconds,
    ),
    getShare(
      vehicle => vehicle.maxWeightLb,
      sumBy(nodes, node => node.weightLb),
    ),
    getShare(
      vehicle => vehicle.maxVolumeFt3,
      sumBy(nodes, node => node.volumeFt3),
    ),
    getShare(
      vehicle => vehicle.maxStopCount,
      sumBy(nodes, node => node.stopCount),
    ),
  );
}

/** Returns the vehicle indices, largest capacity first. Of equal vehicles, the busier in `solution` goes first. */
function rankVehicles({vehicles}: VisitProblem, solution: Solution): number[] {
  return solution.routes
    .map(({vehicleIndex, workSeconds}) => ({
      vehicleIndex,
      workSeconds,
      share: getCapacityShare([getElement(vehicles, vehicleIndex)], solution),
    }))
    .sort(
      (first, second) =>
        second.share - first.share || second.workSeconds - first.workSeconds,
    )
    .map(({vehicleIndex}) => vehicleIndex);
}

function listUsedVehicleIndices({routes}: Solution): number[] {
  return routes
    .filter(route => route.visitCount > 0)
    .map(route => route.vehicleIndex);
}

/**
 * Bisects the fleet size with short searches, and spends the rest of the budget on the smallest fleet that left no
 * more stops unassigned than the whole. A cost per vehicle is not enough, since no iteration empties a long route.
 */
export function searchSmallestFleet(
  problem: VisitProblem,
  context: SearchContext,
): VisitRoutes {
  function getVehicles(vehicleIndices: number[]): PlanningVehicle[] {
    return vehicleIndices.map(index => getElement(problem.vehicles, index));
  }
  function searchFleet(
    vehicleIndices: number[],
    budgetShare: number,
  ): Solution {
    const routes = searchCoarseToFine(
      {...problem, vehicles: getVehicles(vehicleIndices)},
      context,
      Math.min(1, getProgress(context.budget) + budgetShare),
    );
    return createSolution(
      problem,
      problem.vehicles.map(
        (_, index) => routes[vehicleIndices.indexOf(index)] ?? [],
      ),
    );
  }

  const firstTrial = searchFleet(
    [...problem.vehicles.keys()],
    TRIAL_BUDGET_SHARE,
  );
  const rankedIndices = rankVehicles(problem, firstTrial);
  let best = firstTrial;
  let minSize = 1;
  while (
    minSize < listUsedVehicleIndices(best).length &&
    getProgress(context.budget) < LAST_TRIAL_PROGRESS
  ) {
    const size = Math.floor(
      (minSize + listUsedVehicleIndices(best).length) / 2,
    );
    const fleet = rankedIndices.slice(0, size);
    const trial =
      getCapacityShare(getVehicles(fleet), firstTrial) === 1 &&
      searchFleet(fleet, TRIAL_BUDGET_SHARE);
    if (trial && trial.unassignedStopCount <= best.unassignedStopCount) {
      best = trial;
    } else {
      minSize = size + 1;
    }
  }

  const final =
    getProgress(context.budget) < 1
      ? searchFleet(listUsedVehicleIndices(best), 1)
      : best;
  return listVisitRoutes(
    final.unassignedStopCount <= best.unassignedStopCount ? final : best,
  );
}
