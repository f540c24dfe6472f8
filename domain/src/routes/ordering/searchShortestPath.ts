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
const MAX_SAMPLE_SIZE = 6;

/** Returns the position after the longest of `sampleSize` random edges. Long edges decide the order of the clusters. */
function chooseCut(
  {distances}: Graph,
  {nodes}: Path,
  sampleSize: number,
  random: () => number,
): number {
  let cut = 1;
  let longestCm = -1;
  for (let count = 0; count < sampleSize; count++) {
    const position = 1 + Math.floor(random() * (nodes.length - 1));
    const lengthCm = distances[nodes[position - 1]!]![nodes[position]!]!;
    if (lengthCm > longestCm) {
      cut = position;
      longestCm = lengthCm;
    }
  }
  return cut;
}

/**
 * The double-bridge move: turns random adjacent segments A B C into C B A, which no single move of
 * `improvePath` undoes. Returns the nodes whose edges changed.
 */
function perturbPath(graph: Graph, path: Path, random: () => number): number[] {
  const {distances} = graph;
  const sampleSize = 1 + Math.floor(random() * MAX_SAMPLE_SIZE);
  const cuts = Array.from({length: SEGMENT_COUNT + 1}, () =>
    chooseCut(graph, path, sampleSize, random),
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
