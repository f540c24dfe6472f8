import {
  getElement,
  measureDistanceM,
  parseCoordinates,
  type LatLng,
  type Zone,
} from '@tramo/domain';
import {formatCoordinates} from '@/entities/location/model/formatCoordinates';

export const MIN_VERTEX_COUNT = 3;

export function getZoneVertices(zone: Zone | undefined): LatLng[] {
  return zone?.polygon?.map(([lat, lng]) => ({lat, lng})) ?? [];
}

/** Returns one `lat, lng` line per vertex. */
export function formatVertices(vertices: LatLng[]): string {
  return vertices.map(formatCoordinates).join('\n');
}

export function parseVertices(text: string): {
  vertices: LatLng[];
  hasInvalidLine: boolean;
} {
  const lines = text.split('\n').filter(line => line.trim() !== '');
  const vertices = lines.flatMap(line => parseCoordinates(line) ?? []);
  return {vertices, hasInvalidLine: vertices.length < lines.length};
}

/** Inserts `point` into the edge that it lengthens least, so that corners can be tapped in any order. */
export function insertVertex(vertices: LatLng[], point: LatLng): LatLng[] {
  if (vertices.length < MIN_VERTEX_COUNT) {
    return [...vertices, point];
  }
  const detoursM = vertices.map((start, index) => {
    const end = getElement(vertices, (index + 1) % vertices.length);
    return (
      measureDistanceM(start, point) +
      measureDistanceM(point, end) -
      measureDistanceM(start, end)
    );
  });
  const insertionIndex = detoursM.indexOf(Math.min(...detoursM)) + 1;
  return [
    ...vertices.slice(0, insertionIndex),
    point,
    ...vertices.slice(insertionIndex),
  ];
}
