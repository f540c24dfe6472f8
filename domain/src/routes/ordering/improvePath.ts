import type {Graph} from './createGraph.ts';
import {reverseSegment, type Path} from './path.ts';

/** Along the path (1) or against it (-1). */
type Direction = 1 | -1;

/** The 2-opt move: replaces the edges a-b and c-d with b-c and d-a, by reversing the nodes between them. */
function exchangeEdges(
  {distances}: Graph,
  path: Path,
  a: number,
  b: number,
  c: number,
  d: number,
): void {
  const {positions} = path;
  const firstCut = Math.max(positions[a]!, positions[b]!);
  const secondCut = Math.max(positions[c]!, positions[d]!);
  reverseSegment(
    distances,
    path,
    Math.min(firstCut, secondCut),
    Math.max(firstCut, secondCut),
  );
}

/**
 * Applies the first move that removes the edge from `a` in `direction` and shortens the path.
 * Returns the nodes whose edges changed, or null if there is no such move.
 *
 *   2-opt: removes a-b and c-d,       adds b-c and d-a.
 *   3-opt: removes a-b, c-d and e-f,  adds b-c, d-e and f-a.
 */
function applyImprovingMove(
  graph: Graph,
  path: Path,
  a: number,
  direction: Direction,
): number[] | null {
  const {distances, neighbors} = graph;
  const {nodes, positions} = path;
  const b = nodes[positions[a]! + direction];
  if (b === undefined) {
    return null;
  }

  const fromB = distances[b]!;
  const candidates = neighbors[b]!;
  for (let index = 0; index < candidates.length; index++) {
    const c = candidates[index]!;
    if (fromB[c]! >= fromB[a]!) {
      break;
    }
    const d = nodes[positions[c]! - direction];
    if (d === undefined || d === b) {
      continue;
    }
    const gain = fromB[a]! - fromB[c]! + distances[d]![c]!;
    if (gain > distances[d]![a]!) {
      exchangeEdges(graph, path, a, b, c, d);
      return [a, b, c, d];
    }
    const changedNodes = applyThreeOptMove(graph, path, a, b, c, d, gain);
    if (changedNodes) {
      return changedNodes;
    }
  }
  return null;
}

/**
 * Looks for a second 2-opt move that would make the move on a-b and c-d worthwhile, and applies both.
 * Together they can relocate a stop or a whole segment. `gain` is the length of a-b and c-d, less that of b-c.
 */
function applyThreeOptMove(
  graph: Graph,
  path: Path,
  a: number,
  b: number,
  c: number,
  d: number,
  gain: number,
): number[] | null {
  const {distances, neighbors} = graph;
  const {nodes, positions} = path;
  // The first move would reverse the nodes between these positions.
  const firstCut = Math.max(positions[a]!, positions[b]!);
  const secondCut = Math.max(positions[c]!, positions[d]!);
  // The path stays connected only if, after that move, f is on the same side of e as a is of d.
  const side = firstCut < secondCut ? -1 : 1;

  const fromD = distances[d]!;
  const candidates = neighbors[d]!;
  for (let index = 0; index < candidates.length; index++) {
    const e = candidates[index]!;
    if (fromD[e]! >= gain) {
      break;
    }
    if (e === a || e === c) {
      continue;
    }
    const position = positions[e]!;
    const isReversed =
      position < firstCut ? position >= secondCut : position < secondCut;
    const f = nodes[isReversed ? position - side : position + side];
    if (
      f !== undefined &&
      gain - fromD[e]! + distances[f]![e]! > distances[f]![a]!
    ) {
      exchangeEdges(graph, path, a, b, c, d);
      exchangeEdges(graph, path, a, d, e, f);
      return [a, b, c, d, e, f];
    }
  }
  return null;
}

/** Shortens `path` in place until no move helps around `startNodes`, or around the nodes that a move changed. */
export function improvePath(
  graph: Graph,
  path: Path,
  startNodes: Iterable<number>,
): void {
  // Iterating a Set also visits the elements that are added meanwhile.
  const pendingNodes = new Set(startNodes);
  for (const node of pendingNodes) {
    pendingNodes.delete(node);
    const changedNodes =
      applyImprovingMove(graph, path, node, 1) ??
      applyImprovingMove(graph, path, node, -1);
    changedNodes?.forEach(changedNode => pendingNodes.add(changedNode));
  }
}
