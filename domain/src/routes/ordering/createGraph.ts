import {getElement} from '../../common/collections.ts';
import {measureDistanceM, type LatLng} from '../../common/geography.ts';

const NEAREST_NEIGHBOR_COUNT = 3;
const OCTANT_RADIANS = Math.PI / 4;

/** A node is an index into the points from which the graph was created. */
export interface Graph {
  /** `distances[from][to]` in whole centimeters, so that sums are exact and every search terminates. */
  distances: Int32Array[];
  /** The nodes to which a move may connect each node, nearest first. */
  neighbors: number[][];
}

function createDistanceMatrix(points: LatLng[]): Int32Array[] {
  const distances = points.map(() => new Int32Array(points.length));
  points.forEach((fromPoint, from) => {
    points.slice(0, from).forEach((toPoint, to) => {
      const distanceCm = Math.round(measureDistanceM(fromPoint, toPoint) * 100);
      getElement(distances, from)[to] = distanceCm;
      getElement(distances, to)[from] = distanceCm;
    });
  });
  return distances;
}

/** Returns the nearest nodes, and the nearest in each direction, which link a cluster to the others. */
function listNeighbors(
  points: LatLng[],
  node: number,
  distances: Int32Array,
): number[] {
  const origin = getElement(points, node);
  const nodesByDistance = [...points.keys()]
    .filter(other => other !== node)
    .sort((first, second) => distances[first]! - distances[second]!);

  const coveredOctants = new Set<number>();
  return nodesByDistance.filter((other, rank) => {
    const {lat, lng} = getElement(points, other);
    const octant = Math.floor(
      Math.atan2(lat - origin.lat, lng - origin.lng) / OCTANT_RADIANS,
    );
    const isNearestInOctant = !coveredOctants.has(octant);
    coveredOctants.add(octant);
    return isNearestInOctant || rank < NEAREST_NEIGHBOR_COUNT;
  });
}

export function createGraph(points: LatLng[]): Graph {
  const distances = createDistanceMatrix(points);
  return {
    distances,
    neighbors: distances.map((row, node) => listNeighbors(points, node, row)),
  };
}
