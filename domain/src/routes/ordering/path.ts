// Every node of a graph is a valid index of its arrays. The inner loops of this directory assert that with `!`,
// because Hermes has no JIT to inline `getElement`.

/** An order of all nodes of a graph, whose first and last node never move. */
export interface Path {
  nodes: Int32Array;
  /** The index of each node in `nodes`. */
  positions: Int32Array;
  lengthCm: number;
}

export function copyPath({nodes, positions, lengthCm}: Path): Path {
  return {nodes: nodes.slice(), positions: positions.slice(), lengthCm};
}

/** Starts at the first node of `distances`, always continues to the nearest unvisited one, and ends at the last. */
export function createNearestNeighborPath(distances: Int32Array[]): Path {
  const nodeCount = distances.length;
  const path = {
    nodes: new Int32Array(nodeCount),
    positions: new Int32Array(nodeCount),
    lengthCm: 0,
  };
  const unvisitedNodes = [...distances.keys()].slice(1, -1);
  for (let position = 1; position < nodeCount; position++) {
    const row = distances[path.nodes[position - 1]!]!;
    const node = unvisitedNodes.reduce(
      (nearest, other) => (row[other]! < row[nearest]! ? other : nearest),
      unvisitedNodes[0] ?? nodeCount - 1,
    );
    unvisitedNodes.splice(unvisitedNodes.indexOf(node), 1);
    path.nodes[position] = node;
    path.positions[node] = position;
    path.lengthCm += row[node]!;
  }
  return path;
}

/** Reverses the inner nodes from position `start` up to, but not including, position `end`. */
export function reverseSegment(
  distances: Int32Array[],
  path: Path,
  start: number,
  end: number,
): void {
  if (start === end) {
    return;
  }
  const {nodes, positions} = path;
  const firstNode = nodes[start]!;
  const lastNode = nodes[end - 1]!;
  const fromPrevious = distances[nodes[start - 1]!]!;
  const fromNext = distances[nodes[end]!]!;
  path.lengthCm +=
    fromPrevious[lastNode]! -
    fromPrevious[firstNode]! +
    fromNext[firstNode]! -
    fromNext[lastNode]!;

  nodes.subarray(start, end).reverse();
  for (let position = start; position < end; position++) {
    positions[nodes[position]!] = position;
  }
}
