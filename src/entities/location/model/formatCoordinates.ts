import type {LatLng} from '@tramo/domain';

/** Six decimals are about 10 cm. */
const DECIMAL_COUNT = 6;

export function formatCoordinates(point: LatLng | null): string {
  return point
    ? `${point.lat.toFixed(DECIMAL_COUNT)}, ${point.lng.toFixed(DECIMAL_COUNT)}`
    : '';
}
