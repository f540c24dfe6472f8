import {groupBy} from '../../common/collections.ts';
import {RouteNode} from '../model/linkedRoute.ts';
import {createSolution} from '../model/solution.ts';
import {getTravelSeconds} from '../model/travelMatrix.ts';
import {mergeVisits, type Visit, type VisitProblem} from '../model/visit.ts';
import {findCheapestPosition} from '../search/insertExhaustively.ts';

/** A stop tries only the newest groups, which bounds the work for an address with thousands of stops. */
const OPEN_GROUP_COUNT = 8;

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
        const mergedGroups = groups
          .slice(0, OPEN_GROUP_COUNT)
          .map(group => mergeVisits(group, visit, travelSeconds));
        const merged = mergedGroups.find(isServable);
        if (merged) {
          groups[mergedGroups.indexOf(merged)] = merged;
        } else {
          groups.unshift(visit);
        }
      }
      return groups;
    },
  );
}
