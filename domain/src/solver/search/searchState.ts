import {sumBy} from '../../common/collections.ts';
import type {Neighbors} from '../model/neighbors.ts';
import type {Solution} from '../model/solution.ts';

/** What the steps of an iteration share. The means are those of the initial solution, and scale the search. */
export interface SearchState {
  solution: Solution;
  neighbors: Neighbors[];
  random: () => number;
  meanLegSeconds: number;
  meanVisitsPerRoute: number;
  meanWorkSecondsPerStop: number;
}

export function createSearchState(
  solution: Solution,
  neighbors: Neighbors[],
  random: () => number,
): SearchState {
  const routes = solution.routes.filter(route => route.visitCount > 0);
  const visitCount = sumBy(routes, route => route.visitCount);
  const stopCount = sumBy(solution.nodes, node =>
    node.route ? node.stopCount : 0,
  );
  return {
    solution,
    neighbors,
    random,
    meanLegSeconds: getPositiveMean(
      sumBy(routes, route => route.travelSeconds),
      visitCount + routes.length,
    ),
    meanVisitsPerRoute: getPositiveMean(visitCount, routes.length),
    meanWorkSecondsPerStop: getPositiveMean(
      sumBy(routes, route => route.workSeconds),
      stopCount,
    ),
  };
}

function getPositiveMean(total: number, count: number): number {
  return total > 0 ? total / count : 1;
}
