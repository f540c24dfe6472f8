import {getElement} from '../../common/collections.ts';
import type {CostModel} from '../model/costModel.ts';
import {createSolution} from '../model/solution.ts';
import type {VisitProblem, VisitRoutes} from '../model/visit.ts';
import {annealSolution} from '../search/annealSolution.ts';
import {insertUnassignedNodes} from '../search/insertExhaustively.ts';
import {getProgress, type SearchBudget} from '../search/searchBudget.ts';
import {createSearchState} from '../search/searchState.ts';
import {coarsenProblem} from './coarsenProblem.ts';
import {listStages} from './listStages.ts';
import {refineRoutes} from './refineRoutes.ts';

export interface SearchContext {
  budget: SearchBudget;
  random: () => number;
  /** Returns the costs for a stage that starts from `routes`. */
  createCosts: (problem: VisitProblem, routes: VisitRoutes) => CostModel;
}

/** Anneals each level of `problem` from the routes of the coarser one, until the budget reaches `endProgress`. */
export function searchCoarseToFine(
  problem: VisitProblem,
  {budget, random, createCosts}: SearchContext,
  endProgress: number,
): VisitRoutes {
  let routes: VisitRoutes = problem.vehicles.map(() => []);
  if (problem.visits.length === 0 || problem.vehicles.length === 0) {
    return routes;
  }

  const levels = coarsenProblem(problem);
  let level = getElement(levels, 0);
  const startProgress = getProgress(budget);
  for (const stage of listStages(levels)) {
    if (stage.level !== level) {
      routes = refineRoutes(routes, level, stage.level);
      level = stage.level;
    }
    const solution = createSolution(level, routes, createCosts(level, routes));
    insertUnassignedNodes(solution);
    routes = annealSolution(
      createSearchState(solution, level.neighbors, random),
      {
        ...stage,
        endProgress:
          startProgress + stage.endProgress * (endProgress - startProgress),
      },
      budget,
    );
  }
  return routes;
}
