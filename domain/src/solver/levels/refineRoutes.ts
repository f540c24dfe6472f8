import {getElement} from '../../common/collections.ts';
import {createSolution, listVisitRoutes} from '../model/solution.ts';
import type {VisitRoutes} from '../model/visit.ts';
import {insertAtCheapestPositions} from '../search/insertExhaustively.ts';
import type {Level} from './coarsenProblem.ts';

/**
 * Translates routes of `coarseLevel` to the next finer level. The first part of each visit takes its position,
 * which is always feasible. The second joins the same route if it fits, and is otherwise left unassigned.
 */
export function refineRoutes(
  coarseRoutes: VisitRoutes,
  coarseLevel: Level,
  fineLevel: Level,
): VisitRoutes {
  const partsByRoute = coarseRoutes.map(route =>
    route.map(visitIndex => getElement(coarseLevel.partIndices, visitIndex)),
  );
  const solution = createSolution(
    fineLevel,
    partsByRoute.map(route => route.map(parts => getElement(parts, 0))),
  );
  for (const route of solution.routes) {
    const secondParts = getElement(partsByRoute, route.vehicleIndex).flatMap(
      parts => parts.slice(1),
    );
    const nodes = secondParts.map(index => getElement(solution.nodes, index));
    insertAtCheapestPositions(solution, nodes, [route]);
  }
  return listVisitRoutes(solution);
}
