import type {LatLng} from '@tramo/domain';

/** About 300 m, so that a single point shows its surrounding blocks. */
const MIN_SPAN_DEGREES = 0.003;
const MARGIN_FACTOR = 1.3;

export interface MapBounds {
  center: LatLng;
  latSpan: number;
  lngSpan: number;
}

/** Returns a view that contains `points` with a margin. */
export function getMapBounds(points: LatLng[]): MapBounds {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    center: {lat: (south + north) / 2, lng: (west + east) / 2},
    latSpan: Math.max((north - south) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
    lngSpan: Math.max((east - west) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}
