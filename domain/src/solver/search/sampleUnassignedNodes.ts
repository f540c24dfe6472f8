import type {RouteNode} from '../model/linkedRoute.ts';
import type {SearchState} from './searchState.ts';

const MAX_UNASSIGNED_CANDIDATE_COUNT = 3;
const UNASSIGNED_CANDIDATE_PROBABILITY = 0.5;

/** Returns a few of the unassigned visits near `center`, which compete for the capacity that a removal there frees. */
export function sampleUnassignedNodes(
  {solution, neighbors, random}: SearchState,
  center: RouteNode,
): RouteNode[] {
  if (solution.unassignedStopCount === 0) {
    return [];
  }
  const nodes = center.route ? [] : [center];
  for (const visitIndex of neighbors[center.visitIndex]!.visitIndices) {
    const node = solution.nodes[visitIndex]!;
    if (!node.route && random() < UNASSIGNED_CANDIDATE_PROBABILITY) {
      nodes.push(node);
      if (nodes.length === MAX_UNASSIGNED_CANDIDATE_COUNT) {
        break;
      }
    }
  }
  return nodes;
}
