import {getElement} from '../common/collections.ts';
import {createSeededRandom} from '../common/random.ts';
import {completeRoutes} from './completeRoutes.ts';
import {
  searchCoarseToFine,
  type SearchContext,
} from './levels/searchCoarseToFine.ts';
import {TRAVEL_ONLY_COSTS} from './model/costModel.ts';
import {createVisitProblem} from './model/visit.ts';
import {createObjectiveCosts} from './objectives/createObjectiveCosts.ts';
import {mergeVisitsByLocation} from './objectives/mergeVisitsByLocation.ts';
import {searchSmallestFleet} from './objectives/searchSmallestFleet.ts';
import type {
  PlanningOptions,
  PlanningProblem,
  PlanningResult,
} from './planningProblem.ts';
import {createSearchBudget} from './search/searchBudget.ts';

/**
 * Assigns stops to vehicles and orders them, within weight, volume, stop count, shift and windows. Minimizes the
 * unassigned stops, and then travel plus the costs of `options.objective`. See docs/route-planning.md.
 */
export function planRoutes(
  problem: PlanningProblem,
  options: PlanningOptions,
): PlanningResult {
  const {objective, seed = 1} = options;
  const context: SearchContext = {
    budget: createSearchBudget(options, problem.stops.length),
    random: createSeededRandom(seed),
    createCosts: (level, routes) =>
      objective
        ? createObjectiveCosts(objective, problem.stops, level, routes)
        : TRAVEL_ONLY_COSTS,
  };

  const stopProblem = createVisitProblem(problem);
  const visits = objective
    ? mergeVisitsByLocation(stopProblem)
    : stopProblem.visits;
  const visitRoutes =
    objective === 'fewest_drivers'
      ? searchSmallestFleet({...stopProblem, visits}, context)
      : searchCoarseToFine({...stopProblem, visits}, context, 1);

  // Some stops of a merged visit may fit where the whole did not.
  return completeRoutes(
    problem,
    visitRoutes.map(route =>
      route.flatMap(index => getElement(visits, index).stopIndices),
    ),
  );
}
