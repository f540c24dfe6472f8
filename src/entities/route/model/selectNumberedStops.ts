import {getCoordinates, type Stop} from '@tramo/domain';
import type {MapProjection, Pixel} from '@/shared/lib/createMapProjection';

/** A number that is at least this far from every other stop covers none. */
const NUMBER_SIZE: Pixel = {x: 34, y: 26};
/** In a cluster the numbers keep this distance, so that the dots between them show. */
const CLUSTER_SPACING: Pixel = {x: 60, y: 46};

function isWithinDistance(
  first: Pixel,
  second: Pixel,
  distance: Pixel,
): boolean {
  return (
    Math.abs(first.x - second.x) < distance.x &&
    Math.abs(first.y - second.y) < distance.y
  );
}

/** Returns the visible stops whose number fits on the map. In a cluster, the earlier of `stops` get theirs. */
export function selectNumberedStops(
  stops: Stop[],
  {projectPoint, isPixelVisible}: MapProjection,
): Stop[] {
  const markers = stops
    .flatMap(stop => {
      const point = getCoordinates(stop.shipment);
      return point ? {stop, ...projectPoint(point)} : [];
    })
    .filter(isPixelVisible);

  const numberedMarkers: typeof markers = [];
  for (const marker of markers) {
    const isInCluster = markers.some(
      other => other !== marker && isWithinDistance(marker, other, NUMBER_SIZE),
    );
    if (
      !isInCluster ||
      !numberedMarkers.some(other =>
        isWithinDistance(marker, other, CLUSTER_SPACING),
      )
    ) {
      numberedMarkers.push(marker);
    }
  }
  return numberedMarkers.map(marker => marker.stop);
}
