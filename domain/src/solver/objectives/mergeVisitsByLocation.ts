import {groupBy} from '../../common/collections.ts';
import {RouteNode} from '../model/linkedRoute.ts';
import {createSolution} from '../model/solution.ts';
import {getTravelSeconds} from '../model/travelMatrix.ts';
import {mergeVisits, type Visit, type VisitProblem} from '../model/visit.ts';
import {findCheapestPosition} from '../search/insertExhaustively.ts';

/** Returns one visit for each location, or more where its windows do not overlap or no vehicle could take it whole. */
export function mergeVisitsByLocation(problem: VisitProblem): Visit[] {
  const emptySolution = createSolution({...problem, visits: []}, []);
  function isServable(visit: Visit): boolean {
    const node = new RouteNode(visit, 0);
    return (
      findCheapestPosition(emptySolution, node, emptySolution.routes) !== null
    );
  }

  return [...groupBy(problem.visits, visit => visit.locationIndex)].flatMap(
    ([locationIndex, visits]) => {
      const travelSeconds = getTravelSeconds(
        problem.matrix,
        locationIndex,
        locationIndex,
      );
      const groups: Visit[] = [];
      for (const visit of visits) {
        const mergedGroups = groups.map(group =>
          mergeVisits(group, visit, travelSeconds),
        );
        const merged = mergedGroups.find(isServable);
        if (merged) {
          groups[mergedGroups.indexOf(merged)] = merged;
        } else {
          groups.push(visit);
        }
      }
      return groups;
    },
  );
}
