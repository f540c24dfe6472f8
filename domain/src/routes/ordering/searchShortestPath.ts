import {createSeededRandom} from '../../common/random.ts';
import type {Graph} from './createGraph.ts';
import {improvePath} from './improvePath.ts';
import {
  copyPath,
  createNearestNeighborPath,
  reverseSegment,
  type Path,
} from './path.ts';

const RANDOM_SEED = 1;
const SEGMENT_COUNT = 3;

/**
 * The double-bridge move: turns random adjacent segments A B C into C B A, which no single move of
 * `improvePath` undoes. Returns the nodes whose edges changed.
 */
function perturbPath(
  {distances}: Graph,
  path: Path,
  random: () => number,
): number[] {
  const cuts = Array.from(
    {length: SEGMENT_COUNT + 1},
    () => 1 + Math.floor(random() * (path.nodes.length - 1)),
  ).sort((first, second) => first - second);
  const changedNodes = cuts.flatMap(cut => [
    path.nodes[cut - 1]!,
    path.nodes[cut]!,
  ]);

  // Reversing each segment, and then all of them as one, reverses only their order.
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    reverseSegment(distances, path, cuts[index]!, cuts[index + 1]!);
  }
  reverseSegment(distances, path, cuts[0]!, cuts[SEGMENT_COUNT]!);
  return changedNodes;
}

/** Iterated local search for the shortest path from the first node of `graph` through all others to the last. */
export function searchShortestPath(graph: Graph, iterationCount: number): Path {
  const random = createSeededRandom(RANDOM_SEED);
  let currentPath = createNearestNeighborPath(graph.distances);
  improvePath(graph, currentPath, currentPath.nodes);
  let bestPath = currentPath;

  const meanEdgeCm = currentPath.lengthCm / (currentPath.nodes.length - 1);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const path = copyPath(currentPath);
    improvePath(graph, path, perturbPath(graph, path, random));

    // Accepting slightly longer paths at first lets the search leave a local optimum.
    const toleranceCm = meanEdgeCm * (1 - iteration / iterationCount);
    if (path.lengthCm <= currentPath.lengthCm + toleranceCm) {
      currentPath = path;
    }
    if (path.lengthCm < bestPath.lengthCm) {
      bestPath = path;
    }
  }
  return bestPath;
}
